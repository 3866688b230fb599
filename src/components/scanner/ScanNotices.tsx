import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDebounce} from 'use-debounce';
import {
  isInformational,
  type ScanProcessor,
} from '../../hooks/useScanProcessor';
import {
  describeUnknownBarcode,
  getErrorMessage,
} from '../../i18n/errorMessages';
import {Notice} from '../ui/Notice';
import {NoticeStack} from './NoticeStack';

/** A faster scan shows no progress, so that the screen does not flicker. */
const PROGRESS_DELAY_MS = 500;

/** The failed scans, newest first, and the number of scans that await an answer. */
export function ScanNotices({
  processor,
}: {
  processor: ScanProcessor;
}): ReactNode {
  const {t} = useTranslation();
  const {failures, waitingCount, submitBarcode, dismissFailure} = processor;
  const [isSlow] = useDebounce(waitingCount > 0, PROGRESS_DELAY_MS);
  return (
    <>
      {isSlow && waitingCount > 0 && (
        <Notice
          tone="info"
          icon="timer-sand"
          message={t('scanner.waiting', {count: waitingCount})}
        />
      )}
      <NoticeStack
        notices={failures.map(({id, barcode, error}) => ({
          id,
          tone: isInformational(error) ? 'warning' : 'error',
          message: getErrorMessage(t, error),
          detail:
            error.code === 'item_not_found'
              ? describeUnknownBarcode(t, barcode)
              : barcode,
          action: error.isRetryable
            ? {label: t('common.retry'), onPress: () => submitBarcode(barcode)}
            : undefined,
          onDismiss: () => dismissFailure(id),
        }))}
      />
    </>
  );
}
