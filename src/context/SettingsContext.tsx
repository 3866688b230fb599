import {ThemeProvider} from '@rneui/themed';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {createI18n} from '../i18n';
import {
  readSettings,
  type Settings,
  writeSettings,
} from '../services/storage/settings';
import {themes} from '../theme';
import type {Language} from '../types/api';
import {languageSchema} from '../types/apiSchemas';
import {useDeviceServices} from './DeviceServicesContext';
import {useLoadedValue} from './useLoadedValue';
import {useRequiredContext} from './useRequiredContext';

type SettingsContextValue = {
  settings: Settings;
  /** The chosen language, else the device's. */
  language: Language;
  updateSettings: (changes: Partial<Settings>) => void;
};

const SettingsContext = createContext<SettingsContextValue | undefined>(
  undefined,
);

/** Provides the settings, and the theme and translations that follow from them. */
export function SettingsProvider({children}: PropsWithChildren): ReactNode {
  const {findDeviceLanguage} = useDeviceServices();
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const storedSettings = useLoadedValue(readSettings);
  const [settings = storedSettings, setSettings] = useState<Settings>();
  const language =
    settings?.language ?? findDeviceLanguage(languageSchema.options) ?? 'en';
  const i18n = useMemo(() => createI18n(language), [language]);

  if (!settings) {
    return null;
  }

  const updateSettings = (changes: Partial<Settings>): void => {
    const updatedSettings = {...settings, ...changes};
    setSettings(updatedSettings);
    writeSettings(updatedSettings).catch(console.warn);
  };

  return (
    <SettingsContext value={{settings, language, updateSettings}}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider
          theme={
            themes[
              settings.appearance === 'system'
                ? systemMode
                : settings.appearance
            ]
          }>
          {children}
        </ThemeProvider>
      </I18nextProvider>
    </SettingsContext>
  );
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
