import {Platform} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';
import type {DeviceServices, FeedbackKind} from '../../types/device';

const HAPTIC_TYPES = {
  success: 'impactMedium',
  alert: 'notificationError',
} as const;

/** Preloads both sounds, so that playback starts without delay. */
export function createSoundPlayer(): DeviceServices['playSound'] {
  // Ambient sounds follow silent mode and leave other audio playing. iOS mixes
  // them implicitly; there the flag would add an option that Ambient rejects.
  const mixWithOthers = Platform.OS === 'android';
  Sound.setCategory('Ambient', mixWithOthers);

  const sounds = {
    success: new Sound('beep.wav', Sound.MAIN_BUNDLE),
    alert: new Sound('buzz.wav', Sound.MAIN_BUNDLE),
  };
  return kind => {
    // play() ignores a sound that is still playing, so rewind it first.
    sounds[kind].stop(() => sounds[kind].play());
  };
}

export function playVibration(kind: FeedbackKind): void {
  trigger(HAPTIC_TYPES[kind], {
    enableVibrateFallback: true,
    // On a silenced phone, vibration is the only nonvisual signal of an alert.
    ignoreAndroidSystemSettings: kind === 'alert',
  });
}
