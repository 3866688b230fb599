import {
  getCount,
  getText,
  pressButton,
  signIn,
  startInventory,
  typeBarcodes,
} from './support/actions';
import {buildHold, buildItems, PATRON} from './support/builders';
import {expect, test} from './support/fixtures';
import type {LibraryDescription} from './support/library';
import {getLatestReport} from './support/workSessions';

const DESCRIPTION: LibraryDescription = {
  staff: [{roles: ['student']}],
  items: buildItems(8),
  patrons: [PATRON],
  holds: [buildHold('8')],
};

test('acceptance 7: an item on hold raises the modal and is in the report', async ({
  page,
  createLibrary,
  createApiClient,
}) => {
  const library = await createLibrary(DESCRIPTION);
  const api = await createApiClient(library);
  await signIn(page, library);
  await startInventory(page, 'Stacks');

  await typeBarcodes(page, '8');
  await expect(page.getByRole('alertdialog', {name: 'On hold'})).toBeVisible();
  await pressButton(page, 'Pull item');
  await pressButton(page, 'End Session');

  await expect(getText(page, 'Exceptions · 1')).toBeVisible();
  await expect
    .poll(() => getLatestReport(api))
    .toMatchObject({lists: {exceptions: ['8']}});
});

test('an item on hold raises the modal while offline', async ({
  page,
  context,
  createLibrary,
}) => {
  await signIn(page, await createLibrary(DESCRIPTION));
  await startInventory(page, 'Stacks');
  await context.setOffline(true);

  await typeBarcodes(page, '8');

  await expect(page.getByRole('alertdialog', {name: 'On hold'})).toBeVisible();
});

test("a Bluetooth scanner's next scan is recorded and leaves the modal open", async ({
  page,
  createLibrary,
}) => {
  await signIn(page, await createLibrary(DESCRIPTION));
  await startInventory(page, 'Stacks');
  await typeBarcodes(page, '8');
  await expect(page.getByRole('alertdialog')).toBeVisible();

  await typeBarcodes(page, '1');

  await expect(getCount(page, 'Scanned: 2')).toBeVisible();
  await expect(page.getByRole('alertdialog')).toBeVisible();
});

test('an inventory that started offline reports Not seen and Out of order after sync', async ({
  page,
  context,
  createLibrary,
  createApiClient,
}) => {
  const library = await createLibrary(DESCRIPTION);
  const api = await createApiClient(library);
  await signIn(page, library);
  await context.setOffline(true);
  await startInventory(page, 'Stacks');
  await typeBarcodes(page, '1', '5', '2', '3', '6');
  await pressButton(page, 'End Session');

  await context.setOffline(false);

  await expect
    .poll(() => getLatestReport(api))
    .toMatchObject({lists: {notSeen: ['4'], outOfOrder: ['5']}});
});
