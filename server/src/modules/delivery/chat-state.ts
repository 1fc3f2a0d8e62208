import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { chats } from '../../db/schema/chats.ts';

/** Chat values that discard a draft in progress and leave no reply owed by the AI. */
export const NO_REPLY_OWED = {
  replyDeadline: null,
  nextReplyDeadline: null,
  leaseToken: null,
  leaseUntil: null,
} as const;

export const NO_HANDOFF = {
  needsHuman: false,
  handoffReason: null,
  handedOffAt: null,
  handoffRemindedAt: null,
} as const;

const getLockQuery = definePreparedQuery((database) =>
  database
    .select({ id: chats.id })
    .from(chats)
    .where(eq(chats.id, sql.placeholder('chatId')))
    .for('no key update')
    .prepare('lock_chat'),
);

/** A transaction that changes a chat and its messages takes this lock first. */
export async function lockChat(transaction: Transaction, chatId: string): Promise<void> {
  await getLockQuery(transaction).execute({ chatId });
}
