import { and, eq, gt, isNull, lt, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { addToDatabaseTime, commitAsynchronously, definePreparedQuery } from '../../db/queries.ts';
import { assistantConfigs } from '../../db/schema/assistant.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { channels, type Channel } from '../../db/schema/channels.ts';
import { chats, type Chat } from '../../db/schema/chats.ts';
import { customers, type Customer } from '../../db/schema/customers.ts';
import type { Dependencies } from '../../dependencies.ts';
import { selectKnowledge, type AssistantKnowledge } from '../assistant/knowledge.ts';

/** The exclusive right to answer one chat, with the chat's state when it was claimed. */
export interface Lease {
  token: string;
  chat: Pick<
    Chat,
    | 'id'
    | 'businessId'
    | 'channelId'
    | 'customerId'
    | 'externalChatId'
    | 'answeredSequence'
    | 'aiPausedUntil'
    | 'needsHuman'
    | 'isHidden'
  >;
  customer: Pick<Customer, 'id' | 'name' | 'phone' | 'language'>;
  channelStatus: Channel['status'];
  knowledge: AssistantKnowledge;
  /** The time that was left until the chat's reply deadline. */
  remainingMs: number;
}

export function isLeaseHeld(
  chatId: string | Placeholder,
  token: string | Placeholder,
): SQL | undefined {
  return and(eq(chats.id, chatId), eq(chats.leaseToken, token));
}

export const isAwaitingLease = and(
  gt(chats.replyDeadline, sql`now()`),
  or(isNull(chats.leaseUntil), lt(chats.leaseUntil, sql`now()`)),
);

/**
 * Makes `condition` a filter on the chat that is found by its id. The planner otherwise prefers
 * chats_reply_deadline_index, which is empty in its statistics but long during a burst.
 */
export function toRowFilter(condition: SQL | undefined): SQL {
  return sql`(${condition}) is true`;
}

const getClaimQuery = definePreparedQuery((database) =>
  database
    .update(chats)
    .set({
      leaseToken: sql`gen_random_uuid()`,
      leaseUntil: addToDatabaseTime(sql.placeholder('leaseMs')),
      nextReplyDeadline: null,
    })
    .from(customers)
    // A join condition cannot name the updated table, so it is in the WHERE clause.
    .innerJoin(channels, sql`true`)
    .innerJoin(businesses, eq(businesses.id, channels.businessId))
    .innerJoin(assistantConfigs, eq(assistantConfigs.businessId, channels.businessId))
    .where(
      and(
        eq(chats.id, sql.placeholder('chatId')),
        eq(customers.id, chats.customerId),
        eq(channels.id, chats.channelId),
        toRowFilter(isAwaitingLease),
      ),
    )
    .returning({
      token: sql<string>`${chats.leaseToken}`,
      chat: {
        id: chats.id,
        businessId: chats.businessId,
        channelId: chats.channelId,
        customerId: chats.customerId,
        externalChatId: chats.externalChatId,
        answeredSequence: chats.answeredSequence,
        aiPausedUntil: chats.aiPausedUntil,
        needsHuman: chats.needsHuman,
        isHidden: chats.isHidden,
      },
      customer: {
        id: customers.id,
        name: customers.name,
        phone: customers.phone,
        language: customers.language,
      },
      channelStatus: channels.status,
      remainingMs: sql<number>`(extract(epoch from ${chats.replyDeadline} - now()) * 1000)::integer`,
      ...selectKnowledge(database),
      commitAsynchronously,
    })
    .prepare('claim_reply_lease'),
);

/** Returns undefined if no reply is owed, or if another task holds the lease. */
export async function claimLease(
  database: Database,
  chatId: string,
  leaseMs: number,
): Promise<Lease | undefined> {
  const [row] = await getClaimQuery(database).execute({ chatId, leaseMs });
  if (!row) return undefined;
  const { token, chat, customer, channelStatus, remainingMs, ...knowledge } = row;
  return { token, chat, customer, channelStatus, remainingMs, knowledge };
}

export async function releaseLease(database: Database, { chat, token }: Lease): Promise<void> {
  await database
    .update(chats)
    .set({ leaseToken: null, leaseUntil: null })
    .where(isLeaseHeld(chat.id, token));
}

/** Returns the function that stops the renewal. */
export function startLeaseRenewal(
  {
    database,
    backgroundTasks,
    settings,
  }: Pick<Dependencies, 'database' | 'backgroundTasks' | 'settings'>,
  { chat, token }: Lease,
): () => void {
  const { leaseMs } = settings.timing;
  const timer = setInterval(() => {
    backgroundTasks.start('renew-lease', async () => {
      await database
        .update(chats)
        .set({ leaseUntil: addToDatabaseTime(leaseMs) })
        .where(isLeaseHeld(chat.id, token));
    });
  }, leaseMs * 0.6);
  return () => {
    clearInterval(timer);
  };
}
