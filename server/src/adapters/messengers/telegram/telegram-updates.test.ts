import { describe, expect, it } from 'vitest';
import type { WebhookEvent } from '../channel-adapter.ts';
import { createTelegramBotAdapter } from './telegram-bot-adapter.ts';
import { createTelegramBusinessAdapter } from './telegram-business-adapter.ts';

const NOW = new Date('2027-01-14T12:00:00Z');
const settings = { publicUrl: '', apiUrl: '', linkUrl: '' };
const connection = {
  channelId: 'c1',
  kind: 'telegram_bot',
  externalAccountId: '900',
  credentials: { businessConnectionId: 'b1' },
} as const;
const customer = { id: 7_000_000_001, first_name: 'Ana', last_name: 'Silva', username: 'ana' };
const baseMessage = {
  message_id: 5,
  date: NOW.getTime() / 1000 - 60,
  chat: { ...customer, type: 'private' },
  from: { ...customer, language_code: 'pt-br' },
};
const key = { externalChatId: '7000000001', externalMessageId: '5' };
const file = { file_id: 'f1' };
const location = { latitude: 45.5, longitude: -122.6 };

function readBotUpdate(update: object): Promise<WebhookEvent[]> {
  return createTelegramBotAdapter(settings).readWebhook(connection, update, NOW);
}

function readBotMessage(fields: object): Promise<WebhookEvent[]> {
  return readBotUpdate({ message: { ...baseMessage, ...fields } });
}

function readBusinessUpdate(type: string, fields: object): Promise<WebhookEvent[]> {
  return createTelegramBusinessAdapter(settings).readWebhook(
    connection,
    { [type]: { ...baseMessage, business_connection_id: 'b1', text: 'Hi', ...fields } },
    NOW,
  );
}

describe('a bot update', () => {
  it.each([
    ['text', { text: 'Hi' }, { kind: 'text', text: 'Hi', isStartCommand: false }],
    ['the start command', { text: '/start flyer' }, { isStartCommand: true }],
    ['a story reply', { text: 'Nice', reply_to_story: { id: 1 } }, { kind: 'text', text: 'Nice' }],
    [
      'a photo at its largest size',
      { photo: [{ file_id: 'small' }, file], caption: 'This' },
      { kind: 'image', text: 'This', media: { id: 'f1' } },
    ],
    [
      'a document',
      { document: { ...file, file_name: 'a.pdf', mime_type: 'application/pdf' } },
      { kind: 'document', media: { fileName: 'a.pdf', mimeType: 'application/pdf' } },
    ],
    ['audio', { audio: file }, { kind: 'audio', media: { id: 'f1' } }],
    ['a voice note', { voice: file }, { kind: 'voice', media: { id: 'f1' } }],
    ['a video', { video: file }, { kind: 'video' }],
    ['a video note', { video_note: file }, { kind: 'video' }],
    ['a sticker', { sticker: { ...file, emoji: '👍' } }, { kind: 'sticker', text: '👍' }],
    ['a GIF', { animation: file, document: file }, { kind: 'sticker' }],
    ['a location', { location }, { kind: 'location', text: '45.5, -122.6' }],
    [
      'a venue',
      { location, venue: { location, title: 'Café', address: '1 Elm St' } },
      { kind: 'location', text: 'Café\n1 Elm St\n45.5, -122.6' },
    ],
    [
      'the sender’s own contact',
      { contact: { first_name: 'Ana', phone_number: '351912345678', user_id: customer.id } },
      { kind: 'contact', sender: { phone: '+351912345678' } },
    ],
    [
      'another person’s contact',
      { contact: { first_name: 'Bo', phone_number: '+12025550100', user_id: 8 } },
      { text: 'Bo\n+12025550100', sender: { phone: null } },
    ],
    [
      'a rich message',
      {
        rich_message: {
          blocks: [
            { type: 'paragraph', text: ['Hi ', { type: 'bold', text: 'there' }] },
            { type: 'paragraph', text: 'Bye' },
          ],
        },
      },
      { kind: 'text', text: 'Hi there\nBye' },
    ],
    ['an unknown kind', { poll: { question: '?' } }, { kind: 'unsupported', text: '' }],
    ['a date in the future as now', { text: 'Hi', date: 1e15 }, { sentAt: NOW }],
  ])('reads %s', async (_name, fields, expectedMessage) => {
    expect(await readBotMessage(fields)).toMatchObject([
      { type: 'message', message: expectedMessage },
    ]);
  });

  it('identifies the customer by a chat id above 32 bits', async () => {
    expect(await readBotMessage({ text: 'Hi' })).toMatchObject([
      { message: { ...key, sender: { name: 'Ana Silva', handle: 'ana', languageHint: 'pt-br' } } },
    ]);
  });

  it('reads an edit', async () => {
    expect(await readBotUpdate({ edited_message: { ...baseMessage, text: 'New' } })).toEqual([
      { type: 'edit', key, text: 'New' },
    ]);
  });

  it.each([
    [
      'a group message',
      { message: { ...baseMessage, chat: { id: -100, type: 'group' }, text: 'Hi' } },
    ],
    ['a pinned message', { message: { ...baseMessage, pinned_message: baseMessage } }],
    ['a reaction', { message_reaction: { ...baseMessage, new_reaction: [] } }],
    ['a block', { my_chat_member: { ...baseMessage, new_chat_member: { status: 'kicked' } } }],
  ])('ignores %s', async (_name, update) => {
    expect(await readBotUpdate(update)).toEqual([]);
  });
});

describe('a business update', () => {
  const fromOwner = { from: { id: 42, first_name: 'Nora' } };

  it('reads the owner’s message as an echo in the customer’s chat', async () => {
    expect(await readBusinessUpdate('business_message', fromOwner)).toMatchObject([
      { type: 'echo', author: 'person', message: { ...key, sender: { name: 'Ana Silva' } } },
    ]);
  });

  it.each([
    ['an away message', { is_from_offline: true }],
    ['another bot’s message', { sender_business_bot: { id: 901 } }],
  ])('attributes %s to automation', async (_name, fields) => {
    expect(await readBusinessUpdate('business_message', { ...fromOwner, ...fields })).toMatchObject(
      [{ type: 'echo', author: 'automation' }],
    );
  });

  it.each([
    ['Telegram’s service account', { chat: { id: 777000, type: 'private' }, from: { id: 777000 } }],
    ['a bot', { from: { ...customer, is_bot: true } }],
  ])('ignores a message from %s', async (_name, fields) => {
    expect(await readBusinessUpdate('business_message', fields)).toEqual([]);
  });

  it('ignores the echo of our own send', async () => {
    expect(
      await readBusinessUpdate('business_message', {
        ...fromOwner,
        sender_business_bot: { id: 900 },
      }),
    ).toEqual([]);
  });

  it('reads an edit', async () => {
    expect(await readBusinessUpdate('edited_business_message', {})).toEqual([
      { type: 'edit', key, text: 'Hi' },
    ]);
  });

  it('reads a deletion', async () => {
    expect(await readBusinessUpdate('deleted_business_messages', { message_ids: [5] })).toEqual([
      { type: 'unsend', key },
    ]);
  });
});
