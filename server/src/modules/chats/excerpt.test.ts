import { describe, expect } from 'vitest';
import { insertCustomerMessage } from '../../../test/chat-list.ts';
import { it } from '../../../test/fixtures.ts';

describe('search excerpt', () => {
  it.for([
    {
      name: 'marks part of a word',
      body: 'A Balayage, please',
      search: 'bala',
      expected: { before: 'A ', match: 'Bala', after: 'yage, please' },
    },
    {
      name: 'keeps its position after a word that folding lengthens',
      body: 'Große Grüße aus Köln',
      search: 'koln',
      expected: { match: 'Köln' },
    },
    {
      name: 'marks part of a word that folding lengthens',
      body: 'Die Hauptstraße 5',
      search: 'strasse',
      expected: { match: 'straße' },
    },
    {
      name: 'keeps its position after an accent typed as an apostrophe',
      body: 'Geht´s am Montag?',
      search: 'montag',
      expected: { match: 'Montag' },
    },
    {
      name: 'marks one word of a text without spaces',
      body: 'あの…予約できますか',
      search: '予約',
      expected: { before: 'あの…', match: '予約', after: 'できますか' },
    },
    {
      name: 'includes a combining accent in the match',
      body: 'Un cafe\u0301 solo',
      search: 'cafe',
      expected: { match: 'cafe\u0301' },
    },
    {
      name: 'shortens a long start at a word boundary',
      body: 'hello, i was wondering whether you offer keratin',
      search: 'keratin',
      expected: { before: '…you offer ' },
    },
    {
      name: 'puts a message of several lines on one line',
      body: 'hi\n\nopen today?',
      search: 'today',
      expected: { before: 'hi open ', match: 'today', after: '?' },
    },
  ])('$name', async ({ body, search, expected }, { server, owner, chat }) => {
    await insertCustomerMessage(server, chat, body);

    const response = await owner.api.get('/chats').query({ search });

    expect(response.body).toMatchObject({ items: [{ searchExcerpt: expected }] });
  });
});
