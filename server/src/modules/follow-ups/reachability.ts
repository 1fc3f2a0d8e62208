import { addHours } from 'date-fns';
import { and, eq, not, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/queries.ts';
import { channels } from '../../db/schema/channels.ts';
import { chats, type Chat } from '../../db/schema/chats.ts';
import type {
  FollowUpReason,
  FollowUpRule,
  FollowUpTemplate,
  RuleText,
} from '../../db/schema/follow-ups.ts';
import type { Dependencies } from '../../dependencies.ts';
import { selectReplyLanguage, type LanguagePolicy } from '../../i18n/languages.ts';
import { getPlatformTemplateName } from './platform-templates.ts';

export interface CustomerChat extends Pick<
  Chat,
  'id' | 'customerId' | 'channelId' | 'lastCustomerMessageAt'
> {
  isConnected: boolean;
  messagingWindowHours: number | null;
}

/** The text for a customer, then the fallbacks whose template may be approved instead. */
export type TextChoices = [RuleText, ...RuleText[]];

export interface SendTarget {
  chatId: string;
  text: RuleText;
  /** Set if the messaging window is closed. */
  platformTemplate: FollowUpTemplate | null;
}

const getCustomerChatsQuery = definePreparedQuery((database) =>
  database
    .select({
      chat: {
        id: chats.id,
        customerId: chats.customerId,
        channelId: chats.channelId,
        lastCustomerMessageAt: chats.lastCustomerMessageAt,
      },
      channel: { kind: channels.kind, status: channels.status },
    })
    .from(chats)
    .innerJoin(channels, eq(channels.id, chats.channelId))
    .where(
      and(sql`${chats.customerId} = any(${sql.placeholder('customerIds')})`, not(chats.isHidden)),
    )
    .orderBy(sql`${chats.lastCustomerMessageAt} desc nulls last`)
    .prepare('list_customer_chats_with_channel'),
);

/** The chat in which a customer wrote last comes first. */
export async function listCustomerChats(
  { database, messengers }: Pick<Dependencies, 'database' | 'messengers'>,
  customerIds: string[],
): Promise<CustomerChat[]> {
  const rows = await getCustomerChatsQuery(database).execute({ customerIds });

  return rows.map(({ chat, channel }) => ({
    ...chat,
    isConnected: channel.status === 'connected',
    messagingWindowHours: messengers[channel.kind].capabilities.messagingWindowHours,
  }));
}

export function isWindowOpen(
  { messagingWindowHours, lastCustomerMessageAt }: CustomerChat,
  instant: Date,
): boolean {
  if (messagingWindowHours === null) return true;
  return (
    lastCustomerMessageAt !== null &&
    instant < addHours(lastCustomerMessageAt, messagingWindowHours)
  );
}

export function selectTexts(
  rule: FollowUpRule,
  customerLanguage: string | null,
  policy: LanguagePolicy,
): TextChoices {
  const language = selectReplyLanguage(customerLanguage, policy);
  const translation = rule.translations.find((text) => text.language === language);
  const defaultText = { language: policy.defaultLanguage, template: rule.template };
  return translation ? [translation, defaultText] : [defaultText];
}

/** Prefers a chat whose window is open at sendAt, then one with an approved template. */
export function findSendTarget(
  customerChats: CustomerChat[],
  texts: TextChoices,
  storedTemplates: FollowUpTemplate[],
  sendAt: Date,
): SendTarget | undefined {
  const connectedChats = customerChats.filter((chat) => chat.isConnected);
  const openChat = connectedChats.find((chat) => isWindowOpen(chat, sendAt));
  if (openChat) return { chatId: openChat.id, text: texts[0], platformTemplate: null };

  for (const chat of connectedChats) {
    const approvedTemplates = storedTemplates.filter(
      ({ channelId, status }) => channelId === chat.channelId && status === 'approved',
    );
    for (const text of texts) {
      const platformTemplate = approvedTemplates.find(
        ({ name }) => name === getPlatformTemplateName(text.template),
      );
      if (platformTemplate) return { chatId: chat.id, text, platformTemplate };
    }
  }
  return undefined;
}

/** Explains why findSendTarget found nothing among customerChats. */
export function getUnreachableReason(customerChats: CustomerChat[]): FollowUpReason {
  if (customerChats.length === 0) return 'no_chat';
  return customerChats.some((chat) => chat.isConnected) ? 'window_closed' : 'channel_error';
}
