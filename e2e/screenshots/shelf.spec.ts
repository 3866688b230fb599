import {
  getText,
  markNextItems,
  pressButton,
  selectOption,
  startShelfReading,
  typeBarcodes,
} from '../support/actions';
import {test} from '../support/fixtures';
import {captureState, getSampleBarcode, signInToDemoLibrary} from './capture';

test.beforeEach(({page}) => signInToDemoLibrary(page));

test('reshelving', async ({page}) => {
  await pressButton(page, 'Reshelving');
  await captureState(page, 'reshelving-empty', 'No items yet');
  await typeBarcodes(page, getSampleBarcode('Reshelving', 'Book'));
  await captureState(page, 'reshelving', 'Stacks');
  await typeBarcodes(page, getSampleBarcode('Reshelving', 'On hold'));
  await captureState(page, 'reshelving-desk', 'Take to the circulation desk');
  await page.context().setOffline(true);
  await typeBarcodes(page, getSampleBarcode('Reshelving', 'On loan'));
  await captureState(page, 'reshelving-offline', 'Saved on this phone');
  await page.context().setOffline(false);
  await pressButton(page, 'Review');
  await captureState(page, 'late-exceptions', 'Items to pull');
});

test('inventory', async ({page}) => {
  await pressButton(page, 'Inventory');
  await selectOption(page, 'Stacks, 3rd floor');
  await captureState(page, 'inventory-start', 'Shelving location');
  await pressButton(page, 'Start Session');
  await captureState(page, 'inventory-empty', 'No items yet');
  await typeBarcodes(
    page,
    getSampleBarcode('Inventory', 'In place'),
    getSampleBarcode('Inventory', 'Further along'),
  );
  await captureState(page, 'inventory', 'Scanned: 2');
  await typeBarcodes(page, getSampleBarcode('Inventory', 'On hold'));
  await captureState(page, 'inventory-exception', 'A patron is waiting');
  await typeBarcodes(
    page,
    getSampleBarcode('Inventory', 'Unknown'),
    getSampleBarcode('Inventory', 'Missing'),
  );
  await pressButton(page, 'Pull item');
  await captureState(page, 'inventory-exceptions-waiting', 'more item to pull');
  await pressButton(page, 'Pull item');
  await pressButton(page, 'Pull item');
  await page.context().setOffline(true);
  await typeBarcodes(page, getSampleBarcode('Inventory', 'Wrong location'));
  await captureState(page, 'inventory-offline', 'Set aside');
  await pressButton(page, 'End Session');
  await captureState(page, 'report-provisional', 'Provisional');
  await pressButton(page, /On hold/);
  await captureState(page, 'report-item', 'Barcode');
});

test('shelf reading', async ({page}) => {
  const scanSample = (label: string): Promise<void> =>
    typeBarcodes(page, getSampleBarcode('ShelfReadingScanner', label));
  await pressButton(page, 'Shelf Reading');
  await captureState(page, 'shelf-reading-empty', 'Scan the first item');
  await typeBarcodes(page, getSampleBarcode('ShelfReadingStart', 'Literature'));
  await page.getByLabel('Number of items').fill('1001');
  await captureState(page, 'shelf-reading-start', 'Enter a number');
  await selectOption(page, '50');
  await pressButton(page, 'Load list');
  await pressButton(page, 'Scan items');
  await scanSample('1st on shelf');
  await scanSample('2nd on shelf');
  await captureState(page, 'shelf-reading-scanner', 'Present: 2');
  await scanSample('Out of order');
  await captureState(page, 'out-of-order', 'Reshelve at');
  await pressButton(page, 'Reshelved');
  await scanSample('Was missing');
  await captureState(page, 'out-of-order-was-missing', 'status cleared');
  await pressButton(page, 'Reshelved');
  await scanSample('On loan');
  await captureState(
    page,
    'out-of-order-check-in',
    'Take to the circulation desk',
  );
  await pressButton(page, 'OK');
  await pressButton(page, 'Show checklist');
  await page
    .getByRole('radio', {name: /^Missing/})
    .nth(2)
    .click();
  await captureState(page, 'shelf-reading', 'Missing: 1');
  await markNextItems(page, 36);
  await pressButton(page, 'Finish');
  await getText(page, 'Shelf Reading Report').waitFor();
  await getText(page, /^Provisional/).waitFor({state: 'hidden'});
  await captureState(page, 'report', 'Not checked');
});

test('shelf reading at the end of a location', async ({page}) => {
  await startShelfReading(
    page,
    getSampleBarcode('ShelfReadingStart', 'End of range'),
  );
  await captureState(page, 'shelf-reading-short', 'To check');
});
