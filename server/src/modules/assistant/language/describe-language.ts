import type { ReplyLanguage } from '../../../i18n/languages.ts';

const LANGUAGE_NAMES: Record<ReplyLanguage, string> = {
  en: 'English',
  es: 'Spanish',
  pt: 'Portuguese',
  fr: 'French',
  de: 'German',
  it: 'Italian',
  tr: 'Turkish',
  pl: 'Polish',
  ru: 'Russian',
  uk: 'Ukrainian',
  kk: 'Kazakh',
  ar: 'Arabic',
  he: 'Hebrew',
  id: 'Indonesian',
};

/** Adds the English name for prompts, because a model can misread a bare code such as "uk". */
export function describeLanguage(code: ReplyLanguage): { code: ReplyLanguage; name: string } {
  return { code, name: LANGUAGE_NAMES[code] };
}
