import type {Page} from '@playwright/test';
import {
  getBarcodeInput,
  getText,
  pressButton,
  signIn,
  typeBarcodes,
} from './support/actions';
import {buildItems, PATRON} from './support/builders';
import {expect, test} from './support/fixtures';

const DATE_PATTERN = /^[A-Z][a-z]{2} \d+, \d{4}$/;

/** Lends items 1 and 2, opens the receipt, and returns the due date that it shows. */
async function openReceipt(page: Page): Promise<string> {
  await pressButton(page, 'Check Out');
  await typeBarcodes(page, PATRON.barcode, '1', '2');
  await pressButton(page, 'Finish · 2 items');
  return getText(page, DATE_PATTERN).first().innerText();
}

test('acceptance 5: a blocked patron cannot go on to item scanning', async ({
  page,
  createLibrary,
}) => {
  await signIn(
    page,
    await createLibrary({
      items: buildItems(1),
      patrons: [{...PATRON, blockReason: 'Unpaid fees'}],
    }),
  );
  await pressButton(page, 'Check Out');

  await typeBarcodes(page, PATRON.barcode);

  await expect(getText(page, 'Unpaid fees')).toBeVisible();
  await expect(getBarcodeInput(page)).toBeHidden();
});

test('acceptance 6: the emailed receipt lists both titles with their due dates', async ({
  page,
  inbox,
  createLibrary,
}) => {
  const email = `${crypto.randomUUID()}@example.org`;
  await signIn(
    page,
    await createLibrary({items: buildItems(2), patrons: [{...PATRON, email}]}),
  );
  const dueDate = await openReceipt(page);

  await pressButton(page, 'Email');

  const {text} = await inbox.waitForEmail(email);
  expect(text).toMatch(
    new RegExp(`Title 1.*${dueDate}.*Title 2.*${dueDate}`, 's'),
  );
  await expect(getText(page, 'Email sent')).toBeVisible();
});

test('an item on loan to another patron is refused', async ({
  page,
  createLibrary,
}) => {
  const library = await createLibrary({
    items: buildItems(1),
    patrons: [PATRON, {barcode: 'P200', name: 'Jonas Lindqvist'}],
    loans: [{itemBarcode: '1', patronBarcode: 'P200'}],
  });
  await signIn(page, library);
  await pressButton(page, 'Check Out');

  await typeBarcodes(page, PATRON.barcode, '1');

  await expect(
    getText(page, '“Title 1” is on loan to another patron'),
  ).toBeVisible();
});

test.describe('with the phone in another time zone', () => {
  test.use({timezoneId: 'Pacific/Auckland'});

  test("screen, print and email show the institution's due date", async ({
    page,
    device,
    inbox,
    createLibrary,
    createApiClient,
  }) => {
    const timeZone = 'America/Los_Angeles';
    const email = `${crypto.randomUUID()}@example.org`;
    const library = await createLibrary({
      timeZone,
      items: buildItems(2),
      patrons: [{...PATRON, email}],
    });
    await signIn(page, library);

    const screenDate = await openReceipt(page);
    await pressButton(page, 'Print');
    await pressButton(page, 'Email');

    const response = await (await createApiClient(library)).get('/items/1');
    const expectedDate = new Date(
      (await response.json()).dueAt,
    ).toLocaleDateString('en', {timeZone, dateStyle: 'medium'});
    expect(screenDate).toBe(expectedDate);
    expect((await inbox.waitForEmail(email)).html).toContain(expectedDate);
    expect((await device.getState()).printJobs[0]?.html).toContain(
      expectedDate,
    );
  });
});
