import {screen} from '@testing-library/react-native';
import type {ShelfItem} from '../../../src/types/api';
import {buildItem} from '../../support/builders';
import {
  pressButton,
  renderTask,
  selectOption,
  submitBarcodes,
} from '../../support/renderApp';

async function renderWithScannedItem(overrides: Partial<ShelfItem> = {}) {
  const app = await renderTask('Change Item Location');
  app.server.items[0] = buildItem('1', overrides);
  await submitBarcodes('1');
  return app;
}

async function renderWithRepeatedChange() {
  const app = await renderWithScannedItem();
  await selectOption('Display');
  await pressButton('Apply to next scans', 'switch');
  await pressButton('Save');
  return app;
}

it.each([
  [
    /Permanent location/,
    {permanentLocation: 'Display', temporaryLocation: null},
  ],
  [
    /Temporary location/,
    {permanentLocation: 'Stacks', temporaryLocation: 'Display'},
  ],
])('saves the %s', async (fieldName, expectedLocations) => {
  const {server} = await renderWithScannedItem();
  await selectOption(fieldName);
  await selectOption('Display');

  await pressButton('Save');

  expect(server.items[0]).toMatchObject(expectedLocations);
});

it('clears the temporary location', async () => {
  const {server} = await renderWithScannedItem({temporaryLocation: 'Display'});

  await pressButton('Clear');

  expect(server.items[0]?.temporaryLocation).toBeNull();
});

it('refuses a serial', async () => {
  await renderWithScannedItem({format: 'serial'});

  expect(
    screen.getByText('Location change supports monographs only'),
  ).toBeVisible();
});

it('shows a missing permission', async () => {
  const {server} = await renderWithScannedItem();
  server.injectFault(/PATCH/, {status: 403, code: 'permission_denied'});
  await selectOption('Display');

  await pressButton('Save');

  expect(await screen.findByText('Not permitted for your role')).toBeVisible();
});

it('applies the change to the next scans', async () => {
  const {server} = await renderWithRepeatedChange();

  await submitBarcodes('2');

  expect(server.items[1]?.temporaryLocation).toBe('Display');
});

it('opens the editor again after Stop', async () => {
  await renderWithRepeatedChange();
  await pressButton('Stop');

  await submitBarcodes('2');

  expect(screen.getByText('New temporary location')).toBeVisible();
});

it('restores the original location on Undo after a repeated scan', async () => {
  const {server} = await renderWithRepeatedChange();
  await submitBarcodes('1');

  await pressButton('Undo');

  expect(server.items[0]?.temporaryLocation).toBeNull();
});

it('processes a scan from a Bluetooth scanner after the editor closes', async () => {
  await renderWithScannedItem();
  await submitBarcodes('2');

  await pressButton('Back');

  expect(await screen.findByText('Title 2')).toBeVisible();
});
