import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const {t} = useTranslation();
  const footer = (
    <>
      <Button
        title={t('common.cancel')}
        onPress={onCancel}
        isSecondary
        isExpanded
      />
      <Button title={confirmLabel} onPress={onConfirm} isExpanded />
    </>
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={footer}>
      <Text>{message}</Text>
    </Sheet>
  );
}
