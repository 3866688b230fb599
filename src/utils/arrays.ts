export function splitIntoChunks<T>(
  elements: readonly T[],
  chunkSize: number,
): T[][] {
  const chunks: T[][] = [];
  for (let index = 0; index < elements.length; index += chunkSize) {
    chunks.push(elements.slice(index, index + chunkSize));
  }
  return chunks;
}

/** Groups `elements` by key. Groups and their members keep the order of first appearance. */
export function groupElements<T, Key>(
  elements: readonly T[],
  getKey: (element: T) => Key,
): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const element of elements) {
    const key = getKey(element);
    const group = groups.get(key) ?? [];
    group.push(element);
    groups.set(key, group);
  }
  return groups;
}

export function sumNumbers(numbers: readonly number[]): number {
  return numbers.reduce((sum, value) => sum + value, 0);
}
