import {useSyncServices} from '../context/SyncQueueContext';
import type {ScanLog} from '../services/sync/ScanLog';
import type {Scan} from '../types/operations';
import {useScanAlerts} from './useScanAlerts';
import {useScanFeedback} from './useScanFeedback';
import {type ScanProcessor, useScanProcessor} from './useScanProcessor';
import {useActiveWorkSession} from './useWorkSession';

type Reshelving = {
  processor: ScanProcessor;
  scanLog: ScanLog;
  /** The scans of items that belong at the desk, until each is dismissed. */
  alerts: Scan[];
  dismissAlert: (scan: Scan) => void;
};

export function useReshelving(branchId: string): Reshelving {
  const {syncQueue} = useSyncServices();
  const playFeedback = useScanFeedback();
  const {scanLog, recordScan} = useActiveWorkSession('reshelving', branchId);
  const {alerts, raiseAlert, dismissAlert} = useScanAlerts();

  const processor = useScanProcessor(async ({barcode}) => {
    const scan = await recordScan({barcode, result: 'unclassified'});
    playFeedback('success');
    syncQueue
      .waitForScanResult(scan)
      .then(result => result.exceptionType && raiseAlert(result));
  });

  return {processor, scanLog, alerts, dismissAlert};
}
