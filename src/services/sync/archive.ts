/** Replaces the scans of completed work sessions with their report, so that start-up stays fast. */
import type {ScanEntry} from '../../types/api';
import {
  type ReportList,
  type ReportRow,
  reportRowSchema,
} from '../../types/reports';
import type {
  LocalWorkSession,
  WorkSessionHeader,
} from '../../types/workSessions';
import {DAY_MS} from '../../utils/dates';
import {groupReportRows, restoreReportRows} from '../../utils/reports';
import type {Api} from '../api';
import {createListRecords, readList} from '../storage/chunkedLists';
import type {RecordStorage} from '../storage/RecordStorage';
import {getItemListKey} from './ItemListStore';
import {buildReport, getWorkSessionTotals, type Stores} from './stores';

/** Older reports are read from the server. */
const REPORT_RETENTION_MS = 60 * DAY_MS;

function getReportKey(workSessionId: string): string {
  return `reports/${workSessionId}`;
}

/** Whether the server has all of the work session, and the user has seen all its exceptions. */
function isCompleted(
  {operations}: Stores,
  {id, state}: LocalWorkSession,
): boolean {
  return (
    state !== 'active' &&
    operations.listUnsentOperations(id).length === 0 &&
    !operations
      .getScanLog(id)
      .listScans()
      .some(scan => scan.hasLateException)
  );
}

async function archiveWorkSession(
  stores: Stores,
  workSession: LocalWorkSession,
): Promise<void> {
  const rows = buildReport(stores, workSession).flatMap(list => list.rows);
  await stores.workSessions.saveWorkSession(
    {...workSession, archivedTotals: getWorkSessionTotals(stores, workSession)},
    createListRecords(getReportKey(workSession.id), rows),
  );
}

/** Each step is idempotent, so the next call completes an interrupted one. */
export async function archiveCompletedWorkSessions(
  stores: Stores,
  nowMs: number,
): Promise<void> {
  const {storage, operations, workSessions} = stores;
  const completedWorkSessions = workSessions
    .listWorkSessions()
    .filter(workSession => isCompleted(stores, workSession));
  const expiredWorkSessions = completedWorkSessions.filter(
    ({startedAt, finishedAt}) =>
      nowMs - Date.parse(finishedAt ?? startedAt) > REPORT_RETENTION_MS,
  );

  for (const workSession of completedWorkSessions.filter(
    ({archivedTotals}) => !archivedTotals,
  )) {
    await archiveWorkSession(stores, workSession);
  }
  await operations.removeOperations(
    completedWorkSessions.flatMap(({id}) =>
      operations.getScanLog(id).listScans(),
    ),
  );

  const obsoleteListKeys = new Set([
    ...completedWorkSessions.map(({id}) => getItemListKey(id)),
    ...expiredWorkSessions.map(({id}) => getReportKey(id)),
  ]);
  const accountKeys = await storage.listKeys();
  await storage.removeRecords(
    accountKeys.filter(key =>
      obsoleteListKeys.has(key.slice(0, key.lastIndexOf('/'))),
    ),
  );
  for (const {id} of expiredWorkSessions) {
    await workSessions.removeWorkSession(id);
  }
}

async function fetchReportRows(
  api: Api,
  {id, kind}: WorkSessionHeader,
): Promise<ReportRow[]> {
  const report = await api.getReport(id);
  const scans: ScanEntry[] = [];
  let cursor: string | null = null;
  do {
    const page = await api.listScans(id, cursor);
    scans.push(...page.scans);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return restoreReportRows(kind, report, scans);
}

/** Reads an archived report from this phone, or else from the server. */
export async function loadArchivedReport(
  api: Api,
  storage: RecordStorage,
  workSession: WorkSessionHeader,
): Promise<ReportList[]> {
  const storedRows = await readList(
    storage,
    getReportKey(workSession.id),
    reportRowSchema,
  );
  return groupReportRows(
    workSession.kind,
    storedRows ?? (await fetchReportRows(api, workSession)),
  );
}
