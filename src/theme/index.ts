import {
  type Colors,
  createTheme,
  type CreateThemeOptions,
  type ThemeMode,
} from '@rneui/themed';
import {Platform, StyleSheet} from 'react-native';
import {darkColors, lightColors, type Tone} from './colors';

export type {Tone};

/** A color for text or an icon. */
export type ForegroundColor =
  Tone | 'text' | 'secondaryText' | 'onPrimary' | 'disabled';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};
export const radius = {badge: 6, button: 10, card: 12, sheet: 20, pill: 999};
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 50;

export const typography = StyleSheet.create({
  display: {fontSize: 26, fontWeight: '700'},
  headline: {fontSize: 22, fontWeight: '700'},
  heading: {fontSize: 20, fontWeight: '700'},
  itemTitle: {fontSize: 18, fontWeight: '500'},
  title: {fontSize: 16, fontWeight: '500'},
  body: {fontSize: 16},
  label: {fontSize: 14, fontWeight: '500'},
  detail: {fontSize: 14},
  caption: {fontSize: 13},
  badge: {fontSize: 12, fontWeight: '500'},
  callNumber: {
    fontSize: 15,
    fontWeight: '700',
    fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
  },
});

export const themes: Record<ThemeMode, CreateThemeOptions> = {
  light: createTheme({mode: 'light', lightColors, spacing}),
  dark: createTheme({mode: 'dark', darkColors, spacing}),
};

export function getForegroundColor(
  colors: Colors,
  name: ForegroundColor,
): string {
  switch (name) {
    case 'text':
    case 'secondaryText':
    case 'onPrimary':
    case 'disabled':
      return colors[name];
    default:
      return colors.tones[name].text;
  }
}
