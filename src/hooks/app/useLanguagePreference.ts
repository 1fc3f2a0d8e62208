import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import { i18n } from '../../i18n';
import { selectInterfaceLanguage } from '../../i18n/languages';
import { usePreferencesStore } from '../../stores/preferencesStore';

/** Applies the chosen interface language, or the phone's, to i18next. */
export function useLanguagePreference(): void {
  const preference = usePreferencesStore((preferences) => preferences.language);
  const phoneLanguage = selectInterfaceLanguage(useLocales().map((locale) => locale.languageCode));
  const language = preference === 'system' ? phoneLanguage : preference;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
