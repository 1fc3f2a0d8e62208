import { and, asc, eq, gte, inArray, notInArray, sql } from 'drizzle-orm';
import { ACTIVE_VISIT_STATUSES, visits } from '../../db/schema/booking.ts';
import { channels } from '../../db/schema/channels.ts';
import { chats } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { CustomerView } from './schemas.ts';

const isOwnVisit = eq(visits.customerId, customers.id);
const isCountedVisit = and(isOwnVisit, notInArray(visits.status, ['pending', 'cancelled']));
const isUpcomingVisit = and(
  isOwnVisit,
  inArray(visits.status, ACTIVE_VISIT_STATUSES),
  gte(visits.startsAt, sql.placeholder('now')),
);

/** Selects a CustomerSummary. The query must be executed with the placeholder `now`. */
export const customerSummaryColumns = {
  id: customers.id,
  name: customers.name,
  phone: customers.phone,
  language: customers.language,
  avatarFileId: customers.avatarFileId,
  visitCount: sql`(select count(*) from ${visits} where ${isCountedVisit})`.mapWith(Number),
  nextVisitAt:
    sql`(select min(${visits.startsAt}) from ${visits} where ${isUpcomingVisit})`.mapWith(
      (value: string): Date | null => new Date(value),
    ),
};

export async function getCustomerView(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  businessId: string,
  customerId: string,
): Promise<CustomerView> {
  const [customer] = await database
    .select({
      ...customerSummaryColumns,
      isPhoneVerified: customers.isPhoneVerified,
      notes: customers.notes,
      tags: customers.tags,
      areFollowUpsEnabled: customers.areFollowUpsEnabled,
    })
    .from(customers)
    .where(and(eq(customers.id, customerId), eq(customers.businessId, businessId)))
    .execute({ now: clock.now() });
  if (!customer) throw createNotFoundError();

  const customerChats = await database
    .select({
      id: chats.id,
      channelKind: channels.kind,
      handle: chats.handle,
      isHidden: chats.isHidden,
    })
    .from(chats)
    .innerJoin(channels, eq(channels.id, chats.channelId))
    .where(eq(chats.customerId, customerId))
    .orderBy(asc(chats.createdAt));
  return { ...customer, chats: customerChats };
}
