import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FORMAT_ICONS} from '../../../components/appearances';
import {Avatar} from '../../../components/ui/Avatar';
import {Badge, BadgeRow} from '../../../components/ui/Badge';
import {ListRow} from '../../../components/ui/ListRow';
import {Text} from '../../../components/ui/Text';
import {useBranches} from '../../../context/BranchContext';
import type {CatalogRecord} from '../../../types/api';

const MAX_BRANCH_BADGE_COUNT = 3;

export function CatalogRecordRow({record}: {record: CatalogRecord}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {getBranch, selectedBranch} = useBranches();
  const availability = [...record.availability].sort(
    (left, right) =>
      Number(right.branchId === selectedBranch.id) -
        Number(left.branchId === selectedBranch.id) ||
      right.availableCount - left.availableCount,
  );
  const hiddenBranchCount = availability.length - MAX_BRANCH_BADGE_COUNT;
  return (
    <ListRow
      title={record.title}
      detail={record.author}
      leading={<Avatar icon={FORMAT_ICONS[record.format]} />}
      hasChevron
      onPress={() =>
        navigation.navigate('CatalogRecord', {recordId: record.id})
      }>
      {record.callNumber !== '' && (
        <Text variant="callNumber">{record.callNumber}</Text>
      )}
      <BadgeRow>
        {availability
          .slice(0, MAX_BRANCH_BADGE_COUNT)
          .map(({branchId, availableCount, totalCount}) => (
            <Badge
              key={branchId}
              label={`${getBranch(branchId).name} ${t('common.countOfTotal', {done: availableCount, total: totalCount})}`}
              tone={availableCount > 0 ? 'success' : 'neutral'}
              icon={availableCount > 0 ? 'check' : undefined}
            />
          ))}
        {hiddenBranchCount > 0 && <Badge label={`+${hiddenBranchCount}`} />}
      </BadgeRow>
    </ListRow>
  );
}
