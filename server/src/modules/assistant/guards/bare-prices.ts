import type { Amount } from './amounts.ts';

/** A smaller number after these words can be an hour, an age or a count. */
const MIN_BARE_PRICE = 25;

const PRICE_INTRODUCTIONS = [
  "(?:that|it)(?:['’]s| is| will be| would be|['’]ll be)|comes to|charge|starts? at",
  'das (?:macht|sind|wären)(?: dann)?|(?:sind|macht) das|berechnen wir|wir berechnen',
  'son|ser[íi]an?|serán?|cobramos|salen? (?:a|por)|vale',
  'são|fica(?: em)?|dá|sa(?:i|em) por',
];
const PRICE_ENDINGS = 'each|for|per|in total|altogether|für|pro|por|para|pel[ao]|en total|no total';

// A longer number can be a year or a phone number.
const BARE_PRICE_PATTERN = new RegExp(
  String.raw`(?<!\p{L})(?:${PRICE_INTRODUCTIONS.join('|')}) (?<number>\d{2,3}(?:[.,]\d{2})?)` +
    String.raw`(?=[.,;!?]?$|[.,;!?]\s| (?:${PRICE_ENDINGS})(?!\p{L}))`,
  'gimu',
);

const SENTENCE_SEPARATOR_PATTERN = /(?<=[.!?])\s|\n/;
/** In a sentence with one of these, a number can be a duration, as in "it's 30, maybe 45 minutes". */
const DURATION_PATTERN = /\b(?:min|minut\w+|hours?|stunden?|horas?)\b/i;

/** Returns the prices without a currency or a word for "price", as in "that's 40", in en, de, es and pt. */
export function findBarePrices(text: string): Amount[] {
  return text
    .split(SENTENCE_SEPARATOR_PATTERN)
    .filter((sentence) => !DURATION_PATTERN.test(sentence))
    .flatMap((sentence) => [...sentence.matchAll(BARE_PRICE_PATTERN)])
    .map(({ groups = {} }) => Number(groups.number?.replace(',', '.')))
    .filter((value) => value >= MIN_BARE_PRICE)
    .map((value) => ({ value, unitSymbol: undefined, isPrice: true }));
}
