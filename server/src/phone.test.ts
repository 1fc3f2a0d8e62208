import { describe, expect, it } from 'vitest';
import { normalizePhone } from './phone.ts';

describe('normalizePhone', () => {
  it.each([
    ['(415) 555-0134', 'America/Los_Angeles', '+14155550134'],
    ['0151 / 23456789', 'Europe/Berlin', '+4915123456789'],
    ['0049 151 23456789', 'America/New_York', '+4915123456789'],
    ['8 701 123 45 67', 'Asia/Almaty', '+77011234567'],
    ['098765 43210', 'Asia/Calcutta', '+919876543210'],
    ['٠٥٠١٢٣٤٥٦٧', 'Asia/Dubai', '+971501234567'],
    ['\u202a+55 11 91234-5678\u202c', 'UTC', '+5511912345678'],
  ])('reads %s in %s as %s', (text, timezone, expectedPhone) => {
    expect(normalizePhone(text, timezone)).toBe(expectedPhone);
  });

  it.each([
    ['555', 'America/New_York'],
    ['call me', 'Europe/Berlin'],
    ['415 555 0134', 'UTC'],
  ])('refuses %s in %s', (text, timezone) => {
    expect(normalizePhone(text, timezone)).toBeNull();
  });
});
