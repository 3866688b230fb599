import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../i18n/errorMessages';
import {convertToAppError} from '../../utils/errors';
import {Notice} from '../ui/Notice';

type Props = {error: Error | null | undefined; onRetry?: () => void};

/** Renders nothing without an `error`, and offers Retry only if it can help. */
export function ErrorNotice({error, onRetry}: Props): ReactNode {
  const {t} = useTranslation();
  if (!error) {
    return null;
  }
  const action =
    onRetry && convertToAppError(error).isRetryable
      ? {label: t('common.retry'), onPress: onRetry}
      : undefined;
  return (
    <Notice tone="error" message={getErrorMessage(t, error)} action={action} />
  );
}
