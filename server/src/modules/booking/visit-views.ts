import { and, asc, desc, eq, lte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.ts';
import { visits, type VisitStatus } from '../../db/schema/booking.ts';
import { customers } from '../../db/schema/customers.ts';
import { integrations } from '../../db/schema/integrations.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Page } from '../../http/schemas.ts';
import { isVisitOverlapping } from '../calendar/occupied-periods.ts';
import { findUndeliverableReminderVisitIds } from '../follow-ups/undeliverable-reminders.ts';
import { selectLatestChatId } from './latest-chat.ts';
import { VISIT_PAGE_SIZE, type VisitPeriodQuery, type VisitView } from './schemas.ts';
import { hasActiveStatus, isActiveVisit, isVisibleVisit } from './visit-rows.ts';

type ViewDependencies = Pick<Dependencies, 'database' | 'clock' | 'messengers'>;

interface VisitPageQuery {
  businessId: string;
  condition: SQL | undefined;
  order: 'oldest_first' | 'newest_first';
  sortKey?: 'startsAt' | 'endsAt';
  cursor?: string;
}

function isAfterCursor(
  database: Database,
  { businessId, order, sortKey = 'startsAt', cursor }: VisitPageQuery,
): SQL | undefined {
  if (cursor === undefined) return undefined;
  const cursorVisit = alias(visits, 'cursor_visit');
  const cursorKey = database
    .select({ time: cursorVisit[sortKey], id: cursorVisit.id })
    .from(cursorVisit)
    .where(and(eq(cursorVisit.id, cursor), eq(cursorVisit.businessId, businessId)));
  const key = sql`(${visits[sortKey]}, ${visits.id})`;
  return order === 'oldest_first' ? sql`${key} > ${cursorKey}` : sql`${key} < ${cursorKey}`;
}

async function loadVisitPage(
  dependencies: ViewDependencies,
  query: VisitPageQuery,
): Promise<Page<VisitView>> {
  const { database, clock } = dependencies;
  const direction = query.order === 'oldest_first' ? asc : desc;
  const rows = await database
    .select({
      id: visits.id,
      customer: { id: customers.id, name: customers.name, phone: customers.phone },
      chatId: selectLatestChatId(database, visits.customerId),
      serviceId: visits.serviceId,
      serviceName: visits.serviceName,
      specialistId: visits.specialistId,
      specialistName: visits.specialistName,
      price: visits.price,
      startsAt: visits.startsAt,
      endsAt: visits.endsAt,
      status: sql<VisitStatus>`${visits.status}`,
      bookedBy: visits.bookedBy,
      isEditable: sql<boolean>`${integrations.status} <> 'disconnected'`,
    })
    .from(visits)
    .innerJoin(customers, eq(customers.id, visits.customerId))
    .innerJoin(integrations, eq(integrations.id, visits.integrationId))
    .where(
      and(
        eq(visits.businessId, query.businessId),
        isVisibleVisit,
        query.condition,
        isAfterCursor(database, query),
      ),
    )
    .orderBy(direction(visits[query.sortKey ?? 'startsAt']), direction(visits.id))
    .limit(VISIT_PAGE_SIZE + 1);

  const pageRows = rows.slice(0, VISIT_PAGE_SIZE);
  const now = clock.now();
  const upcomingVisitIds = pageRows
    .filter((row) => hasActiveStatus(row) && row.startsAt > now)
    .map(({ id }) => id);
  const undeliverableVisitIds =
    upcomingVisitIds.length > 0
      ? await findUndeliverableReminderVisitIds(dependencies, upcomingVisitIds)
      : new Set();
  return {
    items: pageRows.map((row) => ({
      ...row,
      isReminderUndeliverable: undeliverableVisitIds.has(row.id),
    })),
    nextCursor: rows.length > VISIT_PAGE_SIZE ? (pageRows.at(-1)?.id ?? null) : null,
  };
}

export async function getVisitView(
  dependencies: ViewDependencies,
  businessId: string,
  visitId: string,
): Promise<VisitView> {
  const { items } = await loadVisitPage(dependencies, {
    businessId,
    condition: eq(visits.id, visitId),
    order: 'oldest_first',
  });
  const [visit] = items;
  if (!visit) throw createNotFoundError();
  return visit;
}

/** Returns the visits that overlap the period, cancelled ones included. */
export function listPeriodVisits(
  dependencies: ViewDependencies,
  businessId: string,
  { from, to, specialistId, cursor }: VisitPeriodQuery,
): Promise<Page<VisitView>> {
  const condition = and(
    isVisitOverlapping({ startsAt: from, endsAt: to }),
    specialistId === undefined ? undefined : eq(visits.specialistId, specialistId),
  );
  return loadVisitPage(dependencies, { businessId, condition, order: 'oldest_first', cursor });
}

/** Returns the visits that have ended but are marked neither completed nor no-show. */
export function listUnmarkedVisits(
  dependencies: ViewDependencies,
  businessId: string,
  cursor: string | undefined,
): Promise<Page<VisitView>> {
  const condition = and(isActiveVisit, lte(visits.endsAt, dependencies.clock.now()));
  // Sorting by endsAt reads visits_active_ends_at_index instead of the whole history.
  return loadVisitPage(dependencies, {
    businessId,
    condition,
    order: 'newest_first',
    sortKey: 'endsAt',
    cursor,
  });
}

export async function listCustomerVisits(
  dependencies: ViewDependencies,
  businessId: string,
  customerId: string,
  cursor: string | undefined,
): Promise<Page<VisitView>> {
  const customerCount = await dependencies.database.$count(
    customers,
    and(eq(customers.id, customerId), eq(customers.businessId, businessId)),
  );
  if (customerCount === 0) throw createNotFoundError();
  return loadVisitPage(dependencies, {
    businessId,
    condition: eq(visits.customerId, customerId),
    order: 'newest_first',
    cursor,
  });
}
