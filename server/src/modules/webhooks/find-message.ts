import { and, arrayContains, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import {
  ATTACHMENT_ID_SEPARATOR,
  type ExternalMessageKey,
  type SentMessageKey,
} from '../../adapters/messengers/channel-adapter.ts';
import type { Database } from '../../db/database.ts';
import { chats } from '../../db/schema/chats.ts';
import { messages, type Message } from '../../db/schema/messages.ts';

/** A webhook can only reach the messages of its own channel. */
function selectChannelMessages(
  database: Database,
  channelId: string,
  ...conditions: (SQL | undefined)[]
): Promise<Message[]> {
  return database
    .select(getTableColumns(messages))
    .from(messages)
    .innerJoin(chats, eq(chats.id, messages.chatId))
    .where(and(eq(chats.channelId, channelId), ...conditions));
}

export async function findChannelMessage(
  database: Database,
  channelId: string,
  key: SentMessageKey,
): Promise<Message | undefined> {
  const hasExternalId = or(
    eq(messages.externalMessageId, key.externalMessageId),
    arrayContains(messages.externalPartIds, [key.externalMessageId]),
  );
  const hasKey =
    'messageId' in key
      ? eq(messages.id, key.messageId)
      : and(eq(chats.externalChatId, key.externalChatId), hasExternalId);
  const [message] = await selectChannelMessages(database, channelId, hasKey);
  return message;
}

/** Returns the rows of one platform message, which has a row for each of its files. */
export function findMessageWithAttachments(
  database: Database,
  channelId: string,
  { externalChatId, externalMessageId }: ExternalMessageKey,
): Promise<Message[]> {
  const isAttachment = sql`starts_with(${messages.externalMessageId}, ${externalMessageId + ATTACHMENT_ID_SEPARATOR})`;
  return selectChannelMessages(
    database,
    channelId,
    eq(chats.externalChatId, externalChatId),
    or(eq(messages.externalMessageId, externalMessageId), isAttachment),
  );
}
