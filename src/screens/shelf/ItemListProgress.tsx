import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressBar} from '../../components/charts/ProgressBar';
import {Notice} from '../../components/ui/Notice';
import {Column} from '../../components/ui/Stack';
import {Text} from '../../components/ui/Text';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {ItemListDownload} from '../../hooks/useItemList';
import {getErrorMessage} from '../../i18n/errorMessages';

type Props = {
  download: ItemListDownload;
  expectedCount: number | null | undefined;
};

/** Renders nothing once the item list is complete. */
export function ItemListProgress({
  download: {itemList, query},
  expectedCount,
}: Props): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const count = itemList.items.length;

  if (itemList.isComplete) {
    return null;
  }
  if (!isOnline) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        message={t('itemList.incomplete')}
        detail={t('itemList.resumesOnline')}
      />
    );
  }
  if (query.error) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-alert-outline"
        message={t('itemList.incomplete')}
        detail={getErrorMessage(t, query.error)}
        action={{label: t('common.retry'), onPress: query.refetch}}
      />
    );
  }
  return (
    <Column gap="xs">
      <Text variant="caption" color="secondaryText">
        {t('itemList.downloading')} ·{' '}
        {expectedCount
          ? t('common.countOfTotal', {done: count, total: expectedCount})
          : t('common.itemCount', {count})}
      </Text>
      <ProgressBar
        segments={expectedCount ? [{tone: 'info', count}] : []}
        totalCount={expectedCount ?? 0}
      />
    </Column>
  );
}
