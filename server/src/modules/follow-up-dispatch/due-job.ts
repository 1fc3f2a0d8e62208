import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { ACTIVE_VISIT_STATUSES, visits } from '../../db/schema/booking.ts';
import { chats, type Chat } from '../../db/schema/chats.ts';
import { customers, type Customer } from '../../db/schema/customers.ts';
import { followUpJobs, type FollowUpJob, type FollowUpReason } from '../../db/schema/follow-ups.ts';
import { integrations } from '../../db/schema/integrations.ts';
import type { EnabledRule } from '../follow-ups/enabled-rules.ts';
import { isScheduled, type JobValues } from '../follow-ups/job-rows.ts';
import { jobCustomerId } from '../follow-ups/job-views.ts';
import { planDelayedJob } from '../follow-ups/timing.ts';
import { planVisitJob, type PlannedVisit } from '../follow-ups/visit-plan.ts';

export interface DueJob {
  job: FollowUpJob;
  customer: Customer;
  /** Set for a no_reply job. */
  chat: Chat | null;
  /** Set for a reminder or post_visit job. */
  visit: PlannedVisit | null;
}

export async function findDueJob(
  database: Database,
  jobId: string,
  now: Date,
): Promise<DueJob | undefined> {
  const [row] = await database
    .select({
      job: followUpJobs,
      customer: customers,
      chat: chats,
      visit: visits,
      integrationStatus: integrations.status,
    })
    .from(followUpJobs)
    .leftJoin(chats, eq(chats.id, followUpJobs.chatId))
    .leftJoin(visits, eq(visits.id, followUpJobs.visitId))
    .leftJoin(integrations, eq(integrations.id, visits.integrationId))
    .innerJoin(customers, eq(customers.id, jobCustomerId))
    .where(and(eq(followUpJobs.id, jobId), isScheduled, lte(followUpJobs.dueAt, now)));
  if (!row) return undefined;

  const { job, customer, chat, visit, integrationStatus } = row;
  const { areFollowUpsEnabled } = customer;
  return {
    job,
    customer,
    chat,
    visit: visit && integrationStatus && { ...visit, integrationStatus, areFollowUpsEnabled },
  };
}

async function findNoReplyCancelReason(
  database: Database,
  { job, customer, chat }: DueJob,
  now: Date,
): Promise<FollowUpReason | null> {
  if (!customer.areFollowUpsEnabled) return 'opted_out';
  if (chat?.lastCustomerMessageAt && chat.lastCustomerMessageAt > job.triggeredAt) {
    return 'customer_replied';
  }
  if (chat?.needsHuman) return 'needs_human';
  const upcomingVisitCount = await database.$count(
    visits,
    and(
      eq(visits.customerId, customer.id),
      gt(visits.startsAt, now),
      inArray(visits.status, ACTIVE_VISIT_STATUSES),
    ),
  );
  return upcomingVisitCount > 0 ? 'upcoming_visit' : null;
}

/** Plans the job again from current data. It may be sent if it is still scheduled and due. */
export async function replanDueJob(
  database: Database,
  dueJob: DueJob,
  rule: EnabledRule,
  now: Date,
): Promise<Pick<JobValues, 'state' | 'dueAt' | 'reason'>> {
  const { job, visit } = dueJob;
  if (visit) return planVisitJob(rule, visit, [job], now) ?? job;

  const reason = await findNoReplyCancelReason(database, dueJob, now);
  return reason
    ? { state: 'cancelled', dueAt: job.dueAt, reason }
    : planDelayedJob(rule, job.triggeredAt, now);
}
