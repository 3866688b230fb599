import {
  archiveCompletedWorkSessions,
  loadArchivedReport,
} from '../../../src/services/sync/archive';
import {buildReport} from '../../../src/services/sync/stores';
import {DAY_MS} from '../../../src/utils/dates';
import {createReportContent} from '../../../src/utils/reports';
import {FakeServer} from '../../support/FakeServer';
import {HELD_ITEM} from '../../support/fixtures';
import {
  type Account,
  addScans,
  openAccount,
  runQueue,
} from '../../support/syncHarness';

let server: FakeServer;
let account: Account;

beforeEach(async () => {
  server = new FakeServer();
  account = await openAccount(server);
});

async function finishReshelving(...barcodes: string[]) {
  const workSessionId = await addScans(account, ...barcodes);
  await account.workSessions.finishWorkSession(workSessionId);
  return account.workSessions.getWorkSession(workSessionId);
}

async function countStoredScans(workSessionId: string) {
  return (await openAccount(server)).operations.getScanLog(workSessionId)
    .scansById.size;
}

it('removes the scans of a synced work session', async () => {
  const {id} = await finishReshelving('1', '2');
  await runQueue(account);

  await archiveCompletedWorkSessions(account, Date.now());

  expect(await countStoredScans(id)).toBe(0);
});

it('keeps the report readable offline', async () => {
  const workSession = await finishReshelving('1', '2', '1');
  await runQueue(account);
  const expectedContent = createReportContent(
    buildReport(account, workSession),
    '',
  );
  await archiveCompletedWorkSessions(account, Date.now());
  server.isReachable = false;

  const lists = await loadArchivedReport(
    account.api,
    account.storage,
    workSession,
  );

  expect(createReportContent(lists, '')).toEqual(expectedContent);
});

it('keeps unsent scans, however old they are', async () => {
  const {id} = await finishReshelving('1', '2');

  await archiveCompletedWorkSessions(account, Date.now() + 365 * DAY_MS);

  expect(await countStoredScans(id)).toBe(2);
});

it('keeps the scans of a work session with an unreviewed late exception', async () => {
  const {id} = await finishReshelving(HELD_ITEM.barcode);
  await runQueue(account);

  await archiveCompletedWorkSessions(account, Date.now());

  expect(await countStoredScans(id)).toBe(1);
});

it('removes every record of a work session after the retention period', async () => {
  await finishReshelving('1');
  await runQueue(account);

  await archiveCompletedWorkSessions(account, Date.now() + 365 * DAY_MS);

  expect(await account.storage.listKeys()).toEqual([]);
});
