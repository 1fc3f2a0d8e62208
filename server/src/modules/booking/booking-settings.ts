import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { bookingPolicies } from '../../db/schema/booking.ts';
import { getBusiness } from '../businesses/businesses.ts';
import { findBookingIntegration } from '../calendar/booking-integration.ts';
import { commitCalendarChange, type CalendarDependencies } from '../calendar/calendar-change.ts';
import { getDefaultWorkingHours } from '../calendar/defaults.ts';
import type { BookingPolicy, BookingSettings } from './schemas.ts';

export const DEFAULT_BOOKING_POLICY: BookingPolicy = {
  minimumNoticeMinutes: 120,
  cancellationCutoffMinutes: 120,
};

export const policyColumns = {
  minimumNoticeMinutes: bookingPolicies.minimumNoticeMinutes,
  cancellationCutoffMinutes: bookingPolicies.cancellationCutoffMinutes,
};

export async function getBookingSettings(
  database: Database,
  businessId: string,
): Promise<BookingSettings> {
  const integration = await findBookingIntegration(database, businessId);
  const [policy = DEFAULT_BOOKING_POLICY] = await database
    .select(policyColumns)
    .from(bookingPolicies)
    .where(eq(bookingPolicies.businessId, businessId));
  return {
    provider: integration?.provider ?? null,
    status: integration?.status ?? 'disconnected',
    defaultWorkingHours: getDefaultWorkingHours(await getBusiness(database, businessId)),
    ...policy,
  };
}

export function updateBookingSettings(
  dependencies: CalendarDependencies,
  businessId: string,
  changes: Partial<BookingPolicy>,
): Promise<BookingSettings> {
  return commitCalendarChange(dependencies, businessId, async (transaction) => {
    await transaction
      .insert(bookingPolicies)
      .values({ businessId, ...DEFAULT_BOOKING_POLICY, ...changes })
      .onConflictDoUpdate({ target: bookingPolicies.businessId, set: { businessId, ...changes } });
    return getBookingSettings(transaction, businessId);
  });
}
