import { expect, it } from 'vitest';
import { createInstagramPayload } from '../../../../dev/fakes/messengers/instagram-webhooks.ts';
import type { WebhookEvent } from '../channel-adapter.ts';
import { readInstagramWebhook } from './instagram-webhook.ts';

const NOW = new Date('2027-01-14T12:00:00Z');
const MEDIA_URL = 'https://media.example/asset';
const baseItem = { sender: { id: '7' }, recipient: { id: '100' }, timestamp: 1_700_000_000_000 };
const key = { externalChatId: '7', externalMessageId: 'm1' };

function readItem(fields: object): WebhookEvent[] {
  return readInstagramWebhook(
    '100',
    createInstagramPayload('100', [{ ...baseItem, ...fields }]),
    NOW,
  );
}

function createAttachments(...types: string[]): object {
  return { attachments: types.map((type) => ({ type, payload: { url: MEDIA_URL } })) };
}

it.each([
  [
    'text',
    { text: 'Hi' },
    { ...key, kind: 'text', text: 'Hi', sentAt: new Date(baseItem.timestamp) },
  ],
  ['an image', createAttachments('image'), { kind: 'image', media: { id: MEDIA_URL } }],
  ['audio as a voice note', createAttachments('audio'), { kind: 'voice' }],
  ['a video', createAttachments('video'), { kind: 'video' }],
  ['a file', createAttachments('file'), { kind: 'document' }],
  ['a shared post as unsupported', createAttachments('ig_post'), { kind: 'unsupported' }],
  ['a shared reel as unsupported', createAttachments('ig_reel'), { kind: 'unsupported' }],
  [
    'a story reply',
    { text: 'Love it', reply_to: { story: { id: 's1', url: MEDIA_URL } } },
    { kind: 'text', text: 'Love it' },
  ],
  [
    'the label of a quick reply',
    { text: 'Yes', quick_reply: { payload: 'x' } },
    { kind: 'text', text: 'Yes' },
  ],
  ['unsupported content', { is_unsupported: true }, { kind: 'unsupported' }],
])('reads %s', (_name, fields, expectedMessage) => {
  expect(readItem({ message: { mid: 'm1', ...fields } })).toMatchObject([
    { type: 'message', message: expectedMessage },
  ]);
});

it('keeps only the URL of a story mention', () => {
  const [event] = readItem({ message: { mid: 'm1', ...createAttachments('story_mention') } });

  expect(event).toMatchObject({ message: { kind: 'story_mention', text: MEDIA_URL } });
  expect(event).not.toHaveProperty('message.media');
});

it('gives each file of a message its own id', () => {
  expect(
    readItem({ message: { mid: 'm1', ...createAttachments('image', 'image') } }),
  ).toMatchObject([
    { message: { externalMessageId: 'm1' } },
    { message: { externalMessageId: 'm1#1' } },
  ]);
});

it.each([
  [
    'the label of a postback',
    { postback: { mid: 'm1', title: 'Book', payload: 'x' } },
    { type: 'message', message: { text: 'Book' } },
  ],
  ['an unsend', { message: { mid: 'm1', is_deleted: true } }, { type: 'unsend', key }],
  [
    'an edit',
    { message_edit: { mid: 'm1', text: 'New', num_edit: 1 } },
    { type: 'edit', key, text: 'New' },
  ],
  ['a read receipt as delivered', { read: { mid: 'm1' } }, { type: 'delivered', key }],
  [
    'an echo in the recipient’s chat',
    {
      sender: { id: '100' },
      recipient: { id: '7' },
      message: { mid: 'm1', text: 'Hi', is_echo: true },
    },
    { type: 'echo', message: key },
  ],
])('reads %s', (_name, fields, expectedEvent) => {
  expect(readItem(fields)).toMatchObject([expectedEvent]);
});

it('ignores a reaction', () => {
  expect(readItem({ reaction: { mid: 'm1', action: 'react', emoji: '❤' } })).toEqual([]);
});

it('ignores the entries of other accounts', () => {
  expect(
    readInstagramWebhook(
      '100',
      createInstagramPayload('200', [{ ...baseItem, message: { mid: 'm1', text: 'Hi' } }]),
      NOW,
    ),
  ).toEqual([]);
});

it('keeps the items beside a malformed one', () => {
  const payload = createInstagramPayload('100', [
    { sender: 5 },
    { ...baseItem, message: { mid: 'm1', text: 'Hi' } },
  ]);

  expect(readInstagramWebhook('100', payload, NOW)).toMatchObject([{ message: { text: 'Hi' } }]);
});
