import type {ScanLog} from '../services/sync/ScanLog';
import type {Scan} from '../types/operations';
import {type ScanAlerts, useScanAlerts} from './useScanAlerts';
import {useScanFeedback} from './useScanFeedback';
import {type ScanProcessor, useScanProcessor} from './useScanProcessor';
import {useScanResults} from './useScanResults';
import {useActiveWorkSession} from './useWorkSession';

type Reshelving = {
  processor: ScanProcessor;
  scanLog: ScanLog;
  scanAlerts: ScanAlerts<Scan>;
};

/** Beeps as soon as a scan is stored, and alerts if the server then reports an exception. */
export function useReshelving(branchId: string): Reshelving {
  const playFeedback = useScanFeedback();
  const waitForScanResult = useScanResults();
  const scanAlerts = useScanAlerts<Scan>();
  const {scanLog, recordScan} = useActiveWorkSession('reshelving', branchId);

  const processor = useScanProcessor(async ({barcode}) => {
    const scan = await recordScan({barcode, result: 'unclassified'});
    playFeedback('success');
    waitForScanResult(scan).then(
      result => result.exceptionType && scanAlerts.raiseAlert(result),
    );
  });

  return {processor, scanLog, scanAlerts};
}
