import type {ReactNode} from 'react';
import {
  ClearedStatusBadge,
  ExceptionBadge,
  StatusBadge,
} from '../../../components/items/ItemBadges';
import {BadgeRow} from '../../../components/ui/Badge';
import type {ReportRow} from '../../../types/reports';

/** What a row's list name does not say. Renders nothing for an ordinary row. */
export function ReportRowBadges({
  row: {listName, item, exceptionType, clearedStatus},
}: {
  row: ReportRow;
}): ReactNode {
  const status =
    listName === 'notChecked' && item?.status !== 'available'
      ? item?.status
      : undefined;
  return (
    (exceptionType || clearedStatus || status) && (
      <BadgeRow>
        {exceptionType && <ExceptionBadge exceptionType={exceptionType} />}
        {clearedStatus && <ClearedStatusBadge clearedStatus={clearedStatus} />}
        {status && <StatusBadge status={status} />}
      </BadgeRow>
    )
  );
}
