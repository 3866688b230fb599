import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {Avatar} from '../../../components/ui/Avatar';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import {ListRow} from '../../../components/ui/ListRow';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useSyncState} from '../../../hooks/useSyncState';
import {useSyncStatus} from '../../../hooks/useSyncStatus';

export function SyncStatusCard(): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {operations, syncQueue} = useSyncState();
  const {icon, tone, title, detail} = useSyncStatus();
  const pendingScanCount = operations.pendingScans.size;
  const canSync = isOnline && operations.pendingOperations.size > 0;
  return (
    <Card>
      <ListRow
        isFlush
        title={title}
        detail={detail}
        leading={<Avatar icon={icon} tone={tone} />}
        trailing={
          canSync && (
            <Button
              title={t('sync.syncNow')}
              onPress={() => syncQueue.flushQueue()}
              isLoading={syncQueue.isSending}
              isSecondary
              isPill
            />
          )
        }
      />
      {isOnline && pendingScanCount > 0 && (
        <ProgressBar
          segments={[{tone: 'info', count: syncQueue.sentScanCount}]}
          totalCount={syncQueue.sentScanCount + pendingScanCount}
        />
      )}
    </Card>
  );
}
