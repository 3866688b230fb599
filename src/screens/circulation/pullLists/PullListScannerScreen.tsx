import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TASK_APPEARANCES} from '../../../components/appearances';
import {ItemSummary} from '../../../components/items/ItemSummary';
import {useDescribeRouting} from '../../../components/items/RoutingBanner';
import {EarlierAlerts} from '../../../components/scanner/EarlierAlerts';
import {Scanner} from '../../../components/scanner/Scanner';
import {ScanResult} from '../../../components/scanner/ScanResult';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {OfflineNotice} from '../../../components/states/OfflineNotice';
import {Banner, type BannerProps} from '../../../components/ui/Banner';
import {Button} from '../../../components/ui/Button';
import {Notice} from '../../../components/ui/Notice';
import {useStaffSession} from '../../../context/StaffSessionContext';
import {usePullList} from '../../../hooks/usePullList';
import {usePullListScanner} from '../../../hooks/usePullListScanner';
import type {ScreenProps} from '../../../navigation/types';
import type {HoldRequest} from '../../../types/api';
import {formatCallNumber, getEffectiveLocation} from '../../../utils/items';
import {
  canChangeMark,
  countHolds,
  findNextHoldToPull,
  isPulledByAnotherUser,
} from '../../../utils/pullLists';
import {AllPulledNotice} from './PullProgress';

function useDescribeHold(): (hold: HoldRequest) => BannerProps {
  const {t} = useTranslation();
  const {userId} = useStaffSession();
  const describeRouting = useDescribeRouting();
  return hold => {
    if (hold.cancelled) {
      return {
        tone: 'error',
        icon: 'close-circle-outline',
        title: t('pullLists.returnToShelf'),
      };
    }
    if (isPulledByAnotherUser(hold, userId)) {
      return {
        tone: 'warning',
        icon: 'account-alert-outline',
        title: t('pullLists.alreadyPulledBy', {name: hold.pulledByName}),
      };
    }
    if (!hold.pulled) {
      return {tone: 'neutral', icon: 'undo', title: t('pullLists.notPulled')};
    }
    return describeRouting({...hold, destinationBranchId: hold.pickupBranchId});
  };
}

export function PullListScannerScreen({
  navigation,
}: ScreenProps<'PullListScanner'>): ReactNode {
  const {t} = useTranslation();
  const {userId} = useStaffSession();
  const describeHold = useDescribeHold();
  const {setPulledMark} = usePullList();
  const {processor, holds, lastScan, scanAlerts} = usePullListScanner();
  const undoMutation = useMutation({
    mutationFn: (hold: HoldRequest) => setPulledMark(hold, false),
  });
  const counts = countHolds(holds);
  const scan = processor.didLastScanFail ? undefined : lastScan;
  const nextItem = lastScan && findNextHoldToPull(holds, lastScan.hold)?.item;

  return (
    <Scanner
      title={t('tasks.pullLists')}
      subtitle={t('pullLists.progress', {
        done: counts.pulledCount,
        total: counts.openCount,
      })}
      processor={processor}
      emptyState={
        lastScan
          ? undefined
          : {
              ...TASK_APPEARANCES.pullLists,
              title: t('pullLists.scanItem'),
              message: t('pullLists.scanGuidance'),
            }
      }
      notices={
        <>
          <EarlierAlerts
            scanAlerts={scanAlerts}
            currentScanId={scan?.id}
            describeAlert={({hold}) => ({
              ...describeHold(hold),
              detail: hold.item.title,
            })}
          />
          {nextItem && (
            <Notice
              tone="info"
              icon="arrow-right"
              message={t('common.next', {
                item: formatCallNumber(nextItem) || nextItem.barcode,
              })}
              detail={`${getEffectiveLocation(nextItem)} · ${nextItem.title}`}
            />
          )}
          <AllPulledNotice counts={counts} />
          <OfflineNotice message={t('offline.pullListLoaded')} />
          <ErrorNotice error={undoMutation.error} />
        </>
      }
      footer={
        <>
          {scan?.hold.pulled && canChangeMark(scan.hold, userId) && (
            <Button
              title={t('common.undo')}
              icon="undo"
              onPress={() => undoMutation.mutate(scan.hold)}
              isSecondary
              isExpanded
            />
          )}
          <Button
            title={t('common.done')}
            onPress={() => processor.runWhenIdle(navigation.goBack)}
            isExpanded
          />
        </>
      }>
      {scan && (
        <ScanResult key={scan.id}>
          <Banner {...describeHold(scan.hold)} />
          <ItemSummary item={scan.hold.item} />
          {scan.hold.staffNote ? (
            <Notice
              tone="warning"
              icon="note-text-outline"
              message={scan.hold.staffNote}
            />
          ) : null}
        </ScanResult>
      )}
    </Scanner>
  );
}
