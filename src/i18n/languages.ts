export const INTERFACE_LANGUAGES = ['en', 'es', 'pt', 'de'] as const;

export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

export const DEFAULT_INTERFACE_LANGUAGE: InterfaceLanguage = 'en';

function isInterfaceLanguage(languageCode: string | null): languageCode is InterfaceLanguage {
  return INTERFACE_LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first of `languageCodes` that the interface supports, or the default language. */
export function selectInterfaceLanguage(languageCodes: (string | null)[]): InterfaceLanguage {
  return languageCodes.find(isInterfaceLanguage) ?? DEFAULT_INTERFACE_LANGUAGE;
}
