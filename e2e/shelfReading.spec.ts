import {
  getCount,
  getText,
  pressButton,
  selectOption,
  signIn,
  startShelfReading,
  typeBarcodes,
} from './support/actions';
import {buildItem, buildItems} from './support/builders';
import {expect, test} from './support/fixtures';

test.describe('acceptance 8: the shelf reading limit', () => {
  test.beforeEach(async ({page, createLibrary}) => {
    await signIn(page, await createLibrary({items: buildItems(1_010)}));
    await pressButton(page, 'Shelf Reading');
    await typeBarcodes(page, '1');
  });

  test('refuses 1001', async ({page}) => {
    await page.getByLabel('Number of items').fill('1001');

    await expect(getText(page, 'Enter a number from 1 to 1,000')).toBeVisible();
  });

  test('accepts 1000', async ({page}) => {
    await page.getByLabel('Number of items').fill('1000');

    await pressButton(page, 'Load list');

    await expect(getCount(page, 'To check: 1,000')).toBeVisible();
  });
});

test('acceptance 9: the Out-of-Order card names the correct neighbor', async ({
  page,
  createLibrary,
}) => {
  await signIn(page, await createLibrary({items: buildItems(12)}));
  await startShelfReading(page, '1');
  await pressButton(page, 'Scan items');

  await typeBarcodes(page, '10');

  await expect(getText(page, 'Reshelve at PS9 .A1')).toBeVisible();
});

test('an item from before the list gets its neighbor from the server', async ({
  page,
  createLibrary,
}) => {
  await signIn(page, await createLibrary({items: buildItems(8)}));
  await startShelfReading(page, '5');
  await pressButton(page, 'Scan items');

  await typeBarcodes(page, '3');

  await expect(getText(page, 'Reshelve at PS2 .A1')).toBeVisible();
});

test("a student worker's scan clears a missing status", async ({
  page,
  createLibrary,
}) => {
  await signIn(
    page,
    await createLibrary({
      staff: [{roles: ['student']}],
      items: [buildItem('1'), buildItem('2', {status: 'missing'})],
    }),
  );
  await startShelfReading(page, '1');
  await pressButton(page, 'Scan items');

  await typeBarcodes(page, '2');

  await expect(getText(page, 'Was missing: status cleared')).toBeVisible();
});

test('the checklist scrolls to the next item', async ({
  page,
  createLibrary,
}) => {
  await signIn(page, await createLibrary({items: buildItems(50)}));
  await startShelfReading(page, '1');
  await pressButton(page, 'Scan items');
  await typeBarcodes(page, '40');
  await pressButton(page, 'Continue from here');
  await pressButton(page, 'Show checklist');

  await selectOption(page, 'Present: Title 41');

  await expect(getText(page, 'Next · Title 42')).toBeInViewport();
});
