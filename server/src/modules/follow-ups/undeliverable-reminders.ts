import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/queries.ts';
import { ACTIVE_VISIT_STATUSES, visits } from '../../db/schema/booking.ts';
import { customers } from '../../db/schema/customers.ts';
import { followUpJobs } from '../../db/schema/follow-ups.ts';
import { messages } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listCustomerChats } from '../channels/customer-chats.ts';
import { getBusinessProfile } from './business-profile.ts';
import { listEnabledRules } from './enabled-rules.ts';
import { reportedState } from './job-views.ts';
import { listStoredTemplates } from './platform-templates.ts';
import { findSendTarget, selectTexts } from './reachability.ts';

const getRemindersQuery = definePreparedQuery((database) =>
  database
    .select({
      businessId: followUpJobs.businessId,
      ruleId: followUpJobs.ruleId,
      visitId: visits.id,
      customer: { id: customers.id, language: customers.language },
      state: reportedState,
      dueAt: followUpJobs.dueAt,
    })
    .from(followUpJobs)
    .innerJoin(
      visits,
      and(eq(visits.id, followUpJobs.visitId), eq(visits.startsAt, followUpJobs.visitStartsAt)),
    )
    .innerJoin(customers, eq(customers.id, visits.customerId))
    .leftJoin(messages, eq(messages.id, followUpJobs.messageId))
    .where(
      and(
        sql`${followUpJobs.visitId} = any(${sql.placeholder('visitIds')})`,
        eq(followUpJobs.trigger, 'reminder'),
        ne(followUpJobs.state, 'cancelled'),
        inArray(visits.status, ACTIVE_VISIT_STATUSES),
      ),
    )
    .prepare('list_visit_reminders'),
);

/**
 * Returns the visits that have reminders, none of which was sent or can be sent when it is due.
 * All of visitIds belong to one business.
 */
export async function findUndeliverableReminderVisitIds(
  dependencies: Pick<Dependencies, 'database' | 'messengers'>,
  visitIds: string[],
): Promise<Set<string>> {
  const { database } = dependencies;
  const reminders = await getRemindersQuery(database).execute({ visitIds });
  const businessId = reminders[0]?.businessId;
  if (!businessId) return new Set();

  const [rules, business, allChats] = await Promise.all([
    listEnabledRules(database, businessId),
    getBusinessProfile(database, businessId),
    listCustomerChats(
      dependencies,
      reminders.map(({ customer }) => customer.id),
    ),
  ]);
  const storedTemplates = await listStoredTemplates(
    database,
    allChats.map(({ channelId }) => channelId),
  );

  const undeliverableVisitIds = new Set(reminders.map(({ visitId }) => visitId));
  for (const { visitId, ruleId, customer, state, dueAt } of reminders) {
    const rule = rules.find(({ id }) => id === ruleId);
    const customerChats = allChats.filter((chat) => chat.customerId === customer.id);
    const canBeSent =
      state === 'scheduled' &&
      rule &&
      findSendTarget(
        customerChats,
        selectTexts(rule, customer.language, business),
        storedTemplates,
        dueAt,
      );
    if (state === 'sent' || canBeSent) undeliverableVisitIds.delete(visitId);
  }
  return undeliverableVisitIds;
}
