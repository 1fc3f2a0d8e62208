import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { followUpQuietHours } from '../../db/schema/follow-ups.ts';
import type { Dependencies } from '../../dependencies.ts';
import { DEFAULT_QUIET_HOURS, type QuietHours } from './quiet-hours.ts';
import { publishFollowUpChange, rescheduleJobs } from './reschedule.ts';

export async function getQuietHours(database: Database, businessId: string): Promise<QuietHours> {
  const [quietHours] = await database
    .select({ startTime: followUpQuietHours.startTime, endTime: followUpQuietHours.endTime })
    .from(followUpQuietHours)
    .where(eq(followUpQuietHours.businessId, businessId));
  return quietHours ?? DEFAULT_QUIET_HOURS;
}

export async function setQuietHours(
  { database, clock, events }: Pick<Dependencies, 'database' | 'clock' | 'events'>,
  businessId: string,
  quietHours: QuietHours,
): Promise<QuietHours> {
  await database.transaction(async (transaction) => {
    await transaction
      .insert(followUpQuietHours)
      .values({ businessId, ...quietHours })
      .onConflictDoUpdate({ target: followUpQuietHours.businessId, set: quietHours });
    await rescheduleJobs(transaction, { businessId }, clock.now());
  });
  publishFollowUpChange(events, businessId);
  return quietHours;
}
