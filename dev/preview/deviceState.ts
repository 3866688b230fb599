import type {FeedbackKind, PrintJob, SharedFile} from '../../src/types/device';

/** The stand-ins' call log and controls. Playwright accesses it as `window.deviceState`. */
export type DeviceState = {
  sounds: FeedbackKind[];
  vibrations: FeedbackKind[];
  printJobs: PrintJob[];
  sharedFiles: SharedFile[];
  isKeepAwakeEnabled: boolean;
  systemSettingsOpenCount: number;
  /** Reports one camera frame. Defined only while a camera view is active. */
  detectBarcode?: (barcode: string) => void;
};

declare global {
  interface Window {
    deviceState: DeviceState;
  }
}

export const deviceState: DeviceState = {
  sounds: [],
  vibrations: [],
  printJobs: [],
  sharedFiles: [],
  isKeepAwakeEnabled: false,
  systemSettingsOpenCount: 0,
};

window.deviceState = deviceState;
