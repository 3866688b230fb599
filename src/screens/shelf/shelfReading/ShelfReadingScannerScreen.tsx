import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ItemRow} from '../../../components/items/ItemRow';
import {Scanner} from '../../../components/scanner/Scanner';
import {ScanResult} from '../../../components/scanner/ScanResult';
import {LateExceptionsNotice} from '../../../components/sync/LateExceptionsNotice';
import {UnsentScansNotice} from '../../../components/sync/UnsentScansNotice';
import {Avatar} from '../../../components/ui/Avatar';
import {Banner} from '../../../components/ui/Banner';
import {Button} from '../../../components/ui/Button';
import {Notice} from '../../../components/ui/Notice';
import {useChecklist} from '../../../hooks/useChecklist';
import {useShelfReadingScanner} from '../../../hooks/useShelfReadingScanner';
import type {ScreenProps} from '../../../navigation/types';
import {ChecklistCounts} from './ChecklistCounts';
import {OutOfOrderCard} from './OutOfOrderCard';

export function ShelfReadingScannerScreen({
  navigation,
  route,
}: ScreenProps<'ShelfReadingScanner'>): ReactNode {
  const {t} = useTranslation();
  const checklistState = useChecklist(route.params.workSessionId);
  const {workSession, scanLog, download, nextItem} = checklistState;
  const {processor, alertScan, dismissAlert} =
    useShelfReadingScanner(checklistState);
  const scan =
    processor.hasScanned && !processor.didLastScanFail && !alertScan
      ? scanLog.lastScan
      : undefined;

  return (
    <Scanner
      title={t('tasks.shelfReading')}
      subtitle={workSession.location}
      processor={processor}
      summary={<ChecklistCounts {...checklistState} />}
      notices={
        <>
          {!nextItem && download.itemList.isComplete && (
            <Notice
              tone="success"
              icon="check-all"
              message={t('shelfReading.listChecked')}
            />
          )}
          <UnsentScansNotice />
          <LateExceptionsNotice />
        </>
      }
      footer={
        <Button
          title={t('shelfReading.showChecklist')}
          icon="format-list-checks"
          onPress={() => processor.runWhenIdle(navigation.goBack)}
          isSecondary={nextItem !== undefined}
          isExpanded
        />
      }
      alert={
        alertScan && (
          <OutOfOrderCard
            scan={alertScan}
            checklistState={checklistState}
            waitingCount={processor.waitingCount}
            onClose={() => dismissAlert(alertScan)}
          />
        )
      }>
      {(scan?.result === 'present' || nextItem) && (
        <>
          {scan?.result === 'present' && (
            <ScanResult key={scan.id}>
              <Banner
                tone="success"
                icon="check"
                title={t('shelfReading.inOrder')}
                detail={scan.item?.title}
              />
            </ScanResult>
          )}
          {nextItem && (
            <ItemRow
              isFlush
              item={nextItem}
              barcode={nextItem.barcode}
              detail={t('common.next', {item: nextItem.title})}
              leading={<Avatar icon="arrow-right" />}
            />
          )}
        </>
      )}
    </Scanner>
  );
}
