import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { visits, type Visit } from '../../db/schema/booking.ts';
import { createNotFoundError } from '../../http/api-error.ts';

/** Literals, because a prepared statement cannot match parameters to a partial index. */
export const isActiveVisit = sql`${visits.status} in ('booked', 'confirmed')`;
export const isVisibleVisit = ne(visits.status, 'pending');

export function hasActiveStatus({ status }: Pick<Visit, 'status'>): boolean {
  return status === 'booked' || status === 'confirmed';
}

export async function getVisit(
  database: Database,
  businessId: string,
  visitId: string,
): Promise<Visit> {
  const [visit] = await database
    .select()
    .from(visits)
    .where(and(eq(visits.id, visitId), eq(visits.businessId, businessId), isVisibleVisit));
  if (!visit) throw createNotFoundError();
  return visit;
}

/** Call it within commitVisitChange. Returns undefined if no row matches `condition`. */
export async function updateVisit(
  transaction: Database,
  condition: SQL | undefined,
  changes: Partial<Visit> & Pick<Visit, 'updatedAt'>,
): Promise<Visit | undefined> {
  const [visit] = await transaction
    .update(visits)
    .set({ ...changes, revision: sql`${visits.revision} + 1` })
    .where(condition)
    .returning();
  return visit;
}
