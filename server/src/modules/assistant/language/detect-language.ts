import { detectAll } from 'tinyld/heavy';
import { REPLY_LANGUAGES } from '../../../i18n/languages.ts';
import { COMMON_WORDS, LANGUAGE_NEUTRAL_WORDS } from './common-words.ts';

const MIN_CONFIDENT_WORD_COUNT = 3;
const MIN_CONFIDENT_SCORE = 0.5;
const MAX_SAMPLE_LENGTH = 500;

const ADDRESS_PATTERN = /(?:https?:\/\/|www\.)\S+|(?<!\S)\S*@\S+/gi;
const WORD_PATTERN = /\p{L}[\p{L}\p{M}'’]*/gu;
/** Two to four capitalized words, with particles as in "Maria de la Cruz". */
const PERSONAL_NAME_PATTERN =
  /^\p{Lu}\p{Ll}\S*(?: (?:d[aeo]s? |de la |del |v[ao]n )?\p{Lu}\p{Ll}\S*){1,3}$/u;

/** Latin and constructed languages, which the detector reports for the names of treatments. */
const IGNORED_LANGUAGES = new Set(['la', 'eo', 'vo', 'tlh']);
const IGNORED_WORDS = new Set(LANGUAGE_NEUTRAL_WORDS.split(/\s+/));

const LANGUAGE_BY_WORD = new Map(
  REPLY_LANGUAGES.flatMap((language) =>
    COMMON_WORDS[language].split(/\s+/).map((word) => [word, language]),
  ),
);

export interface LanguageDetection {
  /** An ISO 639-1 code, which need not be a reply language. */
  language: string;
  /**
   * `high`: a sentence with a confident score. `medium`: a shorter text with such a score, or a
   * common word. `low`: the detector's best guess.
   */
  confidence: 'high' | 'medium' | 'low';
}

function detectByStatistics(words: string[]): LanguageDetection | null {
  const sample = words.join(' ');
  if (sample === '' || PERSONAL_NAME_PATTERN.test(sample)) return null;

  const topResult = detectAll(sample).find(({ lang }) => !IGNORED_LANGUAGES.has(lang));
  if (!topResult) return null;

  const { lang: language, accuracy: score } = topResult;
  if (score < MIN_CONFIDENT_SCORE) return { language, confidence: 'low' };
  return { language, confidence: words.length >= MIN_CONFIDENT_WORD_COUNT ? 'high' : 'medium' };
}

/** The last common word decides, because a greeting is often borrowed from another language. */
function detectByCommonWords(words: string[]): LanguageDetection | null {
  const language = words.flatMap((word) => LANGUAGE_BY_WORD.get(word.toLowerCase()) ?? []).at(-1);
  return language ? { language, confidence: 'medium' } : null;
}

/** Returns null for text that has no language, such as "ok", a time, a link or a full name. */
export function detectLanguage(text: string): LanguageDetection | null {
  const sample = text.slice(0, MAX_SAMPLE_LENGTH).normalize('NFC').replace(ADDRESS_PATTERN, ' ');
  const words = (sample.match(WORD_PATTERN) ?? []).filter(
    (word) => !IGNORED_WORDS.has(word.toLowerCase()),
  );

  const detection = detectByStatistics(words);
  return detection?.confidence === 'high' ? detection : (detectByCommonWords(words) ?? detection);
}
