import {screen} from '@testing-library/react-native';
import {buildItem} from '../../support/builders';
import {FakeServer} from '../../support/FakeServer';
import {HELD_ITEM, LOST_ITEM} from '../../support/fixtures';
import {
  pressButton,
  renderInventory,
  submitBarcodes,
} from '../../support/renderApp';

it.each([
  ['onHold', 'On hold'],
  ['inTransit', 'In transit'],
  ['lost', 'Lost'],
  ['missing', 'Missing'],
  ['checkedOut', 'Checked out'],
  ['wrongLocation', 'Wrong location'],
] as const)(
  'raises the %s modal while offline',
  async (exceptionType, expectedTitle) => {
    const server = new FakeServer();
    server.items = [buildItem('1', {exceptionType})];
    const {setOnline} = await renderInventory({server});
    await setOnline(false);

    await submitBarcodes('1');

    expect(screen.getByLabelText(expectedTitle)).toHaveProp(
      'role',
      'alertdialog',
    );
  },
);

it('raises the notInCatalog modal when the server has answered', async () => {
  await renderInventory();

  await submitBarcodes('unknown');

  expect(await screen.findByLabelText('Not in catalog')).toHaveProp(
    'role',
    'alertdialog',
  );
});

it('raises the modal for a hold that was placed after the download', async () => {
  const {server} = await renderInventory();
  server.items[0] = buildItem('1', {exceptionType: 'onHold'});

  await submitBarcodes('1');

  expect(await screen.findByLabelText('On hold')).toBeVisible();
});

it('keeps the modal open when the next item is scanned', async () => {
  const {server} = await renderInventory();

  await submitBarcodes(HELD_ITEM.barcode, '1');

  expect(screen.getByLabelText('On hold')).toBeVisible();
  expect(server.listScannedBarcodes()).toEqual([HELD_ITEM.barcode, '1']);
});

it('shows the next exception after Pull item', async () => {
  await renderInventory();
  await submitBarcodes(HELD_ITEM.barcode, LOST_ITEM.barcode);

  await pressButton('Pull item');

  expect(screen.getByLabelText('Lost')).toBeVisible();
});

it.each(['1', 'A1B'])(
  'counts item 1 once when it is scanned again as %s',
  async barcode => {
    await renderInventory();

    await submitBarcodes('1', barcode);

    expect(screen.getByText('Already scanned')).toBeVisible();
    expect(screen.getByLabelText('Scanned: 1')).toBeVisible();
  },
);

it('sets aside a barcode outside the list while offline', async () => {
  const {setOnline} = await renderInventory();
  await setOnline(false);

  await submitBarcodes('unknown');

  expect(screen.getByText('Set aside')).toBeVisible();
});

it('announces an exception that is first known at sync', async () => {
  const {setOnline} = await renderInventory();
  await setOnline(false);
  await submitBarcodes('unknown');

  await setOnline(true);

  expect(await screen.findByText('Sync found 1 item to pull')).toBeVisible();
});

it('accepts scans while the item list cannot be downloaded', async () => {
  const server = new FakeServer();
  server.injectFault(/GET \/items$/, 'timeout', Infinity);
  await renderInventory({server});

  await submitBarcodes('1');

  expect(await screen.findByLabelText('In place: 1')).toBeVisible();
});

it('says when holds are not checked', async () => {
  await renderInventory({staffSession: {detectsHolds: false}});

  expect(screen.getByText(/^Some holds are not checked/)).toBeVisible();
});
