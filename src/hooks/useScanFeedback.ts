import {useEffect, useEffectEvent} from 'react';
import {useDeviceServices} from '../context/DeviceServicesContext';
import {useSettings} from '../context/SettingsContext';
import {useSyncServices} from '../context/SyncQueueContext';
import type {FeedbackKind} from '../types/device';

/** Returns a function that plays the sound and the vibration that the settings allow. */
export function useScanFeedback(): (kind: FeedbackKind) => void {
  const {playSound, playVibration} = useDeviceServices();
  const {isSoundEnabled, isVibrationEnabled} = useSettings().settings;
  return kind => {
    if (isSoundEnabled) {
      playSound(kind);
    }
    if (isVibrationEnabled) {
      playVibration(kind);
    }
  };
}

/** Plays the alert whenever a sync reveals an exception, on whichever screen is open. */
export function useLateExceptionFeedback(): void {
  const {changes, operations} = useSyncServices();
  const playFeedback = useEffectEvent(useScanFeedback());

  useEffect(() => {
    let previousCount = operations.lateExceptionScans.size;
    return changes.addListener(() => {
      if (operations.lateExceptionScans.size > previousCount) {
        playFeedback('alert');
      }
      previousCount = operations.lateExceptionScans.size;
    });
  }, [changes, operations]);
}
