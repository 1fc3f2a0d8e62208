import { describe, expect, it } from 'vitest';
import { createExcerpt } from './excerpt.ts';

describe('createExcerpt', () => {
  it('marks part of a word', () => {
    expect(createExcerpt('A Balayage, please', 'a balayage, please', 'bala')).toEqual({
      before: 'A ',
      match: 'Bala',
      after: 'yage, please',
    });
  });

  it('keeps its position after a word that folding lengthens', () => {
    expect(createExcerpt('Große Grüße aus Köln', 'grosse grusse aus koln', 'koln').match).toBe(
      'Köln',
    );
  });

  it('marks the whole of a word that folding lengthens', () => {
    expect(createExcerpt('Die Hauptstraße 5', 'die hauptstrasse 5', 'strasse').match).toBe(
      'Hauptstraße',
    );
  });

  it('shortens a long start at a word boundary', () => {
    const body = 'hello, i was wondering whether you offer keratin';

    expect(createExcerpt(body, body, 'keratin').before).toBe('…you offer ');
  });

  it('puts a message of several lines on one line', () => {
    expect(createExcerpt('hi\n\nopen today?', 'hi\n\nopen today?', 'today')).toEqual({
      before: 'hi open ',
      match: 'today',
      after: '?',
    });
  });
});
