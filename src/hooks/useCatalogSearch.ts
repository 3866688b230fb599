import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useState} from 'react';
import {useApi} from '../context/StaffSessionContext';
import type {CatalogPage, ItemFormat} from '../types/api';

/**
 * Keeps one search in flight, and then sends the latest one. A slow library system would go on
 * working on every abandoned search, which delays check-ins.
 */
export function useCatalogSearch(
  queryText: string,
  format: ItemFormat | null,
): UseInfiniteQueryResult<InfiniteData<CatalogPage>> {
  const api = useApi();
  const [sentSearch, setSentSearch] = useState({q: queryText, format});
  const query = useInfiniteQuery({
    queryKey: ['catalogSearches', sentSearch],
    queryFn: ({pageParam}) =>
      api.searchCatalog({...sentSearch, cursor: pageParam}),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    enabled: sentSearch.q !== '',
    placeholderData: keepPreviousData,
  });

  if (
    !query.isFetching &&
    (sentSearch.q !== queryText || sentSearch.format !== format)
  ) {
    setSentSearch({q: queryText, format});
  }
  return query;
}
