import {act, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import type {HoldRequest} from '../../../src/types/api';
import {buildHold, buildItem} from '../../support/builders';
import {FakeServer} from '../../support/FakeServer';
import {FakeWebSocket} from '../../support/FakeWebSocket';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  selectOption,
  submitBarcodes,
} from '../../support/renderApp';

const PULLED_BY_SAM = {
  pulled: true,
  pulledByUserId: 'sam',
  pulledByName: 'Sam Patel',
};

async function openAllLocations() {
  await openTab('Pull Lists');
  await pressButton(/All locations/);
}

async function renderPullList(overrides: Partial<HoldRequest> = {}) {
  const server = new FakeServer();
  server.holds = [buildHold(buildItem('1'), overrides)];
  const app = await renderApp({server});
  await openAllLocations();
  return app;
}

async function scanItem(barcode: string) {
  await pressButton('Scan');
  await submitBarcodes(barcode);
}

describe('scanning', () => {
  it.each<[string, Partial<HoldRequest>]>([
    ['Hold: to circulation desk', {}],
    ['Transit to Law', {routing: 'transit', pickupBranchId: 'law'}],
    ['Cancelled: return to shelf', {cancelled: true}],
    ['Already pulled by Sam Patel', PULLED_BY_SAM],
  ])('shows "%s"', async (expectedText, overrides) => {
    await renderPullList(overrides);

    await scanItem('1');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('says that an item is not on the list', async () => {
    await renderPullList();

    await scanItem('2');

    expect(screen.getByText('This item is not on the pull list')).toBeVisible();
  });

  it('alerts when the server answers that another user was first', async () => {
    const {server, device} = await renderPullList();
    Object.assign(server.holds[0]!, PULLED_BY_SAM);

    await scanItem('1');

    expect(
      await screen.findByText('Already pulled by Sam Patel'),
    ).toBeVisible();
    expect(device.playSound).toHaveBeenLastCalledWith('alert');
  });

  it('removes the mark on Undo', async () => {
    const {server} = await renderPullList();
    await scanItem('1');

    await pressButton('Undo');

    expect(server.listRequests(/pulled/).map(({route}) => route)).toEqual([
      'POST /holds/hold-1/pulled',
      'DELETE /holds/hold-1/pulled',
    ]);
  });
});

it('keeps an unsent mark after a refresh', async () => {
  const {server} = await renderPullList();
  server.injectFault(/pulled/, 'timeout', Infinity);
  await pressButton('Pulled: Title 1', 'checkbox');

  await pressButton('Refresh');
  await advanceTime(100);

  expect(screen.getByRole('checkbox')).toBeChecked();
});

it('keeps the list and an unsent mark after a restart while offline', async () => {
  const {setOnline, restartApp} = await renderPullList();
  await setOnline(false);
  await pressButton('Pulled: Title 1', 'checkbox');

  await restartApp();
  await openAllLocations();

  expect(screen.getByRole('checkbox')).toBeChecked();
});

it.each([
  [
    'pull-to-refresh',
    () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
  ],
  [
    'a WebSocket event',
    () =>
      FakeWebSocket.instances[0]?.onmessage?.({data: '{"branchId":"main"}'}),
  ],
])('shows a new hold after %s', async (_, triggerRefetch) => {
  const {server} = await renderPullList();
  server.holds.push(buildHold(buildItem('2')));

  await act(async () => triggerRefetch());

  expect(await screen.findByText('Title 2')).toBeVisible();
});

it('opens the staff note', async () => {
  await renderPullList({staffNote: 'Check for pencil marks'});

  await pressButton(/Note/);

  expect(screen.getByText('Check for pencil marks')).toBeVisible();
});

it('forwards a hold to a group', async () => {
  const {server} = await renderPullList();
  await pressButton('Actions for Title 1');
  await pressButton('Forward to group');

  await selectOption('Interlibrary Loan');

  expect(server.holds[0]?.circulationGroupId).toBe('ill');
});

it('removes a cancelled hold when it is dismissed', async () => {
  await renderPullList({cancelled: true});
  await pressButton('Actions for Title 1');

  await pressButton('Remove from the list');

  expect(await screen.findByText('Nothing to pull')).toBeVisible();
});

it("does not let a user change another user's mark", async () => {
  await renderPullList(PULLED_BY_SAM);

  expect(screen.getByRole('checkbox')).toBeDisabled();
});

it('keeps a cancellation alert after the next scan', async () => {
  await renderPullList({cancelled: true});
  await scanItem('1');

  await submitBarcodes('2');

  expect(screen.getByText('Cancelled: return to shelf')).toBeVisible();
});

it('removes a row when the server answers a mark with hold_closed', async () => {
  const {server} = await renderPullList();
  server.injectFault(/pulled/, {status: 409, code: 'hold_closed'});

  await pressButton('Pulled: Title 1', 'checkbox');

  expect(await screen.findByText('Nothing to pull')).toBeVisible();
});
