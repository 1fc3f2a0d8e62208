import { and, asc, desc, eq, lte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/queries.ts';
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
type VisitRow = Omit<VisitView, 'isReminderUndeliverable'>;

interface VisitOrder {
  sortKey: 'startsAt' | 'endsAt';
  isDescending: boolean;
}

interface VisitQuery {
  execute(
    values: { businessId: string; cursor: string | null } & Record<string, unknown>,
  ): Promise<VisitRow[]>;
}

/** A null cursor compares with an infinite time, so one statement serves every page. */
function isAfterCursor(database: Database, { sortKey, isDescending }: VisitOrder): SQL {
  const cursor = sql.placeholder('cursor');
  const cursorVisit = alias(visits, 'cursor_visit');
  const cursorTime = database
    .select({ time: cursorVisit[sortKey] })
    .from(cursorVisit)
    .where(
      and(eq(cursorVisit.id, cursor), eq(cursorVisit.businessId, sql.placeholder('businessId'))),
    );
  const key = sql`(${visits[sortKey]}, ${visits.id})`;
  return isDescending
    ? sql`${key} < (coalesce(${cursorTime}, 'infinity'), ${cursor})`
    : sql`${key} > (coalesce(${cursorTime}, '-infinity'), ${cursor})`;
}

function defineVisitQuery(
  name: string,
  condition: SQL | undefined,
  order: VisitOrder,
): (database: Database) => VisitQuery {
  const direction = order.isDescending ? desc : asc;
  return definePreparedQuery((database) =>
    database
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
          eq(visits.businessId, sql.placeholder('businessId')),
          isVisibleVisit,
          condition,
          isAfterCursor(database, order),
        ),
      )
      .orderBy(direction(visits[order.sortKey]), direction(visits.id))
      .limit(VISIT_PAGE_SIZE + 1)
      .prepare(name),
  );
}

const getVisitQuery = defineVisitQuery(
  'get_visit_view',
  eq(visits.id, sql.placeholder('visitId')),
  { sortKey: 'startsAt', isDescending: false },
);

const getPeriodVisitsQuery = defineVisitQuery(
  'list_period_visits',
  and(
    isVisitOverlapping(sql.placeholder('from'), sql.placeholder('to')),
    sql`(${sql.placeholder('specialistId')}::uuid is null or ${visits.specialistId} = ${sql.placeholder('specialistId')})`,
  ),
  { sortKey: 'startsAt', isDescending: false },
);

// Sorting by endsAt reads visits_active_ends_at_index instead of the whole history.
const getUnmarkedVisitsQuery = defineVisitQuery(
  'list_unmarked_visits',
  and(isActiveVisit, lte(visits.endsAt, sql.placeholder('now'))),
  { sortKey: 'endsAt', isDescending: true },
);

const getCustomerVisitsQuery = defineVisitQuery(
  'list_customer_visits',
  eq(visits.customerId, sql.placeholder('customerId')),
  { sortKey: 'startsAt', isDescending: true },
);

async function buildVisitPage(
  dependencies: ViewDependencies,
  rows: VisitRow[],
): Promise<Page<VisitView>> {
  const pageRows = rows.slice(0, VISIT_PAGE_SIZE);
  const now = dependencies.clock.now();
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
  const rows = await getVisitQuery(dependencies.database).execute({
    businessId,
    visitId,
    cursor: null,
  });
  const [visit] = (await buildVisitPage(dependencies, rows)).items;
  if (!visit) throw createNotFoundError();
  return visit;
}

/** Returns the visits that overlap the period, cancelled ones included. */
export async function listPeriodVisits(
  dependencies: ViewDependencies,
  businessId: string,
  { from, to, specialistId, cursor }: VisitPeriodQuery,
): Promise<Page<VisitView>> {
  const rows = await getPeriodVisitsQuery(dependencies.database).execute({
    businessId,
    from,
    to,
    specialistId: specialistId ?? null,
    cursor: cursor ?? null,
  });
  return buildVisitPage(dependencies, rows);
}

/** Returns the visits that have ended but are marked neither completed nor no-show. */
export async function listUnmarkedVisits(
  dependencies: ViewDependencies,
  businessId: string,
  cursor: string | null = null,
): Promise<Page<VisitView>> {
  const { database, clock } = dependencies;
  const rows = await getUnmarkedVisitsQuery(database).execute({
    businessId,
    now: clock.now(),
    cursor,
  });
  return buildVisitPage(dependencies, rows);
}

export async function listCustomerVisits(
  dependencies: ViewDependencies,
  businessId: string,
  customerId: string,
  cursor: string | null = null,
): Promise<Page<VisitView>> {
  const { database } = dependencies;
  const customerCount = await database.$count(
    customers,
    and(eq(customers.id, customerId), eq(customers.businessId, businessId)),
  );
  if (customerCount === 0) throw createNotFoundError();
  const rows = await getCustomerVisitsQuery(database).execute({ businessId, customerId, cursor });
  return buildVisitPage(dependencies, rows);
}
