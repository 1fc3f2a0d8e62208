import { describe, expect, it } from 'vitest';
import { normalizeFileName } from './file-name.ts';

describe('normalizeFileName', () => {
  it.each([
    ['keeps a matching extension in any case', 'Prices.PDF', 'Prices.PDF'],
    ['appends the extension of the real type', 'invoice.html', 'invoice.html.pdf'],
    ['drops directories', '../../etc\\prices.pdf', 'prices.pdf'],
    ['drops control and direction characters', 'pri\r\nces\u202E.pdf', 'prices.pdf'],
    ['composes the decomposed accents that iOS reports', 'Cafe\u0301.pdf', 'Café.pdf'],
    ['names a file that has no name', '  ', 'file.pdf'],
    [
      'shortens a long name but not its extension',
      `${'😀'.repeat(200)}.pdf`,
      `${'😀'.repeat(60)}.pdf`,
    ],
  ])('%s', (_behaviour, name, expected) => {
    expect(normalizeFileName(name, 'application/pdf')).toBe(expected);
  });
});
