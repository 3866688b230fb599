import {CameraScanFilter, RESCAN_DELAY_MS} from '../../src/utils/cameraScans';

const LABEL = {value: '3100', centerDistance: 50};
const CENTERED_LABEL = {value: '3200', centerDistance: 10};
const ISBN = {value: '9780306406157', centerDistance: 0};

it('counts a label that stays in view once', () => {
  const filter = new CameraScanFilter();

  const barcodes = [0, 1_000, 2_000, 3_000].map(nowMs =>
    filter.selectBarcode([LABEL], nowMs),
  );

  expect(barcodes.filter(Boolean)).toEqual([LABEL.value]);
});

it('counts a label again after it was out of view', () => {
  const filter = new CameraScanFilter();
  filter.selectBarcode([LABEL], 0);

  expect(filter.selectBarcode([LABEL], RESCAN_DELAY_MS)).toBe(LABEL.value);
});

it('prefers a library label to an ISBN', () => {
  expect(new CameraScanFilter().selectBarcode([ISBN, LABEL], 0)).toBe(
    LABEL.value,
  );
});

it('prefers the label nearest the center', () => {
  expect(new CameraScanFilter().selectBarcode([LABEL, CENTERED_LABEL], 0)).toBe(
    CENTERED_LABEL.value,
  );
});

it('ignores an ISBN that comes into view just after a library label', () => {
  const filter = new CameraScanFilter();
  filter.selectBarcode([LABEL], 0);

  expect(filter.selectBarcode([ISBN], 100)).toBeUndefined();
});
