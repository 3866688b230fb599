import {useMutation} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BranchSheet} from '../../../components/BranchSheet';
import {Screen, ScrollContent} from '../../../components/layout/Screen';
import {EmptyState} from '../../../components/states/EmptyState';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {OfflineNotice} from '../../../components/states/OfflineNotice';
import {Avatar} from '../../../components/ui/Avatar';
import {Button} from '../../../components/ui/Button';
import {ListCard} from '../../../components/ui/Card';
import {ListRow} from '../../../components/ui/ListRow';
import {OptionList} from '../../../components/ui/OptionSheet';
import {Section} from '../../../components/ui/Section';
import {useBranches} from '../../../context/BranchContext';
import {useSyncServices} from '../../../context/SyncQueueContext';
import type {ScreenProps} from '../../../navigation/types';

export function InventoryStartScreen({
  navigation,
}: ScreenProps<'InventoryStart'>): ReactNode {
  const {t} = useTranslation();
  const {workSessions} = useSyncServices();
  const {selectedBranch, getBranch} = useBranches();
  const [branch, setBranch] = useState(selectedBranch);
  const [location, setLocation] = useState<string>();
  const [isBranchSheetOpen, setIsBranchSheetOpen] = useState(false);
  const activeInventory = workSessions
    .listActiveWorkSessions()
    .find(
      workSession =>
        workSession.kind === 'inventory' &&
        workSession.branchId === branch.id &&
        workSession.location === location,
    );

  const startMutation = useMutation({
    mutationFn: async () =>
      activeInventory ??
      workSessions.startWorkSession({
        kind: 'inventory',
        branchId: branch.id,
        location,
      }),
    onSuccess: ({id}) => navigation.replace('Inventory', {workSessionId: id}),
  });

  const selectBranch = (branchId: string): void => {
    setBranch(getBranch(branchId));
    setLocation(undefined);
  };

  return (
    <Screen
      title={t('tasks.inventory')}
      subtitle={branch.name}
      footerNotice={<ErrorNotice error={startMutation.error} />}
      footer={
        <Button
          title={t(activeInventory ? 'home.resume' : 'inventory.start')}
          icon="barcode-scan"
          onPress={startMutation.mutate}
          isDisabled={!location}
          isLoading={startMutation.isPending}
          isExpanded
        />
      }>
      <ScrollContent>
        <OfflineNotice message={t('offline.inventory')} />
        <Section title={t('branches.branch')}>
          <ListCard>
            <ListRow
              title={branch.name}
              leading={<Avatar icon="bank-outline" />}
              hasChevron
              onPress={() => setIsBranchSheetOpen(true)}
            />
          </ListCard>
        </Section>
        {branch.shelvingLocations.length > 0 ? (
          <Section title={t('inventory.location')}>
            <OptionList
              label={t('inventory.location')}
              options={branch.shelvingLocations.map(value => ({
                value,
                label: value,
              }))}
              selectedValue={location}
              onSelect={setLocation}
            />
          </Section>
        ) : (
          <EmptyState
            icon="map-marker-off-outline"
            title={t('inventory.noLocations')}
            message={t('inventory.noLocationsGuidance')}
          />
        )}
      </ScrollContent>
      {isBranchSheetOpen && (
        <BranchSheet
          selectedBranchId={branch.id}
          onSelect={selectBranch}
          onClose={() => setIsBranchSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
