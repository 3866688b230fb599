import {Platform} from 'react-native';
import {Camera, type CameraDevice} from 'react-native-vision-camera';
import {createCameraAccessService} from '../../../src/services/device/cameraAccess';

jest.mock('react-native-vision-camera', () => ({
  Camera: {
    getAvailableCameraDevices: jest.fn(),
    getCameraPermissionStatus: jest.fn(),
    requestCameraPermission: jest.fn(),
  },
}));

const camera = jest.mocked(Camera);

beforeEach(() => {
  camera.requestCameraPermission.mockReset();
  camera.getAvailableCameraDevices.mockReturnValue([
    {position: 'back'} as CameraDevice,
  ]);
});

it.each([
  ['ios', 'granted', 'granted'],
  ['ios', 'not-determined', 'undetermined'],
  ['ios', 'denied', 'denied'],
  ['ios', 'restricted', 'denied'],
  ['android', 'granted', 'granted'],
  ['android', 'not-determined', 'undetermined'],
  ['android', 'denied', 'undetermined'],
] as const)(
  'maps the %s status %s to %s before a request',
  (platform, status, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    camera.getCameraPermissionStatus.mockReturnValue(status);

    expect(createCameraAccessService().getCameraAccess()).toBe(expected);
  },
);

it.each([
  ['granted', 'granted'],
  ['not-determined', 'denied'],
  ['denied', 'denied'],
] as const)(
  'maps the android status %s to %s after a request',
  async (status, expected) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    camera.getCameraPermissionStatus.mockReturnValue('denied');
    camera.requestCameraPermission.mockImplementation(async () => {
      camera.getCameraPermissionStatus.mockReturnValue(status);
      return expected;
    });

    expect(await createCameraAccessService().requestCameraAccess()).toBe(
      expected,
    );
  },
);

it('reports unavailable without a prompt when there is no back camera', async () => {
  camera.getAvailableCameraDevices.mockReturnValue([
    {position: 'front'} as CameraDevice,
  ]);

  expect(await createCameraAccessService().requestCameraAccess()).toBe(
    'unavailable',
  );
  expect(camera.requestCameraPermission).not.toHaveBeenCalled();
});
