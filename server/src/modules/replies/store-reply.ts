import { and, eq, exists, gt, isNull, not, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { assistantConfigs } from '../../db/schema/assistant.ts';
import { chats } from '../../db/schema/chats.ts';
import { followUpRules } from '../../db/schema/follow-ups.ts';
import { messages, type MessageSources } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isLeaseHeld, type Lease } from './lease.ts';

export interface Reply {
  text: string;
  sources: MessageSources;
  visitId: string | null;
  /** The `sequence` of the newest customer message that the reply answers. */
  answeredSequence: number;
  /** If false, a message that arrived during drafting discards the reply. */
  ignoresNewerMessages: boolean;
}

export interface StoredReply {
  id: string;
  replyDurationMs: number;
  /** The customer wrote again while this reply was drafted. */
  isAnotherReplyOwed: boolean;
  /** Spares the caller a query for a business that has none. */
  hasNoReplyRule: boolean;
}

/** A pause, a handoff and a staff reply each revoke the lease, so holding it rules them out. */
function isDraftValid(
  database: Database,
  chatId: string | Placeholder,
  token: string | Placeholder,
): SQL | undefined {
  const enabledAssistant = database
    .select({ businessId: assistantConfigs.businessId })
    .from(assistantConfigs)
    .where(and(eq(assistantConfigs.businessId, chats.businessId), assistantConfigs.isEnabled));
  return and(
    isLeaseHeld(chatId, token),
    gt(chats.replyDeadline, sql`now()`),
    not(chats.isHidden),
    exists(enabledAssistant),
  );
}

export const hasNoNewerMessage = isNull(chats.nextReplyDeadline);

/** True if nothing has happened since the lease was claimed that would discard its draft. */
export async function isDraftCurrent(database: Database, { chat, token }: Lease): Promise<boolean> {
  return (
    (await database.$count(chats, and(isDraftValid(database, chat.id, token), hasNoNewerMessage))) >
    0
  );
}

const getStoreReplyQuery = definePreparedQuery((database) => {
  const { placeholder } = sql;
  const lockedChat = database.$with('locked_chat').as(
    database
      .select({ id: chats.id, businessId: chats.businessId, replyDeadline: chats.replyDeadline })
      .from(chats)
      .where(
        and(
          isDraftValid(database, placeholder('chatId'), placeholder('token')),
          or(hasNoNewerMessage, sql`${placeholder('ignoresNewerMessages')}`),
        ),
      )
      .for('no key update'),
  );
  // Drizzle's insert-from-select requires every column of the table.
  const reply = database.$with('reply', {
    id: messages.id,
    chatId: messages.chatId,
    replyDurationMs: messages.replyDurationMs,
  }).as(sql`
    insert into ${messages} (business_id, chat_id, sender, status, body, sources, visit_id, created_at, send_deadline, reply_duration_ms)
    select business_id, id, 'ai', 'pending', ${placeholder('text')}, ${placeholder('sources')},
      ${placeholder('visitId')}, ${placeholder('now')}, reply_deadline,
      ${placeholder('replyDeadlineMs')} - extract(epoch from reply_deadline - now()) * 1000
    from ${lockedChat}
    returning id, chat_id, reply_duration_ms`);
  const noReplyRules = database
    .select({ id: followUpRules.id })
    .from(followUpRules)
    .where(
      and(eq(followUpRules.businessId, chats.businessId), eq(followUpRules.trigger, 'no_reply')),
    );
  return database
    .with(lockedChat, reply)
    .update(chats)
    .set({
      leaseToken: null,
      leaseUntil: null,
      replyDeadline: chats.nextReplyDeadline,
      answeredSequence: sql`${placeholder('answeredSequence')}`,
      lastMessageAt: sql`${placeholder('now')}`,
    })
    .from(reply)
    .where(eq(chats.id, reply.chatId))
    .returning({
      id: reply.id,
      replyDurationMs: sql<number>`${reply.replyDurationMs}`,
      isAnotherReplyOwed: sql<boolean>`${chats.replyDeadline} is not null`,
      hasNoReplyRule: exists(noReplyRules).mapWith(Boolean),
    })
    .prepare('store_reply');
});

/**
 * In one statement: checks eligibility again, stores the reply as pending, moves the deadline
 * from the chat to the reply and releases the lease. Returns undefined if the draft is discarded.
 */
export async function storeReply(
  { database, clock, settings }: Pick<Dependencies, 'database' | 'clock' | 'settings'>,
  { chat, token }: Lease,
  reply: Reply,
): Promise<StoredReply | undefined> {
  const [storedReply] = await getStoreReplyQuery(database).execute({
    ...reply,
    chatId: chat.id,
    token,
    now: clock.now(),
    replyDeadlineMs: settings.timing.replyDeadlineMs,
  });
  return storedReply;
}
