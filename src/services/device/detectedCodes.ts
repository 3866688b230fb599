import {Dimensions, Platform} from 'react-native';
import type {Code, CodeScannerFrame, Point} from 'react-native-vision-camera';
import type {DetectedCode} from '../../types/device';

/**
 * Returns the center of `frame` in the coordinates of its codes. The frame size
 * is the landscape sensor's, but Android locates codes in the upright image.
 */
function getFrameCenter(frame: CodeScannerFrame): Point {
  const screen = Dimensions.get('screen');
  const isRotated = Platform.OS === 'android' && screen.height > screen.width;
  return isRotated
    ? {x: frame.height / 2, y: frame.width / 2}
    : {x: frame.width / 2, y: frame.height / 2};
}

function getCenterDistance(bounds: Code['frame'], center: Point): number {
  if (!bounds) {
    return Number.MAX_SAFE_INTEGER;
  }
  return Math.hypot(
    bounds.x + bounds.width / 2 - center.x,
    bounds.y + bounds.height / 2 - center.y,
  );
}

/** Converts the `codes` of one `frame`, omitting those without text. */
export function convertCodes(
  codes: Code[],
  frame: CodeScannerFrame,
): DetectedCode[] {
  const center = getFrameCenter(frame);
  return codes.flatMap(({value, frame: bounds}) =>
    value ? [{value, centerDistance: getCenterDistance(bounds, center)}] : [],
  );
}
