import { and, eq, exists, gt, isNull, not, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { assistantConfigs } from '../../db/schema/assistant.ts';
import { channels, secrets } from '../../db/schema/channels.ts';
import { chats } from '../../db/schema/chats.ts';
import { followUpRules } from '../../db/schema/follow-ups.ts';
import { messages, type MessageSources } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  hasPendingMessage,
  recipientColumns,
  type ClaimedMessage,
} from '../delivery/send-state.ts';
import { toRowFilter, isLeaseHeld, type Lease } from './lease.ts';

export interface Reply {
  text: string;
  sources: MessageSources;
  visitId: string | null;
  /** The `sequence` of the newest customer message that the reply answers. */
  answeredSequence: number;
  /** If false, a message that arrived during drafting discards the reply. */
  ignoresNewerMessages: boolean;
}

interface StoredReply {
  id: string;
  /** Undefined if the reply may have to wait behind an earlier pending message. */
  claimedMessage: ClaimedMessage | undefined;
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
    toRowFilter(gt(chats.replyDeadline, sql`now()`)),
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

/**
 * For a chat that the statement locks. If it had to wait for a change of the chat, its snapshot
 * may lack a pending message, and the version of the locked row differs from the snapshot's.
 */
function isNextToSend(database: Database): SQL {
  const snapshotVersion = sql`(select snapshot.xmin from ${chats} as snapshot where snapshot.id = ${chats}.id)`;
  return sql`${chats}.xmin = ${snapshotVersion} and not ${hasPendingMessage(database, chats.id)}`;
}

const getStoreReplyQuery = definePreparedQuery((database) => {
  const { placeholder } = sql;
  const lockedChat = database.$with('locked_chat').as(
    database
      .select({
        id: chats.id,
        businessId: chats.businessId,
        replyDeadline: chats.replyDeadline,
        isClaimed: isNextToSend(database).as('is_claimed'),
      })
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
    sendAttemptCount: messages.sendAttemptCount,
    replyDurationMs: messages.replyDurationMs,
  }).as(sql`
    insert into ${messages} (business_id, chat_id, sender, status, body, sources, visit_id, created_at,
      send_started_at, send_attempt_count, send_deadline, reply_duration_ms)
    select business_id, id, 'ai', 'pending', ${placeholder('text')}, ${placeholder('sources')},
      ${placeholder('visitId')}, ${placeholder('now')},
      case when is_claimed then now() end, is_claimed::integer, reply_deadline,
      ${placeholder('replyDeadlineMs')} - extract(epoch from reply_deadline - now()) * 1000
    from ${lockedChat}
    returning id, chat_id, send_attempt_count, reply_duration_ms`);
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
    .innerJoin(channels, sql`true`)
    .leftJoin(secrets, eq(secrets.id, channels.secretId))
    .where(and(eq(chats.id, reply.chatId), eq(channels.id, chats.channelId)))
    .returning({
      id: reply.id,
      sendAttemptCount: reply.sendAttemptCount,
      ...recipientColumns,
      replyDurationMs: sql<number>`${reply.replyDurationMs}`,
      isAnotherReplyOwed: sql<boolean>`${chats.replyDeadline} is not null`,
      hasNoReplyRule: exists(noReplyRules).mapWith(Boolean),
    })
    .prepare('store_reply');
});

/**
 * In one statement: checks eligibility again, stores the reply as pending, claims it for sending,
 * moves the deadline from the chat to the reply and releases the lease. Returns undefined if the
 * draft is discarded.
 */
export async function storeReply(
  { database, clock, settings }: Pick<Dependencies, 'database' | 'clock' | 'settings'>,
  { chat, token }: Lease,
  reply: Reply,
): Promise<StoredReply | undefined> {
  const [row] = await getStoreReplyQuery(database).execute({
    ...reply,
    chatId: chat.id,
    token,
    now: clock.now(),
    replyDeadlineMs: settings.timing.replyDeadlineMs,
  });
  if (!row) return undefined;

  const { replyDurationMs, isAnotherReplyOwed, hasNoReplyRule, ...sendValues } = row;
  const message: ClaimedMessage = {
    chatId: chat.id,
    businessId: chat.businessId,
    sender: 'ai',
    body: reply.text,
    fileId: null,
    template: null,
    ...sendValues,
  };
  return {
    id: message.id,
    claimedMessage: message.sendAttemptCount > 0 ? message : undefined,
    replyDurationMs,
    isAnotherReplyOwed,
    hasNoReplyRule,
  };
}
