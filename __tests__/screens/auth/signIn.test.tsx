import {screen} from '@testing-library/react-native';
import {FakeServer} from '../../support/FakeServer';
import {EXPIRED_TOKEN, PATRON} from '../../support/fixtures';
import {
  advanceTime,
  pressButton,
  renderApp,
  renderTask,
  submitBarcodes,
  submitCredentials,
  typeText,
} from '../../support/renderApp';
import {listStoredValues} from '../../support/storage';

function renderSignIn() {
  return renderTask('Riverbend Library', {staffSession: null});
}

it('says when no activated institution matches', async () => {
  await renderApp({staffSession: null});

  typeText('Search institutions', 'Atlantis');

  expect(
    await screen.findByText('No activated institution matches'),
  ).toBeVisible();
});

it('loads the institutions on Retry after a timeout', async () => {
  const server = new FakeServer();
  server.injectFault(/institutions/, 'timeout');
  await renderApp({server, staffSession: null});

  await pressButton('Retry');

  expect(await screen.findByText('Riverbend Library')).toBeVisible();
});

it('opens Home after a valid sign-in', async () => {
  await renderSignIn();

  await submitCredentials('maya');

  expect(await screen.findByText('Check In')).toBeVisible();
});

it('shows a wrong password inline', async () => {
  await renderSignIn();

  await submitCredentials('maya', 'incorrect');

  expect(await screen.findByText('Wrong username or password')).toBeVisible();
});

it('asks for an empty username', async () => {
  await renderSignIn();

  await submitCredentials(' ');

  expect(await screen.findByText('Enter your username')).toBeVisible();
});

it('says that sign-in needs a connection', async () => {
  const {setOnline} = await renderSignIn();

  await setOnline(false);

  expect(screen.getByText('Connection needed to sign in')).toBeVisible();
});

it('deletes an expired token', async () => {
  await renderApp({staffSession: {token: EXPIRED_TOKEN}});
  await advanceTime();

  expect((await listStoredValues()).join()).not.toContain(EXPIRED_TOKEN);
});

it('keeps the active work session when the token expires', async () => {
  const {server} = await renderTask('Check In');
  await submitBarcodes('1');
  server.injectFault(/checkin/, {status: 401, code: 'token_expired'});
  await submitBarcodes('2');

  await submitCredentials('maya');

  expect(await screen.findByText('Check In in progress')).toBeVisible();
});

it("removes an expired user's patron when another user signs in", async () => {
  const {server} = await renderTask('Check Out');
  await submitBarcodes(PATRON.barcode, '1');
  server.injectFault(/loans/, {status: 401, code: 'token_expired'});
  await submitBarcodes('2');

  await submitCredentials('sam');

  expect((await listStoredValues()).join()).not.toContain(PATRON.name);
});
