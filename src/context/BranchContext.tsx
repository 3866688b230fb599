import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import {z} from 'zod';
import {BRANCHES_QUERY_KEY} from '../services/queries/offlineQueries';
import type {Branch} from '../types/api';
import {useApi, useStaffSession} from './StaffSessionContext';
import {useSyncServices} from './SyncQueueContext';
import {useLoadedValue} from './useLoadedValue';
import {useRequiredContext} from './useRequiredContext';

type BranchContextValue = {
  branches: Branch[];
  selectedBranch: Branch;
  selectBranch: (branchId: string) => void;
  /** Returns a branch that is named after `branchId` if the library no longer lists it. */
  getBranch: (branchId: string) => Branch;
};

type Props = PropsWithChildren<{
  /** Rendered until there is a branch to select. */
  renderFallback: (branchesQuery: UseQueryResult<Branch[]>) => ReactNode;
}>;

const BranchContext = createContext<BranchContextValue | undefined>(undefined);

export function BranchProvider({renderFallback, children}: Props): ReactNode {
  const api = useApi();
  const {branchId: homeBranchId} = useStaffSession();
  const {storage} = useSyncServices();
  const branchesQuery = useQuery({
    queryKey: BRANCHES_QUERY_KEY,
    queryFn: () => api.listBranches(),
  });
  const initialBranchId = useLoadedValue(
    async () =>
      (await storage.readRecord('selectedBranchId', z.string())) ??
      homeBranchId,
  );
  const [selectedBranchId = initialBranchId, setSelectedBranchId] =
    useState<string>();
  const branches = branchesQuery.data;

  const value = useMemo((): BranchContextValue | undefined => {
    const selectedBranch =
      branches?.find(({id}) => id === selectedBranchId) ?? branches?.[0];
    if (!branches || !selectedBranch || selectedBranchId === undefined) {
      return undefined;
    }
    return {
      branches,
      selectedBranch,
      selectBranch: branchId => {
        setSelectedBranchId(branchId);
        storage.writeRecords({selectedBranchId: branchId}).catch(console.warn);
      },
      getBranch: branchId =>
        branches.find(({id}) => id === branchId) ?? {
          id: branchId,
          name: branchId,
          shelvingLocations: [],
        },
    };
  }, [branches, selectedBranchId, storage]);

  return value ? (
    <BranchContext value={value}>{children}</BranchContext>
  ) : (
    renderFallback(branchesQuery)
  );
}

export function useBranches(): BranchContextValue {
  return useRequiredContext(BranchContext, 'BranchProvider');
}
