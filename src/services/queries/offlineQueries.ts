/** The queries whose data is kept on the phone, so that shelf work can start offline. */
import type {QueryClient} from '@tanstack/react-query';
import {z} from 'zod';
import type {HoldRequest} from '../../types/api';
import {branchSchema, holdRequestSchema} from '../../types/apiSchemas';
import {createListRecords, readList} from '../storage/chunkedLists';
import type {RecordStorage} from '../storage/RecordStorage';

const OFFLINE_QUERY_PREFIX = 'offlineQueries';
export const BRANCHES_QUERY_KEY = [OFFLINE_QUERY_PREFIX, 'branches'];

/** Without `branchId`, the key matches the pull lists of all branches. */
export function getPullListQueryKey(branchId?: string): string[] {
  return [OFFLINE_QUERY_PREFIX, 'pullLists', ...(branchId ? [branchId] : [])];
}

export async function restoreOfflineQueries(
  queryClient: QueryClient,
  storage: RecordStorage,
): Promise<void> {
  async function restoreQuery<T>(
    queryKey: string[],
    elementSchema: z.ZodType<T>,
  ): Promise<T[]> {
    const key = queryKey.join('/');
    const elements = await readList(storage, key, elementSchema);
    const updatedAt = await storage.readRecord(`${key}/updatedAt`, z.number());
    queryClient.setQueryData(queryKey, elements, {updatedAt});
    return elements ?? [];
  }

  queryClient.setQueryDefaults([OFFLINE_QUERY_PREFIX], {gcTime: Infinity});
  for (const branch of await restoreQuery(BRANCHES_QUERY_KEY, branchSchema)) {
    await restoreQuery(getPullListQueryKey(branch.id), holdRequestSchema);
  }
}

/** Stores each new result of an offline query, and returns a function that stops. */
export function persistOfflineQueries(
  queryClient: QueryClient,
  storage: RecordStorage,
): () => void {
  return queryClient.getQueryCache().subscribe(event => {
    const {queryKey, state} = event.query;
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      queryKey[0] === OFFLINE_QUERY_PREFIX
    ) {
      const key = queryKey.join('/');
      storage
        .writeRecords({
          ...createListRecords(key, state.data),
          [`${key}/updatedAt`]: state.dataUpdatedAt,
        })
        .catch(console.warn);
    }
  });
}

/** Replaces a cached pull list row with the server's newer `hold`, or removes it if that is null. */
export function updateCachedHold(
  queryClient: QueryClient,
  holdId: string,
  hold: HoldRequest | null,
): void {
  const queryKey = getPullListQueryKey();
  queryClient.setQueriesData<HoldRequest[]>({queryKey}, holds =>
    holds?.some(({id}) => id === holdId)
      ? holds.flatMap(cachedHold =>
          cachedHold.id === holdId ? (hold ?? []) : cachedHold,
        )
      : undefined,
  );
  // A fetch in progress can predate `hold`, so it is restarted.
  queryClient.refetchQueries({queryKey, fetchStatus: 'fetching'});
}
