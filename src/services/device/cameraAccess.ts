import {Platform} from 'react-native';
import {Camera} from 'react-native-vision-camera';
import type {CameraAccess, DeviceServices} from '../../types/device';

type CameraAccessService = Pick<
  DeviceServices,
  'getCameraAccess' | 'requestCameraAccess'
>;

function hasBackCamera(): boolean {
  return Camera.getAvailableCameraDevices().some(
    device => device.position === 'back',
  );
}

export function createCameraAccessService(): CameraAccessService {
  let hasRequestedPermission = false;

  function getCameraAccess(): CameraAccess {
    if (!hasBackCamera()) {
      return 'unavailable';
    }
    const status = Camera.getCameraPermissionStatus();
    if (status === 'granted') {
      return 'granted';
    }
    // Android reports 'denied' before the first request and 'not-determined'
    // after the first refusal, so only a request distinguishes the two.
    const canRequest =
      Platform.OS === 'android'
        ? !hasRequestedPermission
        : status === 'not-determined';
    return canRequest ? 'undetermined' : 'denied';
  }

  async function requestCameraAccess(): Promise<CameraAccess> {
    if (getCameraAccess() === 'undetermined') {
      hasRequestedPermission = true;
      await Camera.requestCameraPermission();
    }
    return getCameraAccess();
  }

  return {getCameraAccess, requestCameraAccess};
}
