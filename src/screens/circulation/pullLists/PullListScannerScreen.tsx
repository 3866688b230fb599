import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TASK_APPEARANCES} from '../../../components/appearances';
import {ItemSummary} from '../../../components/items/ItemSummary';
import {RoutingBanner} from '../../../components/items/RoutingBanner';
import {Scanner} from '../../../components/scanner/Scanner';
import {ScanResult} from '../../../components/scanner/ScanResult';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {OfflineNotice} from '../../../components/states/OfflineNotice';
import {Banner} from '../../../components/ui/Banner';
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

function HoldBanner({hold}: {hold: HoldRequest}): ReactNode {
  const {t} = useTranslation();
  const {userId} = useStaffSession();
  if (hold.cancelled) {
    return (
      <Banner
        tone="error"
        icon="close-circle-outline"
        title={t('pullLists.returnToShelf')}
      />
    );
  }
  if (isPulledByAnotherUser(hold, userId)) {
    return (
      <Banner
        tone="warning"
        icon="account-alert-outline"
        title={t('pullLists.alreadyPulledBy', {name: hold.pulledByName})}
      />
    );
  }
  if (!hold.pulled) {
    return (
      <Banner tone="neutral" icon="undo" title={t('pullLists.notPulled')} />
    );
  }
  return (
    <RoutingBanner
      routing={hold.routing}
      destinationBranchId={hold.pickupBranchId}
      item={hold.item}
    />
  );
}

export function PullListScannerScreen({
  navigation,
}: ScreenProps<'PullListScanner'>): ReactNode {
  const {t} = useTranslation();
  const {userId} = useStaffSession();
  const {setPulledMark} = usePullList();
  const {processor, holds, lastScan} = usePullListScanner();
  const undo = useMutation({
    mutationFn: (hold: HoldRequest) => setPulledMark(hold, false),
  });
  const counts = countHolds(holds);
  const hold = processor.didLastScanFail ? undefined : lastScan?.hold;
  const nextItem = lastScan && findNextHoldToPull(holds, lastScan.hold)?.item;

  return (
    <Scanner
      title={t('tasks.pullLists')}
      subtitle={t('pullLists.progress', {
        done: counts.pulled,
        total: counts.open,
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
          {counts.open > 0 && counts.toPull === 0 && (
            <Notice
              tone="success"
              icon="check-all"
              message={t('pullLists.allPulled')}
            />
          )}
          <OfflineNotice message={t('offline.pullListLoaded')} />
          <ErrorNotice error={undo.error} />
        </>
      }
      footer={
        <>
          {hold?.pulled && canChangeMark(hold, userId) && (
            <Button
              title={t('common.undo')}
              icon="undo"
              onPress={() => undo.mutate(hold)}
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
      {hold && (
        <ScanResult key={lastScan?.id}>
          <HoldBanner hold={hold} />
          <ItemSummary item={hold.item} />
          {hold.staffNote ? (
            <Notice
              tone="warning"
              icon="note-text-outline"
              message={hold.staffNote}
            />
          ) : null}
        </ScanResult>
      )}
    </Scanner>
  );
}
