import type {Browser, Page} from '@playwright/test';
import {
  getText,
  openTab,
  pressButton,
  selectOption,
  signIn,
  typeBarcodes,
} from './support/actions';
import {buildHold, buildItems, PATRON} from './support/builders';
import {expect, test} from './support/fixtures';
import type {Library, LibraryDescription} from './support/library';

const DESCRIPTION: LibraryDescription = {
  staff: [{displayName: 'Maya Okafor'}, {displayName: 'Daniel Reyes'}],
  items: buildItems(3),
  patrons: [PATRON],
  holds: [
    buildHold('1'),
    buildHold('2', {holdType: 'specialRequest'}),
    buildHold('3', {holdType: 'specialRequest'}),
  ],
  circulationGroups: ['Interlibrary Loan'],
};

async function openPullList(
  page: Page,
  library: Library,
  account = library.staff[0],
): Promise<void> {
  await signIn(page, library, account);
  await openTab(page, 'Pull Lists');
  await pressButton(page, /^All locations/);
}

async function openSecondPhone(
  browser: Browser,
  library: Library,
): Promise<Page> {
  const page = await browser.newPage();
  await openPullList(page, library, library.staff[1]);
  return page;
}

async function pullItem(page: Page, barcode: string): Promise<void> {
  await pressButton(page, 'Scan');
  await typeBarcodes(page, barcode);
  await expect(getText(page, 'Hold: to circulation desk')).toBeVisible();
}

test('acceptance 12: a refresh keeps the filter and the pulled marks', async ({
  page,
  createLibrary,
}) => {
  await openPullList(page, await createLibrary(DESCRIPTION));
  await pullItem(page, '2');
  await pressButton(page, 'Done');
  await selectOption(page, 'Special Requests 2');

  await Promise.all([
    page.waitForResponse(/pulllists\?/),
    pressButton(page, 'Refresh'),
  ]);

  await expect(getText(page, /^Title \d$/)).toHaveText(['Title 2', 'Title 3']);
  await expect(
    page.getByRole('checkbox', {name: 'Pulled: Title 2'}),
  ).toBeChecked();
});

test("one phone's pulled mark appears on another", async ({
  page,
  browser,
  createLibrary,
}) => {
  const library = await createLibrary(DESCRIPTION);
  await using secondPage = await openSecondPhone(browser, library);
  await openPullList(page, library);

  await pullItem(page, '1');

  await expect(getText(secondPage, 'Pulled by Maya Okafor')).toBeVisible();
});

test('the second person to scan an item is told who has it', async ({
  page,
  browser,
  createLibrary,
  createApiClient,
}) => {
  const library = await createLibrary(DESCRIPTION);
  await using secondPage = await openSecondPhone(browser, library);
  await secondPage.context().setOffline(true);
  await openPullList(page, library);
  await Promise.all([page.waitForResponse(/pulled$/), pullItem(page, '1')]);
  await pullItem(secondPage, '1');

  await secondPage.context().setOffline(false);

  await expect(
    getText(secondPage, 'Already pulled by Maya Okafor'),
  ).toBeVisible();
  const response = await (
    await createApiClient(library)
  ).get(`/pulllists?branchId=${library.branchIds.Main}`);
  expect((await response.json()).holds[0]).toMatchObject({
    pulledByName: 'Maya Okafor',
  });
});

test('a cancelled hold says to return the item to the shelf', async ({
  page,
  createLibrary,
  createApiClient,
}) => {
  const library = await createLibrary(DESCRIPTION);
  await openPullList(page, library);

  await (await createApiClient(library)).delete(`/holds/${library.holdIds[0]}`);

  await expect(getText(page, 'Cancelled: return to shelf')).toBeVisible();
});

test('a forwarded row shows its group', async ({page, createLibrary}) => {
  await openPullList(page, await createLibrary(DESCRIPTION));
  await pressButton(page, 'Actions for Title 1');
  await pressButton(page, 'Forward to group');

  await selectOption(page, 'Interlibrary Loan');

  await expect(
    page.getByRole('button', {name: /Title 1.*Interlibrary Loan/}),
  ).toBeVisible();
});
