import {screen} from '@testing-library/react-native';
import {PATRON} from '../../support/fixtures';
import {
  openTab,
  pressButton,
  renderApp,
  renderTask,
  selectOption,
  submitBarcodes,
  submitCredentials,
} from '../../support/renderApp';
import {listStoredValues} from '../../support/storage';

async function pressSignOut() {
  await openTab('Settings');
  await pressButton('Sign out');
}

async function renderWithUnsentScan() {
  const app = await renderTask('Reshelving');
  await app.setOnline(false);
  await submitBarcodes('1');
  await pressButton('Back');
  return app;
}

it('defaults to the device language', async () => {
  await renderApp({device: {findDeviceLanguage: () => 'de'}});

  expect(screen.getByText('Rückgabe')).toBeVisible();
});

it('keeps the chosen language after a restart', async () => {
  const {restartApp} = await renderApp();
  await openTab('Settings');
  await pressButton(/Language/);
  await selectOption('Deutsch');

  await restartApp();

  expect(screen.getByText('Rückgabe')).toBeVisible();
});

it.each([
  ['Scan sound', 'playSound'],
  ['Vibration', 'playVibration'],
] as const)(
  'turning off %s stops calls of %s',
  async (switchName, serviceName) => {
    const {device} = await renderApp();
    await openTab('Settings');
    await pressButton(switchName, 'switch');
    await openTab('Home');
    await pressButton('Check In');

    await submitBarcodes('1');

    expect(await screen.findByText('1 checked in')).toBeVisible();
    expect(device[serviceName]).not.toHaveBeenCalled();
  },
);

it('revokes the token at sign-out', async () => {
  const {server} = await renderApp();

  await pressSignOut();

  expect(server.listRequests(/sign-out/)).toMatchObject([
    {token: 'token-maya'},
  ]);
});

it.each(['token-maya', PATRON.name])(
  'removes %s from storage at sign-out',
  async storedText => {
    await renderTask('Check Out');
    await submitBarcodes(PATRON.barcode, '1');
    await pressButton('Back');

    await pressSignOut();

    expect((await listStoredValues()).join()).not.toContain(storedText);
  },
);

it('warns before signing out with unsent work', async () => {
  await renderWithUnsentScan();

  await pressSignOut();

  expect(screen.getByText('Some work is not sent yet')).toBeVisible();
});

it("hides a user's work session from the next user", async () => {
  const {setOnline} = await renderWithUnsentScan();
  await pressSignOut();
  await pressButton('Sign out');
  await setOnline(true);
  await pressButton('Riverbend Library');

  await submitCredentials('sam');

  expect(await screen.findByText('All synced')).toBeVisible();
  expect(screen.queryByText('Resume')).toBeNull();
});
