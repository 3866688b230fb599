import {screen} from '@testing-library/react-native';
import {buildItems, buildScans, buildWorkSession} from '../../support/builders';
import {FakeServer, type Fault} from '../../support/FakeServer';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  renderTask,
  setAppState,
  submitBarcodes,
} from '../../support/renderApp';

const UNAVAILABLE: Fault = {status: 503, code: 'service_unavailable'};
const FORBIDDEN: Fault = {status: 403, code: 'permission_denied'};

async function renderActivityAfterOneScan(fault?: Fault) {
  const app = await renderTask('Reshelving');
  if (fault) {
    app.server.injectFault(/scans/, fault);
  }
  await submitBarcodes('1');
  await pressButton('Done');
  await openTab('Activity');
  return app;
}

it('sends waiting scans on Sync now', async () => {
  const {server} = await renderActivityAfterOneScan(UNAVAILABLE);

  await pressButton('Sync now');

  expect(server.listScannedBarcodes()).toEqual(['1']);
});

it('sends waiting scans on returning to the foreground', async () => {
  const {server} = await renderActivityAfterOneScan(UNAVAILABLE);
  await setAppState('background');

  await setAppState('active');
  await advanceTime();

  expect(server.listScannedBarcodes()).toEqual(['1']);
});

it('lists a rejected operation with its reason', async () => {
  await renderActivityAfterOneScan(FORBIDDEN);

  expect(screen.getByText('Scan: 1')).toBeVisible();
  expect(screen.getByText('Not permitted for your role')).toBeVisible();
});

it('discards rejected operations after a confirmation', async () => {
  await renderActivityAfterOneScan(FORBIDDEN);
  await pressButton('Discard');

  await pressButton('Discard');

  expect(await screen.findByText('All synced')).toBeVisible();
});

it("charts today's scans", async () => {
  jest.setSystemTime(new Date('2027-01-09T18:00:00Z'));

  await renderActivityAfterOneScan();

  expect(screen.getByLabelText('Sat: 1')).toBeVisible();
});

it('opens a past report offline after a restart', async () => {
  const {restartApp, setOnline} = await renderActivityAfterOneScan();
  await setOnline(false);
  await restartApp();
  await openTab('Activity');

  await pressButton(/Reshelving/);

  expect(await screen.findByText('Title 1')).toBeVisible();
});

it('opens the report of a work session from another phone', async () => {
  const server = new FakeServer();
  const summary = {reshelved: 1};
  server.workSessions = [
    {
      ...buildWorkSession('reshelving'),
      userId: 'maya',
      summary,
      scanCountsByDate: {},
    },
  ];
  server.reports = [
    {sessionId: 'session', generatedAt: '', summary, lists: {reshelved: ['1']}},
  ];
  server.scans = buildScans(buildItems(1)).map(scan => ({
    ...scan,
    result: 'ok',
    sessionId: 'session',
  }));
  await renderApp({server});
  await openTab('Activity');

  await pressButton(/Reshelving/);

  expect(await screen.findByText('Title 1')).toBeVisible();
});
