import countryToCurrency from 'country-to-currency';

import type { WeeklyInterval } from './weeklyHours';

const CURRENCY_BY_REGION = new Map<string | null, string>(Object.entries(countryToCurrency));

/** Regions whose working week runs from Sunday to Thursday. */
const SUNDAY_START_REGIONS = new Set<string | null>([
  'BH',
  'DZ',
  'EG',
  'IL',
  'IQ',
  'JO',
  'KW',
  'OM',
  'QA',
  'SA',
]);

const TYPICAL_HOURS = {
  salon: { weekdays: [2, 3, 4, 5, 6], startTime: '09:00', endTime: '18:00' },
  clinic: { weekdays: [1, 2, 3, 4, 5], startTime: '08:00', endTime: '17:00' },
  fitness: { weekdays: [1, 2, 3, 4, 5, 6], startTime: '07:00', endTime: '21:00' },
  other: { weekdays: [1, 2, 3, 4, 5], startTime: '09:00', endTime: '17:00' },
};

export const CURRENCY_CODES = [...new Set(CURRENCY_BY_REGION.values())].sort();

export function getRegionCurrency(regionCode: string | null): string | null {
  return CURRENCY_BY_REGION.get(regionCode) ?? null;
}

export function getTypicalOpeningHours(
  businessType: keyof typeof TYPICAL_HOURS,
  regionCode: string | null,
): WeeklyInterval[] {
  const { weekdays, ...times } = TYPICAL_HOURS[businessType];
  const weekdayOffset = SUNDAY_START_REGIONS.has(regionCode) ? -1 : 0;
  return weekdays.map((weekday) => ({ weekday: weekday + weekdayOffset, ...times }));
}

/** Hermes has no Intl.DisplayNames, so the name is taken from a formatted amount. */
export function getCurrencyName(currency: string, locale: string): string {
  return (2)
    .toLocaleString(locale, { style: 'currency', currency, currencyDisplay: 'name' })
    .replace(/\d[\d.,]*/, '')
    .trim();
}
