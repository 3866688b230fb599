import {useEffect} from 'react';
import {useSyncServices} from '../context/SyncQueueContext';
import type {Scan} from '../types/operations';

/**
 * Returns a function that waits for the server's result of a scan. Unmounting ends the waits, so
 * that an exception that no screen can show is announced as a late one.
 */
export function useScanResults(): (scan: Scan) => Promise<Scan> {
  const {syncQueue} = useSyncServices();
  useEffect(() => () => syncQueue.cancelScanResultWaits(), [syncQueue]);
  return scan => syncQueue.waitForScanResult(scan);
}
