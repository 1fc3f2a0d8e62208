import { findCurrencySymbol } from './currencies.ts';

/** A number in a text, with what its neighbouring words say about it. */
export interface Amount {
  value: number;
  currencySymbol: string | undefined;
  /** True if the number has a currency, or follows a word such as "costs". */
  isMoney: boolean;
}

const NUMBER = String.raw`\d+(?:[.,'’ ]\d{3}(?!\d))*(?:[.,]\d{1,2}(?!\d))?`;
const TOKEN = String.raw`[A-Z]{0,2}\p{Sc}|\p{L}+(?:["״]\p{L})?`;
const THOUSANDS = String.raw`(?:[kK]|mil|bin|rb|ribu|tys|тыс|тис|мың)(?!\p{L})`;
// A spaced dash is a range only before a currency symbol, because "$45 - 30 minutes" is not one.
const RANGE_SEPARATOR = String.raw`[-–—]| (?:to|a|à|bis|do|до) | [-–—] (?=${NUMBER} ?\p{Sc})`;

/** The preceding token, a number or range, a multiplier or German ",-", and the following token. */
const AMOUNT_PATTERN = new RegExp(
  [
    String.raw`(?:(?<!\p{L})(?<prefix>${TOKEN})(?: is|[.:])? ?)?`,
    String.raw`(?<start>${NUMBER})(?:(?:${RANGE_SEPARATOR})(?<end>${NUMBER}))?`,
    String.raw`(?:[.,][-–]| ?(?<thousands>${THOUSANDS})\.?)?`,
    String.raw`(?: ?(?<suffix>${TOKEN})(?![\d\p{L}\p{Sc}]))?`,
  ].join(''),
  'gu',
);

const PRICE_WORD_PATTERN =
  /^(costs?|price|cuesta|precio|custa|preço|coûte|prix|kostet|preis|costa|prezzo|fiyatı?|kosztuje|cena|стоит|цена|коштує|ціна|бағасы|السعر|המחיר|עולה|harganya)$/iu;

/** Converts Arabic-Indic and full-width digits, their separators and no-break spaces to ASCII. */
function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[٫٬]/g, ',');
}

/** A final separator before one or two digits is the decimal mark. Any other groups thousands. */
function parseNumber(text: string): number {
  const [integerPart = '', fractionPart = '0'] = text.split(/[.,](?=\d{1,2}$)/);
  return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
}

/** Returns every number written in digits. Both ends of a range such as "$45–60" are money. */
export function findAmounts(text: string): Amount[] {
  return [...normalizeDigits(text).matchAll(AMOUNT_PATTERN)].flatMap(({ groups = {} }) => {
    const { prefix = '', start, end, thousands, suffix = '' } = groups;
    const currencySymbol = findCurrencySymbol(prefix) ?? findCurrencySymbol(suffix);
    const isMoney = currencySymbol !== undefined || PRICE_WORD_PATTERN.test(prefix);
    const multiplier = thousands ? 1000 : 1;

    return [start, end]
      .filter((number) => number !== undefined)
      .map((number) => ({ value: parseNumber(number) * multiplier, currencySymbol, isMoney }));
  });
}
