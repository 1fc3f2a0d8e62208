import { and, eq, inArray, ne } from 'drizzle-orm';
import { assistantConfigs } from '../../db/schema/assistant.ts';
import { ACTIVE_VISIT_STATUSES, visits } from '../../db/schema/booking.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { customers } from '../../db/schema/customers.ts';
import { followUpJobs, followUpRules } from '../../db/schema/follow-ups.ts';
import { messages } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { reportedState } from './job-views.ts';
import { listStoredTemplates } from './platform-templates.ts';
import { findSendTarget, listCustomerChats, selectTexts } from './reachability.ts';

/** Returns the visits that have reminders, none of which was sent or can be sent when it is due. */
export async function findUndeliverableReminderVisitIds(
  dependencies: Pick<Dependencies, 'database' | 'messengers'>,
  visitIds: string[],
): Promise<Set<string>> {
  const { database } = dependencies;
  const reminders = await database
    .select({
      visitId: visits.id,
      customer: { id: customers.id, language: customers.language },
      state: reportedState,
      dueAt: followUpJobs.dueAt,
      rule: followUpRules,
      defaultLanguage: businesses.defaultLanguage,
      allowedLanguages: assistantConfigs.allowedLanguages,
    })
    .from(followUpJobs)
    .innerJoin(
      visits,
      and(eq(visits.id, followUpJobs.visitId), eq(visits.startsAt, followUpJobs.visitStartsAt)),
    )
    .innerJoin(followUpRules, eq(followUpRules.id, followUpJobs.ruleId))
    .innerJoin(customers, eq(customers.id, visits.customerId))
    .innerJoin(businesses, eq(businesses.id, visits.businessId))
    .innerJoin(assistantConfigs, eq(assistantConfigs.businessId, visits.businessId))
    .leftJoin(messages, eq(messages.id, followUpJobs.messageId))
    .where(
      and(
        inArray(followUpJobs.visitId, visitIds),
        eq(followUpJobs.trigger, 'reminder'),
        ne(followUpJobs.state, 'cancelled'),
        inArray(visits.status, ACTIVE_VISIT_STATUSES),
      ),
    );
  if (reminders.length === 0) return new Set();

  const allChats = await listCustomerChats(
    dependencies,
    reminders.map(({ customer }) => customer.id),
  );
  const storedTemplates = await listStoredTemplates(
    database,
    allChats.map(({ channelId }) => channelId),
  );

  const undeliverableVisitIds = new Set(reminders.map(({ visitId }) => visitId));
  for (const { visitId, customer, state, dueAt, rule, ...languagePolicy } of reminders) {
    const customerChats = allChats.filter((chat) => chat.customerId === customer.id);
    const target = findSendTarget(
      customerChats,
      selectTexts(rule, customer.language, languagePolicy),
      storedTemplates,
      dueAt,
    );
    if (state === 'sent' || (state === 'scheduled' && target))
      undeliverableVisitIds.delete(visitId);
  }
  return undeliverableVisitIds;
}
