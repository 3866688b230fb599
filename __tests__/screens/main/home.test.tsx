import {screen} from '@testing-library/react-native';
import {FakeServer} from '../../support/FakeServer';
import {
  pressButton,
  renderApp,
  renderTask,
  selectOption,
  submitBarcodes,
} from '../../support/renderApp';

const TASK_NAMES =
  /^(Check In|Check Out|Pull Lists|Catalog Search|Search|Reshelving|Inventory|Shelf Reading|Change Item Location)$/;

async function selectLawBranch() {
  await pressButton(/Change branch/);
  await selectOption('Law');
}

it.each([
  ['circulation.checkin', ['Check In']],
  ['circulation.checkout', ['Check Out']],
  ['holds.pull', ['Pull Lists', 'Pull Lists']],
  ['catalog.search', ['Catalog Search', 'Search']],
  ['shelf.reshelving', ['Reshelving']],
  ['shelf.inventory', ['Inventory']],
  ['shelf.reading', ['Shelf Reading']],
  ['item.location.edit', ['Change Item Location']],
] as const)(
  'shows only the tile and tab of the permission %s',
  async (permission, expectedNames) => {
    await renderApp({staffSession: {permissions: [permission]}});

    expect(
      screen.getAllByText(TASK_NAMES).map(text => text.props.children),
    ).toEqual(expectedNames);
  },
);

it('shows the number of items to pull on its tile', async () => {
  await renderApp();

  expect(await screen.findByLabelText('Pull Lists, 1')).toBeVisible();
});

it('keeps the selected branch after a restart', async () => {
  const {restartApp} = await renderApp();
  await selectLawBranch();

  await restartApp();

  expect(screen.getByLabelText('Change branch: Law')).toBeVisible();
});

it('resumes a work session after a restart', async () => {
  const {restartApp} = await renderTask('Check In');
  await submitBarcodes('1', '2');
  await restartApp();

  await pressButton('Resume');

  expect(screen.getByText('2 checked in')).toBeVisible();
});

it('resumes a work session at the branch that it started with', async () => {
  const {server} = await renderTask('Check In');
  await submitBarcodes('1');
  await pressButton('Back');
  await selectLawBranch();
  await pressButton('Resume');

  await submitBarcodes('2');

  expect(server.listRequests(/checkin/).at(-1)?.body.branchId).toBe('main');
});

it('opens on Retry if the branches could not be loaded', async () => {
  const server = new FakeServer();
  server.injectFault(/branches/, 'timeout');
  await renderApp({server});

  await pressButton('Retry');

  expect(await screen.findByText('Check In')).toBeVisible();
});
