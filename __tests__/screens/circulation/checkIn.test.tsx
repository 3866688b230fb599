import {screen} from '@testing-library/react-native';
import {buildHold, buildItem} from '../../support/builders';
import {HELD_ITEM, LOST_ITEM} from '../../support/fixtures';
import {
  advanceTime,
  pressButton,
  renderTask,
  selectOption,
  submitBarcodes,
} from '../../support/renderApp';

it('shows that a lost status was cleared', async () => {
  await renderTask('Check In');

  await submitBarcodes(LOST_ITEM.barcode);

  expect(screen.getByText('Lost cleared')).toBeVisible();
});

it.each([
  {barcode: '1', bannerText: 'Shelve at Stacks', sound: 'success'},
  {barcode: '2', bannerText: 'Hold: to circulation desk', sound: 'alert'},
  {barcode: HELD_ITEM.barcode, bannerText: 'Transit to Law', sound: 'alert'},
])(
  'signals "$bannerText" with the $sound sound',
  async ({barcode, bannerText, sound}) => {
    const {server, device} = await renderTask('Check In');
    server.holds.push(buildHold(buildItem('2')));

    await submitBarcodes(barcode);

    expect(screen.getByText(bannerText)).toBeVisible();
    expect(jest.mocked(device.playSound).mock.calls[0]).toEqual([sound]);
  },
);

it.each([
  ['Scan order', ['PS3', 'PS1', 'PS2']],
  ['Call number', ['PS1', 'PS2', 'PS3']],
])('sorts the list by %s', async (sortOrder, expectedCallNumbers) => {
  await renderTask('Check In');
  await submitBarcodes('3', '1', '2');
  await pressButton('3 checked in');

  await selectOption(sortOrder);

  expect(screen.getAllByText(/^PS\d/).map(text => text.props.children)).toEqual(
    expectedCallNumbers,
  );
});

it('counts an item that is checked in twice once', async () => {
  await renderTask('Check In');

  await submitBarcodes('1', '1');

  expect(screen.getByText('1 checked in')).toBeVisible();
});

it('clears the list on Done', async () => {
  await renderTask('Check In');
  await submitBarcodes('1');

  await pressButton('Done');
  await pressButton('Check In');

  expect(screen.getByText('No items yet')).toBeVisible();
});

it('reuses the idempotency key on Retry after a timeout', async () => {
  const {server} = await renderTask('Check In');
  server.injectFault(/checkin/, 'timeout');
  await submitBarcodes('1');

  await pressButton('Retry');

  const [firstKey, secondKey] = server
    .listRequests(/checkin/)
    .map(request => request.idempotencyKey);
  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
});

it('says that check-in needs a connection', async () => {
  const {setOnline} = await renderTask('Check In');

  await setOnline(false);

  expect(screen.getByText('Check-in needs a connection')).toBeVisible();
});

it('does not replay an offline scan after reconnecting', async () => {
  const {server, setOnline} = await renderTask('Check In');
  await setOnline(false);
  await submitBarcodes('1');

  await setOnline(true);
  await advanceTime(60_000);

  expect(server.listRequests(/checkin/)).toEqual([]);
});

it('keeps a transit alert after the next scan', async () => {
  await renderTask('Check In');

  await submitBarcodes(HELD_ITEM.barcode, '1');

  expect(screen.getByText('Transit to Law')).toBeVisible();
});
