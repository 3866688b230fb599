import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useSyncState} from '../../hooks/useSyncState';
import {getErrorCodeMessage} from '../../i18n/errorMessages';
import {Notice} from '../ui/Notice';

/** Renders nothing while scans reach the server at once and it accepts them. */
export function UnsentScansNotice(): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {operations, syncQueue} = useSyncState();
  const count = operations.pendingScans.size;
  const [rejectedOperation] = operations.rejectedOperations.values();
  return (
    <>
      {rejectedOperation && (
        <Notice
          tone="error"
          message={t('sync.rejectedDetail')}
          detail={getErrorCodeMessage(
            t,
            rejectedOperation.rejectionCode ?? 'unknown',
          )}
        />
      )}
      {count > 0 && !syncQueue.isConnected && (
        <Notice
          tone="neutral"
          icon="sync"
          message={t(
            isOnline
              ? 'sync.unsentUntilServerAnswers'
              : 'sync.unsentUntilOnline',
            {count},
          )}
        />
      )}
    </>
  );
}
