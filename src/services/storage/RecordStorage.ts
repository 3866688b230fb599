import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {z} from 'zod';
import type {StaffSession} from '../../types/api';
import {splitIntoChunks} from '../../utils/arrays';
import {AppError} from '../../utils/errors';

const FORMAT_VERSION = 1;
/** Below SQLite's limit of 999 bound variables on older phones. */
const KEY_BATCH_SIZE = 500;

function parseRecord<T>(
  key: string,
  json: string,
  schema: z.ZodType<T>,
): T | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    console.warn(`Stored record ${key} is invalid; it is kept but not loaded.`);
    return undefined;
  }
}

/** JSON records in AsyncStorage under one key prefix, validated on read. */
export class RecordStorage {
  private readonly database = createAsyncStorage('stackhand');
  private readonly prefix: string;

  constructor(...scope: string[]) {
    this.prefix = `v${FORMAT_VERSION}/${scope.map(encodeURIComponent).join('/')}/`;
  }

  /** Returns the keys of this scope, sorted. */
  async listKeys(): Promise<string[]> {
    const allKeys = await this.database.getAllKeys();
    return allKeys
      .filter(key => key.startsWith(this.prefix))
      .map(key => key.slice(this.prefix.length))
      .sort();
  }

  async readRecord<T>(
    key: string,
    schema: z.ZodType<T>,
  ): Promise<T | undefined> {
    const [record] = await this.readRecords([key], schema);
    return record;
  }

  /** Returns the records in the order of `keys`, omitting absent and invalid ones. */
  async readRecords<T>(
    keys: readonly string[],
    schema: z.ZodType<T>,
  ): Promise<T[]> {
    const records: T[] = [];
    for (const keyBatch of this.createKeyBatches(keys)) {
      const jsonByKey = await this.database.getMany(keyBatch);
      for (const key of keyBatch) {
        const json = jsonByKey[key];
        const record = json ? parseRecord(key, json, schema) : undefined;
        if (record !== undefined) {
          records.push(record);
        }
      }
    }
    return records;
  }

  /** Writes all of `recordsByKey` in one transaction. */
  async writeRecords(recordsByKey: Record<string, unknown>): Promise<void> {
    const entries = Object.entries(recordsByKey).map(([key, record]) => [
      this.prefix + key,
      JSON.stringify(record),
    ]);
    try {
      await this.database.setMany(Object.fromEntries(entries));
    } catch (cause) {
      throw new AppError('storage_failed', {cause});
    }
  }

  async removeRecords(keys: readonly string[]): Promise<void> {
    for (const keyBatch of this.createKeyBatches(keys)) {
      await this.database.removeMany(keyBatch);
    }
  }

  private createKeyBatches(keys: readonly string[]): string[][] {
    return splitIntoChunks(
      keys.map(key => this.prefix + key),
      KEY_BATCH_SIZE,
    );
  }
}

/** Returns the storage that all users of the phone share. */
export function openDeviceStorage(): RecordStorage {
  return new RecordStorage('device');
}

export function openAccountStorage({
  institutionId,
  userId,
}: Pick<StaffSession, 'institutionId' | 'userId'>): RecordStorage {
  return new RecordStorage('accounts', institutionId, userId);
}
