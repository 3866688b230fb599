import {Dimensions, Platform} from 'react-native';
import type {Code} from 'react-native-vision-camera';
import {convertCodes} from '../../../src/services/device/detectedCodes';

const SENSOR_FRAME = {width: 640, height: 480};
const SCREENS = {
  portrait: {width: 390, height: 844, scale: 1, fontScale: 1},
  landscape: {width: 844, height: 390, scale: 1, fontScale: 1},
};

function createCode(centerX: number, centerY: number): Code {
  const frame = {x: centerX - 50, y: centerY - 10, width: 100, height: 20};
  return {type: 'codabar', value: 'A1234B', frame};
}

it.each([
  ['ios', 'portrait', 320, 240],
  ['android', 'portrait', 240, 320],
  ['android', 'landscape', 320, 240],
] as const)(
  'measures distance on %s in %s from (%i, %i)',
  (platform, orientation, x, y) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Dimensions, 'get').mockReturnValue(SCREENS[orientation]);

    const codes = convertCodes([createCode(x + 30, y + 40)], SENSOR_FRAME);

    expect(codes).toEqual([{value: 'A1234B', centerDistance: 50}]);
  },
);

it('gives a code without bounds the maximum distance', () => {
  const [code] = convertCodes([{type: 'qr', value: '1234'}], SENSOR_FRAME);

  expect(code?.centerDistance).toBe(Number.MAX_SAFE_INTEGER);
});
