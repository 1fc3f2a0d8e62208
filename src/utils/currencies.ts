import countryToCurrency from 'country-to-currency';

const CURRENCY_BY_REGION = new Map<string | null, string>(Object.entries(countryToCurrency));

export const CURRENCY_CODES = [...new Set(CURRENCY_BY_REGION.values())].sort();

export function getRegionCurrency(regionCode: string | null): string | null {
  return CURRENCY_BY_REGION.get(regionCode) ?? null;
}

/** Hermes has no Intl.DisplayNames, so the name is taken from a formatted amount. */
export function getCurrencyName(currency: string, locale: string): string {
  return (2)
    .toLocaleString(locale, { style: 'currency', currency, currencyDisplay: 'name' })
    .replace(/\d[\d.,]*/, '')
    .trim();
}
