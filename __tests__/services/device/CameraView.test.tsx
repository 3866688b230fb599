import {render} from '@testing-library/react-native';
import {
  Camera,
  useCameraDevice,
  type CameraDevice,
} from 'react-native-vision-camera';
import {CameraView} from '../../../src/services/device/CameraView';
import type {CameraViewProps} from '../../../src/types/device';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  useCameraDevice: jest.fn(),
  useCodeScanner: (options: unknown) => options,
}));

const FRAME = {width: 640, height: 480};

/** Returns the props that VisionCamera received, if it was rendered. */
function renderCameraView(props: Partial<CameraViewProps> = {}) {
  render(
    <CameraView
      isActive
      isTorchOn={false}
      onCodesDetected={jest.fn()}
      onError={jest.fn()}
      {...props}
    />,
  );
  return jest.mocked(Camera).mock.lastCall?.[0];
}

beforeEach(() => {
  jest.mocked(Camera).mockClear();
  jest
    .mocked(useCameraDevice)
    .mockReturnValue({hasTorch: true} as CameraDevice);
});

it('scans the symbologies of library labels', () => {
  expect(renderCameraView()?.codeScanner?.codeTypes).toEqual([
    'codabar',
    'code-39',
    'code-128',
    'itf',
    'ean-13',
    'qr',
  ]);
});

it.each([
  {hasTorch: true, isTorchOn: true, isActive: true, expected: 'on'},
  {hasTorch: false, isTorchOn: true, isActive: true, expected: 'off'},
  {hasTorch: true, isTorchOn: false, isActive: true, expected: 'off'},
  {hasTorch: true, isTorchOn: true, isActive: false, expected: 'off'},
])('sets the torch for %j', ({hasTorch, expected, ...props}) => {
  jest.mocked(useCameraDevice).mockReturnValue({hasTorch} as CameraDevice);

  expect(renderCameraView(props)?.torch).toBe(expected);
});

it('reports decoded text unchanged', () => {
  const onCodesDetected = jest.fn();
  const cameraProps = renderCameraView({onCodesDetected});

  cameraProps!.codeScanner!.onCodeScanned(
    [{type: 'codabar', value: 'A1234B'}],
    FRAME,
  );

  expect(onCodesDetected).toHaveBeenCalledWith([
    expect.objectContaining({value: 'A1234B'}),
  ]);
});

it('ignores a frame whose codes have no text', () => {
  const onCodesDetected = jest.fn();
  const cameraProps = renderCameraView({onCodesDetected});

  cameraProps!.codeScanner!.onCodeScanned([{type: 'qr'}], FRAME);

  expect(onCodesDetected).not.toHaveBeenCalled();
});

it('renders no camera without a device', () => {
  jest.mocked(useCameraDevice).mockReturnValue(undefined);

  expect(renderCameraView()).toBeUndefined();
});
