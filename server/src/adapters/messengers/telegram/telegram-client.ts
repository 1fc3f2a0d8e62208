import { z } from 'zod';
import { CredentialsError, type ChannelAccount, type ChannelAdapter } from '../channel-adapter.ts';
import {
  checkCredential,
  createRandomSecret,
  getCredential,
  isSameSecret,
} from '../credentials.ts';
import { sendInParts } from '../message-parts.ts';
import {
  MessengerError,
  type ChannelConnection,
  type FileLimit,
  type OutboundFile,
} from '../messenger.ts';
import { idSchema } from '../payload.ts';
import { requestFile, toDownloadedMedia } from '../platform-request.ts';
import { getWebhookUrl, isForeignWebhook } from '../webhook-url.ts';
import {
  callTelegram,
  ignoredResultSchema,
  uploadToTelegram,
  type TelegramBot,
} from './telegram-api.ts';
import type { TelegramUpdate } from './telegram-updates.ts';

const BOT_TOKEN_PATTERN = /\d{5,16}:[\w-]{30,64}/;
const MAX_PHOTO_SIZE_BYTES = 10_000_000;

export const TELEGRAM_FILE_LIMITS: FileLimit[] = [
  { mimeTypes: null, maxSizeBytes: 50 * 1024 * 1024 },
];

const botSchema = z.object({
  id: idSchema,
  username: z.string(),
  can_connect_to_business: z.boolean().default(false),
});
const sentMessageIdSchema = z
  .object({ message_id: idSchema })
  .transform((message) => message.message_id);
const fileSchema = z.object({ file_path: z.string() });
const profilePhotosSchema = z.object({
  photos: z.array(z.array(z.object({ file_id: z.string() }))),
});
const webhookInfoSchema = z.object({ url: z.string() }).catch({ url: '' });

export interface TelegramSettings {
  publicUrl: string;
  apiUrl: string;
  /** The origin of links that open Telegram. */
  linkUrl: string;
}

export interface TelegramAdapter extends ChannelAdapter {
  /** `pastedText` is the token, or BotFather's whole message that contains it. */
  identifyAccount(pastedText: string): Promise<ChannelAccount>;
}

/** The part of the Bot API that works alike for a bot's own chats and for business chats. */
interface TelegramClient {
  commonMethods: Pick<
    ChannelAdapter,
    'sendMessage' | 'showTyping' | 'downloadMedia' | 'fetchProfile' | 'deactivate' | 'verifyWebhook'
  >;
  getBot(connection: ChannelConnection): TelegramBot;
  identifyBot(
    pastedText: string,
  ): Promise<{ account: ChannelAccount; canConnectToBusiness: boolean }>;
  registerWebhook(connection: ChannelConnection): Promise<void>;
  repairWebhook(connection: ChannelConnection): Promise<void>;
}

function getChatFields(
  { credentials }: ChannelConnection,
  externalChatId: string,
): { chat_id: string } & Record<string, string> {
  const { businessConnectionId } = credentials;
  return {
    chat_id: externalChatId,
    ...(businessConnectionId && { business_connection_id: businessConnectionId }),
  };
}

function selectUploadMethod({ mimeType, content }: OutboundFile): {
  method: 'sendPhoto' | 'sendAudio' | 'sendDocument';
  fileField: string;
} {
  if (['image/jpeg', 'image/png'].includes(mimeType) && content.length <= MAX_PHOTO_SIZE_BYTES) {
    return { method: 'sendPhoto', fileField: 'photo' };
  }
  if (['audio/mpeg', 'audio/mp4', 'audio/x-m4a'].includes(mimeType)) {
    return { method: 'sendAudio', fileField: 'audio' };
  }
  return { method: 'sendDocument', fileField: 'document' };
}

export function createTelegramClient(
  { publicUrl, apiUrl, linkUrl }: TelegramSettings,
  allowedUpdates: (keyof TelegramUpdate)[],
): TelegramClient {
  const getBot = (connection: ChannelConnection): TelegramBot => ({
    apiUrl,
    botToken: getCredential(connection, 'botToken'),
  });

  async function fetchWebhookUrl(connection: ChannelConnection): Promise<string> {
    const bot = getBot(connection);
    const { url } = await callTelegram(bot, 'getWebhookInfo', undefined, webhookInfoSchema);
    return url;
  }

  async function registerWebhook(connection: ChannelConnection): Promise<void> {
    const webhook = {
      url: getWebhookUrl(publicUrl, 'telegram', connection),
      secret_token: getCredential(connection, 'webhookSecret'),
      allowed_updates: allowedUpdates,
    };
    await callTelegram(getBot(connection), 'setWebhook', webhook, ignoredResultSchema);
  }

  return {
    getBot,
    registerWebhook,

    async identifyBot(pastedText) {
      const botToken = BOT_TOKEN_PATTERN.exec(pastedText)?.[0];
      if (!botToken) throw new CredentialsError('invalid_token');
      const bot = await checkCredential(
        callTelegram({ apiUrl, botToken }, 'getMe', undefined, botSchema),
        'invalid_token',
      );
      const credentials = {
        botToken,
        botUsername: bot.username,
        webhookSecret: createRandomSecret(),
      };
      return {
        account: {
          externalAccountId: bot.id,
          accountName: `@${bot.username}`,
          shareUrl: `${linkUrl}/${bot.username}`,
          credentials,
        },
        canConnectToBusiness: bot.can_connect_to_business,
      };
    },

    async repairWebhook(connection) {
      const url = await fetchWebhookUrl(connection);
      if (url === getWebhookUrl(publicUrl, 'telegram', connection)) return;
      if (isForeignWebhook(url, connection)) {
        throw new MessengerError(
          'channel_error',
          `webhook of channelId ${connection.channelId} points to another service`,
          { channelErrorCode: 'webhook_replaced' },
        );
      }
      await registerWebhook(connection);
    },

    commonMethods: {
      sendMessage(connection, message) {
        const bot = getBot(connection);
        const chatFields = getChatFields(connection, message.externalChatId);
        return sendInParts(message, {
          textLimit: { maxSize: 4096, unit: 'characters' },
          maxCaptionLength: 1024,
          sendText: (text) =>
            callTelegram(bot, 'sendMessage', { ...chatFields, text }, sentMessageIdSchema),
          sendFile: (file, caption) =>
            uploadToTelegram(
              bot,
              { ...selectUploadMethod(file), fields: { ...chatFields, caption }, file },
              sentMessageIdSchema,
            ),
        });
      },

      async showTyping(connection, { externalChatId }) {
        await callTelegram(
          getBot(connection),
          'sendChatAction',
          { ...getChatFields(connection, externalChatId), action: 'typing' },
          ignoredResultSchema,
        );
      },

      async downloadMedia(connection, media) {
        const bot = getBot(connection);
        const file = await callTelegram(bot, 'getFile', { file_id: media.id }, fileSchema);
        return toDownloadedMedia(
          await requestFile(`${apiUrl}/file/bot${bot.botToken}/${file.file_path}`),
          media.mimeType,
        );
      },

      // The name and the handle arrive with every message.
      async fetchProfile(connection, externalChatId) {
        const { photos } = await callTelegram(
          getBot(connection),
          'getUserProfilePhotos',
          { user_id: Number(externalChatId), limit: 1 },
          profilePhotosSchema,
        );
        const smallestPhoto = photos[0]?.[0];
        return {
          name: null,
          handle: null,
          photo: smallestPhoto
            ? { id: smallestPhoto.file_id, fileName: null, mimeType: 'image/jpeg' }
            : null,
        };
      },

      async deactivate(connection) {
        if (isForeignWebhook(await fetchWebhookUrl(connection), connection)) return;
        await callTelegram(
          getBot(connection),
          'deleteWebhook',
          { drop_pending_updates: true },
          ignoredResultSchema,
        );
      },

      verifyWebhook: (connection, { headers }) =>
        isSameSecret(
          headers['x-telegram-bot-api-secret-token'],
          getCredential(connection, 'webhookSecret'),
        ),
    },
  };
}
