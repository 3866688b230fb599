import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {getErrorMessage} from '../../i18n/errorMessages';
import {Button} from '../ui/Button';
import {EmptyState, type EmptyStateContent} from './EmptyState';
import {SkeletonRows} from './SkeletonRows';

type Props = {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & {
    refetch: () => unknown;
  };
  offlineTitle: string;
  /** Defaults to naming the tasks that work offline. */
  offlineMessage?: string;
};

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({
  query,
  offlineTitle,
  offlineMessage,
}: Props): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (!query.error && (isOnline || query.isFetching)) {
    return <SkeletonRows />;
  }
  const content: EmptyStateContent = isOnline
    ? {
        icon: 'alert-circle-outline',
        tone: 'error',
        title: t('common.loadFailed'),
        message: getErrorMessage(t, query.error),
      }
    : {
        icon: 'cloud-off-outline',
        title: offlineTitle,
        message: offlineMessage ?? t('offline.guidance'),
      };
  return (
    <EmptyState {...content}>
      <Button
        title={t('common.retry')}
        icon="refresh"
        onPress={query.refetch}
        isLoading={query.isFetching}
      />
    </EmptyState>
  );
}
