import {useApi} from '../context/StaffSessionContext';
import type {ScanLog} from '../services/sync/ScanLog';
import type {LocalWorkSession} from '../types/workSessions';
import {useScanFeedback} from './useScanFeedback';
import {type ScanProcessor, useScanProcessor} from './useScanProcessor';
import {useActiveWorkSession} from './useWorkSession';

type CheckIn = {
  processor: ScanProcessor;
  workSession: LocalWorkSession | undefined;
  scanLog: ScanLog;
};

export function useCheckIn(branchId: string): CheckIn {
  const api = useApi();
  const playFeedback = useScanFeedback();
  const {workSession, scanLog, recordScan} = useActiveWorkSession(
    'checkIn',
    branchId,
  );

  const processor = useScanProcessor(async ({id, barcode}) => {
    const {item, clearedStatus, routing, destinationBranchId} =
      await api.checkInItem({itemBarcode: barcode, branchId}, id);
    await recordScan({
      barcode: item.barcode,
      result: 'ok',
      item,
      clearedStatus,
      checkIn: {routing, destinationBranchId},
    });
    playFeedback(
      routing === 'shelve' && !destinationBranchId ? 'success' : 'alert',
    );
  });

  return {processor, workSession, scanLog};
}
