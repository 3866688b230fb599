import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager, QueryClient} from '@tanstack/react-query';
import {AppState} from 'react-native';

export function createQueryClient(): QueryClient {
  // `always` makes an offline call fail at once. The default would replay it after reconnecting.
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', refetchOnReconnect: true, retry: false},
      // Mutation variables contain passwords and patron data, so they are not retained.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** Reports connectivity and foreground changes to React Query, and returns a function that stops. */
export function subscribeToDeviceState(): () => void {
  // The reachability probe would call a third-party host. Failed API calls reveal a dead network.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const unsubscribeFromNetInfo = NetInfo.addEventListener(state =>
    onlineManager.setOnline(state.isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
