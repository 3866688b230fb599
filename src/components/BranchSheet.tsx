import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useBranches} from '../context/BranchContext';
import {OptionSheet} from './ui/OptionSheet';

type Props = {
  selectedBranchId: string;
  onSelect: (branchId: string) => void;
  onClose: () => void;
};

export function BranchSheet({
  selectedBranchId,
  onSelect,
  onClose,
}: Props): ReactNode {
  const {t} = useTranslation();
  const options = useBranches().branches.map(branch => ({
    value: branch.id,
    label: branch.name,
  }));
  return (
    <OptionSheet
      label={t('branches.branch')}
      options={options}
      selectedValue={selectedBranchId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
