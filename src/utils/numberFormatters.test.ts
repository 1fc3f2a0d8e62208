import { createNumberFormatters } from './numberFormatters';

describe('formatMoney', () => {
  it.each([
    ['en-US', 55, 'USD', '$55'],
    ['en-US', 55.5, 'USD', '$55.50'],
    ['de', 1250.5, 'EUR', '1.250,50\u00A0€'],
    ['pt', 80, 'BRL', 'R$\u00A080'],
    ['en-US', 55, null, '55'],
  ])('in %s formats %d %s as %s', (locale, amount, currency, expected) => {
    expect(createNumberFormatters(locale).formatMoney(amount, currency)).toBe(expected);
  });
});

describe('formatFileSize', () => {
  it.each([
    [1, '1\u00A0KB'],
    [240 * 1024, '240\u00A0KB'],
    [16 * 1024 * 1024, '16\u00A0MB'],
    [16 * 1024 * 1024 + 1, '16.1\u00A0MB'],
  ])('formats %d bytes as %s', (sizeBytes, expected) => {
    expect(createNumberFormatters('en').formatFileSize(sizeBytes)).toBe(expected);
  });
});
