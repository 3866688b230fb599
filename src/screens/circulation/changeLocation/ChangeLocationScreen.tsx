import {useMutation} from '@tanstack/react-query';
import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TASK_APPEARANCES} from '../../../components/appearances';
import {Scanner} from '../../../components/scanner/Scanner';
import {ScanResult} from '../../../components/scanner/ScanResult';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {OfflineNotice} from '../../../components/states/OfflineNotice';
import {Button} from '../../../components/ui/Button';
import {Icon} from '../../../components/ui/Icon';
import {ListRow} from '../../../components/ui/ListRow';
import {Notice} from '../../../components/ui/Notice';
import {useBranches} from '../../../context/BranchContext';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {
  type AppliedChange,
  useChangeLocation,
} from '../../../hooks/useChangeLocation';
import type {ScreenProps} from '../../../navigation/types';
import type {LocationChange} from '../../../types/api';
import {LocationEditor} from './LocationEditor';

function describeChange(t: TFunction, change: LocationChange): string {
  if ('permanentLocation' in change) {
    return t('changeLocation.permanent.changed', {
      location: change.permanentLocation,
    });
  }
  return change.temporaryLocation === null
    ? t('changeLocation.cleared')
    : t('changeLocation.temporary.changed', {
        location: change.temporaryLocation,
      });
}

function AppliedChangeRow({
  item,
  change,
  onUndo,
}: AppliedChange & {onUndo: () => Promise<void>}): ReactNode {
  const {t} = useTranslation();
  const undoMutation = useMutation({mutationFn: onUndo});
  const description = describeChange(t, change);
  useAnnouncement(`${item.title}. ${description}`);
  return (
    <ScanResult>
      <ListRow
        isFlush
        title={item.title}
        detail={description}
        leading={<Icon name="check-circle" color="success" />}
        trailing={
          <Button
            title={t('common.undo')}
            onPress={undoMutation.mutate}
            isLoading={undoMutation.isPending}
            isSecondary
            isPill
          />
        }
      />
      <ErrorNotice error={undoMutation.error} onRetry={undoMutation.mutate} />
    </ScanResult>
  );
}

export function ChangeLocationScreen({
  navigation,
}: ScreenProps<'ChangeLocation'>): ReactNode {
  const {t} = useTranslation();
  const {selectedBranch} = useBranches();
  const {
    processor,
    editedItem,
    repeatedChange,
    appliedChanges,
    saveChange,
    undoChange,
    closeEditor,
    stopRepeating,
  } = useChangeLocation();

  if (editedItem) {
    return (
      <LocationEditor
        item={editedItem}
        processor={processor}
        onSave={saveChange}
        onClose={closeEditor}
      />
    );
  }
  return (
    <Scanner
      title={t('tasks.changeLocation')}
      subtitle={selectedBranch.name}
      processor={processor}
      summary={
        repeatedChange && (
          <Notice
            tone="info"
            icon="repeat"
            message={t('changeLocation.repeating')}
            detail={describeChange(t, repeatedChange)}
            action={{label: t('changeLocation.stop'), onPress: stopRepeating}}
          />
        )
      }
      emptyState={{
        ...TASK_APPEARANCES.changeLocation,
        title: t('changeLocation.scanItem'),
        message: t('changeLocation.guidance'),
      }}
      footer={
        appliedChanges.length > 0 && (
          <Button
            title={t('common.done')}
            onPress={() => processor.runWhenIdle(navigation.goBack)}
            isExpanded
          />
        )
      }
      notices={<OfflineNotice message={t('offline.changeLocation')} />}>
      {appliedChanges.length > 0 &&
        appliedChanges.map(applied => (
          <AppliedChangeRow
            key={applied.item.barcode}
            {...applied}
            onUndo={() => undoChange(applied)}
          />
        ))}
    </Scanner>
  );
}
