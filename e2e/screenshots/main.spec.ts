import {
  markNextItems,
  openTab,
  pressButton,
  startInventory,
  startShelfReading,
  typeBarcodes,
} from '../support/actions';
import {test} from '../support/fixtures';
import {failRequests} from '../support/network';
import {captureState, getSampleBarcode, signInToDemoLibrary} from './capture';

test('home', async ({page}) => {
  await signInToDemoLibrary(page);
  await startShelfReading(
    page,
    getSampleBarcode('ShelfReadingStart', 'Literature'),
  );
  await markNextItems(page, 20);
  await pressButton(page, 'Back');
  await captureState(page, 'home', 'All synced');
  await pressButton(page, /^Change branch/);
  await captureState(page, 'home-branches', 'Science Library');
});

test('home of a student worker, offline', async ({page}) => {
  await signInToDemoLibrary(page, 'student');
  await page.context().setOffline(true);
  await captureState(page, 'home-student-offline', 'Offline');
});

test('settings', async ({page}) => {
  await signInToDemoLibrary(page);
  await openTab(page, 'Settings');
  await captureState(page, 'settings', 'Scan sound');
  await pressButton(page, /^Language/);
  await captureState(page, 'settings-language', 'Français');
});

test('empty activity', async ({page}) => {
  await signInToDemoLibrary(page, 'cataloger');
  await openTab(page, 'Activity');
  await captureState(page, 'activity-empty', 'No sessions yet');
});

test('activity', async ({page}) => {
  await signInToDemoLibrary(page, 'student');
  await startInventory(page, 'Stacks, 3rd floor');
  await typeBarcodes(
    page,
    ...['In place', 'Further along', 'Missing'].map(label =>
      getSampleBarcode('Inventory', label),
    ),
  );
  await pressButton(page, 'Pull item');
  await pressButton(page, 'End Session');
  await pressButton(page, 'Share');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await pressButton(page, 'Reshelving');
  await typeBarcodes(
    page,
    ...['Book', 'DVD'].map(label => getSampleBarcode('Reshelving', label)),
  );
  await pressButton(page, 'Done');
  await openTab(page, 'Activity');
  await captureState(page, 'activity-offline', 'scans waiting');
  await failRequests(page, /\/scans$/);
  await page.context().setOffline(false);
  await captureState(page, 'activity', 'The server is unavailable');
  await page.route('**/scans', route =>
    route.fulfill({
      status: 403,
      json: {code: 'permission_denied', message: 'Injected fault'},
    }),
  );
  await page.reload();
  await openTab(page, 'Activity');
  await captureState(page, 'activity-rejected', 'Not accepted');
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await captureState(page, 'settings-unsent-work', 'not sent yet');
});
