import type {ReportList} from '../../types/reports';
import type {
  LocalWorkSession,
  WorkSessionHeader,
  WorkSessionTotals,
} from '../../types/workSessions';
import {createDateKeyFormatter} from '../../utils/dates';
import {buildReportRows} from '../../utils/reportRows';
import {groupReportRows, summarizeReport} from '../../utils/reports';
import type {RecordStorage} from '../storage/RecordStorage';
import {ChangeNotifier} from './ChangeNotifier';
import {ItemListStore} from './ItemListStore';
import {OperationStore} from './OperationStore';
import {WorkSessionStore} from './WorkSessionStore';

/** One account's work on this phone. */
export type Stores = {
  storage: RecordStorage;
  changes: ChangeNotifier;
  operations: OperationStore;
  workSessions: WorkSessionStore;
  itemLists: ItemListStore;
};

export async function loadStores(
  storage: RecordStorage,
  timeZone: string,
): Promise<Stores> {
  const changes = new ChangeNotifier();
  const operations = new OperationStore(storage, changes);
  const workSessions = new WorkSessionStore(
    storage,
    changes,
    operations,
    createDateKeyFormatter(timeZone),
  );
  const itemLists = new ItemListStore(storage, changes);

  const accountKeys = await storage.listKeys();
  await workSessions.loadWorkSessions(accountKeys);
  const unarchivedWorkSessions = workSessions
    .listWorkSessions()
    .filter(workSession => !workSession.archivedTotals);
  await Promise.all([
    operations.loadOperations(accountKeys),
    ...unarchivedWorkSessions.map(({id}) => itemLists.loadItemList(id)),
  ]);
  return {storage, changes, operations, workSessions, itemLists};
}

/** Builds the report of a work session that is not archived. */
export function buildReport(
  {operations, itemLists}: Stores,
  workSession: WorkSessionHeader,
): ReportList[] {
  const scans = operations.getScanLog(workSession.id).listScans();
  const {items} = itemLists.getItemList(workSession.id);
  return groupReportRows(
    workSession.kind,
    buildReportRows(workSession, scans, items),
  );
}

export function getWorkSessionTotals(
  stores: Stores,
  workSession: LocalWorkSession,
): WorkSessionTotals {
  return (
    workSession.archivedTotals ?? {
      summary: summarizeReport(buildReport(stores, workSession)),
      scanCountsByDate: Object.fromEntries(
        stores.operations.getScanLog(workSession.id).scanCountsByDate,
      ),
    }
  );
}
