import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LocationBadge, StatusBadge} from '../../../components/items/ItemBadges';
import {ItemSummary} from '../../../components/items/ItemSummary';
import {ListCard} from '../../../components/ui/Card';
import {ListRow} from '../../../components/ui/ListRow';
import {Sheet} from '../../../components/ui/Sheet';
import {Text} from '../../../components/ui/Text';
import {useBranches} from '../../../context/BranchContext';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ReportRow} from '../../../types/reports';

function FieldRow({label, value}: {label: string; value: string}): ReactNode {
  return (
    <ListRow
      title={label}
      titleVariant="body"
      titleColor="secondaryText"
      trailing={<Text selectable>{value}</Text>}
    />
  );
}

export function ReportRowSheet({
  row: {listName, item, barcode, scannedAt},
  onClose,
}: {
  row: ReportRow;
  onClose: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const {getBranch} = useBranches();
  const {formatDate, formatTime} = useFormatters();
  return (
    <Sheet title={t(`report.lists.${listName}`)} onClose={onClose}>
      {item && (
        <ItemSummary item={item}>
          <LocationBadge item={item} />
          <StatusBadge status={item.status} />
        </ItemSummary>
      )}
      <ListCard>
        <FieldRow label={t('report.columns.barcode')} value={barcode} />
        {item && (
          <FieldRow
            label={t('branches.branch')}
            value={getBranch(item.branchId).name}
          />
        )}
        {scannedAt !== null && (
          <FieldRow
            label={t('report.columns.time')}
            value={`${formatDate(scannedAt)}, ${formatTime(scannedAt)}`}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
