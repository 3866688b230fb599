import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus, View} from 'react-native';
import App from '../../App';
import {writeAuthentication} from '../../src/services/storage/authentication';
import type {StaffSession} from '../../src/types/api';
import type {DeviceServices} from '../../src/types/device';
import {buildStaffSession} from './builders';
import {FakeServer} from './FakeServer';
import {VALID_PASSWORD} from './fixtures';

type Options = {
  server?: FakeServer;
  /** Null starts signed out. */
  staffSession?: Partial<StaffSession> | null;
  device?: Partial<DeviceServices>;
};

function createDeviceServices(
  overrides: Partial<DeviceServices> = {},
): DeviceServices {
  return {
    CameraView: props => <View testID="camera" {...props} />,
    getCameraAccess: () => 'granted',
    requestCameraAccess: async () => 'granted',
    playSound: jest.fn(),
    playVibration: jest.fn(),
    printHtml: jest.fn(async () => {}),
    shareFile: jest.fn(async () => 'shared' as const),
    setKeepAwake: jest.fn(),
    findDeviceLanguage: () => 'en',
    getTimeZone: () => 'Europe/Paris',
    getAppVersion: () => '1.0.0',
    openSystemSettings: jest.fn(async () => {}),
    ...overrides,
  };
}

/** Advances the fake clock, and lets the promises and renders that follow complete. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp({
  server = new FakeServer(),
  staffSession = {},
  device: deviceOverrides,
}: Options = {}) {
  if (staffSession) {
    await writeAuthentication({
      staffSession: buildStaffSession(staffSession),
      user: {...buildStaffSession(staffSession), username: 'maya'},
      lastInstitution: {id: 'riverbend', name: 'Riverbend Library'},
    });
  }
  const device = createDeviceServices(deviceOverrides);
  const startApp = async () => {
    render(
      <App
        deviceServices={device}
        apiConfig={{
          baseUrl: 'https://api.example.org',
          adapter: server.adapter,
        }}
      />,
    );
    await screen.findAllByRole('button');
  };
  await startApp();

  return {
    server,
    device,
    restartApp: async () => {
      screen.unmount();
      await startApp();
    },
    setOnline: async (isConnected: boolean) => {
      server.isReachable = isConnected;
      const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
      await act(async () => listener({isConnected} as NetInfoState));
    },
  };
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  await act(async () => listener(state));
}

/** Presses the last match, because a sheet renders after the screen that it covers. */
export async function pressButton(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  fireEvent.press((await screen.findAllByRole(role, {name})).at(-1)!);
  await advanceTime();
}

export function selectOption(name: string | RegExp): Promise<void> {
  return pressButton(name, 'radio');
}

export function openTab(name: string): Promise<void> {
  return pressButton(new RegExp(`^${name}, tab`));
}

export function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Submits all `barcodes` before the app can process the first, as a Bluetooth scanner does. */
export async function submitBarcodes(...barcodes: string[]): Promise<void> {
  const input = await screen.findByTestId(/barcode-input$/, {
    includeHiddenElements: true,
  });
  for (const text of barcodes) {
    fireEvent.changeText(input, text.slice(0, 1));
    fireEvent.changeText(input, text);
    fireEvent(input, 'submitEditing', {nativeEvent: {text}});
  }
  for (let index = 0; index < barcodes.length; index += 1) {
    await advanceTime();
  }
}

export async function submitCredentials(
  username: string,
  password = VALID_PASSWORD,
): Promise<void> {
  await screen.findByLabelText('Username');
  typeText('Username', username);
  typeText('Password', password);
  await pressButton('Sign in');
}

/** Starts the app and opens the task whose tile on Home is `tileName`. */
export async function renderTask(tileName: string | RegExp, options?: Options) {
  const app = await renderApp(options);
  await pressButton(tileName);
  return app;
}

/** Starts an inventory of Stacks, and waits for its item list. */
export async function renderInventory(options?: Options) {
  const app = await renderTask('Inventory', options);
  await selectOption('Stacks');
  await pressButton('Start Session');
  await screen.findByLabelText('Scanned: 0');
  await advanceTime();
  return app;
}
