import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, ScrollContent} from '../../../components/layout/Screen';
import {HiddenBarcodeInput} from '../../../components/scanner/BarcodeInput';
import {ScanNotices} from '../../../components/scanner/ScanNotices';
import {EmptyState} from '../../../components/states/EmptyState';
import {Banner} from '../../../components/ui/Banner';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import type {ScanProcessor} from '../../../hooks/useScanProcessor';
import type {Patron} from '../../../types/api';
import {PatronRow} from './PatronRow';

type Props = {
  patron: Patron;
  branchName: string;
  /** Refuses each item that a Bluetooth scanner still sends. */
  processor: ScanProcessor;
  onChangePatron: () => void;
};

export function BlockedPatron({
  patron,
  branchName,
  processor,
  onChangePatron,
}: Props): ReactNode {
  const {t} = useTranslation();
  const reason = patron.blockCode
    ? t(`checkOut.blocks.${patron.blockCode}`)
    : patron.blockReason;
  return (
    <Screen
      title={t('tasks.checkOut')}
      subtitle={branchName}
      footer={
        <Button
          title={t('checkOut.anotherPatron')}
          icon="card-account-details-outline"
          onPress={onChangePatron}
          isExpanded
        />
      }>
      <ScrollContent>
        <Card>
          <PatronRow patron={patron} onChange={onChangePatron} />
          <Banner
            tone="error"
            icon="account-cancel-outline"
            title={t('errors.patron_blocked')}
            detail={reason}
          />
        </Card>
        <ScanNotices processor={processor} />
        <EmptyState
          icon="barcode-off"
          tone="neutral"
          title={t('checkOut.scanningOff')}
          message={t('checkOut.scanningOffGuidance')}
        />
      </ScrollContent>
      <HiddenBarcodeInput onSubmitBarcode={processor.submitBarcode} />
    </Screen>
  );
}
