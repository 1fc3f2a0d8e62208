import { detectAll } from 'tinyld/heavy';
import { REPLY_LANGUAGES } from '../../../i18n/languages.ts';
import { COMMON_WORDS } from './common-words.ts';

const MIN_RELIABLE_WORD_COUNT = 3;
const MIN_RELIABLE_SCORE = 0.5;
const MAX_SAMPLE_LENGTH = 500;

const ADDRESS_PATTERN = /(?:https?:\/\/|www\.)\S+|\S*@\S+/gi;
const WORD_PATTERN = /\p{L}[\p{L}\p{M}'’]*/gu;
const CAPITALIZED_WORD_PATTERN = /^\p{Lu}\p{Ll}/u;
const LANGUAGE_NEUTRAL_WORDS = new Set(['ok', 'okay', 'okey', 'ок', 'k', 'am', 'pm', 'h']);

/** Latin and constructed languages, which the detector reports for the names of treatments. */
const IGNORED_LANGUAGES = new Set(['la', 'eo', 'vo', 'tlh']);

const LANGUAGE_BY_WORD = new Map(
  REPLY_LANGUAGES.flatMap((language) =>
    COMMON_WORDS[language].split(/\s+/).map((word) => [word, language]),
  ),
);

export interface LanguageDetection {
  /** An ISO 639-1 code, which need not be a reply language. */
  language: string;
  /** True if the result is certain enough to replace a customer's stored language. */
  isReliable: boolean;
}

function isPersonalName(words: string[]): boolean {
  return (
    words.length >= 2 &&
    words.length <= 4 &&
    words.every((word) => CAPITALIZED_WORD_PATTERN.test(word))
  );
}

function detectStatistically(sample: string, words: string[]): LanguageDetection | null {
  if (words.length === 0 || isPersonalName(words)) return null;

  const topResult = detectAll(sample).find(({ lang }) => !IGNORED_LANGUAGES.has(lang));
  if (!topResult) return null;
  return {
    language: topResult.lang,
    isReliable: words.length >= MIN_RELIABLE_WORD_COUNT && topResult.accuracy >= MIN_RELIABLE_SCORE,
  };
}

/** The last common word decides, because a greeting is often borrowed from another language. */
function detectByCommonWords(words: string[]): LanguageDetection | null {
  const language = words.flatMap((word) => LANGUAGE_BY_WORD.get(word.toLowerCase()) ?? []).at(-1);
  return language ? { language, isReliable: false } : null;
}

/** Returns null for text that has no language, such as "ok", a time, a link or a full name. */
export function detectLanguage(text: string): LanguageDetection | null {
  const sample = text.slice(0, MAX_SAMPLE_LENGTH).normalize('NFC').replace(ADDRESS_PATTERN, ' ');
  const words = (sample.match(WORD_PATTERN) ?? []).filter(
    (word) => !LANGUAGE_NEUTRAL_WORDS.has(word.toLowerCase()),
  );

  const detection = detectStatistically(sample, words);
  return detection?.isReliable ? detection : (detectByCommonWords(words) ?? detection);
}
