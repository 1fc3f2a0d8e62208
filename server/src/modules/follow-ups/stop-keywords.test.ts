import { expect, it } from 'vitest';
import { isStopKeyword } from './stop-keywords.ts';

it.for([
  'STOP',
  ' Stop! ',
  'stop 🙏',
  'Opt-out',
  'arret',
  'СТОП.',
  'ABONELİKTEN ÇIK',
  'ايقاف',
  'הסר',
])('treats %j as a stop keyword', (text) => {
  expect(isStopKeyword(text)).toBe(true);
});

it.for(['', '🙏', 'Can I stop by at 5?', 'Don’t stop', 'Cancel'])(
  'does not treat %j as a stop keyword',
  (text) => {
    expect(isStopKeyword(text)).toBe(false);
  },
);
