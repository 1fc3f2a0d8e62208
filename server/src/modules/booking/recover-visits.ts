import { subMilliseconds } from 'date-fns';
import { and, eq, lte } from 'drizzle-orm';
import type { AppointmentTime } from '../../adapters/booking/booking-provider.ts';
import type { Database } from '../../db/database.ts';
import { services, specialists, visits, type Visit } from '../../db/schema/booking.ts';
import type { PeriodicTask } from '../../jobs/periodic-task.ts';
import {
  callProvider,
  findBookingConnection,
  type BookingDependencies,
} from './booking-connection.ts';
import { completeBooking, completeMove, deletePendingVisit } from './pending-visits.ts';

/** Longer than the request timeouts of one provider write together. */
export const PENDING_VISIT_TIMEOUT_MS = 40_000;

async function findAppointment(
  database: Database,
  visitId: string,
): Promise<(Visit & AppointmentTime) | undefined> {
  const [row] = await database
    .select({ visit: visits, service: services, specialist: specialists })
    .from(visits)
    .innerJoin(services, eq(services.id, visits.serviceId))
    .innerJoin(specialists, eq(specialists.id, visits.specialistId))
    .where(eq(visits.id, visitId));
  return row && { ...row.visit, service: row.service, specialist: row.specialist };
}

/** Completes the booking or move if its write reached the provider, and otherwise frees the slot. */
async function recoverPendingVisit(
  dependencies: BookingDependencies,
  pendingVisitId: string,
): Promise<void> {
  const { database } = dependencies;
  const pendingVisit = await findAppointment(database, pendingVisitId);
  if (pendingVisit?.status !== 'pending') return;
  const connection = await findBookingConnection(dependencies, pendingVisit.businessId);

  if (connection?.integration.id === pendingVisit.integrationId && connection.externalProvider) {
    const provider = connection.externalProvider;
    const movedVisit =
      pendingVisit.movedVisitId === null
        ? undefined
        : await findAppointment(database, pendingVisit.movedVisitId);
    if (movedVisit) {
      const isMoved = await callProvider(dependencies, connection, () =>
        provider.recoverMove(movedVisit, pendingVisit),
      );
      if (isMoved) await completeMove(dependencies, movedVisit.id, pendingVisit);
    } else {
      const ids = await callProvider(dependencies, connection, () =>
        provider.recoverCreation(pendingVisit.id, pendingVisit),
      );
      if (ids) await completeBooking(dependencies, pendingVisit, ids);
    }
  }
  // This matches no row after a completion.
  await deletePendingVisit(database, pendingVisit);
}

/** Setting updatedAt claims a row, and schedules its retry in case the provider is still down. */
async function recoverPendingVisits(dependencies: BookingDependencies): Promise<void> {
  const { database, clock, backgroundTasks } = dependencies;
  const now = clock.now();
  const claimedVisits = await database
    .update(visits)
    .set({ updatedAt: now })
    .where(
      and(
        eq(visits.status, 'pending'),
        lte(visits.updatedAt, subMilliseconds(now, PENDING_VISIT_TIMEOUT_MS)),
      ),
    )
    .returning({ id: visits.id });
  for (const { id } of claimedVisits) {
    backgroundTasks.start('recover-pending-visit', () => recoverPendingVisit(dependencies, id));
  }
}

export const recoverPendingVisitsTask: PeriodicTask = {
  name: 'recover-pending-visits',
  intervalMs: 5000,
  run: recoverPendingVisits,
};
