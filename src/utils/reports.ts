/** Converts between report rows, the lists that the screen shows, and the API's report. */
import type {
  Report,
  ReportContent,
  ScanEntry,
  WorkSessionKind,
} from '../types/api';
import type {ReportList, ReportListName, ReportRow} from '../types/reports';
import {groupElements, sumNumbers} from './arrays';
import {createReportRow} from './reportRows';

/** The first list of each kind holds the items that need no action. */
const LIST_NAMES_BY_KIND: Record<WorkSessionKind, ReportListName[]> = {
  inventory: ['inPlace', 'exceptions', 'notSeen', 'outOfOrder', 'unclassified'],
  shelfReading: ['present', 'missing', 'outOfOrder', 'notFound', 'notChecked'],
  reshelving: ['reshelved', 'toDesk', 'notFound'],
  checkIn: ['shelve', 'holdShelf', 'transit'],
  checkOut: ['checkedOut'],
};
const LIST_NAMES_OMITTED_IF_EMPTY: ReportListName[] = [
  'unclassified',
  'notFound',
];

export function groupReportRows(
  kind: WorkSessionKind,
  rows: readonly ReportRow[],
): ReportList[] {
  const rowsByListName = groupElements(rows, row => row.listName);
  return LIST_NAMES_BY_KIND[kind]
    .map(name => ({name, rows: rowsByListName.get(name) ?? []}))
    .filter(
      list =>
        list.rows.length > 0 ||
        !LIST_NAMES_OMITTED_IF_EMPTY.includes(list.name),
    );
}

/** Returns the non-empty lists, with those that need action first. */
export function orderListsForDisplay(
  lists: readonly ReportList[],
): ReportList[] {
  return [...lists.slice(1), ...lists.slice(0, 1)].filter(
    list => list.rows.length > 0,
  );
}

export function summarizeReport(
  lists: readonly ReportList[],
): Report['summary'] {
  return Object.fromEntries(lists.map(list => [list.name, list.rows.length]));
}

/** Returns the number of rows that stem from a scan or a mark. */
export function countCheckedRows(summary: Report['summary']): number {
  const {notSeen = 0, notChecked = 0} = summary;
  return sumNumbers(Object.values(summary)) - notSeen - notChecked;
}

export function createReportContent(
  lists: readonly ReportList[],
  generatedAt: string,
): ReportContent {
  return {
    generatedAt,
    summary: summarizeReport(lists),
    lists: Object.fromEntries(
      lists.map(list => [list.name, list.rows.map(row => row.barcode)]),
    ),
  };
}

/** Joins the barcodes of a report from the server with the server's `scans`. */
export function restoreReportRows(
  kind: WorkSessionKind,
  report: Report,
  scans: readonly ScanEntry[],
): ReportRow[] {
  const scansByBarcode = groupElements(scans, scan => scan.barcode);
  // Reshelving has a row for each scan; other kinds have one for a barcode's latest scan.
  const takeScan = (barcode: string): ScanEntry | undefined =>
    kind === 'reshelving'
      ? scansByBarcode.get(barcode)?.shift()
      : scansByBarcode.get(barcode)?.pop();
  return LIST_NAMES_BY_KIND[kind].flatMap(listName =>
    (report.lists[listName] ?? []).map(barcode =>
      createReportRow(listName, takeScan(barcode) ?? {barcode}),
    ),
  );
}
