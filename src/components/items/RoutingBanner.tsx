import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useBranches} from '../../context/BranchContext';
import type {Item, Routing} from '../../types/api';
import {getEffectiveLocation} from '../../utils/items';
import {type Appearance, ROUTING_APPEARANCES} from '../appearances';
import {Badge} from '../ui/Badge';
import {Banner} from '../ui/Banner';

type Destination = {routing: Routing; destinationBranchId: string | null};

/** An item that is shelved at another branch travels, so it looks like a transit. */
function getAppearance({
  routing,
  destinationBranchId,
}: Destination): Appearance {
  return ROUTING_APPEARANCES[
    routing === 'shelve' && destinationBranchId ? 'transit' : routing
  ];
}

export function RoutingBanner({
  item,
  ...destination
}: Destination & {item: Item}): ReactNode {
  const {t} = useTranslation();
  const {routing, destinationBranchId} = destination;
  const {getBranch} = useBranches();
  const destinationName = destinationBranchId
    ? getBranch(destinationBranchId).name
    : getEffectiveLocation(item);
  return (
    <Banner
      {...getAppearance(destination)}
      title={t(`routing.banner.${routing}`, {destination: destinationName})}
    />
  );
}

export function RoutingBadge(destination: Destination): ReactNode {
  const {t} = useTranslation();
  const appearance = getAppearance(destination);
  return (
    <Badge
      {...appearance}
      label={t(
        `routing.badge.${appearance.tone === 'transit' ? 'transit' : destination.routing}`,
      )}
    />
  );
}
