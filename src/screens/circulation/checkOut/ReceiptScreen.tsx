import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactNode, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import type {Appearance} from '../../../components/appearances';
import {PageHeading} from '../../../components/layout/PageHeading';
import {
  pageStyles,
  Screen,
  ScrollContent,
} from '../../../components/layout/Screen';
import {HeaderAction} from '../../../components/layout/ScreenHeader';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {OfflineNotice} from '../../../components/states/OfflineNotice';
import {Avatar} from '../../../components/ui/Avatar';
import {Button} from '../../../components/ui/Button';
import {ListCard} from '../../../components/ui/Card';
import {FormField} from '../../../components/ui/FormField';
import {ListRow} from '../../../components/ui/ListRow';
import {Notice} from '../../../components/ui/Notice';
import {Section} from '../../../components/ui/Section';
import {RadioRow} from '../../../components/ui/SelectionRows';
import {Column} from '../../../components/ui/Stack';
import {Text} from '../../../components/ui/Text';
import {useBranches} from '../../../context/BranchContext';
import {useSettings} from '../../../context/SettingsContext';
import {useSyncServices} from '../../../context/SyncQueueContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {useReceipt} from '../../../hooks/useReceipt';
import {useFinishWorkSession} from '../../../hooks/useWorkSession';
import {createEmailSchema} from '../../../i18n/fieldSchemas';
import type {ScreenProps} from '../../../navigation/types';
import type {Item} from '../../../types/api';

const DELIVERY_APPEARANCES: Record<'queued' | 'sent' | 'failed', Appearance> = {
  queued: {icon: 'email-fast-outline', tone: 'info'},
  sent: {icon: 'email-check-outline', tone: 'success'},
  failed: {icon: 'email-alert-outline', tone: 'error'},
};

function DueDateRow({item}: {item: Item}): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const dueDate = item.dueAt !== null && (
    <Column gap="xs" style={styles.dueDate}>
      <Text variant="detail" color="secondaryText">
        {t('receipt.due')}
      </Text>
      <Text variant="title" color="info">
        {formatDate(item.dueAt)}
      </Text>
    </Column>
  );
  return <ListRow title={item.title} detail={item.author} trailing={dueDate} />;
}

export function ReceiptScreen({
  navigation,
  route,
}: ScreenProps<'Receipt'>): ReactNode {
  const {t} = useTranslation();
  const {language} = useSettings();
  const {getBranch} = useBranches();
  const {operations, workSessions} = useSyncServices();
  // Done removes the patron from the store while this screen is still visible.
  const [workSession] = useState(() =>
    workSessions.getWorkSession(route.params.workSessionId),
  );
  const {id, branchId, patron} = workSession;
  if (!patron) {
    throw new Error(`Work session ${id} has no patron.`);
  }

  const items = operations.getScanLog(id).listItems();
  const receipt = useReceipt({
    patronBarcode: patron.barcode,
    branchId,
    language,
    itemBarcodes: items.map(item => item.barcode),
  });
  const {finishWorkSession, finishError} = useFinishWorkSession(
    workSession,
    navigation.goBack,
  );
  const [usesTypedAddress, setUsesTypedAddress] = useState(
    patron.email === null,
  );
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(
      z.object({
        emailAddress: createEmailSchema(t),
      }),
    ),
    defaultValues: {emailAddress: ''},
  });
  const emailToTypedAddress = handleSubmit(({emailAddress}) =>
    receipt.emailReceipt(emailAddress),
  );

  return (
    <Screen
      title={t('receipt.title')}
      actions={
        <HeaderAction title={t('common.done')} onPress={finishWorkSession} />
      }
      footerNotice={
        <>
          <OfflineNotice message={t('offline.receipt')} />
          <ErrorNotice
            error={receipt.error}
            onRetry={receipt.retryFailedAction}
          />
          <ErrorNotice error={finishError} />
          {receipt.deliveryState !== 'notRequested' && (
            <Notice
              {...DELIVERY_APPEARANCES[receipt.deliveryState]}
              message={t(`receipt.delivery.${receipt.deliveryState}`)}
            />
          )}
        </>
      }
      footer={
        <>
          <Button
            title={t('receipt.print')}
            icon="printer-outline"
            onPress={receipt.printReceipt}
            isLoading={receipt.isPrinting}
            isSecondary
            isExpanded
          />
          <Button
            title={t('receipt.email')}
            icon="email-outline"
            onPress={
              usesTypedAddress ? emailToTypedAddress : receipt.emailReceipt
            }
            isLoading={receipt.isEmailing}
            isExpanded
          />
        </>
      }>
      <ScrollContent>
        <PageHeading
          avatar={<Avatar icon="check" tone="success" size={72} isRound />}
          title={t('receipt.count', {count: items.length})}
          detail={`${patron.name} · ${getBranch(branchId).name}`}
        />
        <ListCard>
          {items.map(item => (
            <DueDateRow key={item.barcode} item={item} />
          ))}
        </ListCard>
        <Section
          title={t(
            patron.email === null
              ? 'receipt.noAddressOnFile'
              : 'receipt.emailTo',
          )}>
          <ListCard>
            {patron.email !== null && (
              <RadioRow
                title={t('receipt.addressOnFile')}
                detail={patron.email}
                isSelected={!usesTypedAddress}
                onPress={() => setUsesTypedAddress(false)}
              />
            )}
            {patron.email !== null && (
              <RadioRow
                title={t('receipt.anotherAddress')}
                isSelected={usesTypedAddress}
                onPress={() => setUsesTypedAddress(true)}
              />
            )}
            {usesTypedAddress && (
              <View style={pageStyles.padding}>
                <FormField
                  control={control}
                  name="emailAddress"
                  label={t('receipt.typedAddress')}
                  inputMode="email"
                  autoComplete="off"
                  autoFocus={patron.email !== null}
                  enterKeyHint="send"
                  onSubmitEditing={() => emailToTypedAddress()}
                />
              </View>
            )}
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dueDate: {alignItems: 'flex-end', flexShrink: 1},
});
