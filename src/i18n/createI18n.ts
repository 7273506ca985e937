// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { LANGUAGES, type Language } from '@/models/language';
import type { Settings } from '@/models/settings';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { en, fr },
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** For `system`, returns the first supported of `deviceLanguageCodes`, or English. */
export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguageCodes: (string | null)[],
): Language {
  if (setting !== 'system') return setting;
  const isSupported = (code: string | null): code is Language =>
    LANGUAGES.some((language) => language === code);
  return deviceLanguageCodes.find(isSupported) ?? 'en';
}
