import {getText, openTab, pressButton, signIn} from './support/actions';
import {buildItem, buildItems} from './support/builders';
import {expect, test} from './support/fixtures';

test('a search without accents opens the copies of a title', async ({
  page,
  createLibrary,
}) => {
  await signIn(
    page,
    await createLibrary({
      items: [
        buildItem('3100', {title: 'Dialogicality', author: 'Marková, Ivana'}),
      ],
    }),
  );
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('markova');

  await pressButton(page, /^Dialogicality/);

  await expect(getText(page, '3100')).toBeVisible();
});

test('scrolling loads further pages of results', async ({
  page,
  createLibrary,
}) => {
  await signIn(
    page,
    await createLibrary({
      items: [
        ...buildItems(45),
        buildItem('99', {title: 'Title that ranks last'}),
      ],
    }),
  );
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('title');
  await getText(page, '46 results').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    expect(await getText(page, 'Title that ranks last').count()).toBe(1);
  }).toPass({intervals: [200]});
});
