import {useTheme} from '@rneui/themed';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ScrollContent} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryFallback} from '../../components/states/QueryFallback';
import {SkeletonRows} from '../../components/states/SkeletonRows';
import {Button} from '../../components/ui/Button';
import {Column} from '../../components/ui/Stack';
import {useAuthentication} from '../../context/StaffSessionContext';
import type {Branch} from '../../types/api';

type Props = {branchesQuery?: UseQueryResult<Branch[]>};

function BranchesUnavailable({branchesQuery}: Required<Props>): ReactNode {
  const {t} = useTranslation();
  const {signOut} = useAuthentication();
  return (
    <>
      {branchesQuery.data ? (
        <EmptyState
          icon="bookshelf"
          title={t('branches.none')}
          message={t('branches.noneGuidance')}>
          <Button
            title={t('common.retry')}
            icon="refresh"
            onPress={branchesQuery.refetch}
            isLoading={branchesQuery.isFetching}
          />
        </EmptyState>
      ) : (
        <QueryFallback
          query={branchesQuery}
          offlineTitle={t('offline.signIn')}
          offlineMessage={t('offline.connect')}
        />
      )}
      <Button title={t('settings.signOut')} onPress={signOut} isSecondary />
    </>
  );
}

/** Shown after sign-in or a restart, until the stored work and the branches are loaded. */
export function StartupScreen({branchesQuery}: Props): ReactNode {
  const {colors, mode} = useTheme().theme;
  const {top, bottom} = useSafeAreaInsets();
  const isUnavailable =
    branchesQuery &&
    (branchesQuery.isLoadingError || branchesQuery.data?.length === 0);
  return (
    <Column
      isExpanded
      style={{
        paddingTop: top,
        paddingBottom: bottom,
        backgroundColor: colors.background,
      }}>
      <StatusBar
        barStyle={mode === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ScrollContent>
        {isUnavailable ? (
          <BranchesUnavailable branchesQuery={branchesQuery} />
        ) : (
          <SkeletonRows />
        )}
      </ScrollContent>
    </Column>
  );
}
