import { subDays } from 'date-fns';
import { and, eq, exists, gt, inArray, isNull, ne, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { ACTIVE_VISIT_STATUSES, visits } from '../../db/schema/booking.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { followUpJobs, followUpRules } from '../../db/schema/follow-ups.ts';
import { integrations } from '../../db/schema/integrations.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishFollowUpChange, rescheduleJobs } from './reschedule.ts';

/** A booking and a rule that commit concurrently do not see each other, so neither plans the job. */
function hasUnplannedVisit(database: Database, now: Date): SQL {
  return exists(
    database
      .select({ id: visits.id })
      .from(visits)
      .innerJoin(integrations, eq(integrations.id, visits.integrationId))
      .leftJoin(
        followUpJobs,
        and(eq(followUpJobs.visitId, visits.id), eq(followUpJobs.ruleId, followUpRules.id)),
      )
      .where(
        and(
          eq(visits.businessId, followUpRules.businessId),
          gt(visits.createdAt, subDays(now, 1)),
          gt(visits.startsAt, now),
          inArray(visits.status, ACTIVE_VISIT_STATUSES),
          ne(integrations.status, 'disconnected'),
          isNull(followUpJobs.id),
        ),
      ),
  );
}

/** Plans a rule again if its business has changed time zone, or a new visit lacks its reminder. */
export async function rescheduleStaleRules({
  database,
  clock,
  events,
}: Pick<Dependencies, 'database' | 'clock' | 'events'>): Promise<void> {
  const staleRules = await database
    .select({ businessId: followUpRules.businessId, ruleId: followUpRules.id })
    .from(followUpRules)
    .innerJoin(businesses, eq(businesses.id, followUpRules.businessId))
    .where(
      and(
        eq(followUpRules.enabled, true),
        or(
          ne(followUpRules.plannedTimezone, businesses.timezone),
          and(eq(followUpRules.trigger, 'reminder'), hasUnplannedVisit(database, clock.now())),
        ),
      ),
    );

  for (const rule of staleRules) {
    await database.transaction((transaction) => rescheduleJobs(transaction, rule, clock.now()));
    publishFollowUpChange(events, rule.businessId);
  }
}
