import {findByBarcode, isIsbn13} from '../../src/utils/barcodes';

const VALUES_BY_BARCODE = new Map(
  ['0123', 'A45B', '45'].map(barcode => [barcode, barcode]),
);

it.each([
  ['0123', '0123'],
  ['A0123B', '0123'],
  ['a0123d', '0123'],
  ['A45B', 'A45B'],
  ['123', undefined],
  ['A0123', undefined],
])('findByBarcode resolves %s to %s', (barcode, expected) => {
  expect(findByBarcode(VALUES_BY_BARCODE, barcode)).toBe(expected);
});

it.each([
  ['9780306406157', true],
  ['9780306406158', false],
  ['4006381333931', false],
])('isIsbn13(%s) is %s', (barcode, expected) => {
  expect(isIsbn13(barcode)).toBe(expected);
});
