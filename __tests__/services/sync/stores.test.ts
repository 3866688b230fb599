import {downloadItemList} from '../../../src/services/sync/itemListDownloads';
import {buildItem, buildItems} from '../../support/builders';
import {FakeServer} from '../../support/FakeServer';
import {PATRON} from '../../support/fixtures';
import {
  failNextWrite,
  getDatabase,
  listStoredValues,
} from '../../support/storage';
import {
  type Account,
  addScans,
  openAccount,
  runQueue,
} from '../../support/syncHarness';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

let server: FakeServer;
let account: Account;

beforeEach(async () => {
  server = new FakeServer();
  account = await openAccount(server);
});

function startInventory() {
  return account.workSessions.startWorkSession({
    kind: 'inventory',
    branchId: 'main',
    location: 'Stacks',
  });
}

it('writes one record for a scan, however long the queue is', async () => {
  await addScans(account, ...Array(500).fill('1'));
  const setMany = jest.spyOn(getDatabase(), 'setMany');

  await addScans(account, '2');

  expect(
    setMany.mock.calls.flatMap(([entries]) => Object.keys(entries)),
  ).toHaveLength(1);
});

it('does not count a scan whose write failed', async () => {
  const workSessionId = await addScans(account);
  failNextWrite();

  await expect(addScans(account, '1')).rejects.toMatchObject({
    code: 'storage_failed',
  });

  expect(account.operations.getScanLog(workSessionId).listScans()).toEqual([]);
});

it("keeps every value of a 20,000-scan inventory below a tenth of Android's row limit", async () => {
  server.items = buildItems(20_000).map(item => ({
    ...item,
    title: 'Long title '.repeat(40),
  }));
  const workSession = await startInventory();
  await downloadItemList(account.api, account.itemLists, workSession);
  for (const item of server.items) {
    await account.workSessions.addScan(workSession.id, {
      barcode: item.barcode,
      item,
      result: 'ok',
    });
  }

  const longestLength = Math.max(
    ...(await listStoredValues()).map(value => value.length),
  );

  expect(longestLength).toBeLessThan(ANDROID_ROW_LIMIT_BYTES / 10);
});

it('loads the other scans if one stored record is invalid', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const workSessionId = await addScans(account, '1', '2');
  await getDatabase().setItem(
    (await getDatabase().getAllKeys()).at(-1)!,
    '{"type":',
  );

  const {operations} = await openAccount(server);

  expect(operations.getScanLog(workSessionId).listScans()).toMatchObject([
    {barcode: '1'},
  ]);
});

it('does not upload the patron of a check-out', async () => {
  await account.workSessions.startWorkSession({
    kind: 'checkOut',
    branchId: 'main',
    patron: PATRON,
  });

  await runQueue(account);

  expect(server.requests[0]!.body).not.toHaveProperty('patron');
});

it('resumes an interrupted item list download at the stored cursor', async () => {
  server.pageSize = 3;
  const workSession = await startInventory();
  await account.itemLists.appendPage(workSession.id, {
    items: server.items.slice(0, 3),
    nextCursor: '3',
  });
  const {api, itemLists} = await openAccount(server);

  await downloadItemList(api, itemLists, workSession);

  expect(itemLists.getItemList(workSession.id).items).toEqual(server.items);
});

it('computes Not seen from the statuses at the time of sending', async () => {
  const workSession = await startInventory();
  await downloadItemList(account.api, account.itemLists, workSession);
  for (const barcode of ['1', '4']) {
    await account.workSessions.addScan(workSession.id, {
      barcode,
      item: buildItem(barcode),
      result: 'ok',
    });
  }
  await account.workSessions.finishWorkSession(workSession.id);
  server.items[1] = buildItem('2', {status: 'checkedOut'});

  await runQueue(account);

  expect(server.reports[0]?.lists.notSeen).toEqual(['3']);
});
