import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';
import {FakeWebSocket} from './FakeWebSocket';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

Object.assign(globalThis, {WebSocket: FakeWebSocket});
configure({asyncUtilTimeout: 2_000});

beforeEach(() => {
  jest.useFakeTimers();
  clearAllMockStorages();
  FakeWebSocket.instances = [];
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});
