import { getCurrencyName, getRegionCurrency, getTypicalOpeningHours } from './businessFacts';

it.each([
  ['BR', 'BRL'],
  [null, null],
])('maps region %s to currency %s', (regionCode, expectedCurrency) => {
  expect(getRegionCurrency(regionCode)).toBe(expectedCurrency);
});

it('starts the typical working week on Sunday where that is the custom', () => {
  const weekdays = getTypicalOpeningHours('clinic', 'IL').map(({ weekday }) => weekday);

  expect(weekdays).toEqual([0, 1, 2, 3, 4]);
});

it('names a currency in the interface language', () => {
  expect(getCurrencyName('CHF', 'de')).toBe('Schweizer Franken');
});
