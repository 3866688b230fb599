import {useMutation, useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {EXCEPTION_APPEARANCES} from '../../../components/appearances';
import {
  ExceptionBadge,
  StatusBadge,
} from '../../../components/items/ItemBadges';
import {pageStyles} from '../../../components/layout/Screen';
import {ScanAlertModal} from '../../../components/scanner/ScanAlertModal';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {Banner} from '../../../components/ui/Banner';
import {Button} from '../../../components/ui/Button';
import {ListRow} from '../../../components/ui/ListRow';
import {Notice} from '../../../components/ui/Notice';
import {SheetSurface} from '../../../components/ui/Sheet';
import {useApi} from '../../../context/StaffSessionContext';
import type {ChecklistState} from '../../../hooks/useChecklist';
import type {ShelfItem} from '../../../types/api';
import type {Scan} from '../../../types/operations';
import {
  findListedNeighbors,
  getShelfAction,
  getShelfPosition,
} from '../../../utils/shelfReading';
import {ShelfInstruction} from './ShelfInstruction';

type Props = {
  scan: Scan;
  checklistState: ChecklistState;
  waitingCount: number;
  onClose: () => void;
};

function CardBanner({result}: Pick<Scan, 'result'>): ReactNode {
  const {t} = useTranslation();
  if (result === 'notFound') {
    return (
      <Banner
        {...EXCEPTION_APPEARANCES.notInCatalog}
        title={t('errors.item_not_found')}
      />
    );
  }
  return result === 'outOfOrder' ? (
    <Banner
      tone="warning"
      icon="swap-horizontal-bold"
      title={t('report.lists.outOfOrder')}
    />
  ) : (
    <Banner
      tone="warning"
      icon="alert-outline"
      title={t('shelfReading.unexpectedStatus')}
    />
  );
}

/** Says what to do with an item that is out of order, or whose status needs action. */
export function OutOfOrderCard({
  scan,
  checklistState: {checklist, download, markItem},
  waitingCount,
  onClose,
}: Props): ReactNode {
  const {t} = useTranslation();
  const api = useApi();
  const {item, barcode, exceptionType} = scan;
  const action = getShelfAction(scan);
  const listedItem = download.itemList.itemsByBarcode.get(barcode);
  const needsReshelving =
    scan.result === 'outOfOrder' && item !== null && action !== 'checkIn';

  const neighborsQuery = useQuery({
    queryKey: ['neighbors', barcode],
    queryFn: () => api.getItemNeighbors(barcode),
    enabled: needsReshelving && !listedItem,
  });
  const neighbors = listedItem
    ? findListedNeighbors(checklist, listedItem)
    : neighborsQuery.data;
  const continueMutation = useMutation({
    mutationFn: (startItem: ShelfItem) => markItem(startItem, 'present'),
    onSuccess: onClose,
  });

  return (
    <ScanAlertModal
      label={item?.title ?? barcode}
      position="bottom"
      onAcknowledge={onClose}>
      <SheetSurface>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={pageStyles.column}>
          <CardBanner result={scan.result} />
          {item && (
            <ListRow
              isFlush
              title={item.title}
              detail={item.author}
              trailing={
                exceptionType === 'onHold' ? (
                  <ExceptionBadge exceptionType={exceptionType} />
                ) : (
                  <StatusBadge status={item.status} />
                )
              }
            />
          )}
          <ShelfInstruction
            scan={scan}
            action={action}
            needsReshelving={needsReshelving && !neighborsQuery.isLoading}
            neighbors={neighbors}
          />
          <ErrorNotice error={continueMutation.error} />
        </ScrollView>
        {waitingCount > 0 && (
          <Notice
            tone="warning"
            icon="timer-sand"
            message={t('scanner.waiting', {count: waitingCount})}
          />
        )}
        <Button
          title={t(needsReshelving ? 'shelfReading.reshelved' : 'common.ok')}
          onPress={onClose}
        />
        {listedItem && getShelfPosition(checklist, listedItem) === 'later' && (
          <Button
            title={t('shelfReading.continueFromHere')}
            onPress={() => continueMutation.mutate(listedItem)}
            isLoading={continueMutation.isPending}
            isSecondary
          />
        )}
      </SheetSurface>
    </ScanAlertModal>
  );
}
