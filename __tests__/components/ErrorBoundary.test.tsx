import {screen} from '@testing-library/react-native';
import {pressButton, renderTask} from '../support/renderApp';

function FailingCameraView(): never {
  throw new Error('Injected render error');
}

it('returns to Home on Restart after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderTask('Check In', {device: {CameraView: FailingCameraView}});

  await pressButton('Restart');

  expect(await screen.findByText('Circulation')).toBeVisible();
});
