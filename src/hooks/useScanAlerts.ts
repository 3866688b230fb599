import {useState} from 'react';
import type {Scan} from '../types/operations';
import {useScanFeedback} from './useScanFeedback';

type ScanAlerts = {
  alerts: Scan[];
  raiseAlert: (scan: Scan) => void;
  dismissAlert: (scan: Scan) => void;
};

/** The scans that need the user's attention, oldest first. Only the user removes one. */
export function useScanAlerts(): ScanAlerts {
  const playFeedback = useScanFeedback();
  const [alerts, setAlerts] = useState<Scan[]>([]);
  return {
    alerts,
    raiseAlert: scan => {
      playFeedback('alert');
      setAlerts(scans => [...scans, scan]);
    },
    dismissAlert: scan =>
      setAlerts(scans => scans.filter(({id}) => id !== scan.id)),
  };
}
