import {useMutation, useQuery} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ItemSummary} from '../../../components/items/ItemSummary';
import {EmptyState} from '../../../components/states/EmptyState';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {QueryFallback} from '../../../components/states/QueryFallback';
import {BadgeRow} from '../../../components/ui/Badge';
import {Button} from '../../../components/ui/Button';
import {Notice} from '../../../components/ui/Notice';
import {OptionList} from '../../../components/ui/OptionSheet';
import {Sheet} from '../../../components/ui/Sheet';
import {Text} from '../../../components/ui/Text';
import {useApi, useStaffSession} from '../../../context/StaffSessionContext';
import {usePullList} from '../../../hooks/usePullList';
import type {HoldRequest} from '../../../types/api';
import {canChangeMark} from '../../../utils/pullLists';
import {HoldBadges} from './HoldBadges';

type Props = {
  hold: HoldRequest;
  onTogglePulled: () => void;
  onClose: () => void;
};

function GroupPicker({
  hold,
  onForwarded,
}: {
  hold: HoldRequest;
  onForwarded: () => Promise<void>;
}): ReactNode {
  const {t} = useTranslation();
  const api = useApi();
  const groupsQuery = useQuery({
    queryKey: ['circulationGroups'],
    queryFn: () => api.listCirculationGroups(),
  });
  const forwardMutation = useMutation({
    mutationFn: (groupId: string) => api.forwardHold(hold.id, groupId),
    onSuccess: onForwarded,
  });

  if (!groupsQuery.data) {
    return (
      <QueryFallback
        query={groupsQuery}
        offlineTitle={t('offline.forward')}
        offlineMessage={t('offline.connect')}
      />
    );
  }
  if (groupsQuery.data.length === 0) {
    return (
      <EmptyState
        icon="account-group-outline"
        title={t('pullLists.noGroups')}
        message={t('pullLists.noGroupsGuidance')}
      />
    );
  }
  return (
    <>
      <ErrorNotice error={forwardMutation.error} />
      <OptionList
        label={t('pullLists.forward')}
        options={groupsQuery.data.map(group => ({
          value: group.id,
          label: group.name,
        }))}
        selectedValue={
          forwardMutation.isPending
            ? forwardMutation.variables
            : (hold.circulationGroupId ?? undefined)
        }
        onSelect={groupId =>
          !forwardMutation.isPending && forwardMutation.mutate(groupId)
        }
      />
    </>
  );
}

/** A row's menu: the hold's details, its staff note, and its actions. */
export function HoldSheet({hold, onTogglePulled, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const api = useApi();
  const {userId} = useStaffSession();
  const {query} = usePullList();
  const [isForwarding, setIsForwarding] = useState(false);

  const refetchAndClose = async (): Promise<void> => {
    await query.refetch();
    onClose();
  };
  const dismissMutation = useMutation({
    mutationFn: () => api.dismissCancelledHold(hold.id),
    onSuccess: refetchAndClose,
  });
  const togglePulledAndClose = (): void => {
    onTogglePulled();
    onClose();
  };

  if (isForwarding) {
    return (
      <Sheet title={t('pullLists.forward')} onClose={onClose}>
        <GroupPicker hold={hold} onForwarded={refetchAndClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('pullLists.holdTitle')} onClose={onClose}>
      <ItemSummary item={hold.item} showsBarcode />
      <BadgeRow>
        <HoldBadges hold={hold} />
      </BadgeRow>
      <Text color="secondaryText">
        {t('pullLists.pickupAt', {branch: hold.destination})}
      </Text>
      {hold.staffNote ? (
        <Notice
          tone="warning"
          icon="note-text-outline"
          message={hold.staffNote}
        />
      ) : null}
      <ErrorNotice error={dismissMutation.error} />
      {hold.cancelled ? (
        <Button
          title={t('pullLists.dismiss')}
          icon="playlist-remove"
          onPress={dismissMutation.mutate}
          isLoading={dismissMutation.isPending}
        />
      ) : (
        <Button
          title={t('pullLists.forward')}
          icon="account-group-outline"
          onPress={() => setIsForwarding(true)}
          isSecondary
        />
      )}
      {canChangeMark(hold, userId) && (
        <Button
          title={t(
            hold.pulled ? 'pullLists.undoPulled' : 'pullLists.markPulled',
          )}
          icon={hold.pulled ? 'undo' : 'check'}
          onPress={togglePulledAndClose}
        />
      )}
    </Sheet>
  );
}
