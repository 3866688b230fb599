import {useMutation} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {StatusBadge} from '../../../components/items/ItemBadges';
import {ItemSummary} from '../../../components/items/ItemSummary';
import {Screen, ScrollContent} from '../../../components/layout/Screen';
import {HiddenBarcodeInput} from '../../../components/scanner/BarcodeInput';
import {ScanNotices} from '../../../components/scanner/ScanNotices';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {OfflineNotice} from '../../../components/states/OfflineNotice';
import {Button} from '../../../components/ui/Button';
import {Card, ListCard} from '../../../components/ui/Card';
import {OptionList} from '../../../components/ui/OptionSheet';
import {Section} from '../../../components/ui/Section';
import {RadioRow, SwitchRow} from '../../../components/ui/SelectionRows';
import {Column, Row} from '../../../components/ui/Stack';
import {useBranches} from '../../../context/BranchContext';
import type {ScanProcessor} from '../../../hooks/useScanProcessor';
import {useStepBack} from '../../../hooks/useStepBack';
import {spacing} from '../../../theme';
import type {Item, LocationChange} from '../../../types/api';

type Props = {
  item: Item;
  /** Holds further scans until the editor closes. */
  processor: ScanProcessor;
  onSave: (
    item: Item,
    change: LocationChange,
    appliesToNextScans: boolean,
  ) => Promise<void>;
  onClose: () => void;
};

export function LocationEditor({
  item,
  processor,
  onSave,
  onClose,
}: Props): ReactNode {
  const {t} = useTranslation();
  const branch = useBranches().getBranch(item.branchId);
  const [field, setField] = useState<'permanent' | 'temporary'>('temporary');
  const [location, setLocation] = useState<string>();
  const [appliesToNextScans, setAppliesToNextScans] = useState(false);
  const saveMutation = useMutation({
    mutationFn: (change: LocationChange) =>
      onSave(item, change, appliesToNextScans),
  });
  useStepBack(onClose);

  const saveLocation = (): void => {
    if (location) {
      saveMutation.mutate(
        field === 'permanent'
          ? {permanentLocation: location}
          : {temporaryLocation: location},
      );
    }
  };

  return (
    <Screen
      title={t('tasks.changeLocation')}
      subtitle={branch.name}
      footerNotice={
        <>
          <OfflineNotice message={t('offline.changeLocation')} />
          {saveMutation.isError && (
            <ErrorNotice
              error={saveMutation.error}
              onRetry={() => saveMutation.mutate(saveMutation.variables)}
            />
          )}
          <SwitchRow
            isFlush
            title={t('changeLocation.applyToNext')}
            isSelected={appliesToNextScans}
            onPress={() => setAppliesToNextScans(!appliesToNextScans)}
            style={styles.repeatSwitch}
          />
        </>
      }
      footer={
        <Button
          title={t('common.save')}
          onPress={saveLocation}
          isDisabled={!location}
          isLoading={saveMutation.isPending}
          isExpanded
        />
      }>
      <ScrollContent>
        <ScanNotices processor={processor} />
        <Card>
          <ItemSummary item={item}>
            <StatusBadge status={item.status} />
          </ItemSummary>
        </Card>
        <ListCard>
          <RadioRow
            title={t('changeLocation.permanent.current')}
            detail={item.permanentLocation}
            isSelected={field === 'permanent'}
            onPress={() => setField('permanent')}
          />
          <Row gap="xs" style={styles.temporaryRow}>
            <Column isExpanded>
              <RadioRow
                title={t('changeLocation.temporary.current')}
                detail={item.temporaryLocation ?? t('changeLocation.none')}
                isSelected={field === 'temporary'}
                onPress={() => setField('temporary')}
              />
            </Column>
            {item.temporaryLocation !== null && (
              <Button
                title={t('changeLocation.clear')}
                onPress={() => saveMutation.mutate({temporaryLocation: null})}
                isDisabled={saveMutation.isPending}
                isSecondary
                isPill
              />
            )}
          </Row>
        </ListCard>
        <Section title={t(`changeLocation.${field}.new`)}>
          <OptionList
            label={t(`changeLocation.${field}.new`)}
            options={branch.shelvingLocations.map(value => ({
              value,
              label: value,
            }))}
            selectedValue={location}
            onSelect={setLocation}
          />
        </Section>
      </ScrollContent>
      <HiddenBarcodeInput onSubmitBarcode={processor.submitBarcode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  temporaryRow: {paddingRight: spacing.lg},
  repeatSwitch: {marginVertical: -spacing.sm},
});
