import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { InboundMessage } from '../../adapters/messengers/messenger.ts';
import type { Database } from '../../db/database.ts';
import { addToDatabaseTime, definePreparedQuery } from '../../db/queries.ts';
import { chats } from '../../db/schema/chats.ts';
import { messages } from '../../db/schema/messages.ts';
import type { MessageReference } from '../delivery/message-events.ts';
import { buildNoReplyCancellation } from '../follow-ups/no-reply-jobs.ts';

/** Keeps an earlier deadline. A null replyDeadlineMs leaves the column as it is. */
function startDeadline(column: PgColumn): SQL {
  return sql`coalesce(${column}, ${addToDatabaseTime(sql.placeholder('replyDeadlineMs'))})`;
}

const getStoreQuery = definePreparedQuery((database) => {
  const { placeholder } = sql;
  const lockedChat = database.$with('locked_chat').as(
    database
      .select({ id: chats.id, businessId: chats.businessId })
      .from(chats)
      .where(eq(chats.id, placeholder('chatId')))
      .for('no key update'),
  );
  // Drizzle's insert-from-select requires every column of the table.
  const message = database.$with('message', { id: messages.id, chatId: messages.chatId }).as(sql`
    insert into ${messages} (business_id, chat_id, sender, status, kind, purpose, body, media_status, external_message_id, created_at)
    select business_id, id, 'customer', 'delivered', ${placeholder('kind')}, ${placeholder('purpose')},
      ${placeholder('text')}, ${placeholder('mediaStatus')}, ${placeholder('externalMessageId')},
      ${placeholder('now')}
    from ${lockedChat}
    on conflict (chat_id, external_message_id) do nothing
    returning id, chat_id`);
  const cancelledFollowUps = database
    .$with('cancelled_follow_ups', {})
    .as(buildNoReplyCancellation(database, sql`(select chat_id from ${message})`).getSQL());
  return database
    .with(lockedChat, message, cancelledFollowUps)
    .update(chats)
    .set({
      lastMessageAt: sql`${placeholder('now')}`,
      lastCustomerMessageAt: sql`greatest(${chats.lastCustomerMessageAt}, ${placeholder('sentAt')})`,
      unreadCount: sql`${chats.unreadCount} + 1`,
      replyDeadline: startDeadline(chats.replyDeadline),
      nextReplyDeadline: startDeadline(chats.nextReplyDeadline),
    })
    .from(message)
    .where(eq(chats.id, message.chatId))
    .returning({ id: message.id, chatId: chats.id, businessId: chats.businessId })
    .prepare('store_customer_message');
});

/**
 * In one statement: stores the message, updates its chat and cancels the no-reply follow-ups.
 * Returns undefined for a repeated delivery. replyDeadlineMs is null if the AI will not answer.
 */
export async function storeCustomerMessage(
  database: Database,
  message: InboundMessage,
  context: { chatId: string; now: Date; replyDeadlineMs: number | null },
): Promise<MessageReference | undefined> {
  const [storedMessage] = await getStoreQuery(database).execute({
    ...message,
    ...context,
    purpose: message.isStartCommand ? 'start_command' : null,
    mediaStatus: message.media ? 'downloading' : null,
  });
  return storedMessage;
}
