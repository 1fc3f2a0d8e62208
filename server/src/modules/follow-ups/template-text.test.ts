import { expect, it } from 'vitest';
import { getVariableValues } from './template-text.ts';

const business = { name: 'Juniper Hair Studio', timezone: 'UTC' };

it.for([
  { customerName: 'Anne-Marie Roux', expected: 'Anne-Marie' },
  { customerName: 'Dr. Weber', expected: 'Dr. Weber' },
  { customerName: '+14155550123', expected: '👋' },
  { customerName: 'Instagram #4821', expected: '👋' },
])('greets $customerName as $expected', ({ customerName, expected }) => {
  expect(getVariableValues({ business, customerName, visit: null }, 'en').customer).toBe(expected);
});
