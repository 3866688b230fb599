/** Phones hold records in this format. If this test fails, add a migration; do not edit the records. */
import {FakeServer} from '../../support/FakeServer';
import {getDatabase} from '../../support/storage';
import {openAccount, runQueue} from '../../support/syncHarness';

const WORK_SESSION = {
  id: 'session',
  kind: 'reshelving',
  branchId: 'main',
  location: null,
  state: 'finished',
  startedAt: '2027-01-09T15:00:00.000Z',
  finishedAt: '2027-01-09T15:05:00.000Z',
};

const OPERATIONS = [
  {type: 'workSession', workSessionId: 'session', workSession: WORK_SESSION},
  {
    type: 'scan',
    workSessionId: 'session',
    id: 'scan',
    scannedAt: '2027-01-09T15:01:00.000Z',
    dateKey: '2027-01-09',
    barcode: '1',
    result: 'unclassified',
    item: null,
    exceptionType: null,
    clearedStatus: null,
  },
  {
    type: 'pulledMark',
    holdId: 'hold-902',
    itemTitle: 'Title 902',
    pulled: true,
  },
  {type: 'report', workSessionId: 'session'},
];

it('uploads each type of operation that is stored in format version 1', async () => {
  const server = new FakeServer();
  await getDatabase().setItem(
    'v1/accounts/riverbend/maya/workSessions/session',
    JSON.stringify(WORK_SESSION),
  );
  for (const [index, operation] of OPERATIONS.entries()) {
    await getDatabase().setItem(
      `v1/accounts/riverbend/maya/operations/00000000000${index + 1}`,
      JSON.stringify({
        ...operation,
        sequenceNumber: index + 1,
        status: 'pending',
      }),
    );
  }

  await runQueue(await openAccount(server));

  expect(server.requests.map(({route}) => route)).toEqual([
    'PUT /sessions/session',
    'POST /sessions/session/scans',
    'POST /holds/hold-902/pulled',
    'PUT /sessions/session/report',
  ]);
});
