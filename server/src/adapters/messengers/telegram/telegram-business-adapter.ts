import { CredentialsError, type ChannelState, type WebhookEvent } from '../channel-adapter.ts';
import { createRandomSecret, getCredential, isRefusal, isSameSecret } from '../credentials.ts';
import { MessengerError, type ChannelConnection } from '../messenger.ts';
import { callTelegram, ignoredResultSchema } from './telegram-api.ts';
import {
  createTelegramClient,
  TELEGRAM_FILE_LIMITS,
  type TelegramAdapter,
  type TelegramSettings,
} from './telegram-client.ts';
import {
  businessConnectionSchema,
  getFullName,
  parseUpdate,
  toEditEvent,
  toInboundMessage,
  type BusinessConnection,
  type TelegramMessage,
  type TelegramUpdate,
} from './telegram-updates.ts';

/** Telegram sends the account's login codes from this chat. */
const SERVICE_CHAT_ID = '777000';

/** Opening the verification link sends "/start <code>" from the owner's own Telegram account. */
function readVerification(
  { credentials }: ChannelConnection,
  message: TelegramMessage,
): WebhookEvent[] {
  const { verificationCode, ...otherCredentials } = credentials;
  if (!verificationCode || !isSameSecret(message.text, `/start ${verificationCode}`)) return [];
  return [
    {
      type: 'state_change',
      state: {
        status: 'connecting',
        credentials: { ...otherCredentials, ownerUserId: message.chat.id },
      },
    },
  ];
}

function readBusinessMessage(
  botId: string,
  telegramMessage: TelegramMessage,
  now: Date,
): WebhookEvent[] {
  const {
    from,
    chat,
    sender_business_bot: senderBot,
    is_from_offline: isAutomatic,
  } = telegramMessage;
  const isFromBotChat = from?.id === chat.id && from.is_bot === true;
  if (senderBot?.id === botId || isFromBotChat || chat.id === SERVICE_CHAT_ID) return [];
  const message = toInboundMessage(telegramMessage, now);
  if (!from || from.id === chat.id) return [{ type: 'message', message }];
  return [{ type: 'echo', message, author: senderBot || isAutomatic ? 'automation' : 'person' }];
}

function readChatUpdate(botId: string, update: TelegramUpdate, now: Date): WebhookEvent[] {
  if (update.business_message) return readBusinessMessage(botId, update.business_message, now);
  if (update.edited_business_message) return [toEditEvent(update.edited_business_message)];
  const deletion = update.deleted_business_messages;
  return (
    deletion?.message_ids.map((externalMessageId) => ({
      type: 'unsend',
      key: { externalChatId: deletion.chat.id, externalMessageId },
    })) ?? []
  );
}

/**
 * Customers write to the owner's own account, to which the owner has attached a bot. Any Telegram
 * user can attach any bot, so only the business connection of the verified `ownerUserId` counts.
 */
export function createTelegramBusinessAdapter(settings: TelegramSettings): TelegramAdapter {
  const client = createTelegramClient(settings, [
    'message',
    'business_connection',
    'business_message',
    'edited_business_message',
    'deleted_business_messages',
  ]);

  function toChannelState(
    { credentials }: ChannelConnection,
    { id, user, rights, is_enabled: isEnabled }: BusinessConnection,
  ): ChannelState {
    const details = {
      credentials: { ...credentials, businessConnectionId: id },
      supportsDelete:
        rights?.can_delete_sent_messages === true || rights?.can_delete_all_messages === true,
      accountName: user.username ? `@${user.username}` : getFullName(user),
      shareUrl: user.username ? `${settings.linkUrl}/${user.username}` : null,
    };
    if (!isEnabled) return { ...details, status: 'error', errorCode: 'account_detached' };
    if (!rights?.can_reply) return { ...details, status: 'error', errorCode: 'permission_missing' };
    return { ...details, status: 'connected' };
  }

  function fetchBusinessConnection(
    connection: ChannelConnection,
    id: string,
  ): Promise<BusinessConnection> {
    return callTelegram(
      client.getBot(connection),
      'getBusinessConnection',
      { business_connection_id: id },
      businessConnectionSchema,
    );
  }

  async function fetchChannelState(connection: ChannelConnection): Promise<ChannelState> {
    const { businessConnectionId } = connection.credentials;
    if (!businessConnectionId) return { status: 'connecting' };
    try {
      const businessConnection = await fetchBusinessConnection(connection, businessConnectionId);
      return toChannelState(connection, businessConnection);
    } catch (error) {
      const isDetached =
        error instanceof MessengerError && error.channelErrorCode === 'account_detached';
      if (!isDetached) throw error;
      return { status: 'error', errorCode: 'account_detached' };
    }
  }

  function readBusinessConnection(
    connection: ChannelConnection,
    businessConnection: BusinessConnection,
  ): WebhookEvent[] {
    if (businessConnection.user.id !== connection.credentials.ownerUserId) return [];
    return [{ type: 'state_change', state: toChannelState(connection, businessConnection) }];
  }

  /** Connection updates have their own queue at Telegram, so a message can arrive first. */
  async function readUnknownConnection(
    connection: ChannelConnection,
    id: string,
  ): Promise<WebhookEvent[]> {
    if (!connection.credentials.ownerUserId) return [];
    try {
      return readBusinessConnection(connection, await fetchBusinessConnection(connection, id));
    } catch (error) {
      if (isRefusal(error)) return [];
      throw error;
    }
  }

  return {
    ...client.commonMethods,
    platform: 'telegram',
    capabilities: {
      deleteWindowHours: 48,
      messagingWindowHours: 24,
      staffMessagingWindowHours: 24,
      supportsTemplates: false,
      fileLimits: TELEGRAM_FILE_LIMITS,
    },

    async identifyAccount(pastedText) {
      const { account, canConnectToBusiness } = await client.identifyBot(pastedText);
      if (!canConnectToBusiness) throw new CredentialsError('business_mode_disabled');
      return { ...account, shareUrl: null };
    },

    async activate(connection) {
      await client.registerWebhook(connection);
      if (connection.credentials.businessConnectionId) return fetchChannelState(connection);
      return {
        status: 'connecting',
        credentials: { ...connection.credentials, verificationCode: createRandomSecret() },
      };
    },

    getSetup(connection) {
      const botUsername = getCredential(connection, 'botUsername');
      const { verificationCode } = connection.credentials;
      return {
        botUsername,
        verificationUrl: verificationCode
          ? `${settings.linkUrl}/${botUsername}?start=${verificationCode}`
          : null,
      };
    },

    async checkHealth(connection) {
      await client.repairWebhook(connection);
      return fetchChannelState(connection);
    },

    async readWebhook(connection, payload, now) {
      const update = parseUpdate(payload);
      if (update.message) return readVerification(connection, update.message);
      if (update.business_connection) {
        return readBusinessConnection(connection, update.business_connection);
      }

      const connectionId = (
        update.business_message ??
        update.edited_business_message ??
        update.deleted_business_messages
      )?.business_connection_id;
      if (!connectionId) return [];
      const chatEvents = readChatUpdate(connection.externalAccountId, update, now);
      if (connectionId === connection.credentials.businessConnectionId) return chatEvents;
      const connectionEvents = await readUnknownConnection(connection, connectionId);
      return connectionEvents.length > 0 ? [...connectionEvents, ...chatEvents] : [];
    },

    async deleteMessage(connection, { externalMessageIds }) {
      const parameters = {
        business_connection_id: getCredential(connection, 'businessConnectionId'),
        message_ids: externalMessageIds.map(Number),
      };
      await callTelegram(
        client.getBot(connection),
        'deleteBusinessMessages',
        parameters,
        ignoredResultSchema,
      );
    },
  };
}
