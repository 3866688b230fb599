import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useApi} from '../context/StaffSessionContext';
import {downloadItemList} from '../services/sync/itemListDownloads';
import type {ItemList} from '../services/sync/ItemListStore';
import type {LocalWorkSession} from '../types/workSessions';
import {useSyncState} from './useSyncState';

const DOWNLOAD_RETRY_INTERVAL_MS = 15_000;

export type ItemListDownload = {itemList: ItemList; query: UseQueryResult};

/** Returns the work session's stored items, and downloads the remaining ones in the background. */
export function useItemList(workSession: LocalWorkSession): ItemListDownload {
  const api = useApi();
  const {itemLists} = useSyncState();
  const itemList = itemLists.getItemList(workSession.id);
  const query = useQuery({
    queryKey: ['itemListDownloads', workSession.id],
    queryFn: () =>
      downloadItemList(api, itemLists, workSession).then(() => null),
    enabled: !itemList.isComplete,
    refetchInterval: DOWNLOAD_RETRY_INTERVAL_MS,
  });
  return {itemList, query};
}
