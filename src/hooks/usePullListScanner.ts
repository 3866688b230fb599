import {useEffect, useEffectEvent, useState} from 'react';
import {useStaffSession} from '../context/StaffSessionContext';
import type {HoldRequest} from '../types/api';
import {findByBarcode} from '../utils/barcodes';
import {AppError} from '../utils/errors';
import {canChangeMark} from '../utils/pullLists';
import {usePullList} from './usePullList';
import {type ScanAlerts, useScanAlerts} from './useScanAlerts';
import {useScanFeedback} from './useScanFeedback';
import {type ScanProcessor, useScanProcessor} from './useScanProcessor';

type HoldScan = {id: string; hold: HoldRequest};

type PullListScanner = {
  processor: ScanProcessor;
  holds: HoldRequest[];
  /** Has the current row of the last scanned item. */
  lastScan: HoldScan | undefined;
  /** The scans of holds that are cancelled, or pulled by another user. */
  scanAlerts: ScanAlerts<HoldScan>;
};

/** An item can have a cancelled and an open hold. The open one takes precedence. */
function indexHoldsByBarcode(
  holds: readonly HoldRequest[],
): Map<string, HoldRequest> {
  const holdsByPrecedence = [
    ...holds.filter(hold => hold.cancelled),
    ...holds.filter(hold => !hold.cancelled),
  ];
  return new Map(holdsByPrecedence.map(hold => [hold.itemBarcode, hold]));
}

export function usePullListScanner(): PullListScanner {
  const {userId} = useStaffSession();
  const playFeedback = useScanFeedback();
  const scanAlerts = useScanAlerts<HoldScan>();
  const {holds = [], setPulledMark} = usePullList();
  const [lastRequest, setLastRequest] = useState<{
    id: string;
    holdId: string;
  }>();
  const [markingScanIdsByHoldId] = useState(() => new Map<string, string>());

  const processor = useScanProcessor(async ({id, barcode}) => {
    const hold = findByBarcode(indexHoldsByBarcode(holds), barcode);
    if (!hold) {
      throw new AppError('not_on_pull_list');
    }
    if (canChangeMark(hold, userId)) {
      await setPulledMark(hold, true);
      markingScanIdsByHoldId.set(hold.id, id);
      playFeedback('success');
    } else {
      scanAlerts.raiseAlert({id, hold});
    }
    setLastRequest({id, holdId: hold.id});
  });

  // After the beep, the server can report that the hold is cancelled or that another user was first.
  const conflictingHold = holds.find(
    hold => markingScanIdsByHoldId.has(hold.id) && !canChangeMark(hold, userId),
  );
  const reportConflict = useEffectEvent((hold: HoldRequest) => {
    scanAlerts.raiseAlert({
      id: markingScanIdsByHoldId.get(hold.id) ?? hold.id,
      hold,
    });
    markingScanIdsByHoldId.delete(hold.id);
  });
  useEffect(() => {
    if (conflictingHold) {
      reportConflict(conflictingHold);
    }
  }, [conflictingHold]);

  const lastHold = holds.find(hold => hold.id === lastRequest?.holdId);
  return {
    processor,
    holds,
    scanAlerts,
    lastScan: lastRequest && lastHold && {id: lastRequest.id, hold: lastHold},
  };
}
