import { MessengerError, type ChannelConnection } from '../messenger.ts';
import { callTelegram, ignoredResultSchema } from './telegram-api.ts';
import {
  createTelegramClient,
  TELEGRAM_FILE_LIMITS,
  type TelegramAdapter,
  type TelegramSettings,
} from './telegram-client.ts';
import {
  parseUpdate,
  toButtonPressMessage,
  toEditEvent,
  toInboundMessage,
} from './telegram-updates.ts';

/** Customers write to a bot that the owner created with BotFather. */
export function createTelegramBotAdapter(settings: TelegramSettings): TelegramAdapter {
  const client = createTelegramClient(settings, ['message', 'edited_message', 'callback_query']);

  async function answerCallbackQuery(
    connection: ChannelConnection,
    queryId: string,
  ): Promise<void> {
    try {
      await callTelegram(
        client.getBot(connection),
        'answerCallbackQuery',
        { callback_query_id: queryId },
        ignoredResultSchema,
      );
    } catch (error) {
      // The answer only stops the button's spinner, so its failure must not lose the message.
      if (!(error instanceof MessengerError)) throw error;
    }
  }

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

    async readWebhook(connection, payload, now) {
      const update = parseUpdate(payload);
      if (update.edited_message) return [toEditEvent(update.edited_message)];
      const buttonPress = update.callback_query;
      if (buttonPress) await answerCallbackQuery(connection, buttonPress.id);
      const message = buttonPress ? toButtonPressMessage(buttonPress) : update.message;
      return message ? [{ type: 'message', message: toInboundMessage(message, now) }] : [];
    },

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
