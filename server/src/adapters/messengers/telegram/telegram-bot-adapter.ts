import type { WebhookEvent } from '../channel-adapter.ts';
import { callTelegram, ignoredResultSchema } from './telegram-api.ts';
import {
  createTelegramClient,
  TELEGRAM_FILE_LIMITS,
  type TelegramAdapter,
  type TelegramSettings,
} from './telegram-client.ts';
import { parseUpdate, toEditEvent, toInboundMessage } from './telegram-updates.ts';

function readBotUpdate(payload: unknown, now: Date): WebhookEvent[] {
  const update = parseUpdate(payload);
  if (update.message) return [{ type: 'message', message: toInboundMessage(update.message, now) }];
  return update.edited_message ? [toEditEvent(update.edited_message)] : [];
}

/** Customers write to a bot that the owner created with BotFather. */
export function createTelegramBotAdapter(settings: TelegramSettings): TelegramAdapter {
  const client = createTelegramClient(settings, ['message', 'edited_message']);

  return {
    ...client.commonMethods,
    platform: 'telegram',
    capabilities: {
      deleteWindowHours: 48,
      messagingWindowHours: null,
      staffMessagingWindowHours: null,
      supportsTemplates: false,
      fileLimits: TELEGRAM_FILE_LIMITS,
    },

    async identifyAccount(pastedText) {
      const { account } = await client.identifyBot(pastedText);
      return account;
    },

    async activate(connection) {
      await client.registerWebhook(connection);
      return { status: 'connected' };
    },

    async checkHealth(connection) {
      await client.repairWebhook(connection);
      return { status: 'connected' };
    },

    readWebhook: (_connection, payload, now) => Promise.resolve(readBotUpdate(payload, now)),

    async deleteMessage(connection, { externalChatId, externalMessageIds }) {
      // `deleteMessages` skips a message that it cannot find, and still reports success.
      for (const messageId of externalMessageIds) {
        await callTelegram(
          client.getBot(connection),
          'deleteMessage',
          { chat_id: externalChatId, message_id: Number(messageId) },
          ignoredResultSchema,
        );
      }
    },
  };
}
