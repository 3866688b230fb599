import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  advanceTime,
  pressButton,
  renderTask,
  setAppState,
  submitBarcodes,
} from '../support/renderApp';

function listCheckedInBarcodes({
  server,
}: Awaited<ReturnType<typeof renderTask>>) {
  return server.listRequests(/checkin/).map(({body}) => body.itemBarcode);
}

describe('camera', () => {
  it('processes a label that stays in view once', async () => {
    const app = await renderTask('Check In');

    for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) {
      fireEvent(screen.getByTestId('camera'), 'codesDetected', [
        {value: '1', centerDistance: 0},
      ]);
      await advanceTime(30);
    }

    expect(listCheckedInBarcodes(app)).toEqual(['1']);
  });

  it('turns the torch on', async () => {
    await renderTask('Check In');

    await pressButton('Turn the light on');

    expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
  });

  it('is inactive while the app is in the background', async () => {
    await renderTask('Check In');

    await setAppState('background');

    expect(screen.getByTestId('camera')).toHaveProp('isActive', false);
  });

  it('is inactive while another screen is focused', async () => {
    await renderTask('Check In');
    await submitBarcodes('1');

    await pressButton('1 checked in');

    expect(
      screen.getByTestId('camera', {includeHiddenElements: true}),
    ).toHaveProp('isActive', false);
  });

  it('starts once the user grants access', async () => {
    await renderTask('Check In', {
      device: {getCameraAccess: () => 'undetermined'},
    });

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  it('links to the system settings if access is denied', async () => {
    const {device} = await renderTask('Check In', {
      device: {getCameraAccess: () => 'denied'},
    });

    await pressButton('Open Settings');

    expect(device.openSystemSettings).toHaveBeenCalled();
  });

  it('is replaced by manual entry after a camera error', async () => {
    await renderTask('Check In');

    fireEvent(screen.getByTestId('camera'), 'error');

    expect(screen.getByText('No camera is available')).toBeVisible();
  });
});

describe('barcode field', () => {
  it('processes rapid scans in order', async () => {
    const app = await renderTask('Check In');

    await submitBarcodes('3', 'unknown', '1', '2');

    expect(listCheckedInBarcodes(app)).toEqual(['3', 'unknown', '1', '2']);
  });

  it('trims white space and ignores an empty submission', async () => {
    const app = await renderTask('Check In');

    await submitBarcodes(' 1 ', '  ');

    expect(listCheckedInBarcodes(app)).toEqual(['1']);
  });

  it('removes the previous barcode if the field was not cleared in time', async () => {
    const app = await renderTask('Check In');
    await submitBarcodes('901');

    fireEvent.changeText(screen.getByTestId('barcode-input'), '9012');
    fireEvent(screen.getByTestId('barcode-input'), 'submitEditing', {
      nativeEvent: {text: '9012'},
    });
    await advanceTime();

    expect(listCheckedInBarcodes(app)).toEqual(['901', '2']);
  });
});

it('keeps a failure visible after the next scan', async () => {
  await renderTask('Check In');

  await submitBarcodes('unknown', '1');

  expect(screen.getByText('Barcode not found in catalog')).toBeVisible();
});

it('expands the earlier failures', async () => {
  await renderTask('Check In');
  await submitBarcodes('first-unknown', 'second-unknown');

  await pressButton('1 earlier alert');

  expect(screen.getByText('first-unknown')).toBeVisible();
});

it('explains that an unknown ISBN is not the library barcode', async () => {
  await renderTask('Check In');

  await submitBarcodes('9780306406157');

  expect(
    screen.getByText('9780306406157 is the ISBN. Scan the library barcode.'),
  ).toBeVisible();
});

it('announces a result to screen readers', async () => {
  await renderTask('Check In');

  await submitBarcodes('1');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Shelve at Stacks',
  );
});

it('keeps the screen awake only while it is open', async () => {
  const {device} = await renderTask('Check In');

  await pressButton('Back');

  expect(jest.mocked(device.setKeepAwake).mock.calls).toEqual([
    [true],
    [false],
  ]);
});
