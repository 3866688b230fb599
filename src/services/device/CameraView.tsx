import {Platform, StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
  type CodeType,
  type DeviceFilter,
} from 'react-native-vision-camera';
import type {CameraViewProps} from '../../types/device';
import {convertCodes} from './detectedCodes';

const CODE_TYPES: CodeType[] = [
  'codabar',
  'code-39',
  'code-128',
  'itf',
  'ean-13',
  'qr',
];

// An iPhone Pro's main lens cannot focus on a close label. Its multi-camera
// device switches to the ultra-wide lens at that distance.
const DEVICE_FILTER = Platform.select<DeviceFilter>({
  ios: {physicalDevices: ['ultra-wide-angle-camera', 'wide-angle-camera']},
});

export function CameraView({
  isActive,
  isTorchOn,
  onCodesDetected,
  onError,
}: CameraViewProps) {
  const device = useCameraDevice('back', DEVICE_FILTER);
  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES,
    onCodeScanned: (codes, frame) => {
      const detectedCodes = convertCodes(codes, frame);
      if (detectedCodes.length > 0) {
        onCodesDetected(detectedCodes);
      }
    },
  });

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      zoom={device.neutralZoom}
      isActive={isActive}
      torch={isActive && isTorchOn && device.hasTorch ? 'on' : 'off'}
      // The default SurfaceView ignores clipping and screen transitions.
      androidPreviewViewType="texture-view"
      codeScanner={codeScanner}
      onError={onError}
    />
  );
}
