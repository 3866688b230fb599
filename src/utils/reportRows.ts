/** Assigns the scans and listed items of a work session to report lists. */
import type {Item, ShelfItem} from '../types/api';
import type {Scan} from '../types/operations';
import type {ReportListName, ReportRow} from '../types/reports';
import type {WorkSessionHeader} from '../types/workSessions';
import {isShelvedAt} from './items';
import {compareShelfOrder, findLongestOrderedSubsequence} from './shelfOrder';

type RowSource = Pick<ReportRow, 'barcode'> & Partial<ReportRow>;

export function createReportRow(
  listName: ReportListName,
  source: RowSource,
): ReportRow {
  const {
    barcode,
    item = null,
    scannedAt = null,
    exceptionType = null,
    clearedStatus = null,
  } = source;
  return {listName, barcode, item, scannedAt, exceptionType, clearedStatus};
}

/** Keeps the latest scan of each barcode, with a status that an earlier scan cleared. */
export function mergeScansByBarcode(scans: readonly Scan[]): Map<string, Scan> {
  const scansByBarcode = new Map<string, Scan>();
  for (const scan of scans) {
    const clearedStatus = scansByBarcode.get(scan.barcode)?.clearedStatus;
    scansByBarcode.set(
      scan.barcode,
      clearedStatus ? {...scan, clearedStatus} : scan,
    );
  }
  return scansByBarcode;
}

/** Returns the scanned items that need no move. The first and the last delimit the scanned range. */
export function findItemsInOrder(
  workSession: WorkSessionHeader,
  scans: readonly Scan[],
): Item[] {
  return findLongestOrderedSubsequence(
    scans.flatMap(({item}) =>
      item && isShelvedAt(item, workSession) ? [item] : [],
    ),
  );
}

function buildInventoryRows(
  workSession: WorkSessionHeader,
  allScans: readonly Scan[],
  listedItems: readonly ShelfItem[],
): ReportRow[] {
  const scansByBarcode = mergeScansByBarcode(allScans);
  const scans = [...scansByBarcode.values()];
  const itemsInOrder = findItemsInOrder(workSession, scans);
  const barcodesInOrder = new Set(itemsInOrder.map(item => item.barcode));
  const firstItem = itemsInOrder.at(0);
  const lastItem = itemsInOrder.at(-1);

  const getListName = (scan: Scan): ReportListName => {
    if (scan.result === 'unclassified') {
      return 'unclassified';
    }
    if (scan.exceptionType) {
      return 'exceptions';
    }
    return barcodesInOrder.has(scan.barcode) ? 'inPlace' : 'outOfOrder';
  };
  const isInScannedRange = (item: Item): boolean =>
    firstItem !== undefined &&
    lastItem !== undefined &&
    compareShelfOrder(firstItem, item) <= 0 &&
    compareShelfOrder(item, lastItem) <= 0;
  const notSeenItems = listedItems.filter(
    item =>
      !scansByBarcode.has(item.barcode) &&
      item.status === 'available' &&
      isShelvedAt(item, workSession) &&
      isInScannedRange(item),
  );

  return [
    ...scans.map(scan => createReportRow(getListName(scan), scan)),
    ...notSeenItems.map(item =>
      createReportRow('notSeen', {barcode: item.barcode, item}),
    ),
  ];
}

function buildShelfReadingRows(
  scans: readonly Scan[],
  listedItems: readonly ShelfItem[],
): ReportRow[] {
  const scansByBarcode = mergeScansByBarcode(scans);
  const getListName = ({result}: Scan): ReportListName =>
    result === 'missing' || result === 'outOfOrder' || result === 'notFound'
      ? result
      : 'present';
  return [
    ...[...scansByBarcode.values()].map(scan =>
      createReportRow(getListName(scan), scan),
    ),
    ...listedItems
      .filter(item => !scansByBarcode.has(item.barcode))
      .map(item =>
        createReportRow('notChecked', {barcode: item.barcode, item}),
      ),
  ];
}

function getReshelvingListName(scan: Scan): ReportListName {
  if (scan.result === 'notFound') {
    return 'notFound';
  }
  return scan.exceptionType ? 'toDesk' : 'reshelved';
}

export function buildReportRows(
  workSession: WorkSessionHeader,
  scans: readonly Scan[],
  listedItems: readonly ShelfItem[],
): ReportRow[] {
  switch (workSession.kind) {
    case 'inventory':
      return buildInventoryRows(workSession, scans, listedItems);
    case 'shelfReading':
      return buildShelfReadingRows(scans, listedItems);
    case 'reshelving':
      return scans.map(scan =>
        createReportRow(getReshelvingListName(scan), scan),
      );
    case 'checkIn':
      return [...mergeScansByBarcode(scans).values()].map(scan =>
        createReportRow(scan.checkIn?.routing ?? 'shelve', scan),
      );
    case 'checkOut':
      return scans.map(scan => createReportRow('checkedOut', scan));
  }
}
