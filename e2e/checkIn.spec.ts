import {
  getText,
  pressButton,
  selectOption,
  signIn,
  typeBarcodes,
} from './support/actions';
import {buildHold, buildItem, PATRON} from './support/builders';
import {expect, test} from './support/fixtures';
import {dropNextResponse, suspendRequests} from './support/network';

const LOST_ITEM = buildItem('1', {status: 'lost'});

test('acceptance 2: check-in clears a lost item', async ({
  page,
  device,
  createLibrary,
  createApiClient,
}) => {
  const library = await createLibrary({items: [LOST_ITEM]});
  await signIn(page, library);
  await pressButton(page, 'Check In');

  await device.detectBarcode('1');

  await expect(getText(page, 'Lost cleared')).toBeVisible();
  await expect(getText(page, 'Shelve at Stacks')).toBeVisible();
  const response = await (await createApiClient(library)).get('/items/1');
  expect(await response.json()).toMatchObject({status: 'available'});
});

test('acceptance 3: a hold at another branch routes to transit', async ({
  page,
  createLibrary,
}) => {
  const library = await createLibrary({
    staff: [{branch: 'A'}],
    items: [buildItem('1', {branch: 'A'})],
    patrons: [PATRON],
    holds: [buildHold('1', {pickupBranch: 'B'})],
  });
  await signIn(page, library);
  await pressButton(page, 'Check In');

  await typeBarcodes(page, '1');

  await expect(getText(page, 'Transit to B')).toBeVisible();
});

test('acceptance 4: the checked-in list sorts by call number', async ({
  page,
  createLibrary,
}) => {
  const items = ['QA76.9', 'PS3545', 'QA76.73'].map((callNumber, index) =>
    buildItem(String(index), {callNumber}),
  );
  await signIn(page, await createLibrary({items}));
  await pressButton(page, 'Check In');
  await typeBarcodes(page, '0', '1', '2');
  await pressButton(page, '3 checked in');

  await selectOption(page, 'Call number');

  await expect(getText(page, /^(QA|PS)\d/)).toHaveText([
    'PS3545',
    'QA76.73',
    'QA76.9',
  ]);
});

test('Retry after a lost response shows the first result', async ({
  page,
  createLibrary,
}) => {
  await signIn(page, await createLibrary({items: [LOST_ITEM]}));
  await pressButton(page, 'Check In');
  await dropNextResponse(page, '/checkin');
  await typeBarcodes(page, '1');

  await pressButton(page, 'Retry');

  await expect(getText(page, 'Lost cleared')).toBeVisible();
});

test('an unanswered check-in times out', async ({page, createLibrary}) => {
  await signIn(page, await createLibrary({items: [LOST_ITEM]}));
  await pressButton(page, 'Check In');
  await suspendRequests(page, '/checkin');

  await typeBarcodes(page, '1');

  await expect(getText(page, 'The server did not answer in time')).toBeVisible({
    timeout: 25_000,
  });
});
