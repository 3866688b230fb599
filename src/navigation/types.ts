import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Institution} from '../types/api';
import type {WorkSessionHeader} from '../types/workSessions';

export type TabParamList = {
  Home: undefined;
  PullLists: undefined;
  Search: undefined;
  Activity: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  InstitutionPicker: undefined;
  SignIn: {institution: Pick<Institution, 'id' | 'name'>};
  Application: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CheckIn: {branchId: string};
  CheckedInList: {workSessionId: string};
  CheckOut: {branchId: string};
  Receipt: {workSessionId: string};
  ChangeLocation: undefined;
  PullListScanner: undefined;
  CatalogRecord: {recordId: string};
  Reshelving: {branchId: string};
  InventoryStart: undefined;
  Inventory: {workSessionId: string};
  ShelfReadingStart: undefined;
  ShelfReading: {workSessionId: string};
  ShelfReadingScanner: {workSessionId: string};
  Report: {workSession: WorkSessionHeader};
};

export type ScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
