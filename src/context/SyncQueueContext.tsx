import {
  focusManager,
  onlineManager,
  type QueryClient,
  useQueryClient,
} from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
} from 'react';
import type {Api} from '../services/api';
import {
  persistOfflineQueries,
  restoreOfflineQueries,
  updateCachedHold,
} from '../services/queries/offlineQueries';
import {openAccountStorage} from '../services/storage/RecordStorage';
import {archiveCompletedWorkSessions} from '../services/sync/archive';
import {OperationUploader} from '../services/sync/OperationUploader';
import {loadStores, type Stores} from '../services/sync/stores';
import {SyncQueue} from '../services/sync/SyncQueue';
import type {StaffSession} from '../types/api';
import {useApi, useStaffSession} from './StaffSessionContext';
import {useLoadedValue} from './useLoadedValue';
import {useRequiredContext} from './useRequiredContext';

export type SyncServices = Stores & {syncQueue: SyncQueue};

const SyncQueueContext = createContext<SyncServices | undefined>(undefined);

async function loadSyncServices(
  staffSession: StaffSession,
  api: Api,
  queryClient: QueryClient,
): Promise<SyncServices> {
  const storage = openAccountStorage(staffSession);
  const stores = await loadStores(storage, staffSession.timeZone);
  // Archiving writes, and a full disk must not keep the stored work from opening.
  await archiveCompletedWorkSessions(stores, Date.now()).catch(console.warn);
  await restoreOfflineQueries(queryClient, storage);
  const uploader = new OperationUploader(api, stores, (holdId, hold) =>
    updateCachedHold(queryClient, holdId, hold),
  );
  return {...stores, syncQueue: new SyncQueue(stores, uploader)};
}

/** Loads the signed-in user's stored work, and uploads it whenever the phone is online. */
export function SyncQueueProvider({
  fallback,
  children,
}: PropsWithChildren<{fallback: ReactNode}>): ReactNode {
  const staffSession = useStaffSession();
  const api = useApi();
  const queryClient = useQueryClient();
  const services = useLoadedValue(() =>
    loadSyncServices(staffSession, api, queryClient),
  );

  useEffect(() => {
    if (!services) {
      return;
    }
    const {storage, syncQueue} = services;
    syncQueue.setEnabled(onlineManager.isOnline());
    const unsubscribeFunctions = [
      onlineManager.subscribe(isOnline => syncQueue.setEnabled(isOnline)),
      focusManager.subscribe(() => syncQueue.flushQueue()),
      persistOfflineQueries(queryClient, storage),
    ];
    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      syncQueue.setEnabled(false);
    };
  }, [services, queryClient]);

  return services ? (
    <SyncQueueContext value={services}>{children}</SyncQueueContext>
  ) : (
    fallback
  );
}

/** Returns the stores without subscribing. To read them during render, use `useSyncState`. */
export function useSyncServices(): SyncServices {
  return useRequiredContext(SyncQueueContext, 'SyncQueueProvider');
}
