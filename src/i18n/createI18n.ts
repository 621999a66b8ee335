// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(languageTag: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: languageTag,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: en } },
    // Strings are rendered as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
