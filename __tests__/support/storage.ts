import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export function getDatabase() {
  return createAsyncStorage('stackhand');
}

export async function listStoredValues(): Promise<string[]> {
  const database = getDatabase();
  return Object.values(await database.getMany(await database.getAllKeys())).map(
    String,
  );
}

export function failNextWrite(): void {
  jest
    .spyOn(getDatabase(), 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
}
