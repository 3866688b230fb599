import {
  getText,
  pressButton,
  selectOption,
  signIn,
  typeBarcodes,
} from './support/actions';
import {buildItem} from './support/builders';
import {expect, test} from './support/fixtures';

const BARCODE = 'A/1 5%+';

test('a temporary location is saved for a barcode with URL characters', async ({
  page,
  createLibrary,
  createApiClient,
}) => {
  const library = await createLibrary({
    staff: [{roles: ['cataloger']}],
    items: [buildItem(BARCODE), buildItem('2', {location: 'Display'})],
  });
  await signIn(page, library);
  await pressButton(page, 'Change Item Location');
  await typeBarcodes(page, BARCODE);
  await selectOption(page, 'Display');

  await pressButton(page, 'Save');

  await expect(getText(page, 'Temporary: Display')).toBeVisible();
  const response = await (
    await createApiClient(library)
  ).get(`/items/${encodeURIComponent(BARCODE)}`);
  expect(await response.json()).toMatchObject({
    permanentLocation: 'Stacks',
    temporaryLocation: 'Display',
  });
});
