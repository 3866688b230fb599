import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmationSheet} from '../ui/ConfirmationSheet';

type Props = {isRequired: boolean; message: string};

/** Asks before the screen is left by the back button, a gesture or Android back. */
export function LeaveConfirmation({isRequired, message}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isRequired, ({data}) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmationSheet
        title={t('common.leaveTitle')}
        message={message}
        confirmLabel={t('common.leave')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(undefined)}
      />
    )
  );
}
