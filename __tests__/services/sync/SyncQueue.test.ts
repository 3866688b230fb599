import {
  SCAN_BATCH_SIZE,
  SCAN_RESULT_TIMEOUT_MS,
} from '../../../src/services/sync/SyncQueue';
import {FakeServer, type Fault} from '../../support/FakeServer';
import {EXPIRED_TOKEN, HELD_ITEM} from '../../support/fixtures';
import {failNextWrite} from '../../support/storage';
import {
  type Account,
  addScans,
  openAccount,
  runQueue,
} from '../../support/syncHarness';

const SCANS_ROUTE = /^POST .*scans$/;
const UNAVAILABLE: Fault = {status: 503, code: 'service_unavailable'};
const FORBIDDEN: Fault = {status: 403, code: 'permission_denied'};

let server: FakeServer;
let account: Account;

beforeEach(async () => {
  server = new FakeServer();
  account = await openAccount(server);
});

describe('delivers each scan once and in order', () => {
  it('after a restart while offline', async () => {
    await addScans(account, '3', '1');
    const restartedAccount = await openAccount(server);
    await addScans(restartedAccount, '2');

    await runQueue(restartedAccount);

    expect(server.listScannedBarcodes()).toEqual(['3', '1', '2']);
  });

  it.each<[string, Fault]>([
    ['a response that was lost after the server committed', 'lostResponse'],
    ['HTTP 503', UNAVAILABLE],
    ['HTTP 429', {status: 429, code: 'rate_limited'}],
    ['a timeout', 'timeout'],
    ["a captive portal's HTTP 200", 'captivePortal'],
  ])('after %s', async (_, fault) => {
    server.injectFault(SCANS_ROUTE, fault);
    await addScans(account, '3', '1', '3');

    await runQueue(account);

    expect(server.listScannedBarcodes()).toEqual(['3', '1', '3']);
    expect(account.operations.pendingOperations.size).toBe(0);
  });

  it('after an expired token and a new sign-in', async () => {
    const expiredAccount = await openAccount(server, {token: EXPIRED_TOKEN});
    await addScans(expiredAccount, '3', '1');
    await runQueue(expiredAccount);

    await runQueue(await openAccount(server));

    expect(server.listScannedBarcodes()).toEqual(['3', '1']);
  });

  it("after the phone's clock was set back", async () => {
    await addScans(account, '3');
    jest.setSystemTime(Date.now() - 3_600_000);
    await addScans(account, '1');

    await runQueue(await openAccount(server));

    expect(server.listScannedBarcodes()).toEqual(['3', '1']);
  });

  it("after the server's result could not be stored", async () => {
    await addScans(account, '3', '1');
    failNextWrite();

    await runQueue(account);

    expect(server.listScannedBarcodes()).toEqual(['3', '1']);
    expect(account.operations.pendingOperations.size).toBe(0);
  });
});

it("does not upload another user's scans", async () => {
  await addScans(account, '1');
  const secondAccount = await openAccount(server, {userId: 'sam'});
  await addScans(secondAccount, '2');

  await runQueue(secondAccount);

  expect(server.listScannedBarcodes()).toEqual(['2']);
});

it('stops sending after HTTP 401', async () => {
  const expiredAccount = await openAccount(server, {token: EXPIRED_TOKEN});
  await addScans(expiredAccount, '1');

  await runQueue(expiredAccount);

  expect(server.requests).toHaveLength(1);
});

it('doubles the delay between retries', async () => {
  server.injectFault(SCANS_ROUTE, UNAVAILABLE, Infinity);
  await addScans(account, '1');

  await runQueue(account, 1_000 + 2_000 + 4_000);

  expect(server.listRequests(SCANS_ROUTE)).toHaveLength(4);
});

it('limits the size of a batch', async () => {
  await addScans(account, ...Array(SCAN_BATCH_SIZE + 1).fill('1'));

  await runQueue(account);

  expect(
    server.listRequests(SCANS_ROUTE).map(({body}) => body.scans.length),
  ).toEqual([SCAN_BATCH_SIZE, 1]);
});

it('submits again the scans that a response does not echo', async () => {
  const submitScans = account.api.submitScans.bind(account.api);
  jest
    .spyOn(account.api, 'submitScans')
    .mockImplementation((workSessionId, scans) =>
      submitScans(workSessionId, scans.slice(0, 1)),
    );
  await addScans(account, '3', '1', '2');

  await runQueue(account, 0);

  expect(server.listScannedBarcodes()).toEqual(['3', '1', '2']);
});

describe('an operation that the server refuses', () => {
  beforeEach(async () => {
    server.injectFault(SCANS_ROUTE, FORBIDDEN);
    await addScans(account, '1');
    await runQueue(account);
  });

  it('is kept with its error code across a restart', async () => {
    const {operations} = await openAccount(server);

    expect([...operations.rejectedOperations.values()]).toMatchObject([
      {barcode: '1', rejectionCode: 'permission_denied'},
    ]);
  });

  it('does not block later operations', async () => {
    await addScans(account, '2');
    await runQueue(account);

    expect(server.listScannedBarcodes()).toEqual(['2']);
  });

  it('precedes later pending operations when it is retried', async () => {
    account.syncQueue.setEnabled(false);
    await addScans(account, '2');

    await account.operations.retryRejectedOperations();
    await runQueue(account);

    expect(server.listScannedBarcodes()).toEqual(['1', '2']);
  });
});

it('completes a pulled mark whose hold has left the pull list', async () => {
  server.injectFault(/pulled$/, {status: 409, code: 'hold_closed'});
  await account.operations.enqueueOperations([
    {type: 'pulledMark', holdId: 'hold', itemTitle: 'Title', pulled: true},
  ]);

  await runQueue(account);

  expect(
    account.operations.pendingOperations.size +
      account.operations.rejectedOperations.size,
  ).toBe(0);
});

it('flags an exception that is first known at sync', async () => {
  await addScans(account, '1', HELD_ITEM.barcode);

  await runQueue(account);

  expect([...account.operations.lateExceptionScans.values()]).toMatchObject([
    {exceptionType: 'onHold'},
  ]);
});

it('stops waiting for a scan result after the timeout', async () => {
  const workSessionId = await addScans(account);
  await runQueue(account);
  jest.spyOn(account.api, 'submitScans').mockReturnValue(new Promise(() => {}));
  const scan = await account.workSessions.addScan(workSessionId, {
    barcode: '1',
    result: 'unclassified',
  });

  const result = account.syncQueue.waitForScanResult(scan);
  await jest.advanceTimersByTimeAsync(SCAN_RESULT_TIMEOUT_MS);

  expect(await result).toMatchObject({status: 'pending'});
});
