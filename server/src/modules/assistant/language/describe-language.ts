import type { ReplyLanguage } from '../../../i18n/languages.ts';

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

/** Adds the English name for prompts, because a model can misread a bare code such as "uk". */
export function describeLanguage(code: ReplyLanguage): { code: ReplyLanguage; name?: string } {
  return { code, name: languageNames.of(code) };
}
