import type {ScanLog} from '../services/sync/ScanLog';
import type {ShelfItem} from '../types/api';
import type {Scan, ScanDraft} from '../types/operations';
import type {LocalWorkSession} from '../types/workSessions';
import {findByBarcode} from '../utils/barcodes';
import {AppError} from '../utils/errors';
import {type ItemListDownload, useItemList} from './useItemList';
import {useScanAlerts} from './useScanAlerts';
import {useScanFeedback} from './useScanFeedback';
import {type ScanProcessor, useScanProcessor} from './useScanProcessor';
import {useScanResults} from './useScanResults';
import {useSyncState} from './useSyncState';

type Inventory = {
  processor: ScanProcessor;
  workSession: LocalWorkSession;
  scanLog: ScanLog;
  download: ItemListDownload;
  alerts: Scan[];
  dismissAlert: (scan: Scan) => void;
};

function createScanDraft(
  barcode: string,
  item: ShelfItem | undefined,
): ScanDraft {
  if (!item) {
    return {barcode, result: 'unclassified'};
  }
  return {
    barcode: item.barcode,
    item,
    exceptionType: item.exceptionType,
    result: item.exceptionType ? 'exception' : 'ok',
  };
}

/** Classifies each scan from the downloaded list at once, and again when the server answers. */
export function useInventory(workSessionId: string): Inventory {
  const {operations, workSessions} = useSyncState();
  const waitForScanResult = useScanResults();
  const playFeedback = useScanFeedback();
  const {alerts, raiseAlert, dismissAlert} = useScanAlerts<Scan>();
  const workSession = workSessions.getWorkSession(workSessionId);
  const scanLog = operations.getScanLog(workSessionId);
  const download = useItemList(workSession);

  const reportServerResult = async (scan: Scan): Promise<void> => {
    const result = await waitForScanResult(scan);
    if (result.exceptionType) {
      raiseAlert(result);
    } else if (scan.result === 'unclassified') {
      // Only a complete list shows that the item does not belong to this location.
      playFeedback(
        result.result === 'unclassified' && download.itemList.isComplete
          ? 'alert'
          : 'success',
      );
    }
  };

  const processor = useScanProcessor(async ({barcode}) => {
    const item = findByBarcode(download.itemList.itemsByBarcode, barcode);
    if (
      item
        ? scanLog.latestScansByBarcode.has(item.barcode)
        : findByBarcode(scanLog.latestScansByBarcode, barcode)
    ) {
      throw new AppError('already_scanned');
    }
    const scan = await workSessions.addScan(
      workSessionId,
      createScanDraft(barcode, item),
    );
    if (scan.exceptionType) {
      raiseAlert(scan);
      return;
    }
    if (item) {
      playFeedback('success');
    }
    reportServerResult(scan);
  });

  return {processor, workSession, scanLog, download, alerts, dismissAlert};
}
