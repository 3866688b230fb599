/** Stores a list under several keys, because Android cannot read a value of 2 MB or more. */
import {z} from 'zod';
import {splitIntoChunks} from '../../utils/arrays';
import type {RecordStorage} from './RecordStorage';

const CHUNK_SIZE = 100;

/** Returns the records to write for `elements`, without the chunks before `firstChangedIndex`. */
export function createListRecords(
  key: string,
  elements: readonly unknown[],
  firstChangedIndex = 0,
): Record<string, unknown> {
  const chunkEntries = splitIntoChunks(elements, CHUNK_SIZE)
    .map((chunk, chunkIndex) => [`${key}/${chunkIndex}`, chunk])
    .slice(Math.floor(firstChangedIndex / CHUNK_SIZE));
  return {
    ...Object.fromEntries(chunkEntries),
    [`${key}/length`]: elements.length,
  };
}

export async function readList<T>(
  storage: RecordStorage,
  key: string,
  elementSchema: z.ZodType<T>,
): Promise<T[] | undefined> {
  const length = await storage.readRecord(`${key}/length`, z.number());
  if (length === undefined) {
    return undefined;
  }
  const chunkKeys = Array.from(
    {length: Math.ceil(length / CHUNK_SIZE)},
    (_, chunkIndex) => `${key}/${chunkIndex}`,
  );
  const elements = (
    await storage.readRecords(chunkKeys, z.array(elementSchema))
  ).flat();
  return elements.length === length ? elements : undefined;
}
