import {useSyncServices} from '../context/SyncQueueContext';
import type {ShelfItem} from '../types/api';
import type {Scan} from '../types/operations';
import {findByBarcode, matchesBarcode} from '../utils/barcodes';
import {AppError} from '../utils/errors';
import {getShelfPosition} from '../utils/shelfReading';
import type {ChecklistState} from './useChecklist';
import {useScanAlerts} from './useScanAlerts';
import {useScanFeedback} from './useScanFeedback';
import {type ScanProcessor, useScanProcessor} from './useScanProcessor';
import {useScanResults} from './useScanResults';

type ShelfReadingScanner = {
  processor: ScanProcessor;
  /** The scan that the Out-of-Order card shows, updated when the server answers. */
  alertScan: Scan | undefined;
  dismissAlert: (scan: Scan) => void;
};

/** Scans wait while a card is open, because "Continue from here" changes which item is next. */
export function useShelfReadingScanner({
  workSession,
  download,
  checklist,
  scanLog,
  nextItem,
  markItem,
}: ChecklistState): ShelfReadingScanner {
  const {workSessions} = useSyncServices();
  const waitForScanResult = useScanResults();
  const playFeedback = useScanFeedback();
  const {
    alerts: [firstAlert],
    raiseAlert,
    dismissAlert,
  } = useScanAlerts<Scan>();

  const processListedItem = async (item: ShelfItem): Promise<void> => {
    const isInOrder = getShelfPosition(checklist, item) === 'inOrder';
    const previousMark = scanLog.latestScansByBarcode.get(item.barcode)?.result;
    // A reshelved item keeps its out-of-order mark when the reader reaches its new position.
    if (
      previousMark === 'present' ||
      (previousMark === 'outOfOrder' && isInOrder)
    ) {
      throw new AppError('already_scanned');
    }
    const scan = await markItem(item, isInOrder ? 'present' : 'outOfOrder');
    if (!isInOrder || scan.exceptionType) {
      raiseAlert(scan);
      return;
    }
    playFeedback('success');
    waitForScanResult(scan).then(
      result =>
        (result.exceptionType || result.clearedStatus) && raiseAlert(result),
    );
  };

  const processUnlistedBarcode = async (barcode: string): Promise<void> => {
    if (matchesBarcode(checklist.startItem.barcode, barcode)) {
      throw new AppError('already_scanned');
    }
    if (!nextItem) {
      throw new AppError('shelf_list_ended');
    }
    const scan = await workSessions.addScan(workSession.id, {
      barcode,
      result: 'outOfOrder',
    });
    raiseAlert(await waitForScanResult(scan));
  };

  const processor = useScanProcessor(({barcode}) => {
    const item = findByBarcode(download.itemList.itemsByBarcode, barcode);
    return item ? processListedItem(item) : processUnlistedBarcode(barcode);
  }, firstAlert !== undefined);

  return {
    processor,
    alertScan:
      firstAlert?.status === 'pending'
        ? scanLog.scansById.get(firstAlert.id)
        : firstAlert,
    dismissAlert,
  };
}
