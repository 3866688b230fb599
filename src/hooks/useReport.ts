import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useDeviceServices} from '../context/DeviceServicesContext';
import {useApi} from '../context/StaffSessionContext';
import {loadArchivedReport} from '../services/sync/archive';
import type {SharedFile} from '../types/device';
import type {ReportList} from '../types/reports';
import type {WorkSessionHeader} from '../types/workSessions';
import {buildReportRows} from '../utils/reportRows';
import {groupReportRows} from '../utils/reports';
import {useDebouncedSyncState} from './useSyncState';

type Report = {
  /** Undefined while `archiveQuery` has no data. */
  lists: ReportList[] | undefined;
  archiveQuery: UseQueryResult;
  /** True while the server lacks a part of the work session, which can change the report. */
  isProvisional: boolean;
  shareMutation: UseMutationResult<void, Error, SharedFile>;
};

export function useReport(workSession: WorkSessionHeader): Report {
  const api = useApi();
  const {shareFile} = useDeviceServices();
  const {storage, operations, workSessions, itemLists} =
    useDebouncedSyncState();
  const localWorkSession = workSessions.findWorkSession(workSession.id);
  const isArchived =
    !localWorkSession || localWorkSession.archivedTotals !== undefined;

  const scans = operations.getScanLog(workSession.id).listScans();
  const {items} = itemLists.getItemList(workSession.id);
  const currentLists = useMemo(
    () =>
      groupReportRows(
        workSession.kind,
        buildReportRows(workSession, scans, items),
      ),
    [workSession, scans, items],
  );
  const archiveQuery = useQuery({
    queryKey: ['reports', workSession.id],
    queryFn: () => loadArchivedReport(api, storage, workSession),
    enabled: isArchived,
    staleTime: Infinity,
  });

  const shareMutation = useMutation({
    mutationFn: async (file: SharedFile) => {
      if ((await shareFile(file)) === 'shared') {
        await workSessions.markAsShared(workSession);
      }
    },
  });

  return {
    lists: isArchived ? archiveQuery.data : currentLists,
    archiveQuery,
    isProvisional: operations
      .listUnsentOperations(workSession.id)
      .some(({type}) => type !== 'workSession'),
    shareMutation,
  };
}
