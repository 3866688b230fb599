import {useState} from 'react';
import {useScanFeedback} from './useScanFeedback';

export type ScanAlerts<Alert> = {
  alerts: Alert[];
  raiseAlert: (alert: Alert) => void;
  dismissAlert: (alert: Alert) => void;
};

/** The scans that need the user's attention, oldest first. Only the user removes one. */
export function useScanAlerts<Alert extends {id: string}>(): ScanAlerts<Alert> {
  const playFeedback = useScanFeedback();
  const [alerts, setAlerts] = useState<Alert[]>([]);
  return {
    alerts,
    raiseAlert: alert => {
      playFeedback('alert');
      setAlerts(currentAlerts => [...currentAlerts, alert]);
    },
    dismissAlert: alert =>
      setAlerts(currentAlerts =>
        currentAlerts.filter(({id}) => id !== alert.id),
      ),
  };
}
