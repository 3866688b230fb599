import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ScrollContent} from '../../../components/layout/Screen';
import {EmptyState} from '../../../components/states/EmptyState';
import {LateExceptionsNotice} from '../../../components/sync/LateExceptionsNotice';
import {Badge} from '../../../components/ui/Badge';
import {Row} from '../../../components/ui/Stack';
import {Text} from '../../../components/ui/Text';
import {Touchable} from '../../../components/ui/Touchable';
import {useBranches} from '../../../context/BranchContext';
import {useStaffSession} from '../../../context/StaffSessionContext';
import {usePullList} from '../../../hooks/usePullList';
import {useSyncState} from '../../../hooks/useSyncState';
import {useSyncStatus} from '../../../hooks/useSyncStatus';
import {spacing} from '../../../theme';
import type {Permission} from '../../../types/api';
import {countHolds} from '../../../utils/pullLists';
import {ResumeCard} from './ResumeCard';
import {type Tile, TileSection} from './TileSection';

export function HomeScreen(): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {displayName, permissions} = useStaffSession();
  const branchId = useBranches().selectedBranch.id;
  const {workSessions} = useSyncState();
  const {shortTitle, tone, icon} = useSyncStatus();
  const {holds = []} = usePullList();

  // The tile is for the next patron. Only Resume continues with the previous one.
  const startCheckOut = async (): Promise<void> => {
    await workSessions.finishCheckOuts().catch(console.warn);
    navigate('CheckOut', {branchId});
  };

  const filterPermittedTiles = (
    tiles: (Tile & {permission: Permission})[],
  ): Tile[] => tiles.filter(tile => permissions.includes(tile.permission));
  const circulationTiles = filterPermittedTiles([
    {
      task: 'checkIn',
      permission: 'circulation.checkin',
      onPress: () => navigate('CheckIn', {branchId}),
    },
    {
      task: 'checkOut',
      permission: 'circulation.checkout',
      onPress: startCheckOut,
    },
    {
      task: 'pullLists',
      permission: 'holds.pull',
      count: countHolds(holds).toPullCount,
      onPress: () => navigate('Tabs', {screen: 'PullLists'}),
    },
    {
      task: 'catalogSearch',
      permission: 'catalog.search',
      onPress: () => navigate('Tabs', {screen: 'Search'}),
    },
  ]);
  const shelfTiles = filterPermittedTiles([
    {
      task: 'reshelving',
      permission: 'shelf.reshelving',
      onPress: () => navigate('Reshelving', {branchId}),
    },
    {
      task: 'inventory',
      permission: 'shelf.inventory',
      onPress: () => navigate('InventoryStart'),
    },
    {
      task: 'shelfReading',
      permission: 'shelf.reading',
      onPress: () => navigate('ShelfReadingStart'),
    },
    {
      task: 'changeLocation',
      permission: 'item.location.edit',
      onPress: () => navigate('ChangeLocation'),
    },
  ]);

  return (
    <ScrollContent>
      <Row isWrapping style={styles.heading}>
        <Text role="heading" variant="headline">
          {displayName}
        </Text>
        <Touchable onPress={() => navigate('Tabs', {screen: 'Activity'})}>
          <Badge label={shortTitle} tone={tone} icon={icon} />
        </Touchable>
      </Row>
      <LateExceptionsNotice />
      {workSessions.listActiveWorkSessions().map(workSession => (
        <ResumeCard key={workSession.id} workSession={workSession} />
      ))}
      <TileSection title={t('home.circulation')} tiles={circulationTiles} />
      <TileSection title={t('home.stacks')} tiles={shelfTiles} />
      {circulationTiles.length + shelfTiles.length === 0 && (
        <EmptyState
          icon="account-lock-outline"
          title={t('home.noTasks')}
          message={t('home.noTasksGuidance')}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'space-between',
    rowGap: 0,
    marginVertical: -spacing.sm,
  },
});
