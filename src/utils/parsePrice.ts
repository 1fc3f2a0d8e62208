const ARABIC_DIGIT_PATTERN = /[٠-٩۰-۹]/g;
const IGNORED_TEXT_PATTERN = /^R\$|[$€£¥₺₽₴₸₪₹\s'’٬]/g;
/** Whole units with optional thousands separators, then up to two decimals. */
const PRICE_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[.,]\d{2,3})*[.,]\d{3})(?:[.,٫](\d{0,2}))?$/;

/** Reads a price in either separator convention (1,200.50 or 1.200,50). Returns NaN for other text. */
export function parsePrice(text: string): number {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    // Both Arabic digit ranges start at a multiple of 16.
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(IGNORED_TEXT_PATTERN, '');
  const [, wholeUnits, decimals = ''] = PRICE_PATTERN.exec(normalizedText) ?? [];
  return wholeUnits === undefined ? NaN : Number(`${wholeUnits.replace(/[.,]/g, '')}.${decimals}`);
}
