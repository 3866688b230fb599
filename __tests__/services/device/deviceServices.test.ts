import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {findBestLanguageTag} from 'react-native-localize';
import Print from 'react-native-print';
import {nativeDeviceServices} from '../../../src/services/device/deviceServices';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({getVersion: () => '2.3.4'}));
jest.mock('react-native-file-access', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({findBestLanguageTag: jest.fn()}));
// The package's types declare named exports, but it has only a default export.
jest.mock('react-native-print', () => ({
  __esModule: true,
  default: {print: jest.fn()},
}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-sound', () =>
  Object.assign(jest.fn(), {setCategory: jest.fn()}),
);
jest.mock('react-native-vision-camera', () => ({}));

beforeEach(() => jest.clearAllMocks());

it('sends HTML to the system print dialog', async () => {
  const job = {html: '<p>Due Feb 6</p>', jobName: 'Receipt'};

  await nativeDeviceServices.printHtml(job);

  expect(Print.print).toHaveBeenCalledWith(job);
});

it.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('sets keep-awake to %s', (isEnabled, expectedFunction) => {
  nativeDeviceServices.setKeepAwake(isEnabled);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

it.each([
  [{languageTag: 'fr', isRTL: false}, 'fr'],
  [undefined, undefined],
])('maps the language match %j to %s', (match, expected) => {
  jest.mocked(findBestLanguageTag).mockReturnValue(match);

  expect(nativeDeviceServices.findDeviceLanguage(['en', 'fr'])).toBe(expected);
});
