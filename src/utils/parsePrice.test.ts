import { parsePrice } from './parsePrice';

it.each([
  ['45', 45],
  ['45.5', 45.5],
  [' 45,50 € ', 45.5],
  ['$1,200.50', 1200.5],
  ['R$ 1.200,50', 1200.5],
  ['1.200', 1200],
  ['12 000', 12_000],
  ['1,20,000', 120_000],
  ['٤٥', 45],
  ['４５', 45],
])('reads %s as %d', (text, expected) => {
  expect(parsePrice(text)).toBe(expected);
});

it.each(['free', '-5', '40-60', '4,5,6', '0.125', '12k'])('refuses %s', (text) => {
  expect(parsePrice(text)).toBeNaN();
});
