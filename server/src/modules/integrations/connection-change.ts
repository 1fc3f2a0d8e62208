import type { Database } from '../../db/database.ts';
import type { EventPublisher } from '../../realtime/event-bus.ts';
import { listEnabledRules } from '../follow-ups/enabled-rules.ts';
import { rescheduleVisitJobs } from '../follow-ups/visit-jobs.ts';

const AFFECTED_RESOURCES = [
  'integrations',
  'calendar',
  'visits',
  'followUps',
  'assistant',
] as const;

/** Only the visits of a connected provider have reminders. */
export async function rescheduleReminders(
  transaction: Database,
  businessId: string,
  now: Date,
): Promise<void> {
  for (const rule of await listEnabledRules(transaction, businessId)) {
    if (rule.trigger === 'reminder') await rescheduleVisitJobs(transaction, rule, now);
  }
}

export function publishConnectionChange(events: EventPublisher, businessId: string): void {
  for (const resource of AFFECTED_RESOURCES) {
    events.publish({ type: 'resource.changed', businessId, resource });
  }
}
