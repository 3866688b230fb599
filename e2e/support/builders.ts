import type {HoldDescription, ItemDescription} from './library';

export const PATRON = {barcode: 'P100', name: 'Amara Diallo'};

/** Returns an available book in Main, Stacks. Numeric barcodes sort in shelf order. */
export function buildItem(
  barcode: string,
  overrides: Partial<ItemDescription> = {},
): ItemDescription {
  return {
    barcode,
    title: `Title ${barcode}`,
    callNumber: `PS${barcode} .A1`,
    branch: 'Main',
    location: 'Stacks',
    ...overrides,
  };
}

/** Returns items with the barcodes 1 to `itemCount`. */
export function buildItems(itemCount: number): ItemDescription[] {
  return Array.from({length: itemCount}, (_, index) =>
    buildItem(String(index + 1)),
  );
}

export function buildHold(
  itemBarcode: string,
  overrides: Partial<HoldDescription> = {},
): HoldDescription {
  return {
    itemBarcode,
    patronBarcode: PATRON.barcode,
    pickupBranch: 'Main',
    ...overrides,
  };
}
