import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/ui/Avatar';
import {Button} from '../../../components/ui/Button';
import {ListRow} from '../../../components/ui/ListRow';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import type {Patron} from '../../../types/api';

type Props = {patron: Patron; newLoanCount?: number; onChange: () => void};

export function PatronRow({
  patron,
  newLoanCount = 0,
  onChange,
}: Props): ReactNode {
  const {t} = useTranslation();
  const loanCountText = t('checkOut.loanCount', {
    count: patron.loanCount + newLoanCount,
  });
  useAnnouncement(patron.name);
  return (
    <ListRow
      isFlush
      title={patron.name}
      detail={
        patron.blocked
          ? loanCountText
          : `${t('checkOut.noBlocks')} · ${loanCountText}`
      }
      leading={
        <Avatar
          name={patron.name}
          tone={patron.blocked ? 'error' : 'info'}
          isRound
        />
      }
      trailing={
        <Button
          title={t('common.change')}
          onPress={onChange}
          isSecondary
          isPill
        />
      }
    />
  );
}
