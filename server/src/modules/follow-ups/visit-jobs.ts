import { and, eq, getTableColumns, gt, inArray, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { visits } from '../../db/schema/booking.ts';
import { customers } from '../../db/schema/customers.ts';
import { followUpJobs, type FollowUpJob } from '../../db/schema/follow-ups.ts';
import { integrations } from '../../db/schema/integrations.ts';
import { listEnabledRules, type EnabledRule } from './enabled-rules.ts';
import { isScheduled, saveJobs } from './job-rows.ts';
import { planVisitJob, type PlannedVisit } from './visit-plan.ts';

/** In a transaction, the row locks serialize planning, so no visit gets the same job twice. */
function lockVisits(transaction: Database, condition: SQL | undefined): Promise<PlannedVisit[]> {
  return transaction
    .select({
      ...getTableColumns(visits),
      integrationStatus: integrations.status,
      areFollowUpsEnabled: customers.areFollowUpsEnabled,
    })
    .from(visits)
    .innerJoin(integrations, eq(integrations.id, visits.integrationId))
    .innerJoin(customers, eq(customers.id, visits.customerId))
    .where(condition)
    .orderBy(visits.id)
    .for('no key update', { of: visits });
}

async function lockJobsByVisitId(
  transaction: Database,
  rule: EnabledRule,
  condition: SQL | undefined,
): Promise<Map<string, FollowUpJob[]>> {
  const rows = await transaction
    .select({ visitId: visits.id, job: followUpJobs })
    .from(followUpJobs)
    .innerJoin(visits, eq(visits.id, followUpJobs.visitId))
    .where(and(eq(followUpJobs.ruleId, rule.id), eq(followUpJobs.trigger, rule.trigger), condition))
    .for('update', { of: followUpJobs });

  const jobsByVisitId = new Map<string, FollowUpJob[]>();
  for (const { visitId, job } of rows) {
    jobsByVisitId.set(visitId, [...(jobsByVisitId.get(visitId) ?? []), job]);
  }
  return jobsByVisitId;
}

async function planVisitJobs(
  transaction: Database,
  rule: EnabledRule,
  condition: SQL | undefined,
  now: Date,
): Promise<void> {
  const lockedVisits = await lockVisits(transaction, condition);
  const jobsByVisitId = await lockJobsByVisitId(transaction, rule, condition);
  const jobs = lockedVisits.flatMap(
    (visit) => planVisitJob(rule, visit, jobsByVisitId.get(visit.id) ?? [], now) ?? [],
  );
  await saveJobs(transaction, jobs);
}

/** Creates, moves or cancels a visit's jobs. Call it in the transaction of every visit change. */
export async function syncVisitFollowUps(
  transaction: Database,
  visitId: string,
  now: Date,
): Promise<void> {
  const [visit] = await transaction
    .select({ businessId: visits.businessId })
    .from(visits)
    .where(eq(visits.id, visitId));
  if (!visit) return;

  const rules = await listEnabledRules(transaction, visit.businessId);
  for (const rule of rules.filter(({ trigger }) => trigger !== 'no_reply')) {
    await planVisitJobs(transaction, rule, eq(visits.id, visitId), now);
  }
}

/**
 * Applies a reminder rule to every upcoming visit, or a post_visit rule to its scheduled jobs.
 * `customerId` limits this to one customer's visits.
 */
export async function rescheduleVisitJobs(
  transaction: Database,
  rule: EnabledRule,
  now: Date,
  customerId?: string,
): Promise<void> {
  const scheduledVisitIds = transaction
    .select({ visitId: followUpJobs.visitId })
    .from(followUpJobs)
    .where(and(eq(followUpJobs.ruleId, rule.id), isScheduled));
  const condition = and(
    eq(visits.businessId, rule.businessId),
    rule.trigger === 'reminder' ? gt(visits.startsAt, now) : inArray(visits.id, scheduledVisitIds),
    customerId ? eq(visits.customerId, customerId) : undefined,
  );
  await planVisitJobs(transaction, rule, condition, now);
}
