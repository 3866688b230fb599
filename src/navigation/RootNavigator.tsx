import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTheme} from '@rneui/themed';
import type {PropsWithChildren, ReactNode} from 'react';
import {BranchProvider} from '../context/BranchContext';
import {useAuthentication} from '../context/StaffSessionContext';
import {SyncQueueProvider} from '../context/SyncQueueContext';
import {ApplicationScreen} from '../screens/auth/ApplicationScreen';
import {InstitutionPickerScreen} from '../screens/auth/InstitutionPickerScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {StartupScreen} from '../screens/auth/StartupScreen';
import {CatalogRecordScreen} from '../screens/circulation/catalog/CatalogRecordScreen';
import {ChangeLocationScreen} from '../screens/circulation/changeLocation/ChangeLocationScreen';
import {CheckedInListScreen} from '../screens/circulation/checkIn/CheckedInListScreen';
import {CheckInScreen} from '../screens/circulation/checkIn/CheckInScreen';
import {CheckOutScreen} from '../screens/circulation/checkOut/CheckOutScreen';
import {ReceiptScreen} from '../screens/circulation/checkOut/ReceiptScreen';
import {PullListScannerScreen} from '../screens/circulation/pullLists/PullListScannerScreen';
import {InventoryScreen} from '../screens/shelf/inventory/InventoryScreen';
import {InventoryStartScreen} from '../screens/shelf/inventory/InventoryStartScreen';
import {ReportScreen} from '../screens/shelf/report/ReportScreen';
import {ReshelvingScreen} from '../screens/shelf/ReshelvingScreen';
import {ShelfReadingScannerScreen} from '../screens/shelf/shelfReading/ShelfReadingScannerScreen';
import {ShelfReadingScreen} from '../screens/shelf/shelfReading/ShelfReadingScreen';
import {ShelfReadingStartScreen} from '../screens/shelf/shelfReading/ShelfReadingStartScreen';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';

const RootStack = createNativeStackNavigator<RootStackParamList>();

function StackContainer({
  initialState,
  children,
}: PropsWithChildren<{initialState?: InitialState}>): ReactNode {
  const {colors, mode} = useTheme().theme;
  const {background, card, text} = colors;
  const theme = {
    ...DefaultTheme,
    dark: mode === 'dark',
    colors: {
      ...DefaultTheme.colors,
      background,
      card,
      text,
      primary: colors.tones.info.text,
      border: colors.divider,
    },
  };
  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <RootStack.Navigator screenOptions={{headerShown: false}}>
        {children}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}

function SignedOutNavigator(): ReactNode {
  const {lastInstitution, user} = useAuthentication();
  const expiredTokenState = {
    routes: [
      {name: 'InstitutionPicker'},
      {name: 'SignIn', params: {institution: lastInstitution}},
    ],
  };
  return (
    <StackContainer initialState={user ? expiredTokenState : undefined}>
      <RootStack.Screen
        name="InstitutionPicker"
        component={InstitutionPickerScreen}
      />
      <RootStack.Screen name="SignIn" component={SignInScreen} />
      <RootStack.Screen name="Application" component={ApplicationScreen} />
    </StackContainer>
  );
}

function SignedInNavigator(): ReactNode {
  return (
    <SyncQueueProvider fallback={<StartupScreen />}>
      <BranchProvider
        renderFallback={branchesQuery => (
          <StartupScreen branchesQuery={branchesQuery} />
        )}>
        <StackContainer>
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          <RootStack.Screen name="CheckIn" component={CheckInScreen} />
          <RootStack.Screen
            name="CheckedInList"
            component={CheckedInListScreen}
          />
          <RootStack.Screen name="CheckOut" component={CheckOutScreen} />
          <RootStack.Screen name="Receipt" component={ReceiptScreen} />
          <RootStack.Screen
            name="ChangeLocation"
            component={ChangeLocationScreen}
          />
          <RootStack.Screen
            name="PullListScanner"
            component={PullListScannerScreen}
          />
          <RootStack.Screen
            name="CatalogRecord"
            component={CatalogRecordScreen}
          />
          <RootStack.Screen name="Reshelving" component={ReshelvingScreen} />
          <RootStack.Screen
            name="InventoryStart"
            component={InventoryStartScreen}
          />
          <RootStack.Screen name="Inventory" component={InventoryScreen} />
          <RootStack.Screen
            name="ShelfReadingStart"
            component={ShelfReadingStartScreen}
          />
          <RootStack.Screen
            name="ShelfReading"
            component={ShelfReadingScreen}
          />
          <RootStack.Screen
            name="ShelfReadingScanner"
            component={ShelfReadingScannerScreen}
          />
          <RootStack.Screen name="Report" component={ReportScreen} />
        </StackContainer>
      </BranchProvider>
    </SyncQueueProvider>
  );
}

export function RootNavigator(): ReactNode {
  return useAuthentication().staffSession ? (
    <SignedInNavigator />
  ) : (
    <SignedOutNavigator />
  );
}
