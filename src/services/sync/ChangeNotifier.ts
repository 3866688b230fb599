/** Tells subscribers that a store changed. The functions fit `useSyncExternalStore`. */
export class ChangeNotifier {
  private readonly listeners = new Set<() => void>();
  private revision = 0;

  readonly getRevision = (): number => this.revision;

  readonly addListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  notifyListeners(): void {
    this.revision += 1;
    this.listeners.forEach(listener => listener());
  }
}
