import type {Item, ShelfItem} from '../../types/api';
import type {LocalWorkSession} from '../../types/workSessions';
import {compareShelfOrder} from '../../utils/shelfOrder';
import {MAX_SHELF_LIST_COUNT} from '../../utils/shelfReading';
import type {Api} from '../api';
import type {ItemListStore} from './ItemListStore';

/** Stores the remaining pages of the work session's item list, one at a time. */
export async function downloadItemList(
  api: Api,
  itemLists: ItemListStore,
  workSession: LocalWorkSession,
): Promise<void> {
  const {id, branchId, location, shelfRange} = workSession;
  while (!itemLists.getItemList(id).isComplete) {
    const itemList = itemLists.getItemList(id);
    const cursor = itemList.nextCursor;
    const page = shelfRange
      ? await api.listShelfItems({
          startBarcode: shelfRange.startItem.barcode,
          requestedCount: shelfRange.requestedCount,
          cursor,
        })
      : await api.listLocationItems({branchId, location, cursor});
    // Sending the report replaces the list, which makes the page obsolete.
    if (itemLists.getItemList(id) === itemList) {
      await itemLists.appendPage(id, page);
    }
  }
}

/** Returns the items that follow `firstItem` on the shelf, at least up to `lastItem`. */
export async function fetchShelfRange(
  api: Api,
  firstItem: Item,
  lastItem: Item,
): Promise<ShelfItem[]> {
  const items: ShelfItem[] = [];
  let startBarcode = firstItem.barcode;
  let cursor: string | null = null;
  while (true) {
    const page = await api.listShelfItems({
      startBarcode,
      requestedCount: MAX_SHELF_LIST_COUNT,
      cursor,
    });
    items.push(...page.items);
    const pageEndItem = page.items.at(-1);
    if (!pageEndItem || compareShelfOrder(pageEndItem, lastItem) > 0) {
      return items;
    }
    cursor = page.nextCursor;
    if (cursor === null) {
      startBarcode = pageEndItem.barcode;
    }
  }
}
