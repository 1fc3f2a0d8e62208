import { describe, expect, it } from 'vitest';
import { createWhatsAppPayload } from '../../../../dev/fakes/messengers/whatsapp-webhooks.ts';
import type { WebhookEvent } from '../channel-adapter.ts';
import { readWhatsAppWebhook } from './whatsapp-webhook.ts';

const NOW = new Date('2027-01-14T12:00:00Z');
const ana = { profile: { name: 'Ana' }, wa_id: '351912345678', user_id: 'PT.1' };
const baseMessage = { id: 'wamid.1', from: ana.wa_id, timestamp: '1700000000' };
const textFields = { type: 'text', text: { body: 'Hi' } };
const media = { id: '77', mime_type: 'image/jpeg' };
const originalKey = { externalChatId: 'PT.1', externalMessageId: 'wamid.0' };

function readValue(value: object): WebhookEvent[] {
  return readWhatsAppWebhook(
    '100',
    createWhatsAppPayload('100', { contacts: [ana], ...value }),
    NOW,
  );
}

function readMessage(fields: object): WebhookEvent[] {
  return readValue({ messages: [{ ...baseMessage, ...fields }] });
}

describe('a message', () => {
  it.each([
    ['text', textFields, { kind: 'text', text: 'Hi', sentAt: new Date(1_700_000_000_000) }],
    [
      'an image',
      { type: 'image', image: { ...media, caption: 'This' } },
      { kind: 'image', text: 'This', media: { id: '77', mimeType: 'image/jpeg' } },
    ],
    ['a video', { type: 'video', video: media }, { kind: 'video' }],
    [
      'a document',
      { type: 'document', document: { ...media, filename: 'a.pdf' } },
      { kind: 'document', media: { fileName: 'a.pdf' } },
    ],
    ['audio', { type: 'audio', audio: media }, { kind: 'audio' }],
    ['a voice note', { type: 'audio', audio: { ...media, voice: true } }, { kind: 'voice' }],
    ['a sticker', { type: 'sticker', sticker: media }, { kind: 'sticker' }],
    [
      'a location',
      { type: 'location', location: { latitude: 1.5, longitude: 2, name: 'Café' } },
      { kind: 'location', text: 'Café\n1.5, 2' },
    ],
    [
      'a contact',
      {
        type: 'contacts',
        contacts: [{ name: { formatted_name: 'Bo' }, phones: [{ phone: '+1 202' }] }],
      },
      { kind: 'contact', text: 'Bo\n+1 202' },
    ],
    [
      'the label of a reply button',
      { type: 'interactive', interactive: { button_reply: { id: 'x', title: 'Yes' } } },
      { kind: 'text', text: 'Yes' },
    ],
    [
      'the label of a list row',
      { type: 'interactive', interactive: { list_reply: { id: 'x', title: '3 PM' } } },
      { kind: 'text', text: '3 PM' },
    ],
    [
      'the label of a template button',
      { type: 'button', button: { payload: 'x', text: 'Confirm' } },
      { kind: 'text', text: 'Confirm' },
    ],
    [
      'an order as unsupported',
      { type: 'order', order: { product_items: [] } },
      { kind: 'unsupported' },
    ],
    [
      'unsupported content',
      { type: 'unsupported', errors: [{ code: 131051 }] },
      { kind: 'unsupported' },
    ],
  ])('reads %s', (_name, fields, expectedMessage) => {
    expect(readMessage(fields)).toMatchObject([{ type: 'message', message: expectedMessage }]);
  });

  it.each([
    ['a reaction', { type: 'reaction', reaction: { message_id: 'wamid.0', emoji: '👍' } }],
    ['a group message', { ...textFields, group_id: 'g1' }],
    ['another system message', { type: 'system', system: { type: 'customer_identity_changed' } }],
  ])('ignores %s', (_name, fields) => {
    expect(readMessage(fields)).toEqual([]);
  });

  it('reads an edit', () => {
    expect(
      readMessage({ type: 'edit', edit: { original_message_id: 'wamid.0', message: textFields } }),
    ).toEqual([{ type: 'edit', key: originalKey, text: 'Hi' }]);
  });

  it('reads a revoke as an unsend', () => {
    expect(readMessage({ type: 'revoke', revoke: { original_message_id: 'wamid.0' } })).toEqual([
      { type: 'unsend', key: originalKey },
    ]);
  });
});

describe('the customer', () => {
  const withoutPhone = { from: undefined, from_user_id: 'PT.2' };

  it('is keyed by user id, with the phone as verified', () => {
    expect(readMessage(textFields)).toMatchObject([
      { message: { externalChatId: 'PT.1', sender: { name: 'Ana', phone: '+351912345678' } } },
    ]);
  });

  it('can have no phone number', () => {
    expect(readMessage({ ...textFields, ...withoutPhone })).toMatchObject([
      { message: { externalChatId: 'PT.2', sender: { phone: null } } },
    ]);
  });

  it.each([
    ['contact_request', '+351900000002'],
    ['other', null],
  ])('who shares a card of origin %s has the phone %s', (origin, expectedPhone) => {
    const events = readMessage({
      ...withoutPhone,
      type: 'contacts',
      contacts: [{ origin, phones: [{ wa_id: '351900000002' }] }],
    });

    expect(events).toMatchObject([{ message: { sender: { phone: expectedPhone } } }]);
  });
});

describe('a batch', () => {
  const anaMessage = { ...baseMessage, ...textFields };
  const earlierMessage = {
    ...textFields,
    id: 'wamid.2',
    from_user_id: 'PT.2',
    timestamp: '1600000000',
  };

  it('is ordered by timestamp', () => {
    expect(readValue({ messages: [anaMessage, earlierMessage] })).toMatchObject([
      { message: { externalMessageId: 'wamid.2' } },
      { message: { externalMessageId: 'wamid.1' } },
    ]);
  });

  it('matches contacts to messages by id', () => {
    const events = readValue({
      contacts: [ana, { user_id: 'PT.2', profile: { name: 'Bo' } }],
      messages: [earlierMessage, anaMessage],
    });

    expect(events).toMatchObject([
      { message: { sender: { name: 'Bo' } } },
      { message: { sender: { name: 'Ana' } } },
    ]);
  });

  it('keeps the items beside a malformed one', () => {
    expect(readValue({ messages: [null, { id: {} }, anaMessage] })).toMatchObject([
      { message: { text: 'Hi' } },
    ]);
  });
});

describe('a status', () => {
  it.each(['delivered', 'read', 'played'])('%s means delivered', (status) => {
    expect(readValue({ statuses: [{ id: 'wamid.0', status, recipient_id: ana.wa_id }] })).toEqual([
      { type: 'delivered', key: originalKey },
    ]);
  });

  it('sent changes nothing', () => {
    expect(
      readValue({ statuses: [{ id: 'wamid.0', status: 'sent', recipient_id: ana.wa_id }] }),
    ).toEqual([]);
  });
});
