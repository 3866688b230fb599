import {type ReactNode, useEffect} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {DeviceServicesProvider} from './src/context/DeviceServicesContext';
import {SettingsProvider} from './src/context/SettingsContext';
import {StaffSessionProvider} from './src/context/StaffSessionContext';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {ApiConfig} from './src/services/api/client';
import {subscribeToDeviceState} from './src/services/queries/queryClient';
import type {DeviceServices} from './src/types/device';

type Props = {deviceServices: DeviceServices; apiConfig: ApiConfig};

export default function App({deviceServices, apiConfig}: Props): ReactNode {
  useEffect(subscribeToDeviceState, []);

  return (
    <SafeAreaProvider>
      <DeviceServicesProvider value={deviceServices}>
        <SettingsProvider>
          <ErrorBoundary>
            <StaffSessionProvider apiConfig={apiConfig}>
              <RootNavigator />
            </StaffSessionProvider>
          </ErrorBoundary>
        </SettingsProvider>
      </DeviceServicesProvider>
    </SafeAreaProvider>
  );
}
