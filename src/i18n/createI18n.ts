// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { es } from './es';
import { ja } from './ja';
import type { Translation } from './translationTypes';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

interface Strings {
  [key: string]: string | Strings;
}

/** Spanish has a `many` form for whole millions. Without it, i18next would fall back to English. */
function addManyForms(strings: Strings): Strings {
  const result: Strings = {};
  for (const [key, value] of Object.entries(strings)) {
    result[key] = typeof value === 'string' ? value : addManyForms(value);
    if (key.endsWith('_other')) {
      result[key.replace(/_other$/, '_many')] = value;
    }
  }
  return result;
}

export function createI18n(languageTag: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: languageTag,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: en },
      es: { translation: addManyForms(es) },
      ja: { translation: ja },
      zh: { translation: zh },
    },
    // Strings are rendered as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
