import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import {ListRow} from '../../../components/ui/ListRow';
import {useBranches} from '../../../context/BranchContext';
import {useOpenWorkSession} from '../../../hooks/useOpenWorkSession';
import {useSyncState} from '../../../hooks/useSyncState';
import type {LocalWorkSession} from '../../../types/workSessions';

export function ResumeCard({
  workSession,
}: {
  workSession: LocalWorkSession;
}): ReactNode {
  const {t} = useTranslation();
  const {getBranch} = useBranches();
  const openWorkSession = useOpenWorkSession();
  const {operations, itemLists} = useSyncState();
  const {id, kind, branchId, location, patron} = workSession;
  const scanLog = operations.getScanLog(id);
  const {latestScansByBarcode} = scanLog;

  const checklistItems =
    kind === 'shelfReading' ? itemLists.getItemList(id).items : [];
  const checkedCount = checklistItems.filter(item =>
    latestScansByBarcode.has(item.barcode),
  ).length;
  const progress =
    checklistItems.length > 0
      ? t('common.countOfTotal', {
          done: checkedCount,
          total: checklistItems.length,
        })
      : t('common.itemCount', {
          count:
            kind === 'reshelving'
              ? scanLog.countInHouseUses()
              : latestScansByBarcode.size,
        });

  return (
    <Card>
      <ListRow
        isFlush
        title={t('home.inProgress', {task: t(`tasks.${kind}`)})}
        detail={`${patron?.name ?? location ?? getBranch(branchId).name} · ${progress}`}
        trailing={
          <Button
            title={t('home.resume')}
            onPress={() => openWorkSession(workSession)}
            isPill
          />
        }
      />
      {checklistItems.length > 0 && (
        <ProgressBar
          segments={[{tone: 'info', count: checkedCount}]}
          totalCount={checklistItems.length}
        />
      )}
    </Card>
  );
}
