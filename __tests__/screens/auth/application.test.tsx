import {screen} from '@testing-library/react-native';
import {
  pressButton,
  renderTask,
  selectOption,
  typeText,
} from '../../support/renderApp';

async function renderFilledForm() {
  const app = await renderTask(/Apply for activation/, {staffSession: null});
  typeText('Library name', 'Harbor Library');
  typeText('Contact email', 'desk@example.org');
  return app;
}

it("sends the application with the phone's time zone", async () => {
  const {server} = await renderFilledForm();

  await pressButton('Send application');

  expect(server.listRequests(/POST \/institutions/)[0]?.body).toEqual({
    name: 'Harbor Library',
    contactEmail: 'desk@example.org',
    librarySystem: 'builtin',
    systemBaseUrl: null,
    timeZone: 'Europe/Paris',
  });
});

it('requires an HTTPS address for a remote library system', async () => {
  await renderFilledForm();
  await selectOption(/Koha/);
  typeText('Address of the staff interface', 'http://koha.example.org');

  await pressButton('Send application');

  expect(
    await screen.findByText('Enter an address that starts with https://'),
  ).toBeVisible();
});

it('keeps the form after a refusal by the rate limit', async () => {
  const {server} = await renderFilledForm();
  server.injectFault(/POST/, {status: 429, code: 'rate_limited'});

  await pressButton('Send application');

  expect(
    await screen.findByText('Too many attempts. Try again later.'),
  ).toBeVisible();
  expect(screen.getByLabelText('Library name')).toHaveDisplayValue(
    'Harbor Library',
  );
});

it('asks before typed text is discarded', async () => {
  await renderFilledForm();

  await pressButton('Back');

  expect(await screen.findByText('Leave this screen?')).toBeVisible();
});
