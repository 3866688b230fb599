import type {ShelfItem} from '../../src/types/api';
import type {Scan} from '../../src/types/operations';
import {
  findListedNeighbors,
  findNextItem,
  getShelfAction,
  getShelfPosition,
  parseRequestedCount,
} from '../../src/utils/shelfReading';
import {buildItem, buildItems, buildScans} from '../support/builders';

function buildChecklist(items: ShelfItem[], scans: Scan[] = []) {
  return {
    startItem: buildItem('0'),
    items,
    latestScansByBarcode: new Map(scans.map(scan => [scan.barcode, scan])),
  };
}

it.each([
  ['1', 1],
  ['1000', 1000],
  [' 50 ', 50],
  ['0', undefined],
  ['1001', undefined],
  ['1.5', undefined],
  ['1e2', undefined],
  ['', undefined],
])('parseRequestedCount(%j) is %s', (text, expectedCount) => {
  expect(parseRequestedCount(text)).toBe(expectedCount);
});

describe('findNextItem', () => {
  it.each(['checkedOut', 'inTransit', 'onHoldShelf'] as const)(
    'skips an item that is %s',
    status => {
      expect(
        findNextItem(buildChecklist([buildItem('1', {status}), buildItem('2')]))
          ?.barcode,
      ).toBe('2');
    },
  );

  it('continues after the furthest item that is marked present', () => {
    const checklist = buildChecklist(
      buildItems(5),
      buildScans([buildItem('3'), buildItem('1')], {result: 'present'}),
    );

    expect(findNextItem(checklist)?.barcode).toBe('4');
  });

  it('stays in position after an out-of-order scan', () => {
    const checklist = buildChecklist(
      buildItems(5),
      buildScans([buildItem('3')], {result: 'outOfOrder'}),
    );

    expect(findNextItem(checklist)?.barcode).toBe('1');
  });
});

describe('getShelfPosition', () => {
  it.each([
    ['1', 'earlier'],
    ['3', 'inOrder'],
    ['4', 'later'],
  ])('after item 2, item %s is %s', (barcode, expectedPosition) => {
    const checklist = buildChecklist(
      buildItems(5),
      buildScans([buildItem('2')], {result: 'present'}),
    );

    expect(getShelfPosition(checklist, buildItem(barcode))).toBe(
      expectedPosition,
    );
  });

  it('accepts equal call numbers in either order', () => {
    const copies = ['1', '2'].map(barcode =>
      buildItem(barcode, {normalizedCallNumber: 'PS1'}),
    );

    expect(getShelfPosition(buildChecklist(copies), copies[1]!)).toBe(
      'inOrder',
    );
  });
});

describe('findListedNeighbors', () => {
  it('skips neighbors that are not on the shelf', () => {
    const items = [
      buildItem('1'),
      buildItem('2', {status: 'checkedOut'}),
      buildItem('3'),
      buildItem('4'),
      buildItem('5'),
    ];
    const checklist = buildChecklist(
      items,
      buildScans([buildItem('4')], {result: 'missing'}),
    );

    expect(findListedNeighbors(checklist, items[2]!)).toMatchObject({
      previous: {barcode: '1'},
      next: {barcode: '5'},
    });
  });

  it('uses the start item as the left neighbor of the first item', () => {
    const items = buildItems(1);

    expect(
      findListedNeighbors(buildChecklist(items), items[0]!).previous?.barcode,
    ).toBe('0');
  });
});

it.each<[Partial<Scan>, string]>([
  [{}, 'reshelve'],
  [{exceptionType: 'wrongLocation'}, 'reshelve'],
  [{exceptionType: 'checkedOut'}, 'checkIn'],
  [{exceptionType: 'lost'}, 'checkIn'],
  [{exceptionType: 'inTransit'}, 'checkIn'],
  [{exceptionType: 'onHold', clearedStatus: 'missing'}, 'checkIn'],
  [{exceptionType: 'missing', status: 'pending'}, 'missingPending'],
  [{exceptionType: 'missing', status: 'acknowledged'}, 'checkIn'],
  [{clearedStatus: 'missing'}, 'missingCleared'],
  [{item: null, result: 'outOfOrder'}, 'setAside'],
  [{item: null, result: 'notFound'}, 'notFound'],
])('getShelfAction of %j is %s', (fields, expectedAction) => {
  expect(getShelfAction(buildScans(buildItems(1), fields)[0]!)).toBe(
    expectedAction,
  );
});
