import {screen} from '@testing-library/react-native';
import {HELD_ITEM} from '../../support/fixtures';
import {pressButton, renderTask, submitBarcodes} from '../../support/renderApp';
import {failNextWrite} from '../../support/storage';

it('shows the shelving location', async () => {
  await renderTask('Reshelving');

  await submitBarcodes('1');

  expect(await screen.findByText('Stacks')).toBeVisible();
});

it('counts each scan of the same item', async () => {
  await renderTask('Reshelving');

  await submitBarcodes('1', '1');

  expect(screen.getByLabelText('2 in-house uses')).toBeVisible();
});

it('does not count an unknown barcode', async () => {
  await renderTask('Reshelving');

  await submitBarcodes('1', 'unknown');

  expect(await screen.findByText('Barcode not found in catalog')).toBeVisible();
  expect(screen.getByLabelText('1 in-house use')).toBeVisible();
});

it('alerts for an item that belongs at the desk', async () => {
  const {device} = await renderTask('Reshelving');

  await submitBarcodes(HELD_ITEM.barcode);

  expect(await screen.findByText('Take to the circulation desk')).toBeVisible();
  expect(device.playSound).toHaveBeenLastCalledWith('alert');
});

it('keeps the desk alert after the next scan', async () => {
  await renderTask('Reshelving');

  await submitBarcodes(HELD_ITEM.barcode, '1');

  expect(screen.getByText('Take to the circulation desk')).toBeVisible();
});

it('says how many scans are waiting while offline', async () => {
  const {setOnline} = await renderTask('Reshelving');
  await setOnline(false);

  await submitBarcodes('1', '2');

  expect(
    screen.getByText('2 scans will sync when you are back online.'),
  ).toBeVisible();
});

it('alerts instead of beeping if the scan cannot be stored', async () => {
  const {device} = await renderTask('Reshelving');
  failNextWrite();

  await submitBarcodes('1');

  expect(
    screen.getByText('Not saved. Free up storage on this phone.'),
  ).toBeVisible();
  expect(jest.mocked(device.playSound).mock.calls).toEqual([['alert']]);
});

it('announces an exception that the server reports after Done', async () => {
  const {server} = await renderTask('Reshelving');
  server.latencyMs = 500;
  await submitBarcodes(HELD_ITEM.barcode);

  await pressButton('Done');

  expect(await screen.findByText('Sync found 1 item to pull')).toBeVisible();
});

it('alerts when the server refuses a scan', async () => {
  const {server, device} = await renderTask('Reshelving');
  server.injectFault(/scans/, {status: 403, code: 'permission_denied'});

  await submitBarcodes('1');

  expect(await screen.findByText('Not permitted for your role')).toBeVisible();
  expect(device.playSound).toHaveBeenLastCalledWith('alert');
});
