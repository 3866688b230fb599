import {
  getText,
  openTab,
  pressButton,
  selectOption,
  typeBarcodes,
} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {failRequests, suspendRequests} from '../support/network';
import {captureState, getSampleBarcode, signInToDemoLibrary} from './capture';

test.beforeEach(({page}) => signInToDemoLibrary(page));

test('check in', async ({page}) => {
  const labels = [
    'On loan',
    'Lost',
    'Hold here',
    'Missing',
    'Other branch',
    'Hold elsewhere',
  ];
  await pressButton(page, 'Check In');
  await captureState(page, 'check-in-empty', 'No items yet');
  await typeBarcodes(
    page,
    ...labels.map(label => getSampleBarcode('CheckIn', label)),
  );
  await captureState(page, 'check-in-earlier-alerts', '6 checked in');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Dismiss');
  await captureState(page, 'check-in', '6 checked in');
  await pressButton(page, '6 checked in');
  await selectOption(page, 'Call number');
  await captureState(page, 'check-in-list', 'Scan more');
  await pressButton(page, 'Scan more');
  await typeBarcodes(page, '9780306406157');
  await captureState(page, 'check-in-isbn', 'is the ISBN');
  await page.context().setOffline(true);
  await typeBarcodes(page, getSampleBarcode('CheckIn', 'Lost'));
  await captureState(page, 'check-in-offline', 'No connection');
});

test('scanner without a camera', async ({page}) => {
  await page.goto('/?camera=denied');
  await pressButton(page, 'Check In');
  await page.keyboard.type('3192400045');
  await captureState(page, 'scanner-camera-denied', 'Camera access is off');
  await page.goto('/?camera=unavailable');
  await pressButton(page, 'Check In');
  await captureState(page, 'scanner-no-camera', 'No camera');
  await typeBarcodes(page, getSampleBarcode('CheckIn', 'Hold here'));
  await captureState(page, 'scanner-manual-result', 'to circulation desk');
});

test('check out', async ({page}) => {
  await pressButton(page, 'Check Out');
  await captureState(page, 'check-out-empty', 'Scan the patron');
  await typeBarcodes(page, getSampleBarcode('CheckOut', 'Blocked patron'));
  await captureState(page, 'check-out-blocked', 'Patron is blocked');
  await pressButton(page, 'Scan another patron');
  await typeBarcodes(
    page,
    ...['Patron', 'Book', 'Second book', 'On loan'].map(label =>
      getSampleBarcode('CheckOut', label),
    ),
  );
  await captureState(page, 'check-out', 'to another patron');
  await pressButton(page, /^Finish/);
  await captureState(page, 'receipt', 'Address on file');
  await pressButton(page, 'Email');
  await captureState(page, 'receipt-sent', 'Email sent');
  await selectOption(page, 'Another address');
  await page.context().setOffline(true);
  await captureState(page, 'receipt-offline', 'needs a connection');
});

test('change item location', async ({page}) => {
  await pressButton(page, 'Change Item Location');
  await typeBarcodes(page, getSampleBarcode('ChangeLocation', 'Serial'));
  await captureState(page, 'change-location-serial', 'monographs only');
  await pressButton(page, 'Dismiss');
  await typeBarcodes(
    page,
    getSampleBarcode('ChangeLocation', 'Temporary location'),
  );
  await selectOption(page, 'Course Reserves');
  await captureState(page, 'change-location', 'New temporary location');
  await page.getByRole('switch').click();
  await pressButton(page, 'Save');
  await typeBarcodes(page, getSampleBarcode('ChangeLocation', 'DVD'));
  await expect(getText(page, 'Undo')).toHaveCount(2);
  await captureState(
    page,
    'change-location-repeating',
    'Applying to next scans',
  );
});

test('catalog search', async ({page}) => {
  const searchField = page.getByRole('searchbox');
  await openTab(page, 'Search');
  await captureState(page, 'search-start', 'Find a title');
  await searchField.fill('morrison');
  await captureState(page, 'search', /\d results/);
  await pressButton(page, /^Beloved/);
  await captureState(page, 'search-record', 'Available');
  await pressButton(page, 'Back');
  await searchField.fill('zzzz');
  await captureState(page, 'search-empty', 'No titles found');
  await failRequests(page, '/catalog');
  await searchField.fill('woolf');
  await captureState(page, 'search-error', 'Could not load');
  await page.context().setOffline(true);
  await captureState(page, 'search-offline', 'Search needs a connection');
  await page.context().setOffline(false);
  await suspendRequests(page, '/catalog');
  await searchField.fill('austen');
  await captureState(page, 'search-loading', 'Loading');
});
