import {screen} from '@testing-library/react-native';
import * as itemRowModule from '../../../src/components/items/ItemRow';
import {buildItem, buildItems} from '../../support/builders';
import {FakeServer} from '../../support/FakeServer';
import {HELD_ITEM} from '../../support/fixtures';
import {
  advanceTime,
  pressButton,
  renderTask,
  selectOption,
  submitBarcodes,
  typeText,
} from '../../support/renderApp';

const MISSING_ITEM = buildItem('2', {
  status: 'missing',
  exceptionType: 'missing',
});

/** Starts from item 1. */
async function renderChecklist(items = buildItems(6), {pageSize = 1_000} = {}) {
  const server = Object.assign(new FakeServer(), {items, pageSize});
  const app = await renderTask('Shelf Reading', {server});
  await submitBarcodes('1');
  await selectOption('1,000');
  await pressButton('Load list');
  await screen.findByLabelText('Present: 0');
  return app;
}

async function scanItems(...barcodes: string[]) {
  await pressButton('Scan items');
  await submitBarcodes(...barcodes);
}

describe('start', () => {
  beforeEach(async () => {
    await renderTask('Shelf Reading');
    await submitBarcodes('1');
  });

  it('defaults to 50 items', () => {
    expect(screen.getByLabelText('Number of items')).toHaveDisplayValue('50');
  });

  it.each(['0', '1001'])('refuses a count of %s', countText => {
    typeText('Number of items', countText);

    expect(screen.getByText('Enter a number from 1 to 1,000')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Load list'})).toBeDisabled();
  });
});

describe('checklist', () => {
  it('loads all pages of the list', async () => {
    await renderChecklist(buildItems(8), {pageSize: 3});

    expect(await screen.findByLabelText('To check: 7')).toBeVisible();
  });

  it.each(['Present', 'Missing'])(
    'moves to the next item after a tap on %s',
    async mark => {
      await renderChecklist();

      await selectOption(`${mark}: Title 2`);

      expect(screen.getByText('Next · Title 3')).toBeVisible();
    },
  );

  it('shows that an item is on hold', async () => {
    await renderChecklist([buildItem('1'), HELD_ITEM]);

    expect(screen.getByText('On hold')).toBeVisible();
  });

  it('renders only the changed rows when one of 1,000 is marked', async () => {
    const renderItemRow = jest.spyOn(itemRowModule, 'ItemRow');
    await renderChecklist(buildItems(1_001));
    renderItemRow.mockClear();

    await selectOption('Present: Title 2');

    expect(
      renderItemRow.mock.calls.map(([{barcode}]) => barcode).sort(),
    ).toEqual(['2', '3']);
  });
});

describe('scanning', () => {
  it('marks items in order as present', async () => {
    await renderChecklist();

    await scanItems('2', '3');

    expect(screen.getByLabelText('Present: 2')).toBeVisible();
  });

  it('names the left neighbor of an item that is out of order, while offline', async () => {
    const {setOnline} = await renderChecklist();
    await setOnline(false);

    await scanItems('5');

    expect(screen.getByText('Reshelve at PS4')).toBeOnTheScreen();
  });

  it('asks the server for the neighbor of an item outside the list', async () => {
    await renderChecklist([buildItem('00'), buildItem('0'), ...buildItems(3)]);

    await scanItems('0');

    expect(await screen.findByText('Reshelve at PS00')).toBeOnTheScreen();
  });

  it('processes waiting scans from the new position after Continue from here', async () => {
    await renderChecklist();
    await scanItems('4', '5');

    await pressButton('Continue from here');

    expect(await screen.findByLabelText('Present: 2')).toBeVisible();
  });

  it('records a scan once if a card opens and closes while it awaits the server', async () => {
    const {server} = await renderChecklist();
    server.items[1] = MISSING_ITEM;
    server.latencyMs = 1_000;
    await scanItems('2', 'unknown');

    await pressButton('OK');
    await advanceTime(5_000);

    expect(server.listScannedBarcodes()).toEqual(['2', 'unknown']);
  });

  it('asks for a check-in of an item that is on loan', async () => {
    await renderChecklist([
      ...buildItems(2),
      buildItem('3', {status: 'checkedOut', exceptionType: 'checkedOut'}),
    ]);

    await scanItems('3');

    expect(screen.getByText('Check in')).toBeOnTheScreen();
  });

  it('reports a cleared missing status once the server confirms', async () => {
    await renderChecklist([buildItem('1'), MISSING_ITEM]);

    await scanItems('2');

    expect(
      await screen.findByText('Was missing: status cleared'),
    ).toBeOnTheScreen();
  });

  it('does not report a cleared missing status while offline', async () => {
    const {setOnline} = await renderChecklist([buildItem('1'), MISSING_ITEM]);
    await setOnline(false);

    await scanItems('2');

    expect(
      screen.getByText(/^The catalog lists this item as missing/),
    ).toBeOnTheScreen();
  });
});
