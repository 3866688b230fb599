import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TASK_APPEARANCES} from '../../../components/appearances';
import {Scanner} from '../../../components/scanner/Scanner';
import {OfflineNotice} from '../../../components/states/OfflineNotice';
import {useBranches} from '../../../context/BranchContext';
import {useApi} from '../../../context/StaffSessionContext';
import {useScanFeedback} from '../../../hooks/useScanFeedback';
import {useScanProcessor} from '../../../hooks/useScanProcessor';
import type {ScreenProps} from '../../../navigation/types';
import type {Item} from '../../../types/api';
import {ShelfRangeForm} from './ShelfRangeForm';

export function ShelfReadingStartScreen({
  navigation,
}: ScreenProps<'ShelfReadingStart'>): ReactNode {
  const {t} = useTranslation();
  const api = useApi();
  const playFeedback = useScanFeedback();
  const {selectedBranch} = useBranches();
  const [startItem, setStartItem] = useState<Item>();

  const processor = useScanProcessor(async ({barcode}) => {
    setStartItem(await api.getItem(barcode));
    playFeedback('success');
  });

  if (startItem) {
    return (
      <ShelfRangeForm
        startItem={startItem}
        onStarted={workSessionId =>
          navigation.replace('ShelfReading', {workSessionId})
        }
        onBack={() => setStartItem(undefined)}
      />
    );
  }
  return (
    <Scanner
      title={t('tasks.shelfReading')}
      subtitle={selectedBranch.name}
      processor={processor}
      emptyState={{
        ...TASK_APPEARANCES.shelfReading,
        title: t('shelfReading.scanStart'),
        message: t('shelfReading.scanStartGuidance'),
      }}
      notices={<OfflineNotice message={t('offline.shelfList')} />}
    />
  );
}
