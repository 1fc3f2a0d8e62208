import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { followUpRules } from '../../db/schema/follow-ups.ts';
import type { EventPublisher } from '../../realtime/event-bus.ts';
import { listEnabledRules } from './enabled-rules.ts';
import { rescheduleNoReplyJobs } from './no-reply-jobs.ts';
import { rescheduleVisitJobs } from './visit-jobs.ts';

/** Plans the jobs of one enabled rule again, or of all enabled rules if ruleId is omitted. */
export async function rescheduleJobs(
  transaction: Transaction,
  { businessId, ruleId }: { businessId: string; ruleId?: string },
  now: Date,
): Promise<void> {
  // This also locks the rules, so a concurrent edit waits and plans last.
  await transaction
    .update(followUpRules)
    .set({ plannedTimezone: businesses.timezone })
    .from(businesses)
    .where(
      and(
        eq(businesses.id, businessId),
        eq(followUpRules.businessId, businessId),
        ruleId === undefined ? undefined : eq(followUpRules.id, ruleId),
      ),
    );

  const rules = await listEnabledRules(transaction, businessId);
  for (const rule of rules.filter(({ id }) => ruleId === undefined || id === ruleId)) {
    if (rule.trigger === 'no_reply') {
      await rescheduleNoReplyJobs(transaction, rule, now);
    } else {
      await rescheduleVisitJobs(transaction, rule, now);
    }
  }
}

/** Visits are included because each shows whether its reminder can be sent. */
export function publishFollowUpChange(events: EventPublisher, businessId: string): void {
  events.publish({ type: 'resource.changed', businessId, resource: 'followUps' });
  events.publish({ type: 'resource.changed', businessId, resource: 'visits' });
}
