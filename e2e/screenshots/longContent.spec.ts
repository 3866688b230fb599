import {
  openTab,
  pressButton,
  signIn,
  startShelfReading,
  typeBarcodes,
} from '../support/actions';
import {buildHold, buildItem} from '../support/builders';
import {test} from '../support/fixtures';
import {captureState} from './capture';

const BRANCH =
  'Fachbereichsbibliothek Geschichtswissenschaften und Altertumskunde';
const LOCATION =
  'Freihandmagazin im zweiten Untergeschoss, Rollregalanlage Nord';
const TITLE =
  'The life and strange surprizing adventures of Robinson Crusoe, of York, mariner, who lived eight and twenty years all alone in an uninhabited island';
const PATRON = {
  barcode: 'P100',
  name: 'María de los Ángeles Fernández de Córdoba y Montenegro',
  email: 'maria.de.los.angeles.fernandez.de.cordoba@students.example.org',
};

test('long names, titles and call numbers', async ({page, createLibrary}) => {
  const library = await createLibrary({
    name: 'Universitäts- und Landesbibliothek der Freien Hansestadt Oberniederhausen',
    staff: [{displayName: 'Maximiliane von Hohenberg-Schwarzenfels'}],
    items: ['1', '2', '3', '4', '5'].map(barcode =>
      buildItem(barcode, {
        title: TITLE,
        author: 'Defoe, Daniel',
        callNumber: 'Folio PR3403.A1234567 R635 1719b Supplement',
        volume: barcode,
        copy: '12',
        branch: BRANCH,
        location: LOCATION,
      }),
    ),
    patrons: [PATRON],
    holds: [
      buildHold('5', {pickupBranch: BRANCH, staffNote: TITLE, external: true}),
    ],
  });
  await signIn(page, library);
  await pressButton(page, 'Check In');
  await typeBarcodes(page, '1');
  await captureState(page, 'long-check-in', '1 checked in');
  await pressButton(page, 'Back');
  await startShelfReading(page, '1');
  await captureState(page, 'long-shelf-reading', 'To check');
  await pressButton(page, 'Scan items');
  await typeBarcodes(page, '3');
  await captureState(page, 'long-out-of-order', 'Reshelve at');
  await page.reload();
  await captureState(page, 'long-home', 'Resume');
  await openTab(page, 'Pull Lists');
  await pressButton(page, /^All locations/);
  await captureState(page, 'long-pull-list', 'External');
  await openTab(page, 'Home');
  await pressButton(page, 'Check Out');
  await typeBarcodes(page, PATRON.barcode, '2');
  await captureState(page, 'long-check-out', 'Finish');
  await pressButton(page, /^Finish/);
  await captureState(page, 'long-receipt', 'Address on file');
});
