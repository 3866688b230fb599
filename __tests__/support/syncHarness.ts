import {Api} from '../../src/services/api';
import {openAccountStorage} from '../../src/services/storage/RecordStorage';
import {OperationUploader} from '../../src/services/sync/OperationUploader';
import {loadStores} from '../../src/services/sync/stores';
import {SyncQueue} from '../../src/services/sync/SyncQueue';
import type {StaffSession} from '../../src/types/api';
import {buildStaffSession} from './builders';
import type {FakeServer} from './FakeServer';

export type Account = Awaited<ReturnType<typeof openAccount>>;

/** Loads an account's stores and queue, as app start does. The queue starts disabled. */
export async function openAccount(
  server: FakeServer,
  overrides: Partial<StaffSession> = {},
) {
  const staffSession = buildStaffSession(overrides);
  const api = new Api(
    {baseUrl: '', adapter: server.adapter},
    {token: staffSession.token, onUnauthorized: () => {}},
  );
  const stores = await loadStores(
    openAccountStorage(staffSession),
    staffSession.timeZone,
  );
  return {
    ...stores,
    api,
    syncQueue: new SyncQueue(
      stores,
      new OperationUploader(api, stores, () => {}),
    ),
  };
}

/** Adds scans to the account's reshelving session, and returns that session's id. */
export async function addScans(
  {workSessions}: Account,
  ...barcodes: string[]
): Promise<string> {
  const {id} =
    workSessions.findActiveWorkSession('reshelving', 'main') ??
    (await workSessions.startWorkSession({
      kind: 'reshelving',
      branchId: 'main',
    }));
  for (const barcode of barcodes) {
    await workSessions.addScan(id, {barcode, result: 'unclassified'});
  }
  return id;
}

/** Enables the queue, and lets it run for `durationMs` of fake time. */
export async function runQueue(
  {syncQueue}: Account,
  durationMs = 60_000,
): Promise<void> {
  syncQueue.setEnabled(true);
  await jest.advanceTimersByTimeAsync(durationMs);
}
