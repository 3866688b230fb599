import type {Item, ItemNeighbors, ItemStatus, ShelfItem} from '../types/api';
import type {Scan} from '../types/operations';
import {compareShelfOrder} from './shelfOrder';

export const DEFAULT_SHELF_LIST_COUNT = 50;
export const MAX_SHELF_LIST_COUNT = 1_000;

export const MARKS = ['present', 'missing', 'outOfOrder'] as const;
const OFF_SHELF_STATUSES: ItemStatus[] = [
  'checkedOut',
  'inTransit',
  'onHoldShelf',
];

export type Checklist = {
  startItem: Item;
  items: readonly ShelfItem[];
  latestScansByBarcode: ReadonlyMap<string, Scan>;
};

export type Mark = (typeof MARKS)[number];
export type ShelfPosition = 'earlier' | 'inOrder' | 'later';
export type ShelfAction =
  | 'reshelve'
  | 'checkIn'
  | 'missingCleared'
  | 'missingPending'
  | 'setAside'
  | 'notFound';

/** Returns undefined unless `text` is a whole number from 1 to MAX_SHELF_LIST_COUNT. */
export function parseRequestedCount(text: string): number | undefined {
  const count = Number(text);
  return /^\s*\d+\s*$/.test(text) && count >= 1 && count <= MAX_SHELF_LIST_COUNT
    ? count
    : undefined;
}

export function isOffShelf(item: Item): boolean {
  return OFF_SHELF_STATUSES.includes(item.status);
}

/** Returns the reader's position: the furthest item that is marked present, else the start item. */
function findCurrentItem({
  startItem,
  items,
  latestScansByBarcode,
}: Checklist): Item {
  const presentItems = items.filter(
    item => latestScansByBarcode.get(item.barcode)?.result === 'present',
  );
  return presentItems.at(-1) ?? startItem;
}

export function listUncheckedItems({
  items,
  latestScansByBarcode,
}: Checklist): ShelfItem[] {
  return items.filter(
    item => !isOffShelf(item) && !latestScansByBarcode.has(item.barcode),
  );
}

export function findNextItem(checklist: Checklist): ShelfItem | undefined {
  const currentItem = findCurrentItem(checklist);
  return listUncheckedItems(checklist).find(
    item => compareShelfOrder(item, currentItem) >= 0,
  );
}

/** Returns where `item` belongs, relative to the reader's position. */
export function getShelfPosition(
  checklist: Checklist,
  item: Item,
): ShelfPosition {
  if (compareShelfOrder(item, findCurrentItem(checklist)) < 0) {
    return 'earlier';
  }
  const nextItem = findNextItem(checklist);
  return nextItem && compareShelfOrder(item, nextItem) > 0
    ? 'later'
    : 'inOrder';
}

/** Returns the nearest listed items around `item` that are expected on the shelf. */
export function findListedNeighbors(
  {startItem, items, latestScansByBarcode}: Checklist,
  item: ShelfItem,
): ItemNeighbors {
  const isOnShelf = ({barcode, status}: Item): boolean => {
    const scan = latestScansByBarcode.get(barcode);
    return (
      (scan?.item?.status ?? status) === 'available' &&
      scan?.result !== 'missing'
    );
  };
  const index = items.indexOf(item);
  return {
    previous: items.slice(0, index).reverse().find(isOnShelf) ?? startItem,
    next: items.slice(index + 1).find(isOnShelf) ?? null,
  };
}

/** Returns what the reader does with the item of `scan`. */
export function getShelfAction(scan: Scan): ShelfAction {
  if (!scan.item) {
    return scan.result === 'notFound' ? 'notFound' : 'setAside';
  }
  if (scan.exceptionType === 'missing' && scan.status === 'pending') {
    return 'missingPending';
  }
  if (scan.exceptionType && scan.exceptionType !== 'wrongLocation') {
    return 'checkIn';
  }
  return scan.clearedStatus ? 'missingCleared' : 'reshelve';
}
