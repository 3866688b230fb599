import {useEffect, useState} from 'react';
import {useApi} from '../context/StaffSessionContext';
import type {Item, Patron} from '../types/api';
import type {LocalWorkSession} from '../types/workSessions';
import {findByBarcode} from '../utils/barcodes';
import {AppError} from '../utils/errors';
import {useScanFeedback} from './useScanFeedback';
import {
  type ScanProcessor,
  type ScanRequest,
  useScanProcessor,
} from './useScanProcessor';
import {useActiveWorkSession} from './useWorkSession';

type CheckOut = {
  processor: ScanProcessor;
  /** Exists from the first loan. */
  workSession: LocalWorkSession | undefined;
  patron: Patron | undefined;
  loanedItems: Item[];
  clearPatron: () => void;
};

/** The first scan is the patron's card. Each further scan is an item to lend. */
export function useCheckOut(branchId: string): CheckOut {
  const api = useApi();
  const playFeedback = useScanFeedback();
  const {workSession, scanLog, recordScan} = useActiveWorkSession(
    'checkOut',
    branchId,
  );
  const [patronWithoutLoans, setPatronWithoutLoans] = useState<Patron>();
  const patron = workSession?.patron ?? patronWithoutLoans;

  const selectPatron = async (barcode: string): Promise<void> => {
    const scannedPatron = await api.getPatron(barcode);
    playFeedback(scannedPatron.blocked ? 'alert' : 'success');
    setPatronWithoutLoans(scannedPatron);
  };

  const lendItem = async (
    {id, barcode}: ScanRequest,
    borrower: Patron,
  ): Promise<void> => {
    if (borrower.blocked) {
      throw new AppError('patron_blocked');
    }
    if (findByBarcode(scanLog.latestScansByBarcode, barcode)) {
      throw new AppError('already_scanned');
    }
    const {item, dueAt} = await api.createLoan(
      {patronBarcode: borrower.barcode, itemBarcode: barcode, branchId},
      id,
    );
    await recordScan(
      {
        barcode: item.barcode,
        result: 'ok',
        isItemFinal: true,
        item: {...item, dueAt},
      },
      borrower,
    );
    playFeedback('success');
    setPatronWithoutLoans(undefined);
  };

  const processor = useScanProcessor(request =>
    patron ? lendItem(request, patron) : selectPatron(request.barcode),
  );

  // A failure must not outlive its patron: Retry would lend the item to the next one.
  const {dismissAllFailures} = processor;
  useEffect(dismissAllFailures, [patron?.barcode, dismissAllFailures]);

  return {
    processor,
    workSession,
    patron,
    loanedItems: scanLog.listItems(),
    clearPatron: () => setPatronWithoutLoans(undefined),
  };
}
