import type { Database } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';

export type CalendarDependencies = Pick<Dependencies, 'database' | 'events'>;

/** Runs `write` in a transaction, then tells open apps to refetch the calendar. */
export async function commitCalendarChange<Result>(
  { database, events }: CalendarDependencies,
  businessId: string,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const result = await database.transaction(write);
  events.publish({ type: 'resource.changed', businessId, resource: 'calendar' });
  return result;
}
