import {
  SAMPLE_CONTACT,
  SAMPLE_LOCATION,
  postWebhook,
  type FakeWebhookFormat,
  type FakeWebhookMessage,
} from './platform.ts';
import type { FakeAccount, FakeBusinessConnection } from './store.ts';

export const FAKE_TELEGRAM_OWNER: FakeBusinessConnection['user'] = {
  id: 5_550_100_200,
  is_bot: false,
  first_name: 'Nora',
  username: 'nora_juniper',
};

function getBusinessConnectionId(account: FakeAccount, userId: number): string {
  return `connection-${account.id}-${userId}`;
}

function createContent({ message, kind, fileId }: FakeWebhookMessage): object {
  const file = {
    file_id: fileId,
    file_unique_id: fileId,
    file_name: message.file?.name,
    mime_type: message.file?.mimeType,
  };
  const caption = message.text || undefined;
  switch (kind) {
    case 'text':
      return { text: message.text };
    case 'image':
      return {
        photo: [{ file_id: fileId, file_unique_id: fileId, width: 1280, height: 960 }],
        caption,
      };
    case 'document':
    case 'audio':
    case 'voice':
    case 'video':
      return { [kind]: file, caption };
    case 'sticker':
      return { sticker: { ...file, emoji: '👍' } };
    case 'location':
      return { location: SAMPLE_LOCATION };
    case 'contact':
      return { contact: { first_name: SAMPLE_CONTACT.name, phone_number: SAMPLE_CONTACT.phone } };
    case 'story_mention':
    case 'unsupported':
      return { dice: { emoji: '🎲', value: 4 } };
  }
}

function createMessage(item: FakeWebhookMessage): object {
  const { message, customer } = item;
  const user = { id: Number(customer.id), first_name: customer.name, username: customer.handle };
  return {
    message_id: Number(message.externalMessageId),
    date: Math.floor(Date.parse(message.sentAt) / 1000),
    chat: { ...user, type: 'private' },
    from:
      message.sender === 'customer'
        ? { ...user, is_bot: false, language_code: customer.language }
        : FAKE_TELEGRAM_OWNER,
    ...createContent(item),
  };
}

export const telegramBotFormat: FakeWebhookFormat = {
  createMessagePayload: (_account, item) => ({
    update_id: Number(item.message.externalMessageId),
    message: createMessage(item),
  }),
  createHeaders: (secret) => ({ 'x-telegram-bot-api-secret-token': secret }),
};

export const telegramBusinessFormat: FakeWebhookFormat = {
  ...telegramBotFormat,
  createMessagePayload: (account, item) => ({
    update_id: Number(item.message.externalMessageId),
    business_message: {
      ...createMessage(item),
      business_connection_id: getBusinessConnectionId(account, FAKE_TELEGRAM_OWNER.id),
    },
  }),
};

/** What Telegram sends when `user` opens the bot's link with a `start` parameter and taps Start. */
export async function openBotLink(
  account: FakeAccount,
  startParameter: string,
  user = FAKE_TELEGRAM_OWNER,
): Promise<void> {
  const message = {
    message_id: 1,
    chat: { ...user, type: 'private' },
    from: user,
    text: `/start ${startParameter}`,
  };
  await postWebhook(account, telegramBotFormat, { update_id: 1, message });
}

/** What Telegram sends when a user adds the bot to their account, or changes or removes it. */
export async function attachBot(
  account: FakeAccount,
  overrides: Partial<Omit<FakeBusinessConnection, 'id'>> & { isReported?: boolean } = {},
): Promise<string> {
  const { user = FAKE_TELEGRAM_OWNER, isReported = true, ...changes } = overrides;
  const id = getBusinessConnectionId(account, user.id);
  const connection = {
    id,
    user,
    is_enabled: true,
    rights: { can_reply: true, can_delete_sent_messages: true },
    ...changes,
  };
  account.businessConnections = [
    ...account.businessConnections.filter((other) => other.id !== id),
    connection,
  ];
  if (isReported) {
    await postWebhook(account, telegramBotFormat, {
      update_id: 2,
      business_connection: connection,
    });
  }
  return id;
}
