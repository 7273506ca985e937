import { useLocales } from 'expo-localization';
import type { i18n as I18n } from 'i18next';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSettingsStore } from '@/hooks/useStores';
import { resolveLanguage } from '@/i18n/createI18n';

interface LanguageProviderProps {
  i18n: I18n;
  children: ReactNode;
}

/** Keeps `i18n` on the language of the settings, or of the device. */
export function LanguageProvider({ i18n, children }: LanguageProviderProps): ReactElement {
  const languageSetting = useSettingsStore((state) => state.language);
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage(languageSetting, deviceLanguageCodes);

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
