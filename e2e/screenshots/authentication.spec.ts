import {
  chooseInstitution,
  openTab,
  pressButton,
  selectOption,
  submitCredentials,
} from '../support/actions';
import {test} from '../support/fixtures';
import {failRequests, suspendRequests} from '../support/network';
import {captureState, getDemoLogin, signInToDemoLibrary} from './capture';

test('institution picker', async ({page}) => {
  await page.goto('/');
  await captureState(page, 'institutions', 'All institutions');
  await page.getByRole('searchbox').fill('Atlantis');
  await captureState(page, 'institutions-empty', 'No activated institution');
  await suspendRequests(page, '/institutions');
  await page.reload();
  await captureState(page, 'institutions-loading', 'Loading');
  await failRequests(page, '/institutions');
  await page.reload();
  await captureState(page, 'institutions-error', 'Could not load');
  await page.context().setOffline(true);
  await captureState(page, 'institutions-offline', 'Connection needed');
});

test('sign-in', async ({page}) => {
  const login = getDemoLogin();
  await page.goto('/');
  await chooseInstitution(page, login.institutionName);
  await submitCredentials(page, {...login, password: 'incorrect'});
  await captureState(page, 'sign-in-error', 'Wrong username or password');
  await page.context().setOffline(true);
  await captureState(page, 'sign-in-offline', 'Connection needed');
});

test('expired token', async ({page}) => {
  await signInToDemoLibrary(page);
  await page.route('**/api/sessions', route =>
    route.fulfill({
      status: 401,
      json: {code: 'token_expired', message: 'Injected fault'},
    }),
  );
  await openTab(page, 'Activity');
  await captureState(page, 'sign-in-expired', 'has expired');
});

test('library without branches', async ({page, createLibrary}) => {
  const library = await createLibrary({name: 'Wren Valley Library'});
  await page.goto('/');
  await chooseInstitution(page, library.name);
  await submitCredentials(page, library.staff[0]);
  await captureState(page, 'startup-no-branches', 'no branches yet');
});

test('application', async ({page}) => {
  await page.goto('/');
  await pressButton(page, /Apply for activation/);
  await captureState(page, 'application', 'Library name');
  await selectOption(page, /^Koha/);
  await pressButton(page, 'Send application');
  await captureState(page, 'application-invalid', 'Enter the library');
  await page.getByLabel('Library name').fill('Harbor Town Library');
  await page.getByLabel('Contact email').fill('director@example.org');
  await selectOption(page, /^Built-in/);
  await pressButton(page, 'Back');
  await captureState(page, 'application-leave', 'Leave this screen?');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Send application');
  await captureState(page, 'application-sent', 'Application sent');
});
