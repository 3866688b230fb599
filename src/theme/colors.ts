/** A tone has one meaning everywhere in the app. See LOOK.md. */
export type Tone =
  'info' | 'success' | 'warning' | 'transit' | 'error' | 'neutral';

type ToneColors = {
  banner: string;
  onBanner: string;
  /** Text and icons on `surface`, on a card or on the background. */
  text: string;
  surface: string;
  chart: string;
};

const WHITE = '#ffffff';
const NEAR_BLACK = '#212121';

const lightTones: Record<Tone, ToneColors> = {
  info: {
    banner: '#1976d2',
    onBanner: WHITE,
    text: '#1565c0',
    surface: '#e3f2fd',
    chart: '#1976d2',
  },
  success: {
    banner: '#2e7d32',
    onBanner: WHITE,
    text: '#256d2a',
    surface: '#e8f5e9',
    chart: '#4caf50',
  },
  warning: {
    banner: '#ff9800',
    onBanner: NEAR_BLACK,
    text: '#9a4400',
    surface: '#fff3e0',
    chart: '#ff9800',
  },
  transit: {
    banner: '#5e35b1',
    onBanner: WHITE,
    text: '#5e35b1',
    surface: '#ede7f6',
    chart: '#7e57c2',
  },
  error: {
    banner: '#c62828',
    onBanner: WHITE,
    text: '#c62828',
    surface: '#ffebee',
    chart: '#f44336',
  },
  neutral: {
    banner: '#455a64',
    onBanner: WHITE,
    text: '#455a64',
    surface: '#eceff1',
    chart: '#cfd8dc',
  },
};

const darkTones: Record<Tone, ToneColors> = {
  info: {
    ...lightTones.info,
    text: '#90caf9',
    surface: '#13293d',
    chart: '#42a5f5',
  },
  success: {...lightTones.success, text: '#81c784', surface: '#18301b'},
  warning: {...lightTones.warning, text: '#ffb74d', surface: '#3a2810'},
  transit: {...lightTones.transit, text: '#b39ddb', surface: '#281f3f'},
  error: {...lightTones.error, text: '#ef9a9a', surface: '#3d1a1a'},
  neutral: {
    ...lightTones.neutral,
    text: '#b0bec5',
    surface: '#263238',
    chart: '#546e7a',
  },
};

export const lightColors = {
  primary: '#1976d2',
  onPrimary: WHITE,
  header: '#1976d2',
  background: '#f5f5f5',
  card: WHITE,
  text: NEAR_BLACK,
  secondaryText: '#616161',
  disabled: '#9e9e9e',
  divider: '#e0e0e0',
  outline: '#8f8f8f',
  field: '#f0f1f3',
  selectedSegment: WHITE,
  shadow: '#0000001f',
  backdrop: '#000000a6',
  camera: '#1c1b19',
  cameraScrim: '#00000059',
  spineLabel: '#fffdf5',
  spineLabelBorder: '#d9d0bb',
  spineLabelText: NEAR_BLACK,
  shelf: '#a1887f',
  tones: lightTones,
};

export type AppColors = typeof lightColors;

export const darkColors: AppColors = {
  ...lightColors,
  header: '#1e1e1e',
  background: '#121212',
  card: '#1e1e1e',
  text: '#ececec',
  secondaryText: '#a8a8a8',
  disabled: '#757575',
  divider: '#383838',
  outline: '#7a7a7a',
  field: '#2c2c2c',
  selectedSegment: '#424242',
  tones: darkTones,
};
