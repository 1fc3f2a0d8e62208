import { getCurrencyName, getRegionCurrency } from './currencies';

it.each([
  ['BR', 'BRL'],
  [null, null],
])('maps region %s to currency %s', (regionCode, expectedCurrency) => {
  expect(getRegionCurrency(regionCode)).toBe(expectedCurrency);
});

it('names a currency in the interface language', () => {
  expect(getCurrencyName('CHF', 'de')).toBe('Schweizer Franken');
});
