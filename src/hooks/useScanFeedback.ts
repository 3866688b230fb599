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

/** Plays the alert whenever a sync reveals an exception or is refused, on any screen. */
export function useSyncFeedback(): void {
  const {changes, operations} = useSyncServices();
  const playFeedback = useEffectEvent(useScanFeedback());

  useEffect(() => {
    const countProblems = (): number =>
      operations.lateExceptionScans.size + operations.rejectedOperations.size;
    let previousCount = countProblems();
    return changes.addListener(() => {
      if (countProblems() > previousCount) {
        playFeedback('alert');
      }
      previousCount = countProblems();
    });
  }, [changes, operations]);
}
