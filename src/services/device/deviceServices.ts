import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Linking} from 'react-native';
import {getVersion} from 'react-native-device-info';
import {findBestLanguageTag, getTimeZone} from 'react-native-localize';
import Print from 'react-native-print';
import type {DeviceServices} from '../../types/device';
import {createCameraAccessService} from './cameraAccess';
import {CameraView} from './CameraView';
import {createSoundPlayer, playVibration} from './feedback';
import {shareFile} from './shareFile';

export const nativeDeviceServices: DeviceServices = {
  CameraView,
  ...createCameraAccessService(),
  playSound: createSoundPlayer(),
  playVibration,
  printHtml: job => Print.print(job),
  shareFile,
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  findDeviceLanguage: languages => findBestLanguageTag(languages)?.languageTag,
  getTimeZone,
  getAppVersion: getVersion,
  openSystemSettings: () => Linking.openSettings(),
};
