import type {ComponentType} from 'react';
import type {Language} from './api';

export type CameraAccess =
  'undetermined' | 'granted' | 'denied' | 'unavailable';

export type DetectedCode = {
  /** The decoder's text, unchanged. */
  value: string;
  /** Distance from the frame center, in any unit that is constant within a frame. */
  centerDistance: number;
};

export type CameraViewProps = {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that contains at least one code. */
  onCodesDetected: (codes: DetectedCode[]) => void;
  onError: () => void;
};

export type FeedbackKind = 'success' | 'alert';

export type PrintJob = {html: string; jobName: string};

export type SharedFile = {
  fileName: string;
  mimeType: string;
  content: string;
  subject: string;
  message: string;
};

/** Everything that the app needs from native modules. The entry point supplies it. */
export type DeviceServices = {
  /** Fills its parent. */
  CameraView: ComponentType<CameraViewProps>;
  getCameraAccess: () => CameraAccess;
  requestCameraAccess: () => Promise<CameraAccess>;
  playSound: (kind: FeedbackKind) => void;
  playVibration: (kind: FeedbackKind) => void;
  printHtml: (job: PrintJob) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<'shared' | 'cancelled'>;
  setKeepAwake: (isEnabled: boolean) => void;
  /** Returns the user's most preferred of `languages`, if any. */
  findDeviceLanguage: (languages: readonly Language[]) => Language | undefined;
  getTimeZone: () => string;
  getAppVersion: () => string;
  openSystemSettings: () => Promise<void>;
};
