import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useThrottledCallback} from 'use-debounce';
import {useBranches} from '../context/BranchContext';
import {
  useApi,
  useAuthentication,
  useHasPermission,
  useStaffSession,
} from '../context/StaffSessionContext';
import {subscribeToPullListEvents} from '../services/api/pullListEvents';
import {getPullListQueryKey} from '../services/queries/offlineQueries';
import type {HoldRequest} from '../types/api';
import {applyPendingMarks} from '../utils/pullLists';
import {useIsOnline} from './useIsOnline';
import {useSyncState} from './useSyncState';

/** A burst of events causes one refetch at its start and one at its end. */
const REFETCH_THROTTLE_MS = 1_000;

type PullList = {
  query: UseQueryResult<HoldRequest[]>;
  /** The server's rows with the user's unsent marks. Undefined until first loaded. */
  holds: HoldRequest[] | undefined;
  setPulledMark: (hold: HoldRequest, pulled: boolean) => Promise<void>;
};

/** The selected branch's whole pull list. Screens filter it, so that filters work offline. */
export function usePullList(): PullList {
  const api = useApi();
  const staffSession = useStaffSession();
  const branchId = useBranches().selectedBranch.id;
  const {operations} = useSyncState();
  const query = useQuery({
    queryKey: getPullListQueryKey(branchId),
    queryFn: async () => (await api.getPullList(branchId)).holds,
    enabled: useHasPermission('holds.pull'),
  });
  const pendingMarks = [...operations.pendingOperations.values()].filter(
    operation => operation.type === 'pulledMark',
  );

  return {
    query,
    holds:
      query.data && applyPendingMarks(query.data, pendingMarks, staffSession),
    setPulledMark: (hold, pulled) =>
      operations.enqueueOperations([
        {
          type: 'pulledMark',
          holdId: hold.id,
          itemTitle: hold.item.title,
          pulled,
        },
      ]),
  };
}

/** Refetches the selected branch's pull list whenever the server reports a change to it. */
export function usePullListEvents(): void {
  const queryClient = useQueryClient();
  const {baseUrl} = useAuthentication().apiConfig;
  const {token} = useStaffSession();
  const selectedBranchId = useBranches().selectedBranch.id;
  const canPullHolds = useHasPermission('holds.pull');
  const isOnline = useIsOnline();
  const refetchPullList = useThrottledCallback(
    () => queryClient.invalidateQueries({queryKey: getPullListQueryKey()}),
    REFETCH_THROTTLE_MS,
  );

  useEffect(() => {
    if (!canPullHolds || !isOnline) {
      return;
    }
    const onChange = (branchId = selectedBranchId): void => {
      if (branchId === selectedBranchId) {
        refetchPullList();
      }
    };
    return subscribeToPullListEvents({baseUrl, token, onChange});
  }, [
    baseUrl,
    token,
    selectedBranchId,
    canPullHolds,
    isOnline,
    refetchPullList,
  ]);
}
