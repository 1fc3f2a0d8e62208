import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { followUpRules } from '../../db/schema/follow-ups.ts';
import { loadAssistantKnowledge } from './knowledge.ts';
import type { SetupChecklist } from './schemas.ts';

export async function getSetupChecklist(
  database: Database,
  businessId: string,
): Promise<SetupChecklist> {
  const { business, config, faqs, hasBookingProvider } = await loadAssistantKnowledge(
    database,
    businessId,
  );
  const reminderCount = await database.$count(
    followUpRules,
    and(
      eq(followUpRules.businessId, businessId),
      eq(followUpRules.trigger, 'reminder'),
      eq(followUpRules.enabled, true),
    ),
  );
  return {
    // An address is not required, because some businesses visit their customers or work online.
    hasBusinessFacts: business.openingHours !== null,
    hasFaqs: faqs.length > 0,
    isTested: config.isTested,
    hasCalendar: hasBookingProvider,
    hasReminder: reminderCount > 0,
  };
}
