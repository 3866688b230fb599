import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExceptionType, Item, ItemStatus} from '../../types/api';
import {getEffectiveLocation} from '../../utils/items';
import {EXCEPTION_APPEARANCES, STATUS_TONES} from '../appearances';
import {Badge} from '../ui/Badge';

export function StatusBadge({status}: {status: ItemStatus}): ReactNode {
  const {t} = useTranslation();
  return (
    <Badge label={t(`item.status.${status}`)} tone={STATUS_TONES[status]} />
  );
}

export function ExceptionBadge({
  exceptionType,
}: {
  exceptionType: ExceptionType;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`exceptions.${exceptionType}.title`)}
      {...EXCEPTION_APPEARANCES[exceptionType]}
    />
  );
}

export function ClearedStatusBadge({
  clearedStatus,
}: {
  clearedStatus: 'missing' | 'lost';
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`item.cleared.${clearedStatus}`)}
      tone="success"
      icon="check"
    />
  );
}

export function LocationBadge({item}: {item: Item}): ReactNode {
  return <Badge label={getEffectiveLocation(item)} icon="map-marker-outline" />;
}
