/** Unit names and abbreviations in the reply languages, with their inflected forms. */
const NAME_PATTERN_BY_SYMBOL = Object.entries({
  $: /^(d[oó]l{1,2}ar.*|bucks?|pesos?|дол{1,2}ар.*|دولار.*|דולר.*|usd)$/iu,
  '€': /^(euros?|eur|avro|[еє]вро|еуро|يورو|יורו|אירו)$/iu,
  '£': /^(pounds?|quid|libras?|pfund|sterlin[ae]?|фунт.*|جنيه.*|gbp)$/iu,
  R$: /^(reais|reales|brl)$/iu,
  '₺': /^(tl|lira.*)$/iu,
  zł: /^(z[lł]|z[lł]ot[yei].*|pln)$/iu,
  '₽': /^(р|руб|рубл.*|rub|ro?ubles?)$/iu,
  '₴': /^(грн|грив[ен].*|hryvni.*|uah)$/iu,
  '₸': /^(тг|те[нң]ге.*|tenge|kzt)$/iu,
  '₪': /^(שקל.*|ש["״]?ח|nis|shekels?)$/iu,
  Rp: /^(rp|rupiah|idr)$/iu,
  '₹': /^(rs|rupees?)$/iu,
  kr: /^(kr|kron[aeo].*)$/iu,
  CHF: /^(chf|francs?|franken|franchi)$/iu,
  AED: /^(aed|dirhams?|درهم.*|دراهم)$/iu,
  SAR: /^(riyals?|ريال.*)$/iu,
  '%': /^(percent|prozent|procent|persen|процент.*|відсот.*|пайыз|بالما?ئة|אחוז.*)$/iu,
});

const SYMBOL_PATTERN = /R\$|[\p{Sc}%]/u;

function getNarrowSymbol(currency: string): string {
  const format = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  const symbol = format.formatToParts(0).find(({ type }) => type === 'currency')?.value ?? currency;
  return SYMBOL_PATTERN.exec(symbol)?.[0] ?? symbol;
}

const SYMBOL_BY_CODE = new Map(
  Intl.supportedValuesOf('currency').map((code) => [code, getNarrowSymbol(code)]),
);

/**
 * Maps a currency's symbol, ISO 4217 code or name to its symbol, "percent" to "%", and any other
 * token to undefined. Currencies that share a symbol are not distinguished.
 */
export function findUnitSymbol(token: string): string | undefined {
  return (
    SYMBOL_PATTERN.exec(token)?.[0] ??
    SYMBOL_BY_CODE.get(token) ??
    NAME_PATTERN_BY_SYMBOL.find(([, pattern]) => pattern.test(token))?.[0]
  );
}

/** Rewrites "per cent" and its two-word translations as one word that findUnitSymbol knows. */
export function joinPercentWords(text: string): string {
  return text.replace(/\b(?:per cento?|por ci?ento|pour cent)\b/gi, 'percent');
}
