import {
  chooseInstitution,
  getButton,
  getText,
  openTab,
  pressButton,
  signIn,
  submitCredentials,
} from './support/actions';
import {buildItems} from './support/builders';
import {expect, test} from './support/fixtures';

test('acceptance 1: a non-activated institution is not listed', async ({
  page,
  createLibrary,
}) => {
  const library = await createLibrary({activated: false});
  await createLibrary();
  await page.goto('/');
  await expect(getText(page, 'All institutions')).toBeVisible();

  await page.getByRole('searchbox').fill(library.name);

  await expect(getText(page, 'No activated institution matches')).toBeVisible();
});

test('a wrong password shows an inline error', async ({
  page,
  createLibrary,
}) => {
  const library = await createLibrary();
  await page.goto('/');
  await chooseInstitution(page, library.name);

  await submitCredentials(page, {...library.staff[0], password: 'incorrect'});

  await expect(getText(page, 'Wrong username or password')).toBeVisible();
});

test('acceptance 10: Home has no Change Item Location tile without the permission', async ({
  page,
  createLibrary,
}) => {
  await signIn(
    page,
    await createLibrary({
      items: buildItems(1),
      staff: [{roles: ['circulation', 'student']}],
    }),
  );

  await expect(getButton(page, 'Shelf Reading')).toBeVisible();
  await expect(getButton(page, 'Change Item Location')).toBeHidden();
});

test('a restart after sign-out opens the institution picker', async ({
  page,
  createLibrary,
}) => {
  await signIn(page, await createLibrary({items: buildItems(1)}));
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await expect(getText(page, 'All institutions')).toBeVisible();

  await page.reload();

  await expect(getText(page, 'Last used')).toBeVisible();
});

test('an application is confirmed', async ({page}) => {
  await page.goto('/');
  await pressButton(page, /Apply for activation/);
  await page.getByLabel('Library name').fill('Harbor Town Library');
  await page.getByLabel('Contact email').fill('director@example.org');

  await pressButton(page, 'Send application');

  await expect(getText(page, 'Application sent')).toBeVisible();
});
