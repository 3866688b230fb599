import {useTranslation} from 'react-i18next';
import type {Appearance} from '../components/appearances';
import {getErrorMessage} from '../i18n/errorMessages';
import {useIsOnline} from './useIsOnline';
import {useSyncState} from './useSyncState';

type SyncStatus = Appearance & {
  shortTitle: string;
  title: string;
  detail: string | undefined;
};

/** Describes the state of the sync queue to the user. */
export function useSyncStatus(): SyncStatus {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {operations, syncQueue} = useSyncState();
  const pendingCount = operations.pendingOperations.size;
  const scanCount = operations.pendingScans.size;
  const work =
    scanCount > 0
      ? t('sync.scanCount', {count: scanCount})
      : t('sync.changeCount', {count: pendingCount});

  if (!isOnline) {
    return {
      tone: 'neutral',
      icon: 'cloud-off-outline',
      shortTitle: t('sync.offline'),
      title:
        pendingCount > 0 ? t('sync.waitingWork', {work}) : t('sync.offline'),
      detail: t('sync.offlineDetail'),
    };
  }
  if (pendingCount > 0 && syncQueue.lastError) {
    return {
      tone: 'warning',
      icon: 'cloud-alert-outline',
      shortTitle: t('sync.waiting'),
      title: t('sync.waitingWork', {work}),
      detail: getErrorMessage(t, syncQueue.lastError),
    };
  }
  if (pendingCount > 0) {
    return {
      tone: 'info',
      icon: 'cloud-sync-outline',
      shortTitle: t('sync.syncing'),
      title: t('sync.syncingWork', {work}),
      detail:
        scanCount > 0
          ? t('sync.progress', {
              done: syncQueue.sentScanCount,
              total: syncQueue.sentScanCount + scanCount,
            })
          : undefined,
    };
  }
  if (operations.rejectedOperations.size > 0) {
    return {
      tone: 'error',
      icon: 'cloud-alert-outline',
      shortTitle: t('sync.rejected'),
      title: t('sync.rejected'),
      detail: t('sync.rejectedDetail'),
    };
  }
  return {
    tone: 'success',
    icon: 'cloud-check-outline',
    shortTitle: t('sync.synced'),
    title: t('sync.synced'),
    detail: t('sync.syncedDetail'),
  };
}
