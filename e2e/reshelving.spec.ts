import type {Page} from '@playwright/test';
import {readFileSync} from 'node:fs';
import {
  chooseInstitution,
  getCount,
  getText,
  openTab,
  pressButton,
  signIn,
  submitCredentials,
  typeBarcodes,
} from './support/actions';
import {buildItems} from './support/builders';
import {expect, test} from './support/fixtures';
import {type Library, runServerCommand} from './support/library';
import {
  dropNextResponse,
  failRequests,
  restartOffline,
  restoreRequests,
} from './support/network';
import {listLatestScanBarcodes} from './support/workSessions';

const BARCODES = ['3', '1', '5', '2', '4'];
const SCANS_PATH = /\/scans$/;

async function reshelveItems(page: Page): Promise<void> {
  await pressButton(page, 'Reshelving');
  await typeBarcodes(page, ...BARCODES);
  await expect(getCount(page, '5 in-house uses')).toBeVisible();
}

async function waitForSync(page: Page): Promise<void> {
  await expect(getText(page, 'All synced')).toBeVisible();
}

test('acceptance 11: five offline scans become five in-house uses', async ({
  page,
  context,
  createLibrary,
}) => {
  const library = await createLibrary({items: buildItems(5)});
  await signIn(page, library);
  await context.setOffline(true);
  await reshelveItems(page);

  await context.setOffline(false);
  await pressButton(page, 'Back');
  await waitForSync(page);

  const exportPath = test.info().outputPath('uses.csv');
  runServerCommand('export-in-house-uses', library.id, exportPath);
  expect(readFileSync(exportPath, 'utf8').match(/Title \d/g)).toHaveLength(5);
});

test.describe('the server has each scan once and in order', () => {
  let library: Library;
  let listServerBarcodes: () => Promise<string[]>;

  test.beforeEach(async ({page, createLibrary, createApiClient}) => {
    library = await createLibrary({items: buildItems(5)});
    listServerBarcodes = async () =>
      listLatestScanBarcodes(await createApiClient(library));
    await signIn(page, library);
  });

  test('after a restart while offline', async ({page, context}) => {
    await context.setOffline(true);
    await reshelveItems(page);

    await restartOffline(page);
    await expect(getText(page, 'Offline')).toBeVisible();
    await context.setOffline(false);
    await waitForSync(page);

    expect(await listServerBarcodes()).toEqual(BARCODES);
  });

  test('after a response was lost', async ({page}) => {
    await dropNextResponse(page, SCANS_PATH);

    await reshelveItems(page);
    await pressButton(page, 'Back');
    await waitForSync(page);

    expect(await listServerBarcodes()).toEqual(BARCODES);
  });

  test('after HTTP 503', async ({page}) => {
    await failRequests(page, SCANS_PATH);
    await reshelveItems(page);

    await restoreRequests(page);
    await pressButton(page, 'Back');
    await waitForSync(page);

    expect(await listServerBarcodes()).toEqual(BARCODES);
  });

  test('after the staff session ended while offline', async ({
    page,
    context,
  }) => {
    await context.setOffline(true);
    await reshelveItems(page);
    runServerCommand('deactivate-institution', library.id);
    runServerCommand('activate-institution', library.id);

    await context.setOffline(false);
    await submitCredentials(page, library.staff[0]);
    await waitForSync(page);

    expect(await listServerBarcodes()).toEqual(BARCODES);
  });
});

test("a second user on the phone does not upload the first user's scans", async ({
  page,
  createLibrary,
  createApiClient,
}) => {
  const library = await createLibrary({items: buildItems(5), staff: [{}, {}]});
  await signIn(page, library);
  await failRequests(page, SCANS_PATH);
  await reshelveItems(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await chooseInstitution(page, library.name);
  await restoreRequests(page);
  await submitCredentials(page, library.staff[1]!);
  await waitForSync(page);

  for (const account of library.staff) {
    expect(
      await listLatestScanBarcodes(await createApiClient(library, account)),
    ).toEqual([]);
  }
});
