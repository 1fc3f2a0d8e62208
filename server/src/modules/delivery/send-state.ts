import { and, eq, exists, gt, isNull, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import type { SentMessage } from '../../adapters/messengers/messenger.ts';
import type { Database } from '../../db/database.ts';
import { addToDatabaseTime, definePreparedQuery } from '../../db/queries.ts';
import { channels, secrets, type Channel } from '../../db/schema/channels.ts';
import { chats } from '../../db/schema/chats.ts';
import { messages, type Message, type SendFailureCode } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishMessageEvent, type MessageReference } from './message-events.ts';

export interface ClaimedMessage
  extends
    MessageReference,
    Pick<Message, 'sender' | 'body' | 'fileId' | 'template' | 'sendAttemptCount'> {
  externalChatId: string;
  channel: Pick<Channel, 'id' | 'kind' | 'externalAccountId'>;
  /** Null if the channel is disconnected. */
  ciphertext: string | null;
}

/** The columns of a ClaimedMessage that come from its chat, channel and secret. */
export const recipientColumns = {
  externalChatId: chats.externalChatId,
  channel: { id: channels.id, kind: channels.kind, externalAccountId: channels.externalAccountId },
  ciphertext: secrets.ciphertext,
};

const otherMessages = alias(messages, 'other_messages');

/** A literal, because a prepared statement's generic plan cannot match a parameter to a partial index. */
function isPending(table: { status: PgColumn }): SQL {
  return sql`${table.status} = 'pending'`;
}

export function hasPendingMessage(database: Database, chatId: PgColumn, condition?: SQL): SQL {
  return exists(
    database
      .select({ id: otherMessages.id })
      .from(otherMessages)
      .where(and(eq(otherMessages.chatId, chatId), isPending(otherMessages), condition)),
  );
}

export const isReadyToSend = and(
  isPending(messages),
  isNull(messages.sendStartedAt),
  or(isNull(messages.retryAt), lte(messages.retryAt, sql`now()`)),
  or(isNull(messages.sendDeadline), gt(messages.sendDeadline, sql`now()`)),
);

const getClaimQuery = definePreparedQuery((database) => {
  const oldestPendingId = database
    .select({ id: otherMessages.id })
    .from(otherMessages)
    .where(and(eq(otherMessages.chatId, sql.placeholder('chatId')), isPending(otherMessages)))
    .orderBy(otherMessages.sequence)
    .limit(1);
  return database
    .update(messages)
    .set({ sendStartedAt: sql`now()`, sendAttemptCount: sql`${messages.sendAttemptCount} + 1` })
    .from(chats)
    .innerJoin(channels, eq(channels.id, chats.channelId))
    .leftJoin(secrets, eq(secrets.id, channels.secretId))
    .where(and(eq(messages.id, oldestPendingId), eq(chats.id, messages.chatId), isReadyToSend))
    .returning({
      id: messages.id,
      chatId: messages.chatId,
      businessId: messages.businessId,
      sender: messages.sender,
      body: messages.body,
      fileId: messages.fileId,
      template: messages.template,
      sendAttemptCount: messages.sendAttemptCount,
      ...recipientColumns,
    })
    .prepare('claim_next_message');
});

/** Only a chat's oldest pending message can be claimed, and only once, which keeps sends in order. */
export async function claimNextMessage(
  database: Database,
  chatId: string,
): Promise<ClaimedMessage | undefined> {
  const [message] = await getClaimQuery(database).execute({ chatId });
  return message;
}

const getMarkSentQuery = definePreparedQuery((database) => {
  // A status webhook can arrive before the send returns; its result must not be overwritten.
  const isUnresolved = or(isPending(messages), eq(messages.failureCode, 'unknown_outcome'));
  const hasMorePending = hasPendingMessage(
    database,
    messages.chatId,
    ne(otherMessages.id, messages.id),
  );
  return database
    .update(messages)
    .set({
      status: sql`case when ${isUnresolved} then 'sent' else ${messages.status} end`,
      failureCode: sql`nullif(${messages.failureCode}, 'unknown_outcome')`,
      sendDeadline: null,
      externalMessageId: sql`${sql.placeholder('externalMessageId')}`,
      externalPartIds: sql`${sql.placeholder('externalPartIds')}`,
    })
    .where(eq(messages.id, sql.placeholder('messageId')))
    .returning({ hasMorePending: hasMorePending.mapWith(Boolean) })
    .prepare('mark_message_sent');
});

export async function markMessageSent(
  database: Database,
  messageId: string,
  sentMessage: SentMessage,
): Promise<{ hasMorePending: boolean }> {
  const [result] = await getMarkSentQuery(database).execute({ messageId, ...sentMessage });
  return result ?? { hasMorePending: false };
}

export async function scheduleRetry(
  database: Database,
  messageId: string,
  delayMs: number,
): Promise<void> {
  await database
    .update(messages)
    .set({ sendStartedAt: null, retryAt: addToDatabaseTime(delayMs) })
    .where(and(eq(messages.id, messageId), isPending(messages)));
}

export async function failPendingMessages(
  { database, events, metrics }: Pick<Dependencies, 'database' | 'events' | 'metrics'>,
  condition: SQL | undefined,
  failureCode: SendFailureCode,
): Promise<void> {
  const failedMessages = await database
    .update(messages)
    .set({ status: 'failed', failureCode })
    .where(and(isPending(messages), condition))
    .returning({ id: messages.id, chatId: messages.chatId, businessId: messages.businessId });
  for (const message of failedMessages) {
    metrics.sendFailures.inc({ code: failureCode });
    publishMessageEvent(events, 'message.updated', message);
  }
}
