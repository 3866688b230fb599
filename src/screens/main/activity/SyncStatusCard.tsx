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
  const pendingCount = operations.pendingOperations.size;
  const canSync = isOnline && pendingCount > 0;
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
      {canSync && (
        <ProgressBar
          segments={[{tone: 'info', count: syncQueue.sentCount}]}
          totalCount={syncQueue.sentCount + pendingCount}
        />
      )}
    </Card>
  );
}
