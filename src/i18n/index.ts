// Hermes has no Intl.PluralRules, without which i18next applies English rules.
import 'intl-pluralrules';
import {createInstance, type i18n as I18n} from 'i18next';
import type {Language} from '../types/api';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const translations: Record<Language, typeof en> = {en, fr, de, es};

/** Each language's name for itself, so that it can be found from any other language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
};

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: {[language]: {translation: translations[language]}},
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
