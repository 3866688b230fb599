import {z} from 'zod';
import type {ShelfItem, ShelfItemPage} from '../../types/api';
import {shelfItemSchema} from '../../types/apiSchemas';
import {createListRecords, readList} from '../storage/chunkedLists';
import type {RecordStorage} from '../storage/RecordStorage';
import type {ChangeNotifier} from './ChangeNotifier';

const downloadStateSchema = z.object({
  isComplete: z.boolean(),
  nextCursor: z.string().nullable(),
  totalCount: z.number().nullable(),
});

type DownloadState = z.infer<typeof downloadStateSchema>;

export type ItemList = DownloadState & {
  items: readonly ShelfItem[];
  itemsByBarcode: ReadonlyMap<string, ShelfItem>;
};

function createItemList(
  items: readonly ShelfItem[],
  downloadState: DownloadState,
): ItemList {
  return {
    ...downloadState,
    items,
    itemsByBarcode: new Map(items.map(item => [item.barcode, item])),
  };
}

const EMPTY_ITEM_LIST = createItemList([], {
  isComplete: false,
  nextCursor: null,
  totalCount: null,
});

export function getItemListKey(workSessionId: string): string {
  return `itemLists/${workSessionId}`;
}

/** The items that each inventory and shelf reading session has downloaded for offline use. */
export class ItemListStore {
  private readonly itemLists = new Map<string, ItemList>();

  constructor(
    private readonly storage: RecordStorage,
    private readonly changes: ChangeNotifier,
  ) {}

  async loadItemList(workSessionId: string): Promise<void> {
    const key = getItemListKey(workSessionId);
    const downloadState = await this.storage.readRecord(
      `${key}/download`,
      downloadStateSchema,
    );
    const items = await readList(this.storage, key, shelfItemSchema);
    if (downloadState && items) {
      this.itemLists.set(workSessionId, createItemList(items, downloadState));
    }
  }

  getItemList(workSessionId: string): ItemList {
    return this.itemLists.get(workSessionId) ?? EMPTY_ITEM_LIST;
  }

  appendPage(
    workSessionId: string,
    page: ShelfItemPage & {totalCount?: number | null},
  ): Promise<void> {
    const {items, totalCount} = this.getItemList(workSessionId);
    const downloadState = {
      isComplete: page.nextCursor === null,
      nextCursor: page.nextCursor,
      totalCount: page.totalCount ?? totalCount,
    };
    return this.saveItemList(
      workSessionId,
      [...items, ...page.items],
      downloadState,
      items.length,
    );
  }

  replaceItems(
    workSessionId: string,
    items: readonly ShelfItem[],
  ): Promise<void> {
    return this.saveItemList(workSessionId, items, {
      isComplete: true,
      nextCursor: null,
      totalCount: items.length,
    });
  }

  private async saveItemList(
    workSessionId: string,
    items: readonly ShelfItem[],
    downloadState: DownloadState,
    firstChangedIndex = 0,
  ): Promise<void> {
    const key = getItemListKey(workSessionId);
    await this.storage.writeRecords({
      ...createListRecords(key, items, firstChangedIndex),
      [`${key}/download`]: downloadState,
    });
    this.itemLists.set(workSessionId, createItemList(items, downloadState));
    this.changes.notifyListeners();
  }
}
