/** Languages of the app, and of the errors, pushes and mail that members read. */
export const INTERFACE_LANGUAGES = ['en', 'es', 'pt', 'de'] as const;
export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

/** Text for members. A missing translation is a compile error. */
export type LocalizedText = Record<InterfaceLanguage, string>;

/** Languages in which the assistant and the server write to customers. */
export const REPLY_LANGUAGES = [
  'en',
  'es',
  'pt',
  'fr',
  'de',
  'it',
  'tr',
  'pl',
  'ru',
  'uk',
  'kk',
  'ar',
  'he',
  'id',
] as const;
export type ReplyLanguage = (typeof REPLY_LANGUAGES)[number];

export interface LanguagePolicy {
  allowedLanguages: readonly ReplyLanguage[];
  defaultLanguage: ReplyLanguage;
}

/** Returns customerLanguage if the business allows it, and defaultLanguage otherwise. */
export function selectReplyLanguage(
  customerLanguage: string | null,
  { allowedLanguages, defaultLanguage }: LanguagePolicy,
): ReplyLanguage {
  return allowedLanguages.find((language) => language === customerLanguage) ?? defaultLanguage;
}
