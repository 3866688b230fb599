import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../../components/ui/Card';
import {ConfirmationSheet} from '../../../components/ui/ConfirmationSheet';
import {Icon} from '../../../components/ui/Icon';
import {ListRow} from '../../../components/ui/ListRow';
import {useAuthentication} from '../../../context/StaffSessionContext';
import {useSyncState} from '../../../hooks/useSyncState';

export function SignOutRow(): ReactNode {
  const {t} = useTranslation();
  const {signOut} = useAuthentication();
  const {operations, workSessions} = useSyncState();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const hasUnsentWork =
    operations.pendingOperations.size + operations.rejectedOperations.size > 0;

  const finishCheckOutsAndSignOut = async (): Promise<void> => {
    await workSessions.finishCheckOuts().catch(console.warn);
    signOut();
  };

  return (
    <>
      <ListCard>
        <ListRow
          title={t('settings.signOut')}
          titleColor="error"
          leading={<Icon name="logout" color="error" />}
          onPress={
            hasUnsentWork
              ? () => setIsWarningOpen(true)
              : finishCheckOutsAndSignOut
          }
        />
      </ListCard>
      {isWarningOpen && (
        <ConfirmationSheet
          title={t('settings.unsentTitle')}
          message={t('settings.unsentMessage')}
          confirmLabel={t('settings.signOut')}
          onConfirm={finishCheckOutsAndSignOut}
          onCancel={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}
