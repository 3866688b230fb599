import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useBranches} from '../../context/BranchContext';
import type {Item, Routing} from '../../types/api';
import {getEffectiveLocation} from '../../utils/items';
import {ROUTING_APPEARANCES} from '../appearances';
import {Badge} from '../ui/Badge';
import {Banner, type BannerProps} from '../ui/Banner';

type Destination = {routing: Routing; destinationBranchId: string | null};
type RoutedItem = Destination & {item: Item};

/** An item that is shelved at another branch travels, so it looks like a transit. */
function getDisplayedRouting({
  routing,
  destinationBranchId,
}: Destination): Routing {
  return routing === 'shelve' && destinationBranchId ? 'transit' : routing;
}

export function useDescribeRouting(): (routedItem: RoutedItem) => BannerProps {
  const {t} = useTranslation();
  const {getBranch} = useBranches();
  return ({item, routing, destinationBranchId}) => {
    const destination = destinationBranchId
      ? getBranch(destinationBranchId).name
      : getEffectiveLocation(item);
    return {
      ...ROUTING_APPEARANCES[
        getDisplayedRouting({routing, destinationBranchId})
      ],
      title: t(`routing.banner.${routing}`, {destination}),
    };
  };
}

export function RoutingBanner(routedItem: RoutedItem): ReactNode {
  const describeRouting = useDescribeRouting();
  return <Banner {...describeRouting(routedItem)} />;
}

export function RoutingBadge(destination: Destination): ReactNode {
  const {t} = useTranslation();
  const routing = getDisplayedRouting(destination);
  return (
    <Badge
      {...ROUTING_APPEARANCES[routing]}
      label={t(`routing.badge.${routing}`)}
    />
  );
}
