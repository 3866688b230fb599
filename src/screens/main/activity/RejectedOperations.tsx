import {useMutation} from '@tanstack/react-query';
import type {TFunction} from 'i18next';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {Button} from '../../../components/ui/Button';
import {ListCard} from '../../../components/ui/Card';
import {ConfirmationSheet} from '../../../components/ui/ConfirmationSheet';
import {Icon} from '../../../components/ui/Icon';
import {ListRow} from '../../../components/ui/ListRow';
import {Section} from '../../../components/ui/Section';
import {Row} from '../../../components/ui/Stack';
import {useSyncState} from '../../../hooks/useSyncState';
import {getErrorCodeMessage} from '../../../i18n/errorMessages';
import type {Operation} from '../../../types/operations';

const MAX_ROW_COUNT = 10;

function describeOperation(t: TFunction, operation: Operation): string {
  switch (operation.type) {
    case 'scan':
      return t('sync.operations.scan', {
        item: operation.item?.title ?? operation.barcode,
      });
    case 'pulledMark':
      return t('sync.operations.pulledMark', {item: operation.itemTitle});
    case 'workSession':
      return t('sync.operations.workSession', {
        task: t(`tasks.${operation.workSession.kind}`),
      });
    case 'report':
      return t('sync.operations.report');
  }
}

/** The operations that the server refused, with the reason. Renders nothing if there are none. */
export function RejectedOperations(): ReactNode {
  const {t} = useTranslation();
  const {operations} = useSyncState();
  const rejectedOperations = [...operations.rejectedOperations.values()];
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const retryMutation = useMutation({
    mutationFn: () => operations.retryRejectedOperations(),
  });
  const discardMutation = useMutation({
    mutationFn: () => operations.removeOperations(rejectedOperations),
    onSettled: () => setIsConfirmationOpen(false),
  });
  const hiddenCount = rejectedOperations.length - MAX_ROW_COUNT;

  if (rejectedOperations.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('common.titleWithCount', {
        title: t('sync.rejectedTitle'),
        total: rejectedOperations.length,
      })}>
      <ListCard>
        {rejectedOperations.slice(0, MAX_ROW_COUNT).map(operation => (
          <ListRow
            key={operation.sequenceNumber}
            title={describeOperation(t, operation)}
            detail={getErrorCodeMessage(
              t,
              operation.rejectionCode ?? 'unknown',
            )}
            leading={<Icon name="alert-circle-outline" color="error" />}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={t('sync.moreRejected', {total: hiddenCount})}
            titleVariant="detail"
            titleColor="secondaryText"
          />
        )}
      </ListCard>
      <ErrorNotice error={retryMutation.error ?? discardMutation.error} />
      <Row isWrapping>
        <Button
          title={t('sync.discard')}
          onPress={() => setIsConfirmationOpen(true)}
          isSecondary
          isExpanded
        />
        <Button
          title={t('sync.sendAgain')}
          onPress={retryMutation.mutate}
          isLoading={retryMutation.isPending}
          isExpanded
        />
      </Row>
      {isConfirmationOpen && (
        <ConfirmationSheet
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage')}
          confirmLabel={t('sync.discard')}
          onConfirm={discardMutation.mutate}
          onCancel={() => setIsConfirmationOpen(false)}
        />
      )}
    </Section>
  );
}
