import {useApi} from '../context/StaffSessionContext';
import type {ScanLog} from '../services/sync/ScanLog';
import type {CheckInResult} from '../types/api';
import type {LocalWorkSession} from '../types/workSessions';
import {type ScanAlerts, useScanAlerts} from './useScanAlerts';
import {useScanFeedback} from './useScanFeedback';
import {type ScanProcessor, useScanProcessor} from './useScanProcessor';
import {useActiveWorkSession} from './useWorkSession';

/** An item that does not go to this branch's shelves. */
type RoutingAlert = CheckInResult & {id: string};

type CheckIn = {
  processor: ScanProcessor;
  workSession: LocalWorkSession | undefined;
  scanLog: ScanLog;
  scanAlerts: ScanAlerts<RoutingAlert>;
};

export function useCheckIn(branchId: string): CheckIn {
  const api = useApi();
  const playFeedback = useScanFeedback();
  const scanAlerts = useScanAlerts<RoutingAlert>();
  const {workSession, scanLog, recordScan} = useActiveWorkSession(
    'checkIn',
    branchId,
  );

  const processor = useScanProcessor(async ({id, barcode}) => {
    const result = await api.checkInItem({itemBarcode: barcode, branchId}, id);
    const {item, clearedStatus, routing, destinationBranchId} = result;
    const scan = await recordScan({
      barcode: item.barcode,
      result: 'ok',
      isItemFinal: true,
      item,
      clearedStatus,
      checkIn: {routing, destinationBranchId},
    });
    if (routing === 'shelve' && !destinationBranchId) {
      playFeedback('success');
    } else {
      scanAlerts.raiseAlert({...result, id: scan.id});
    }
  });

  return {processor, workSession, scanLog, scanAlerts};
}
