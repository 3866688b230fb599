import {useEffect, useEffectEvent, useState} from 'react';
import {useStaffSession} from '../context/StaffSessionContext';
import type {HoldRequest} from '../types/api';
import {findByBarcode} from '../utils/barcodes';
import {AppError} from '../utils/errors';
import {canChangeMark, isPulledByAnotherUser} from '../utils/pullLists';
import {usePullList} from './usePullList';
import {useScanFeedback} from './useScanFeedback';
import {type ScanProcessor, useScanProcessor} from './useScanProcessor';

type PullListScanner = {
  processor: ScanProcessor;
  holds: HoldRequest[];
  /** The current row of the last scanned item. */
  lastScan: {id: string; hold: HoldRequest} | undefined;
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
  const {holds = [], setPulledMark} = usePullList();
  const [lastRequest, setLastRequest] = useState<{
    id: string;
    holdId: string;
    didMark: boolean;
  }>();
  const lastHold = holds.find(hold => hold.id === lastRequest?.holdId);

  const processor = useScanProcessor(async ({id, barcode}) => {
    const hold = findByBarcode(indexHoldsByBarcode(holds), barcode);
    if (!hold) {
      throw new AppError('not_on_pull_list');
    }
    const canMark = canChangeMark(hold, userId);
    if (canMark) {
      await setPulledMark(hold, true);
    }
    playFeedback(canMark ? 'success' : 'alert');
    setLastRequest({id, holdId: hold.id, didMark: canMark});
  });

  // The server can answer, after the beep, that another user was first.
  const isMarkOverridden =
    lastRequest?.didMark && lastHold && isPulledByAnotherUser(lastHold, userId);
  const playAlert = useEffectEvent(() => playFeedback('alert'));
  useEffect(() => {
    if (isMarkOverridden) {
      playAlert();
    }
  }, [isMarkOverridden]);

  return {
    processor,
    holds,
    lastScan: lastRequest && lastHold && {id: lastRequest.id, hold: lastHold},
  };
}
