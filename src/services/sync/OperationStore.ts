import {
  type Operation,
  type OperationDraft,
  operationSchema,
  type Scan,
} from '../../types/operations';
import type {RecordStorage} from '../storage/RecordStorage';
import type {ChangeNotifier} from './ChangeNotifier';
import {ScanLog} from './ScanLog';

const KEY_PREFIX = 'operations/';

function getOperationKey({sequenceNumber}: Operation): string {
  return KEY_PREFIX + String(sequenceNumber).padStart(12, '0');
}

function setMembership<T extends Operation>(
  index: Map<number, T>,
  operation: T,
  isMember: boolean,
): void {
  if (isMember) {
    index.set(operation.sequenceNumber, operation);
  } else {
    index.delete(operation.sequenceNumber);
  }
}

/**
 * One account's operations, each under its own storage key. The maps are indexes by sequence
 * number, and change only after the storage write has succeeded.
 */
export class OperationStore {
  readonly pendingOperations = new Map<number, Operation>();
  readonly pendingScans = new Map<number, Scan>();
  readonly rejectedOperations = new Map<number, Operation>();
  readonly lateExceptionScans = new Map<number, Scan>();
  private readonly scanLogs = new Map<string, ScanLog>();
  private nextSequenceNumber = 1;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: RecordStorage,
    private readonly changes: ChangeNotifier,
  ) {}

  async loadOperations(accountKeys: readonly string[]): Promise<void> {
    const keys = accountKeys.filter(key => key.startsWith(KEY_PREFIX));
    this.nextSequenceNumber =
      Number(keys.at(-1)?.slice(KEY_PREFIX.length) ?? 0) + 1;
    const operations = await this.storage.readRecords(keys, operationSchema);
    operations.forEach(operation => this.indexOperation(operation));
  }

  getScanLog(workSessionId: string): ScanLog {
    const scanLog = this.scanLogs.get(workSessionId) ?? new ScanLog();
    this.scanLogs.set(workSessionId, scanLog);
    return scanLog;
  }

  /** Returns the work session's pending and rejected operations. */
  listUnsentOperations(workSessionId: string): Operation[] {
    return [
      ...this.pendingOperations.values(),
      ...this.rejectedOperations.values(),
    ].filter(
      operation =>
        operation.type !== 'pulledMark' &&
        operation.workSessionId === workSessionId,
    );
  }

  /** Appends `drafts` to the queue, and writes `relatedRecords` in the same transaction. */
  enqueueOperations(
    drafts: readonly OperationDraft[],
    relatedRecords: Record<string, unknown> = {},
  ): Promise<void> {
    const operations = drafts.map((draft): Operation => ({
      ...draft,
      status: 'pending',
      sequenceNumber: this.nextSequenceNumber++,
    }));
    return this.saveOperations(operations, relatedRecords);
  }

  /** Writes run one at a time, so that the indexes receive operations in sequence order. */
  saveOperations(
    operations: readonly Operation[],
    relatedRecords: Record<string, unknown> = {},
  ): Promise<void> {
    const records = Object.fromEntries(
      operations.map(operation => [getOperationKey(operation), operation]),
    );
    const write = this.lastWrite.then(async () => {
      await this.storage.writeRecords({...records, ...relatedRecords});
      const isRetry = operations.some(({sequenceNumber}) =>
        this.rejectedOperations.has(sequenceNumber),
      );
      operations.forEach(operation => this.indexOperation(operation));
      if (isRetry) {
        this.sortPendingOperations();
      }
      this.changes.notifyListeners();
    });
    this.lastWrite = Promise.allSettled([write]);
    return write;
  }

  retryRejectedOperations(): Promise<void> {
    return this.saveOperations(
      [...this.rejectedOperations.values()].map(operation => ({
        ...operation,
        status: 'pending',
        rejectionCode: undefined,
      })),
    );
  }

  async removeOperations(operations: readonly Operation[]): Promise<void> {
    await this.storage.removeRecords(operations.map(getOperationKey));
    for (const {sequenceNumber} of operations) {
      this.pendingOperations.delete(sequenceNumber);
      this.rejectedOperations.delete(sequenceNumber);
    }
    this.removeFromScanLogs(
      operations.filter(operation => operation.type === 'scan'),
    );
    this.changes.notifyListeners();
  }

  private indexOperation(operation: Operation): void {
    setMembership(
      this.pendingOperations,
      operation,
      operation.status === 'pending',
    );
    setMembership(
      this.rejectedOperations,
      operation,
      operation.status === 'rejected',
    );
    if (operation.type === 'scan') {
      setMembership(
        this.pendingScans,
        operation,
        operation.status === 'pending',
      );
      setMembership(
        this.lateExceptionScans,
        operation,
        operation.hasLateException === true,
      );
      this.getScanLog(operation.workSessionId).setScan(operation);
    }
  }

  private sortPendingOperations(): void {
    const operations = [...this.pendingOperations.values()].sort(
      (left, right) => left.sequenceNumber - right.sequenceNumber,
    );
    this.pendingOperations.clear();
    operations.forEach(operation =>
      this.pendingOperations.set(operation.sequenceNumber, operation),
    );
  }

  private removeFromScanLogs(scans: readonly Scan[]): void {
    const removedIds = new Set(scans.map(scan => scan.id));
    for (const workSessionId of new Set(
      scans.map(scan => scan.workSessionId),
    )) {
      const remainingScans = this.getScanLog(workSessionId)
        .listScans()
        .filter(scan => !removedIds.has(scan.id));
      this.scanLogs.delete(workSessionId);
      remainingScans.forEach(scan =>
        this.getScanLog(workSessionId).setScan(scan),
      );
    }
  }
}
