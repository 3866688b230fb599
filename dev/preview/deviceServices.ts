import beepUrl from '../../android/app/src/main/res/raw/beep.wav';
import buzzUrl from '../../android/app/src/main/res/raw/buzz.wav';
import {version} from '../../package.json';
import type {
  CameraAccess,
  DeviceServices,
  FeedbackKind,
  PrintJob,
  SharedFile,
} from '../../src/types/device';
import {CameraView} from './CameraView';
import {deviceState} from './deviceState';

const SOUND_URLS = {success: beepUrl, alert: buzzUrl};

/** Returns the state that `?camera=denied` or `?camera=unavailable` selects. */
function getCameraAccess(): CameraAccess {
  const access = new URLSearchParams(location.search).get('camera');
  return access === 'denied' || access === 'unavailable' ? access : 'granted';
}

function playSound(kind: FeedbackKind): void {
  deviceState.sounds.push(kind);
  // Unlike play(), autoplay does not reject before the first user gesture.
  new Audio(SOUND_URLS[kind]).autoplay = true;
}

async function printHtml(job: PrintJob): Promise<void> {
  deviceState.printJobs.push(job);
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  frame.srcdoc = job.html;
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}

function downloadFile(file: SharedFile): void {
  const link = document.createElement('a');
  link.download = file.fileName;
  link.href = URL.createObjectURL(
    new Blob([file.content], {type: file.mimeType}),
  );
  link.click();
  URL.revokeObjectURL(link.href);
}

export const previewDeviceServices: DeviceServices = {
  CameraView,
  getCameraAccess,
  requestCameraAccess: async () => getCameraAccess(),
  playSound,
  playVibration(kind) {
    deviceState.vibrations.push(kind);
  },
  printHtml,
  async shareFile(file) {
    deviceState.sharedFiles.push(file);
    downloadFile(file);
    return 'shared';
  },
  setKeepAwake(isEnabled) {
    deviceState.isKeepAwakeEnabled = isEnabled;
  },
  findDeviceLanguage: languages =>
    navigator.languages
      .map(tag => languages.find(language => language === tag.split('-')[0]))
      .find(language => language !== undefined),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  getAppVersion: () => version,
  async openSystemSettings() {
    deviceState.systemSettingsOpenCount += 1;
  },
};
