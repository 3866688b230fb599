import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollContent} from '../../../components/layout/Screen';
import {EmptyState} from '../../../components/states/EmptyState';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {OfflineNotice} from '../../../components/states/OfflineNotice';
import {QueryFallback} from '../../../components/states/QueryFallback';
import {Button} from '../../../components/ui/Button';
import {useBranches} from '../../../context/BranchContext';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {usePullList} from '../../../hooks/usePullList';
import {getEffectiveLocation} from '../../../utils/items';
import {HoldList} from './HoldList';
import {LocationPicker} from './LocationPicker';

/** `location` is null for all locations. */
type Selection = {branchId: string; location: string | null};

export function PullListsScreen(): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const branchId = useBranches().selectedBranch.id;
  const {query, holds} = usePullList();
  const [selection, setSelection] = useState<Selection>();
  const notice = isOnline ? (
    <ErrorNotice error={query.error} onRetry={query.refetch} />
  ) : (
    <OfflineNotice message={t('offline.pullListLoaded')} />
  );

  if (!holds) {
    return (
      <ScrollContent>
        <QueryFallback query={query} offlineTitle={t('offline.pullList')} />
      </ScrollContent>
    );
  }
  if (holds.length === 0) {
    return (
      <ScrollContent>
        {notice}
        <EmptyState
          icon="clipboard-check-outline"
          tone="success"
          title={t('pullLists.empty')}
          message={t('pullLists.emptyGuidance')}>
          <Button
            title={t('common.refresh')}
            icon="refresh"
            onPress={query.refetch}
            isLoading={query.isFetching}
          />
        </EmptyState>
      </ScrollContent>
    );
  }
  if (selection?.branchId !== branchId) {
    return (
      <LocationPicker
        holds={holds}
        notice={notice}
        onRefresh={query.refetch}
        onSelect={location => setSelection({branchId, location})}
      />
    );
  }
  const {location} = selection;
  return (
    <HoldList
      title={location ?? t('pullLists.allLocations')}
      holds={holds.filter(
        hold =>
          location === null || getEffectiveLocation(hold.item) === location,
      )}
      showsLocations={location === null}
      notice={notice}
      onChangeLocation={() => setSelection(undefined)}
    />
  );
}
