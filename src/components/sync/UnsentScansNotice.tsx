import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useSyncState} from '../../hooks/useSyncState';
import {Notice} from '../ui/Notice';

/** Renders nothing while scans reach the server at once. */
export function UnsentScansNotice(): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {operations, syncQueue} = useSyncState();
  const count = operations.pendingScans.size;
  if (count === 0 || syncQueue.isConnected) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon="sync"
      message={t(
        isOnline ? 'sync.unsentUntilServerAnswers' : 'sync.unsentUntilOnline',
        {count},
      )}
    />
  );
}
