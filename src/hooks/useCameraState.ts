import {focusManager} from '@tanstack/react-query';
import {useCallback, useEffect, useState} from 'react';
import {useDeviceServices} from '../context/DeviceServicesContext';
import {useSettings} from '../context/SettingsContext';
import type {CameraAccess} from '../types/device';

type CameraStateResult = {
  /** `disabled` if the user has turned the camera off in Settings. */
  cameraState: CameraAccess | 'disabled';
  reportCameraError: () => void;
};

/** Requests camera access when first needed, and reads it again after a visit to system settings. */
export function useCameraState(): CameraStateResult {
  const {getCameraAccess, requestCameraAccess} = useDeviceServices();
  const {isCameraEnabled} = useSettings().settings;
  const [access, setAccess] = useState(getCameraAccess);
  const reportCameraError = useCallback(() => setAccess('unavailable'), []);

  useEffect(() => {
    if (isCameraEnabled && getCameraAccess() === 'undetermined') {
      requestCameraAccess().then(setAccess, reportCameraError);
    }
    return focusManager.subscribe(() => {
      if (getCameraAccess() === 'granted') {
        setAccess('granted');
      }
    });
  }, [
    isCameraEnabled,
    getCameraAccess,
    requestCameraAccess,
    reportCameraError,
  ]);

  return {
    cameraState: isCameraEnabled ? access : 'disabled',
    reportCameraError,
  };
}
