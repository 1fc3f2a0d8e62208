import { findUnitSymbol, joinPercentWords } from './units.ts';

/** A number in a text, with what its neighbouring words say about it. */
export interface Amount {
  value: number;
  /** A currency symbol or "%". */
  unitSymbol: string | undefined;
  /** True if the number has a unitSymbol, or stands where a price would, as in "costs 45". */
  isPrice: boolean;
}

// In "$45 120 min", the space does not group thousands.
const NUMBER = String.raw`\d+(?:[.,'’ ]\d{3}(?!\d| ?(?:%|min|мин|хв)))*(?:[.,]\d{1,2}(?!\d))?`;
const TOKEN = String.raw`[A-Z]{0,2}\p{Sc}|%|\p{L}+(?:["״]\p{L})?`;
const THOUSANDS = '[kK]|mil|bin|rb|ribu|tys|тыс|тысяч[аи]?|тис|тисяч[аі]?|мың';
const MILLIONS = 'jt|juta|млн';
// A spaced dash is a range only before a currency symbol, because "$45 - 30 minutes" is not one.
const RANGE_SEPARATOR = String.raw`[-–—]| (?:to|a|à|bis|do|до) | [-–—] (?=${NUMBER} ?\p{Sc})`;

/** The preceding token, a number or range, a multiplier or German ",-", and the following token. */
const AMOUNT_PATTERN = new RegExp(
  [
    String.raw`(?:(?<!\p{L})(?<prefix>${TOKEN})(?: is|\.|(?<colon>:))? ?)?`,
    String.raw`(?<start>${NUMBER})(?:(?:${RANGE_SEPARATOR})(?<end>${NUMBER}))?`,
    String.raw`(?:[.,][-–]| ?(?:(?<thousands>${THOUSANDS})|(?<millions>${MILLIONS}))(?!\p{L})\.?)?`,
    String.raw`(?: ?(?:US )?(?<suffix>${TOKEN})(?![\d\p{L}\p{Sc}])|(?<clauseEnd>[.,;!?\n]))?`,
  ].join(''),
  'gu',
);

const DIGIT_PATTERN = /\p{Nd}/u;
const TIME_OF_DAY_PATTERN = /\d{1,2}:\d{2}/g;
const PRICE_WORD_PATTERN =
  /^(costs?|price|cuesta|precio|custa|preço|coûte|prix|kostet|preis|costa|prezzo|fiyatı?|kosztuje|cena|стоит|цена|коштує|ціна|бағасы|السعر|המחיר|עולה|harganya)$/iu;
const ESTIMATE_WORD_PATTERN =
  /^(about|around|roughly|approximately|only|total|unos|uns|aproximadamente|environ|etwa|ca|circa|ungefähr|yaklaşık|około|около|примерно|близько|приблизно|шамамен|حوالي|בערך|sekitar)$/iu;
const RATE_WORD_PATTERN = /^(each|for|per|por|para|pour|für|pro|za|за)$/iu;

type AmountGroups = Partial<Record<string, string>>;

/** Converts Arabic-Indic and full-width digits, their signs and no-break spaces to ASCII. */
function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[٫٬]/g, ',')
    .replaceAll('٪', '%');
}

/** A final separator before one or two digits is the decimal mark. Any other groups thousands. */
function parseNumber(text: string, exponent: number): number {
  const [integerPart = '', fractionPart = '0'] = text.split(/[.,](?=\d{1,2}$)/);
  return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}e${exponent}`);
}

function getExponent({ thousands, millions }: AmountGroups): number {
  if (millions) return 6;
  return thousands ? 3 : 0;
}

/** True for "costs 45", "about 45." and "Haircut: 45", but not for "about 45 minutes". */
function hasPriceContext({
  prefix = '',
  colon,
  end,
  suffix = '',
  clauseEnd,
}: AmountGroups): boolean {
  if (PRICE_WORD_PATTERN.test(prefix)) return true;

  const isBareNumber = !end && (clauseEnd !== undefined || RATE_WORD_PATTERN.test(suffix));
  return isBareNumber && (colon !== undefined || ESTIMATE_WORD_PATTERN.test(prefix));
}

/** Returns every number written in digits. Both ends of a range such as "$45–60" are prices. */
export function findAmounts(text: string): Amount[] {
  if (!DIGIT_PATTERN.test(text)) return [];

  // The line break makes the end of the text the end of a clause.
  const searchText = `${normalizeDigits(joinPercentWords(text)).replace(TIME_OF_DAY_PATTERN, '\n')}\n`;
  return [...searchText.matchAll(AMOUNT_PATTERN)].flatMap(({ groups = {} }) => {
    const { prefix = '', start, end, suffix = '' } = groups;
    const unitSymbol = findUnitSymbol(prefix) ?? findUnitSymbol(suffix);
    const isPrice = unitSymbol !== undefined || hasPriceContext(groups);

    return [start, end]
      .filter((number) => number !== undefined)
      .map((number) => ({ value: parseNumber(number, getExponent(groups)), unitSymbol, isPrice }));
  });
}
