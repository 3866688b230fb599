import type {TFunction} from 'i18next';
import type {Formatters} from '../../../i18n/formatters';
import type {SharedFile} from '../../../types/device';
import type {ReportList, ReportRow} from '../../../types/reports';
import type {WorkSessionHeader} from '../../../types/workSessions';
import {formatCsv} from '../../../utils/csv';
import {formatCallNumber, getEffectiveLocation} from '../../../utils/items';

const COLUMNS = [
  'barcode',
  'callNumber',
  'title',
  'location',
  'result',
  'time',
] as const;

type ReportDetails = {
  workSession: WorkSessionHeader;
  branchName: string;
  lists: ReportList[];
  isProvisional: boolean;
};

function describeResult(
  t: TFunction,
  {listName, exceptionType, clearedStatus}: ReportRow,
): string {
  const parts = [
    listName !== 'exceptions' && t(`report.lists.${listName}`),
    exceptionType && t(`exceptions.${exceptionType}.title`),
    clearedStatus && t(`item.cleared.${clearedStatus}`),
  ];
  return [...new Set(parts.filter(Boolean))].join(', ');
}

/** Returns the CSV file and the text summary that Share sends. */
export function createReportFile(
  t: TFunction,
  formatters: Formatters,
  {workSession, branchName, lists, isProvisional}: ReportDetails,
): SharedFile {
  const {kind, location, startedAt} = workSession;
  const title = t(`report.titles.${kind}`);

  const createCsvRow = (row: ReportRow): string[] => [
    row.barcode,
    row.item ? formatCallNumber(row.item) : '',
    row.item?.title ?? '',
    row.item ? getEffectiveLocation(row.item) : '',
    describeResult(t, row),
    row.scannedAt ? formatters.formatTimestamp(row.scannedAt) : '',
  ];
  const summaryLines = [
    title,
    [formatters.formatDate(startedAt), branchName, location]
      .filter(Boolean)
      .join(' · '),
    ...(isProvisional ? [t('report.provisional')] : []),
    '',
    ...lists.map(
      ({name, rows}) =>
        `${t(`report.lists.${name}`)}: ${formatters.formatNumber(rows.length)}`,
    ),
  ];

  return {
    fileName: `stackhand-${kind}-${formatters.formatTimestamp(startedAt).replace(/\D/g, '-')}.csv`,
    mimeType: 'text/csv',
    content: formatCsv([
      COLUMNS.map(column => t(`report.columns.${column}`)),
      ...lists.flatMap(list => list.rows.map(createCsvRow)),
    ]),
    subject: title,
    message: summaryLines.join('\n'),
  };
}
