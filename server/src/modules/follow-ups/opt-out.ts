import { eq, inArray } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { chats } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import { followUpJobs } from '../../db/schema/follow-ups.ts';
import { listEnabledRules } from './enabled-rules.ts';
import { cancelScheduledJobs } from './job-rows.ts';
import { rescheduleVisitJobs } from './visit-jobs.ts';

/** Switching off cancels the customer's scheduled jobs. Switching on restores their reminders. */
export async function setFollowUpsEnabled(
  database: Database,
  { customerId, isEnabled, now }: { customerId: string; isEnabled: boolean; now: Date },
): Promise<void> {
  await database.transaction(async (transaction) => {
    const [customer] = await transaction
      .update(customers)
      .set({ areFollowUpsEnabled: isEnabled })
      .where(eq(customers.id, customerId))
      .returning({ businessId: customers.businessId });
    if (!customer) return;

    if (!isEnabled) {
      const chatIds = transaction
        .select({ id: chats.id })
        .from(chats)
        .where(eq(chats.customerId, customerId));
      await cancelScheduledJobs(transaction, inArray(followUpJobs.chatId, chatIds), 'opted_out');
    }
    const rules = await listEnabledRules(transaction, customer.businessId);
    for (const rule of rules.filter(({ trigger }) => trigger !== 'no_reply')) {
      await rescheduleVisitJobs(transaction, rule, now, customerId);
    }
  });
}
