import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EXCEPTION_APPEARANCES,
  TASK_APPEARANCES,
} from '../../../components/appearances';
import {CountRow} from '../../../components/charts/CountRow';
import {ItemSummary} from '../../../components/items/ItemSummary';
import {Scanner} from '../../../components/scanner/Scanner';
import {ScanResult} from '../../../components/scanner/ScanResult';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {LateExceptionsNotice} from '../../../components/sync/LateExceptionsNotice';
import {UnsentScansNotice} from '../../../components/sync/UnsentScansNotice';
import {Banner} from '../../../components/ui/Banner';
import {Button} from '../../../components/ui/Button';
import {Notice} from '../../../components/ui/Notice';
import {useStaffSession} from '../../../context/StaffSessionContext';
import {useInventory} from '../../../hooks/useInventory';
import {useFinishWorkSession} from '../../../hooks/useWorkSession';
import type {ScreenProps} from '../../../navigation/types';
import type {ScanLog} from '../../../services/sync/ScanLog';
import type {Scan} from '../../../types/operations';
import {ItemListProgress} from '../ItemListProgress';
import {PendingScanResult} from '../PendingScanResult';
import {ExceptionModal} from './ExceptionModal';

function InventoryCounts({scanLog}: {scanLog: ScanLog}): ReactNode {
  const {t} = useTranslation();
  return (
    <CountRow
      counts={[
        {
          label: t('inventory.scanned'),
          count: scanLog.latestScansByBarcode.size,
          color: 'info',
        },
        {
          label: t('report.lists.inPlace'),
          count: scanLog.countBarcodes('ok'),
          color: 'success',
        },
        {
          label: t('report.lists.exceptions'),
          count:
            scanLog.countBarcodes('exception') +
            scanLog.countBarcodes('notFound'),
          color: 'warning',
        },
      ]}
    />
  );
}

/** Without a complete item list, nothing suggests that an unlisted item must be set aside. */
function InventoryResult({
  scan,
  isListComplete,
}: {
  scan: Scan;
  isListComplete: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const {item, barcode, exceptionType} = scan;
  if (scan.result === 'unclassified') {
    return (
      <PendingScanResult scan={scan}>
        <Banner
          tone="neutral"
          icon="tray-arrow-down"
          title={t(
            isListComplete ? 'report.lists.unclassified' : 'reshelving.saved',
          )}
          detail={t('inventory.unclassifiedDetail', {barcode})}
        />
      </PendingScanResult>
    );
  }
  return (
    <>
      {exceptionType ? (
        <Banner
          {...EXCEPTION_APPEARANCES[exceptionType]}
          title={t(`exceptions.${exceptionType}.title`)}
          detail={item ? null : barcode}
        />
      ) : (
        <Banner tone="success" icon="check" title={t('report.lists.inPlace')} />
      )}
      {item && <ItemSummary item={item} />}
    </>
  );
}

export function InventoryScreen({
  navigation,
  route,
}: ScreenProps<'Inventory'>): ReactNode {
  const {t} = useTranslation();
  const {detectsHolds} = useStaffSession();
  const {processor, workSession, scanLog, download, alerts, dismissAlert} =
    useInventory(route.params.workSessionId);
  const {finishWorkSession, isFinishing, finishError} = useFinishWorkSession(
    workSession,
    () => navigation.replace('Report', {workSession}),
  );
  const [alertScan] = alerts;
  const scan =
    processor.didLastScanFail || alertScan ? undefined : scanLog.lastScan;

  return (
    <Scanner
      title={t('tasks.inventory')}
      subtitle={workSession.location}
      processor={processor}
      summary={<InventoryCounts scanLog={scanLog} />}
      emptyState={
        scanLog.lastScan
          ? undefined
          : {
              ...TASK_APPEARANCES.inventory,
              title: t('scanner.noItems'),
              message: t('inventory.guidance'),
            }
      }
      notices={
        <>
          <UnsentScansNotice />
          <LateExceptionsNotice />
          <ItemListProgress
            download={download}
            expectedCount={download.itemList.totalCount}
          />
          {!detectsHolds && (
            <Notice
              tone="neutral"
              icon="bookmark-off-outline"
              message={t('inventory.holdsNotChecked')}
            />
          )}
          <ErrorNotice error={finishError} />
        </>
      }
      footer={
        <Button
          title={t('inventory.end')}
          onPress={() => processor.runWhenIdle(finishWorkSession)}
          isLoading={isFinishing}
          isSecondary
          isExpanded
        />
      }
      alert={
        alertScan?.exceptionType && (
          <ExceptionModal
            scan={alertScan}
            exceptionType={alertScan.exceptionType}
            followingCount={alerts.length - 1}
            onAcknowledge={() => dismissAlert(alertScan)}
          />
        )
      }>
      {scan && (
        <ScanResult key={scan.id}>
          <InventoryResult
            scan={scan}
            isListComplete={download.itemList.isComplete}
          />
        </ScanResult>
      )}
    </Scanner>
  );
}
