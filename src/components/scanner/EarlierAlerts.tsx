import type {ReactNode} from 'react';
import type {ScanAlerts} from '../../hooks/useScanAlerts';
import type {BannerProps} from '../ui/Banner';
import {NoticeStack} from './NoticeStack';

type Props<Alert> = {
  scanAlerts: ScanAlerts<Alert>;
  /** The scan whose banner is on screen. */
  currentScanId: string | undefined;
  describeAlert: (alert: Alert) => BannerProps;
};

/** Keeps an alert on screen after the next scan has replaced its banner. */
export function EarlierAlerts<Alert extends {id: string}>({
  scanAlerts: {alerts, dismissAlert},
  currentScanId,
  describeAlert,
}: Props<Alert>): ReactNode {
  const notices = alerts
    .filter(alert => alert.id !== currentScanId)
    .map(alert => {
      const {title, ...content} = describeAlert(alert);
      return {
        ...content,
        id: alert.id,
        message: title,
        onDismiss: () => dismissAlert(alert),
      };
    });
  return <NoticeStack notices={notices.reverse()} />;
}
