import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Appearance} from '../../../components/appearances';
import {CountRow} from '../../../components/charts/CountRow';
import {CardList} from '../../../components/layout/CardList';
import {Avatar} from '../../../components/ui/Avatar';
import {Card} from '../../../components/ui/Card';
import {ListRow} from '../../../components/ui/ListRow';
import {Text} from '../../../components/ui/Text';
import type {HoldRequest} from '../../../types/api';
import {groupElements} from '../../../utils/arrays';
import {getEffectiveLocation} from '../../../utils/items';
import {countHolds, type HoldCounts} from '../../../utils/pullLists';
import {PullProgress} from './PullProgress';

type LocationCounts = {location: string | null; counts: HoldCounts};

type Props = {
  holds: HoldRequest[];
  notice: ReactNode;
  onRefresh: () => Promise<unknown>;
  onSelect: (location: string | null) => void;
};

function getAppearance({location, counts}: LocationCounts): Appearance {
  if (location === null) {
    return {icon: 'map-marker-multiple-outline', tone: 'info'};
  }
  return counts.toPullCount === 0
    ? {icon: 'check', tone: 'success'}
    : {icon: 'map-marker-outline', tone: 'warning'};
}

export function LocationPicker({
  holds,
  notice,
  onRefresh,
  onSelect,
}: Props): ReactNode {
  const {t} = useTranslation();
  const totals = countHolds(holds);
  const locations = [
    ...groupElements(holds, hold => getEffectiveLocation(hold.item)),
  ].map(([location, locationHolds]) => ({
    location,
    counts: countHolds(locationHolds),
  }));

  const renderRow = ({location, counts}: LocationCounts): ReactNode => (
    <ListRow
      title={location ?? t('pullLists.allLocations')}
      detail={
        location === null
          ? t('pullLists.sortOrder')
          : t('pullLists.progress', {
              done: counts.pulledCount,
              total: counts.openCount,
            })
      }
      leading={<Avatar {...getAppearance({location, counts})} />}
      trailing={<Text variant="heading">{counts.toPullCount}</Text>}
      hasChevron
      onPress={() => onSelect(location)}
    />
  );

  return (
    <CardList<LocationCounts>
      sections={[
        {rows: [{location: null, counts: totals}]},
        {title: t('pullLists.locations'), rows: locations},
      ]}
      renderRow={renderRow}
      onRefresh={onRefresh}
      header={
        <>
          {notice}
          <Card>
            <CountRow
              counts={[
                {
                  label: t('pullLists.toPull'),
                  count: totals.toPullCount,
                  color: 'info',
                },
                {
                  label: t('pullLists.pulled'),
                  count: totals.pulledCount,
                  color: 'success',
                },
                {
                  label: t('pullLists.cancelled'),
                  count: totals.cancelledCount,
                  color: 'error',
                },
              ]}
            />
            <PullProgress counts={totals} />
          </Card>
        </>
      }
    />
  );
}
