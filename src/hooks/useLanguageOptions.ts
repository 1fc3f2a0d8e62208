import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReplyLanguage } from '../api/generated';
import { zReplyLanguage } from '../api/generated/zod.gen';

export const NATIVE_LANGUAGE_NAMES: Record<ReplyLanguage, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  tr: 'Türkçe',
  pl: 'Polski',
  ru: 'Русский',
  uk: 'Українська',
  kk: 'Қазақша',
  ar: 'العربية',
  he: 'עברית',
  id: 'Bahasa Indonesia',
};

interface LanguageOption {
  value: ReplyLanguage;
  label: string;
  keywords: string;
}

/** Returns the reply languages, named in the interface language and searchable by native name. */
export function useLanguageOptions(): LanguageOption[] {
  const { t } = useTranslation('ui');
  return useMemo(
    () =>
      zReplyLanguage.options.map((value) => ({
        value,
        label: t(`languages.${value}`),
        keywords: NATIVE_LANGUAGE_NAMES[value],
      })),
    [t],
  );
}
