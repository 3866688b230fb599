import {useMutation} from '@tanstack/react-query';
import {useSyncServices} from '../context/SyncQueueContext';
import {ScanLog} from '../services/sync/ScanLog';
import type {Patron, WorkSessionKind} from '../types/api';
import type {Scan, ScanDraft} from '../types/operations';
import type {LocalWorkSession} from '../types/workSessions';
import {useSyncState} from './useSyncState';

type ActiveWorkSession = {
  workSession: LocalWorkSession | undefined;
  scanLog: ScanLog;
  /** Starts the work session if this is its first scan. */
  recordScan: (draft: ScanDraft, patron?: Patron) => Promise<Scan>;
};

/** The branch's active work session of a `kind` that needs no set-up screen. */
export function useActiveWorkSession(
  kind: WorkSessionKind,
  branchId: string,
): ActiveWorkSession {
  const {operations, workSessions} = useSyncState();
  const workSession = workSessions.findActiveWorkSession(kind, branchId);
  return {
    workSession,
    scanLog: workSession
      ? operations.getScanLog(workSession.id)
      : new ScanLog(),
    recordScan: async (draft, patron) => {
      const {id} =
        workSession ??
        (await workSessions.startWorkSession({kind, branchId, patron}));
      return workSessions.addScan(id, draft);
    },
  };
}

type WorkSessionReference = Pick<LocalWorkSession, 'kind' | 'branchId'> & {
  id?: string;
};
type WorkSessionFinisher = {
  finishWorkSession: () => void;
  isFinishing: boolean;
  finishError: Error | null;
};

/** Without an `id`, finishes the branch's active work session of `kind`, if a scan has started one. */
export function useFinishWorkSession(
  {id, kind, branchId}: WorkSessionReference,
  onFinished: () => void,
): WorkSessionFinisher {
  const {workSessions} = useSyncServices();
  const mutation = useMutation({
    mutationFn: async () => {
      const workSessionId =
        id ?? workSessions.findActiveWorkSession(kind, branchId)?.id;
      if (workSessionId) {
        await workSessions.finishWorkSession(workSessionId);
      }
    },
  });
  return {
    // Of overlapping calls, only the last one calls `onSuccess`, so a double tap navigates once.
    finishWorkSession: () =>
      mutation.mutate(undefined, {onSuccess: () => onFinished()}),
    isFinishing: mutation.isPending,
    finishError: mutation.error,
  };
}
