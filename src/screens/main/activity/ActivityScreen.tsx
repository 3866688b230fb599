import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BarChart} from '../../../components/charts/BarChart';
import {CardList} from '../../../components/layout/CardList';
import {EmptyState} from '../../../components/states/EmptyState';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {SkeletonRows} from '../../../components/states/SkeletonRows';
import {LateExceptionsNotice} from '../../../components/sync/LateExceptionsNotice';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import {ListRow} from '../../../components/ui/ListRow';
import {Text} from '../../../components/ui/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {
  type HistoryEntry,
  useWorkSessionHistory,
} from '../../../hooks/useWorkSessionHistory';
import {groupElements, sumNumbers} from '../../../utils/arrays';
import {addDays} from '../../../utils/dates';
import {RejectedOperations} from './RejectedOperations';
import {SyncStatusCard} from './SyncStatusCard';
import {WorkSessionRow} from './WorkSessionRow';

export function ActivityScreen(): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {formatDate, formatDateKey, formatNumber, formatWeekday} =
    useFormatters();
  const {entries, dailyScanCounts, query} = useWorkSessionHistory();
  const todayKey = formatDateKey(new Date());

  const getDayTitle = ({startedAt}: HistoryEntry): string => {
    const titlesByDateKey = {
      [todayKey]: t('activity.today'),
      [addDays(todayKey, -1)]: t('activity.yesterday'),
    };
    return (
      titlesByDateKey[formatDateKey(new Date(startedAt))] ??
      formatDate(startedAt)
    );
  };

  const header = (
    <>
      <SyncStatusCard />
      <LateExceptionsNotice />
      <RejectedOperations />
      <Card>
        <ListRow
          isFlush
          title={t('activity.weekScans')}
          trailing={
            <Text variant="headline">
              {formatNumber(sumNumbers(dailyScanCounts.map(day => day.count)))}
            </Text>
          }
        />
        <BarChart
          bars={dailyScanCounts.map(({dateKey, count}) => ({
            label: formatWeekday(dateKey),
            count,
          }))}
        />
      </Card>
    </>
  );

  const footer = (
    <>
      {entries.length === 0 &&
        (query.isLoading ? (
          <SkeletonRows />
        ) : (
          <EmptyState
            icon="history"
            title={t('activity.empty')}
            message={t('activity.emptyGuidance')}
          />
        ))}
      {isOnline && <ErrorNotice error={query.error} onRetry={query.refetch} />}
      {isOnline && query.hasNextPage && (
        <Button
          title={t('activity.showEarlier')}
          onPress={query.fetchNextPage}
          isLoading={query.isFetchingNextPage}
          isSecondary
        />
      )}
    </>
  );

  return (
    <CardList
      sections={[...groupElements(entries, getDayTitle)].map(
        ([title, rows]) => ({title, rows}),
      )}
      renderRow={entry => <WorkSessionRow entry={entry} />}
      header={header}
      footer={footer}
    />
  );
}
