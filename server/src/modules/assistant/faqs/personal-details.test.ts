import { describe, expect, it } from 'vitest';
import { removePersonalDetails } from './personal-details.ts';

const DETAILS = {
  name: 'Lucía Moreno',
  texts: ['My email is lucia@example.com', '+12025550143', '@lu_m'],
};

describe('removePersonalDetails', () => {
  it.for<[text: string, expected: string]>([
    ['Yes, Lucia, we do.', 'Yes, we do.'],
    ['LUCÍA MORENO, gift cards start at $25.', 'gift cards start at $25.'],
    ['We can email it to Lucia@example.com today.', 'We can email it to today.'],
    ['We will call (202) 555-0143 or @lu_m first.', 'We will call or first.'],
  ])('turns "%s" into "%s"', ([text, expected]) => {
    expect(removePersonalDetails(text, DETAILS)).toBe(expected);
  });

  it('keeps the business’s own contacts', () => {
    const text = 'Call us on +1 202 555 0100 or write to hello@example.com.';

    expect(removePersonalDetails(text, DETAILS)).toBe(text);
  });
});
