import { and, asc, desc, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { visits } from '../../db/schema/booking.ts';
import { chats } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import {
  followUpJobs,
  type FollowUpReason,
  type FollowUpState,
} from '../../db/schema/follow-ups.ts';
import { messages } from '../../db/schema/messages.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Page } from '../../http/schemas.ts';
import type { JobsQuery, JobView } from './schemas.ts';

/** A job whose message could not be delivered is reported as failed. Needs a join of messages. */
export const reportedState = sql<FollowUpState>`case when ${messages.status} = 'failed' then 'failed' else ${followUpJobs.state} end`;

const reportedReason = sql<FollowUpReason | null>`case when ${messages.status} = 'failed' then ${messages.failureCode}::text else ${followUpJobs.reason}::text end`;

/** Needs joins of visits and chats. */
export const jobCustomerId = sql`coalesce(${visits.customerId}, ${chats.customerId})`;

/** Equivalent to comparing reportedState, in a form that can use an index. */
function createStateCondition(
  database: Database,
  businessId: string,
  state: FollowUpState,
): SQL | undefined {
  const hasState = eq(followUpJobs.state, state);
  if (state !== 'failed') return and(hasState, sql`${messages.status} is distinct from 'failed'`);

  const failedMessageIds = database
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.businessId, businessId), eq(messages.status, 'failed')));
  return or(hasState, sql`${followUpJobs.messageId} = any(array${failedMessageIds})`);
}

/** Matches the chat's own jobs, and its customer's visit jobs that have no chat yet. */
async function createChatCondition(
  database: Database,
  businessId: string,
  chatId: string,
): Promise<SQL | undefined> {
  const [chat] = await database
    .select({ customerId: chats.customerId })
    .from(chats)
    .where(and(eq(chats.id, chatId), eq(chats.businessId, businessId)));
  if (!chat) throw createNotFoundError();
  const customerVisits = await database
    .select({ id: visits.id })
    .from(visits)
    .where(eq(visits.customerId, chat.customerId));
  return or(
    eq(followUpJobs.chatId, chatId),
    and(
      isNull(followUpJobs.chatId),
      inArray(
        followUpJobs.visitId,
        customerVisits.map(({ id }) => id),
      ),
    ),
  );
}

/** Lists the latest job first, except that a list of scheduled jobs starts with the next one. */
export async function listJobs(
  database: Database,
  businessId: string,
  { chatId, state, cursor, limit }: JobsQuery,
): Promise<Page<JobView>> {
  const isAscending = state === 'scheduled';
  const sortDirection = isAscending ? asc : desc;
  const cursorOperator = isAscending ? sql`>` : sql`<`;
  const conditions = [
    eq(followUpJobs.businessId, businessId),
    state && createStateCondition(database, businessId, state),
    chatId ? await createChatCondition(database, businessId, chatId) : undefined,
    cursor &&
      sql`(${followUpJobs.dueAt}, ${followUpJobs.id}) ${cursorOperator} (${cursor[0]}, ${cursor[1]})`,
  ];

  const rows = await database
    .select({
      id: followUpJobs.id,
      ruleId: followUpJobs.ruleId,
      trigger: followUpJobs.trigger,
      chatId: followUpJobs.chatId,
      visitId: followUpJobs.visitId,
      customer: { id: customers.id, name: customers.name },
      state: reportedState,
      dueAt: followUpJobs.dueAt,
      reason: reportedReason,
    })
    .from(followUpJobs)
    .leftJoin(messages, eq(messages.id, followUpJobs.messageId))
    .leftJoin(chats, eq(chats.id, followUpJobs.chatId))
    .leftJoin(visits, eq(visits.id, followUpJobs.visitId))
    .innerJoin(customers, eq(customers.id, jobCustomerId))
    .where(and(...conditions))
    .orderBy(sortDirection(followUpJobs.dueAt), sortDirection(followUpJobs.id))
    .limit(limit + 1);

  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? `${lastItem.dueAt.toISOString()}_${lastItem.id}` : null };
}
