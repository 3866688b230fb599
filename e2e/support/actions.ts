import type {Locator, Page} from '@playwright/test';
import {expect} from './fixtures';
import type {StaffAccount} from './library';

type Credentials = Pick<StaffAccount, 'username' | 'password'>;

/** Matches visible text only, because the screens below the current one stay mounted. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

export function getBarcodeInput(page: Page): Locator {
  return page.getByTestId('barcode-input').filter({visible: true});
}

/** Returns a running count, such as `Scanned: 3`. */
export function getCount(page: Page, name: string): Locator {
  return page.getByRole('group', {name, exact: true});
}

export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await getButton(page, name).last().click();
}

export async function selectOption(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('radio', {name, exact: true}).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', {name}).click();
}

/** Types `barcode` and Enter into whatever has the focus, as a Bluetooth scanner does. */
export async function typeBarcodes(
  page: Page,
  ...barcodes: string[]
): Promise<void> {
  await expect(getBarcodeInput(page)).toBeFocused();
  await page.keyboard.type(barcodes.map(barcode => `${barcode}\n`).join(''));
}

export async function chooseInstitution(
  page: Page,
  name: string,
): Promise<void> {
  await page.getByRole('searchbox').fill(name);
  await expect(getText(page, 'Matching institutions')).toBeVisible();
  await pressButton(page, name);
}

export async function submitCredentials(
  page: Page,
  {username, password}: Credentials,
): Promise<void> {
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await pressButton(page, 'Sign in');
}

/** Opens the app and signs in as `account`, by default the library's first. */
export async function signIn(
  page: Page,
  library: {name: string; staff: [Credentials, ...Credentials[]]},
  account: Credentials = library.staff[0],
): Promise<void> {
  await page.goto('/');
  await chooseInstitution(page, library.name);
  await submitCredentials(page, account);
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
}

export async function startInventory(
  page: Page,
  location: string,
): Promise<void> {
  await pressButton(page, 'Inventory');
  await selectOption(page, location);
  await pressButton(page, 'Start Session');
  await expect(getCount(page, 'Scanned: 0')).toBeVisible();
  await expect(getText(page, /^Downloading the item list/)).toBeHidden();
}

/** Loads a list of the default length, and stays on the checklist. */
export async function startShelfReading(
  page: Page,
  startBarcode: string,
): Promise<void> {
  await pressButton(page, 'Shelf Reading');
  await typeBarcodes(page, startBarcode);
  await pressButton(page, 'Load list');
  await expect(getCount(page, 'Present: 0')).toBeVisible();
}

/** Marks the checklist's next item as present, `itemCount` times. */
export async function markNextItems(
  page: Page,
  itemCount: number,
): Promise<void> {
  const presentCount = page.getByRole('group', {name: /^Present: /});
  for (let itemIndex = 0; itemIndex < itemCount; itemIndex += 1) {
    const previousText = await presentCount.textContent();
    await getText(page, /^Next · /)
      .locator('../..')
      .getByRole('radio', {name: /^Present/})
      .click();
    await expect(presentCount).not.toHaveText(previousText ?? '');
  }
}
