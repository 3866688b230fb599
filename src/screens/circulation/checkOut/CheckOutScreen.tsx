import {memo, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Scanner} from '../../../components/scanner/Scanner';
import {ScanResult} from '../../../components/scanner/ScanResult';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {OfflineNotice} from '../../../components/states/OfflineNotice';
import {Badge} from '../../../components/ui/Badge';
import {Button} from '../../../components/ui/Button';
import {ConfirmationSheet} from '../../../components/ui/ConfirmationSheet';
import {Icon} from '../../../components/ui/Icon';
import {ListRow} from '../../../components/ui/ListRow';
import {useBranches} from '../../../context/BranchContext';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useCheckOut} from '../../../hooks/useCheckOut';
import {useFormatters} from '../../../hooks/useFormatters';
import {useFinishWorkSession} from '../../../hooks/useWorkSession';
import type {ScreenProps} from '../../../navigation/types';
import type {Item} from '../../../types/api';
import {BlockedPatron} from './BlockedPatron';
import {PatronRow} from './PatronRow';

const LoanRow = memo(function LoanRowContent({item}: {item: Item}): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const dueText = item.dueAt
    ? t('item.due', {date: formatDate(item.dueAt)})
    : '';
  useAnnouncement(`${item.title}. ${dueText}`);
  return (
    <ScanResult>
      <ListRow
        isFlush
        title={item.title}
        leading={<Icon name="check-circle" color="success" />}
        trailing={<Badge label={dueText} tone="info" />}
      />
    </ScanResult>
  );
});

export function CheckOutScreen({
  navigation,
  route,
}: ScreenProps<'CheckOut'>): ReactNode {
  const {branchId} = route.params;
  const {t} = useTranslation();
  const branchName = useBranches().getBranch(branchId).name;
  const {processor, workSession, patron, loanedItems, clearPatron} =
    useCheckOut(branchId);
  const {finishWorkSession, finishError} = useFinishWorkSession(
    {kind: 'checkOut', branchId},
    clearPatron,
  );
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  if (patron?.blocked) {
    return (
      <BlockedPatron
        patron={patron}
        branchName={branchName}
        processor={processor}
        onChangePatron={clearPatron}
      />
    );
  }

  const finishWithoutReceipt = (): void => {
    setIsConfirmationOpen(false);
    processor.runWhenIdle(finishWorkSession);
  };

  return (
    <>
      <Scanner
        title={t('tasks.checkOut')}
        subtitle={branchName}
        hint={patron ? undefined : t('checkOut.aimAtCard')}
        processor={processor}
        summary={
          patron && (
            <PatronRow
              patron={patron}
              newLoanCount={loanedItems.length}
              onChange={
                workSession
                  ? () => setIsConfirmationOpen(true)
                  : finishWithoutReceipt
              }
            />
          )
        }
        emptyState={
          patron
            ? {
                icon: 'book-arrow-up-outline',
                title: t('checkOut.scanItems'),
                message: t('checkOut.scanItemsGuidance'),
              }
            : {
                icon: 'card-account-details-outline',
                title: t('checkOut.scanPatron'),
                message: t('checkOut.scanPatronGuidance'),
              }
        }
        notices={
          <>
            <OfflineNotice message={t('offline.checkOut')} />
            <ErrorNotice error={finishError} />
          </>
        }
        footer={
          workSession && (
            <Button
              title={t('checkOut.finish', {count: loanedItems.length})}
              onPress={() =>
                processor.runWhenIdle(() =>
                  navigation.navigate('Receipt', {
                    workSessionId: workSession.id,
                  }),
                )
              }
              isExpanded
            />
          )
        }>
        {loanedItems.length > 0 &&
          loanedItems
            .map(item => <LoanRow key={item.barcode} item={item} />)
            .reverse()}
      </Scanner>
      {isConfirmationOpen && (
        <ConfirmationSheet
          title={t('checkOut.changeTitle')}
          message={t('checkOut.changeMessage')}
          confirmLabel={t('checkOut.nextPatron')}
          onConfirm={finishWithoutReceipt}
          onCancel={() => setIsConfirmationOpen(false)}
        />
      )}
    </>
  );
}
