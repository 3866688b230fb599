import type {ShelfItem} from '../../src/types/api';
import type {ReportListName, ReportRow} from '../../src/types/reports';
import {buildReportRows} from '../../src/utils/reportRows';
import {
  buildItem,
  buildItems,
  buildScans,
  buildWorkSession,
} from '../support/builders';

function listBarcodes(rows: ReportRow[], listName: ReportListName) {
  return rows.filter(row => row.listName === listName).map(row => row.barcode);
}

function buildInventory(
  scannedItems: (string | ShelfItem)[],
  listedItems: ShelfItem[] = [],
) {
  const items = scannedItems.map(item =>
    typeof item === 'string' ? buildItem(item) : item,
  );
  return buildReportRows(
    buildWorkSession('inventory'),
    buildScans(items),
    listedItems,
  );
}

describe('inventory', () => {
  it.each([
    ['AEBCDF', ['E']],
    ['BCDAEF', ['A']],
    ['ABCDEF', []],
  ])(
    'lists the fewest items to move for the scan order %s',
    (barcodes, expectedBarcodes) => {
      expect(listBarcodes(buildInventory([...barcodes]), 'outOfOrder')).toEqual(
        expectedBarcodes,
      );
    },
  );

  it('accepts equal call numbers in either order', () => {
    const copies = ['2', '1'].map(barcode =>
      buildItem(barcode, {normalizedCallNumber: 'PS1'}),
    );

    expect(listBarcodes(buildInventory(copies), 'outOfOrder')).toEqual([]);
  });

  it('excludes loaned and temporarily moved items from Not seen', () => {
    const listedItems = buildItems(10);
    listedItems[2] = buildItem('3', {status: 'checkedOut'});
    listedItems[4] = buildItem('5', {temporaryLocation: 'Display'});

    const rows = buildInventory(
      ['1', '2', '4', '6', '8', '9', '10'],
      listedItems,
    );

    expect(listBarcodes(rows, 'notSeen')).toEqual(['7']);
  });

  it('does not extend the scanned range to a misplaced item', () => {
    const rows = buildInventory(['3', '10', '4', '6'], buildItems(10));

    expect(listBarcodes(rows, 'notSeen')).toEqual(['5']);
  });

  it("does not extend the scanned range to another location's item", () => {
    const rows = buildInventory(
      [
        '1',
        buildItem('99', {
          permanentLocation: 'Display',
          exceptionType: 'wrongLocation',
        }),
      ],
      buildItems(5),
    );

    expect(listBarcodes(rows, 'notSeen')).toEqual([]);
  });

  it('has no rows without scans', () => {
    expect(buildInventory([], buildItems(3))).toEqual([]);
  });
});

describe('shelf reading', () => {
  const workSession = buildWorkSession('shelfReading');

  it('counts unmarked items as not checked', () => {
    const rows = buildReportRows(
      workSession,
      buildScans([buildItem('2')], {result: 'present'}),
      buildItems(3),
    );

    expect(listBarcodes(rows, 'notChecked')).toEqual(['1', '3']);
  });

  it('uses the latest mark of an item', () => {
    const scans = [
      ...buildScans(buildItems(1), {result: 'present'}),
      ...buildScans(buildItems(1), {result: 'missing'}),
    ];

    expect(buildReportRows(workSession, scans, [])).toMatchObject([
      {listName: 'missing'},
    ]);
  });
});

it('has a reshelving row for each scan of the same item', () => {
  const rows = buildReportRows(
    buildWorkSession('reshelving'),
    buildScans([buildItem('1'), buildItem('1')]),
    [],
  );

  expect(listBarcodes(rows, 'reshelved')).toEqual(['1', '1']);
});
