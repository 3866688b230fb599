import {useIsFocused} from '@react-navigation/native';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useApi} from '../context/StaffSessionContext';
import {getWorkSessionTotals} from '../services/sync/stores';
import type {WorkSessionHeader, WorkSessionTotals} from '../types/workSessions';
import {sumNumbers} from '../utils/arrays';
import {addDays} from '../utils/dates';
import {useFormatters} from './useFormatters';
import {useDebouncedSyncState} from './useSyncState';

const WEEK_DAY_COUNT = 7;

export type HistoryEntry = WorkSessionHeader & WorkSessionTotals;

type WorkSessionHistory = {
  /** The work sessions that can be resumed or have a report, newest first. */
  entries: HistoryEntry[];
  /** The last seven days, ending today. */
  dailyScanCounts: {dateKey: string; count: number}[];
  query: UseInfiniteQueryResult;
};

/** Merges this phone's work sessions with those that the user has worked on other phones. */
export function useWorkSessionHistory(): WorkSessionHistory {
  const api = useApi();
  const stores = useDebouncedSyncState();
  const {formatDateKey} = useFormatters();
  const query = useInfiniteQuery({
    queryKey: ['workSessions'],
    queryFn: ({pageParam}) => api.listWorkSessions(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    enabled: useIsFocused(),
  });
  const serverSessions = query.data?.pages.flatMap(page => page.sessions) ?? [];
  const firstDateKey = addDays(formatDateKey(new Date()), 1 - WEEK_DAY_COUNT);

  const oldestSession = serverSessions.at(-1);
  const isWeekIncomplete =
    query.hasNextPage &&
    oldestSession &&
    formatDateKey(new Date(oldestSession.startedAt)) >= firstDateKey;
  const {fetchNextPage, isFetching, isError} = query;
  useEffect(() => {
    if (isWeekIncomplete && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [isWeekIncomplete, isFetching, isError, oldestSession, fetchNextPage]);

  const localEntries = stores.workSessions
    .listWorkSessions()
    .map(workSession => ({
      ...workSession,
      ...getWorkSessionTotals(stores, workSession),
    }));
  const remoteSessions = serverSessions.filter(
    ({id}) => !stores.workSessions.findWorkSession(id),
  );
  const remoteEntries = remoteSessions.flatMap(({summary, ...workSession}) =>
    summary ? {...workSession, summary} : [],
  );

  return {
    entries: [...localEntries, ...remoteEntries].sort(
      (left, right) => Date.parse(right.startedAt) - Date.parse(left.startedAt),
    ),
    dailyScanCounts: Array.from({length: WEEK_DAY_COUNT}, (_, dayIndex) => {
      const dateKey = addDays(firstDateKey, dayIndex);
      return {
        dateKey,
        count: sumNumbers(
          [...localEntries, ...remoteSessions].map(
            entry => entry.scanCountsByDate[dateKey] ?? 0,
          ),
        ),
      };
    }),
    query,
  };
}
