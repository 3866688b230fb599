import {useCallback} from 'react';
import type {ScanLog} from '../services/sync/ScanLog';
import type {ShelfItem} from '../types/api';
import type {Scan} from '../types/operations';
import type {LocalWorkSession} from '../types/workSessions';
import {type Checklist, findNextItem, type Mark} from '../utils/shelfReading';
import {type ItemListDownload, useItemList} from './useItemList';
import {useSyncState} from './useSyncState';

export type ChecklistState = {
  workSession: LocalWorkSession;
  download: ItemListDownload;
  checklist: Checklist;
  scanLog: ScanLog;
  nextItem: ShelfItem | undefined;
  markItem: (item: ShelfItem, mark: Mark) => Promise<Scan>;
};

/** The items and marks of a shelf reading session. */
export function useChecklist(workSessionId: string): ChecklistState {
  const {operations, workSessions} = useSyncState();
  const workSession = workSessions.getWorkSession(workSessionId);
  const scanLog = operations.getScanLog(workSessionId);
  const download = useItemList(workSession);

  const markItem = useCallback(
    (item: ShelfItem, result: Mark) => {
      // An earlier mark can have the server's result, which is newer than the downloaded list.
      const {exceptionType, clearedStatus} = scanLog.latestScansByBarcode.get(
        item.barcode,
      ) ?? {...item, clearedStatus: null};
      return workSessions.addScan(workSessionId, {
        barcode: item.barcode,
        item,
        result,
        exceptionType,
        clearedStatus,
      });
    },
    [scanLog, workSessions, workSessionId],
  );

  if (!workSession.shelfRange) {
    throw new Error(`Work session ${workSessionId} has no shelfRange.`);
  }
  const checklist = {
    startItem: workSession.shelfRange.startItem,
    items: download.itemList.items,
    latestScansByBarcode: scanLog.latestScansByBarcode,
  };
  return {
    workSession,
    download,
    checklist,
    scanLog,
    nextItem: findNextItem(checklist),
    markItem,
  };
}
