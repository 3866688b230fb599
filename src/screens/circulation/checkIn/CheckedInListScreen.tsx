import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ClearedStatusBadge} from '../../../components/items/ItemBadges';
import {ItemRow} from '../../../components/items/ItemRow';
import {RoutingBadge} from '../../../components/items/RoutingBanner';
import {CardList} from '../../../components/layout/CardList';
import {Screen} from '../../../components/layout/Screen';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {Badge, BadgeRow} from '../../../components/ui/Badge';
import {Button} from '../../../components/ui/Button';
import {SegmentedControl} from '../../../components/ui/SegmentedControl';
import {useBranches} from '../../../context/BranchContext';
import {useSyncState} from '../../../hooks/useSyncState';
import {useFinishWorkSession} from '../../../hooks/useWorkSession';
import type {ScreenProps} from '../../../navigation/types';
import type {Scan} from '../../../types/operations';
import {mergeScansByBarcode} from '../../../utils/reportRows';
import {compareText} from '../../../utils/shelfOrder';

const SORT_ORDERS = ['scanOrder', 'callNumber'] as const;

function compareCallNumbers(left: Scan, right: Scan): number {
  return compareText(
    left.item?.normalizedCallNumber ?? '',
    right.item?.normalizedCallNumber ?? '',
  );
}

function CheckedInRow({
  scan: {item, barcode, checkIn, clearedStatus},
}: {
  scan: Scan;
}): ReactNode {
  const {getBranch} = useBranches();
  const destinationBranchId =
    checkIn?.routing === 'holdShelf' ? null : checkIn?.destinationBranchId;
  return (
    <ItemRow
      item={item}
      barcode={barcode}
      trailing={checkIn && <RoutingBadge {...checkIn} />}>
      {clearedStatus || destinationBranchId ? (
        <BadgeRow>
          {destinationBranchId ? (
            <Badge
              label={getBranch(destinationBranchId).name}
              icon="arrow-right"
            />
          ) : null}
          {clearedStatus && (
            <ClearedStatusBadge clearedStatus={clearedStatus} />
          )}
        </BadgeRow>
      ) : null}
    </ItemRow>
  );
}

export function CheckedInListScreen({
  navigation,
  route,
}: ScreenProps<'CheckedInList'>): ReactNode {
  const {t} = useTranslation();
  const {getBranch} = useBranches();
  const {operations, workSessions} = useSyncState();
  const workSession = workSessions.getWorkSession(route.params.workSessionId);
  const {finishWorkSession, isFinishing, finishError} = useFinishWorkSession(
    workSession,
    navigation.popToTop,
  );
  const [sortOrder, setSortOrder] =
    useState<(typeof SORT_ORDERS)[number]>('scanOrder');

  const scans = [
    ...mergeScansByBarcode(
      operations.getScanLog(workSession.id).listScans(),
    ).values(),
  ];
  if (sortOrder === 'callNumber') {
    scans.sort(compareCallNumbers);
  }

  return (
    <Screen
      title={t('checkIn.count', {count: scans.length})}
      subtitle={getBranch(workSession.branchId).name}
      toolbar={
        <SegmentedControl
          label={t('checkIn.sortBy')}
          options={SORT_ORDERS.map(value => ({
            value,
            label: t(`checkIn.${value}`),
          }))}
          selectedValue={sortOrder}
          onSelect={setSortOrder}
        />
      }
      footerNotice={<ErrorNotice error={finishError} />}
      footer={
        <>
          <Button
            title={t('checkIn.scanMore')}
            icon="barcode-scan"
            onPress={navigation.goBack}
            isSecondary
            isExpanded
          />
          <Button
            title={t('common.done')}
            onPress={finishWorkSession}
            isLoading={isFinishing}
            isExpanded
          />
        </>
      }>
      <CardList
        sections={[{rows: scans}]}
        renderRow={scan => <CheckedInRow scan={scan} />}
      />
    </Screen>
  );
}
