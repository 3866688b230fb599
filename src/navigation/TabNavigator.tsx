import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {useTheme} from '@rneui/themed';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BranchSelectorBar} from '../components/BranchSelectorBar';
import {Icon, type IconName} from '../components/ui/Icon';
import {useHasPermission} from '../context/StaffSessionContext';
import {usePullListEvents} from '../hooks/usePullList';
import {useSyncFeedback} from '../hooks/useScanFeedback';
import {SearchScreen} from '../screens/circulation/catalog/SearchScreen';
import {PullListsScreen} from '../screens/circulation/pullLists/PullListsScreen';
import {ActivityScreen} from '../screens/main/activity/ActivityScreen';
import {HomeScreen} from '../screens/main/home/HomeScreen';
import {SettingsScreen} from '../screens/main/settings/SettingsScreen';
import {typography} from '../theme';
import type {TabParamList} from './types';

const TAB_BAR_HEIGHT = 58;

const TaskTabs = createBottomTabNavigator<TabParamList>();

function renderHeader(): ReactNode {
  return <BranchSelectorBar />;
}

function createTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({focused}) => (
      <Icon name={icon} size={26} color={focused ? 'info' : 'secondaryText'} />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme().theme;
  const insets = useSafeAreaInsets();
  const canPullHolds = useHasPermission('holds.pull');
  const canSearch = useHasPermission('catalog.search');
  usePullListEvents();
  useSyncFeedback();

  return (
    <TaskTabs.Navigator
      screenOptions={{
        header: renderHeader,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.badge,
        tabBarAllowFontScaling: false,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      }}>
      <TaskTabs.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('tabs.home'), 'home-variant')}
      />
      {canPullHolds && (
        <TaskTabs.Screen
          name="PullLists"
          component={PullListsScreen}
          options={createTabOptions(t('tabs.pullLists'), 'clipboard-list')}
        />
      )}
      {canSearch && (
        <TaskTabs.Screen
          name="Search"
          component={SearchScreen}
          options={createTabOptions(t('tabs.search'), 'magnify')}
        />
      )}
      <TaskTabs.Screen
        name="Activity"
        component={ActivityScreen}
        options={createTabOptions(t('tabs.activity'), 'history')}
      />
      <TaskTabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('tabs.settings'), 'cog')}
      />
    </TaskTabs.Navigator>
  );
}
