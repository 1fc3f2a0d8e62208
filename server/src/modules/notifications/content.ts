import { and, desc, eq, sql } from 'drizzle-orm';
import type { PushMessage } from '../../adapters/push/push-gateway.ts';
import type { Database } from '../../db/database.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { channels } from '../../db/schema/channels.ts';
import { chats } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import { messages } from '../../db/schema/messages.ts';
import type { InterfaceLanguage } from '../../i18n/languages.ts';
import type { Recipient } from './recipients.ts';
import type { MemberNotification } from './notification.ts';
import {
  CHANNEL_ERROR_TEXT,
  CHAT_EVENT_TEXTS,
  createChannelErrorTitle,
  VISIT_CHANGE_TEXTS,
} from './texts.ts';

const MAX_PREVIEW_LENGTH = 200;

type ChatNotification = Exclude<MemberNotification, { event: 'channel_error' }>;
type VisitNotification = Extract<MemberNotification, { event: 'visit_change' }>;

/** Writes a notification in the recipient's language and according to her preview setting. */
type ContentRenderer = (recipient: Recipient) => Omit<PushMessage, 'token' | 'platform'>;

function describeVisitChange(
  { change, serviceName, startsAt }: VisitNotification,
  language: InterfaceLanguage,
  timeZone: string,
): string {
  const time = new Date(startsAt).toLocaleString(language, {
    timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return `${VISIT_CHANGE_TEXTS[change][language]}: ${serviceName}, ${time}`;
}

async function loadChatRenderer(
  database: Database,
  notification: ChatNotification,
): Promise<ContentRenderer | undefined> {
  const { chatId } = notification;
  const lastCustomerText = database
    .select({ text: sql`left(${messages.body}, ${MAX_PREVIEW_LENGTH})` })
    .from(messages)
    .where(and(eq(messages.chatId, chatId), eq(messages.sender, 'customer')))
    .orderBy(desc(messages.sequence))
    .limit(1);
  const [chat] = await database
    .select({
      customerName: customers.name,
      timezone: businesses.timezone,
      preview: sql<string | null>`${lastCustomerText}`,
    })
    .from(chats)
    .innerJoin(customers, eq(customers.id, chats.customerId))
    .innerJoin(businesses, eq(businesses.id, chats.businessId))
    .where(and(eq(chats.id, chatId), eq(chats.isHidden, false)));
  if (!chat) return undefined;

  const heading = { title: chat.customerName, target: { screen: 'chat', chatId } } as const;
  return ({ language, preferences }) => {
    if (notification.event === 'visit_change') {
      return {
        ...heading,
        body: describeVisitChange(notification, language, chat.timezone),
        collapseKey: `visit:${chatId}:${Date.parse(notification.startsAt)}`,
      };
    }
    const eventText = CHAT_EVENT_TEXTS[notification.event][language];
    const body =
      preferences.messagePreviews && chat.preview ? `${eventText}\n${chat.preview}` : eventText;
    return { ...heading, body, collapseKey: `chat:${chatId}` };
  };
}

async function loadChannelErrorRenderer(
  database: Database,
  channelId: string,
): Promise<ContentRenderer | undefined> {
  const [channel] = await database
    .select({ accountName: channels.accountName })
    .from(channels)
    .where(eq(channels.id, channelId));
  if (!channel) return undefined;

  return ({ language }) => ({
    title: createChannelErrorTitle(channel.accountName)[language],
    body: CHANNEL_ERROR_TEXT[language],
    target: { screen: 'integrations' },
    collapseKey: `channel:${channelId}`,
  });
}

/** Returns undefined if the chat or channel was hidden or deleted after the event. */
export function loadContentRenderer(
  database: Database,
  notification: MemberNotification,
): Promise<ContentRenderer | undefined> {
  return notification.event === 'channel_error'
    ? loadChannelErrorRenderer(database, notification.channelId)
    : loadChatRenderer(database, notification);
}
