import {
  openTab,
  pressButton,
  selectOption,
  signIn,
  typeBarcodes,
} from '../support/actions';
import {buildItem, PATRON} from '../support/builders';
import {test} from '../support/fixtures';
import {failRequests, suspendRequests} from '../support/network';
import {captureState, getSampleBarcode, signInToDemoLibrary} from './capture';

test('pull lists', async ({page}) => {
  await signInToDemoLibrary(page);
  await openTab(page, 'Pull Lists');
  await captureState(page, 'pull-locations', 'All locations');
  await pressButton(page, /^Stacks, 3rd floor/);
  await pressButton(page, 'Scan');
  await typeBarcodes(page, getSampleBarcode('PullListScanner', 'To transit'));
  await captureState(page, 'pull-scanner', 'Transit to');
  await typeBarcodes(
    page,
    getSampleBarcode('PullListScanner', 'Already pulled'),
  );
  await captureState(page, 'pull-scanner-taken', 'Already pulled by');
  await pressButton(page, 'Done');
  await captureState(page, 'pull-list', 'Special Requests');
  await page.getByText('Note', {exact: true}).first().click();
  await captureState(page, 'pull-hold', 'Pickup at');
  await pressButton(page, 'Forward to group');
  await captureState(page, 'pull-groups', 'Forward to group');
  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await selectOption(page, /^Special Requests/);
  await captureState(page, 'pull-list-offline', 'Your marks will sync');
});

test('pull list that cannot load', async ({page}) => {
  await suspendRequests(page, '/pulllists');
  await signInToDemoLibrary(page);
  await openTab(page, 'Pull Lists');
  await captureState(page, 'pull-loading', 'Loading');
  await failRequests(page, '/pulllists');
  await page.reload();
  await openTab(page, 'Pull Lists');
  await captureState(page, 'pull-error', 'Could not load');
});

test('completed pull list', async ({page, createLibrary, createApiClient}) => {
  const library = await createLibrary({
    name: 'Willow Creek Library',
    items: [buildItem('1', {title: 'Middlemarch'})],
    patrons: [PATRON],
    holds: [
      {itemBarcode: '1', patronBarcode: PATRON.barcode, pickupBranch: 'Main'},
    ],
  });
  await signIn(page, library);
  await openTab(page, 'Pull Lists');
  await pressButton(page, /^All locations/);
  await page.getByRole('checkbox').click();
  await captureState(page, 'pull-all-done', 'All pulled');
  const api = await createApiClient(library);
  await api.post('/checkin', {
    data: {itemBarcode: '1', branchId: library.branchIds.Main},
  });
  await captureState(page, 'pull-empty', 'Nothing to pull');
});
