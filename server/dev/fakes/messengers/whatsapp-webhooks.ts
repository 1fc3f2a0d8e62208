import {
  SAMPLE_CONTACT,
  SAMPLE_LOCATION,
  createMetaHeaders,
  type FakeWebhookFormat,
  type FakeWebhookMessage,
} from './platform.ts';

function createContent({ message, kind, fileId }: FakeWebhookMessage): object {
  const media = {
    id: fileId,
    mime_type: message.file?.mimeType,
    caption: message.text || undefined,
  };
  switch (kind) {
    case 'text':
      return { type: 'text', text: { body: message.text } };
    case 'image':
    case 'video':
    case 'sticker':
      return { type: kind, [kind]: media };
    case 'document':
      return { type: 'document', document: { ...media, filename: message.file?.name } };
    case 'audio':
    case 'voice':
      return { type: 'audio', audio: { ...media, voice: kind === 'voice' } };
    case 'location':
      return { type: 'location', location: SAMPLE_LOCATION };
    case 'contact':
      return {
        type: 'contacts',
        contacts: [
          {
            name: { formatted_name: SAMPLE_CONTACT.name },
            phones: [{ phone: SAMPLE_CONTACT.phone }],
          },
        ],
      };
    case 'story_mention':
    case 'unsupported':
      return { type: 'unsupported', errors: [{ code: 131051, title: 'Message type unknown' }] };
  }
}

/** Wraps the `contacts`, `messages`, `message_echoes` or `statuses` in `value` as Meta does. */
export function createWhatsAppPayload(phoneNumberId: string, value: object): object {
  const field = 'message_echoes' in value ? 'smb_message_echoes' : 'messages';
  const change = {
    field,
    value: {
      messaging_product: 'whatsapp',
      metadata: { phone_number_id: phoneNumberId },
      ...value,
    },
  };
  return {
    object: 'whatsapp_business_account',
    entry: [{ id: phoneNumberId.slice(0, -1), changes: [change] }],
  };
}

export const whatsappFormat: FakeWebhookFormat = {
  createHeaders: createMetaHeaders,

  createMessagePayload(account, item) {
    const { customer, message } = item;
    const userId = customer.id.includes('.') ? customer.id : undefined;
    const phone = userId ? customer.phone?.replace('+', '') : customer.id;
    const contacts = [
      {
        profile: { name: customer.name, username: customer.handle },
        wa_id: phone,
        user_id: userId,
      },
    ];
    const fields = {
      id: message.externalMessageId,
      timestamp: String(Math.floor(Date.parse(message.sentAt) / 1000)),
      ...createContent(item),
    };
    const items =
      message.sender === 'customer'
        ? { messages: [{ ...fields, from: phone, from_user_id: userId }] }
        : { message_echoes: [{ ...fields, to: phone, to_user_id: userId }] };
    return createWhatsAppPayload(account.id, { contacts, ...items });
  },
};
