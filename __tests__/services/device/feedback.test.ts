import {existsSync} from 'node:fs';
import {trigger} from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';
import {
  createSoundPlayer,
  playVibration,
} from '../../../src/services/device/feedback';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-sound', () =>
  Object.assign(jest.fn(), {setCategory: jest.fn()}),
);

let playedFiles: string[];

beforeEach(() => {
  playedFiles = [];
  (Sound as unknown as jest.Mock).mockImplementation(fileName => ({
    stop: (onStopped: () => void) => onStopped(),
    play: () => playedFiles.push(fileName),
  }));
});

it.each([
  ['success', 'beep.wav'],
  ['alert', 'buzz.wav'],
] as const)('plays the %s sound from %s', (kind, expected) => {
  createSoundPlayer()(kind);

  expect(playedFiles).toEqual([expected]);
});

it.each(['success', 'alert'] as const)(
  'uses a %s file that both native projects contain',
  kind => {
    createSoundPlayer()(kind);

    expect(existsSync(`android/app/src/main/res/raw/${playedFiles[0]}`)).toBe(
      true,
    );
    expect(existsSync(`ios/Stackhand/${playedFiles[0]}`)).toBe(true);
  },
);

it.each([
  ['success', 'impactMedium', false],
  ['alert', 'notificationError', true],
] as const)(
  'vibrates for %s with %s',
  (kind, hapticType, ignoreAndroidSystemSettings) => {
    playVibration(kind);

    expect(trigger).toHaveBeenLastCalledWith(
      hapticType,
      expect.objectContaining({ignoreAndroidSystemSettings}),
    );
  },
);
