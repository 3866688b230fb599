import {useMutation} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LocationBadge} from '../../../components/items/ItemBadges';
import {ItemSummary} from '../../../components/items/ItemSummary';
import {Screen, ScrollContent} from '../../../components/layout/Screen';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {OfflineNotice} from '../../../components/states/OfflineNotice';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import {InputFrame} from '../../../components/ui/InputFrame';
import {Notice} from '../../../components/ui/Notice';
import {Section} from '../../../components/ui/Section';
import {SegmentedControl} from '../../../components/ui/SegmentedControl';
import {useBranches} from '../../../context/BranchContext';
import {useApi} from '../../../context/StaffSessionContext';
import {useSyncServices} from '../../../context/SyncQueueContext';
import {useStepBack} from '../../../hooks/useStepBack';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Item} from '../../../types/api';
import {getEffectiveLocation} from '../../../utils/items';
import {
  DEFAULT_SHELF_LIST_COUNT,
  MAX_SHELF_LIST_COUNT,
  parseRequestedCount,
} from '../../../utils/shelfReading';

const PRESET_COUNTS = [
  DEFAULT_SHELF_LIST_COUNT,
  100,
  250,
  MAX_SHELF_LIST_COUNT,
];

type Props = {
  startItem: Item;
  onStarted: (workSessionId: string) => void;
  onBack: () => void;
};

export function ShelfRangeForm({
  startItem,
  onStarted,
  onBack,
}: Props): ReactNode {
  const {t} = useTranslation();
  const api = useApi();
  const {formatNumber} = useFormatters();
  const {getBranch} = useBranches();
  const {itemLists, workSessions} = useSyncServices();
  const [countText, setCountText] = useState(String(DEFAULT_SHELF_LIST_COUNT));
  const count = parseRequestedCount(countText);
  useStepBack(onBack);

  // The work session starts only once its first page has arrived. The checklist loads the others.
  const startMutation = useMutation({
    mutationFn: async (requestedCount: number) => {
      const firstPage = await api.listShelfItems({
        startBarcode: startItem.barcode,
        requestedCount,
        cursor: null,
      });
      const {id} = await workSessions.startWorkSession({
        kind: 'shelfReading',
        branchId: startItem.branchId,
        location: getEffectiveLocation(startItem),
        shelfRange: {startItem, requestedCount},
      });
      await itemLists.appendPage(id, firstPage);
      return id;
    },
  });
  const loadList = (): void => {
    if (count) {
      startMutation.mutate(count, {onSuccess: onStarted});
    }
  };

  return (
    <Screen
      title={t('tasks.shelfReading')}
      subtitle={getBranch(startItem.branchId).name}
      footerNotice={
        <ErrorNotice error={startMutation.error} onRetry={loadList} />
      }
      footer={
        <Button
          title={t('shelfReading.load')}
          onPress={loadList}
          isDisabled={!count}
          isLoading={startMutation.isPending}
          isExpanded
        />
      }>
      <ScrollContent>
        <Section title={t('shelfReading.startFrom')}>
          <Card>
            <ItemSummary item={startItem}>
              <LocationBadge item={startItem} />
            </ItemSummary>
          </Card>
        </Section>
        <Section title={t('shelfReading.howMany')}>
          <Card>
            <SegmentedControl
              label={t('shelfReading.howMany')}
              options={PRESET_COUNTS.map(value => ({
                value,
                label: formatNumber(value),
              }))}
              selectedValue={count}
              onSelect={value => setCountText(String(value))}
            />
            <InputFrame
              aria-label={t('shelfReading.count')}
              inputMode="numeric"
              selectTextOnFocus
              value={countText}
              onChangeText={setCountText}
              onSubmitEditing={loadList}
              isInvalid={!count}
            />
            {!count && (
              <Notice
                tone="error"
                message={t('shelfReading.countInvalid', {
                  max: MAX_SHELF_LIST_COUNT,
                })}
              />
            )}
          </Card>
        </Section>
        <OfflineNotice message={t('offline.shelfList')} />
        <Notice
          tone="info"
          icon="cloud-download-outline"
          message={t('shelfReading.offlineHint')}
        />
      </ScrollContent>
    </Screen>
  );
}
