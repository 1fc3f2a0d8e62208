import { and, eq, type SQL } from 'drizzle-orm';
import {
  BookingProviderError,
  SlotUnavailableError,
  UnconfirmedWriteError,
  type AppointmentIds,
  type AppointmentTime,
} from '../../adapters/booking/booking-provider.ts';
import type { Database } from '../../db/database.ts';
import { bookingClients, visits, type Visit } from '../../db/schema/booking.ts';
import { customers } from '../../db/schema/customers.ts';
import {
  callProvider,
  type BookingConnection,
  type BookingDependencies,
} from './booking-connection.ts';
import { commitVisitChange, type ChangedVisit, type VisitActor } from './commit-visit-change.ts';
import { isActiveVisit, updateVisit } from './visit-rows.ts';

interface Reservation {
  customerId: string;
  time: AppointmentTime;
  actor: VisitActor;
  idempotencyKey?: string;
  movedVisitId?: string;
}

function isStillPending({ id }: Visit): SQL | undefined {
  return and(eq(visits.id, id), eq(visits.status, 'pending'));
}

function getActor({ bookedBy, notifiesCustomer }: Visit): VisitActor {
  return { source: bookedBy, notifiesCustomer };
}

/**
 * Commits a pending row on the first free seat. Returns undefined if every seat is taken, or if
 * idempotencyKey or movedVisitId is already in use.
 */
export async function insertPendingVisit(
  { database, clock }: BookingDependencies,
  { integration }: BookingConnection,
  { time, actor, ...references }: Reservation,
): Promise<Visit | undefined> {
  const { service, specialist, startsAt, endsAt } = time;
  const values: typeof visits.$inferInsert = {
    ...references,
    businessId: integration.businessId,
    integrationId: integration.id,
    serviceId: service.id,
    serviceName: service.name,
    price: service.price,
    specialistId: specialist.id,
    specialistName: specialist.name,
    startsAt,
    endsAt,
    status: 'pending',
    bookedBy: actor.source,
    notifiesCustomer: actor.notifiesCustomer,
    createdAt: clock.now(),
    updatedAt: clock.now(),
  };
  for (let seatIndex = 0; seatIndex < service.capacity; seatIndex++) {
    // Without ON CONFLICT, concurrent inserts under an exclusion constraint can deadlock.
    const [pendingVisit] = await database
      .insert(visits)
      .values({ ...values, seatIndex })
      .onConflictDoNothing()
      .returning();
    if (pendingVisit) return pendingVisit;
  }
  return undefined;
}

export async function deletePendingVisit(database: Database, pendingVisit: Visit): Promise<void> {
  await database.delete(visits).where(isStillPending(pendingVisit));
}

/** Frees the slot if the write certainly had no effect. Otherwise the recovery decides later. */
export async function writeToProvider<Result>(
  dependencies: BookingDependencies,
  connection: BookingConnection,
  pendingVisit: Visit,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await callProvider(dependencies, connection, write);
  } catch (error) {
    const isRefused =
      error instanceof SlotUnavailableError || error instanceof BookingProviderError;
    if (isRefused && !(error instanceof UnconfirmedWriteError)) {
      await deletePendingVisit(dependencies.database, pendingVisit);
    }
    throw error;
  }
}

async function linkBookingClient(
  transaction: Database,
  { integrationId, customerId }: Visit,
  externalId: string,
): Promise<void> {
  const [contact] = await transaction
    .update(customers)
    .set({ bookingClientId: externalId })
    .where(eq(customers.id, customerId))
    .returning({ name: customers.name, phone: customers.phone });
  // The customer was merged into another during the provider's write.
  if (!contact) return;
  await transaction
    .insert(bookingClients)
    .values({ ...contact, integrationId, externalId, customerId })
    .onConflictDoNothing();
}

/** Returns undefined if another process has already completed or deleted the pending row. */
export function completeBooking(
  dependencies: BookingDependencies,
  pendingVisit: Visit,
  { externalId, externalClientId }: AppointmentIds,
): Promise<ChangedVisit | undefined> {
  return commitVisitChange(
    dependencies,
    async (transaction, updatedAt) => {
      if (externalClientId !== null) {
        await linkBookingClient(transaction, pendingVisit, externalClientId);
      }
      return updateVisit(transaction, isStillPending(pendingVisit), {
        externalId,
        status: 'booked',
        updatedAt,
      });
    },
    { change: 'booked', actor: getActor(pendingVisit) },
  );
}

/** Gives the visit the time and seat of the pending row, which is deleted. */
export function completeMove(
  dependencies: BookingDependencies,
  visitId: string,
  pendingVisit: Visit,
): Promise<ChangedVisit | undefined> {
  const { specialistId, specialistName, startsAt, endsAt, seatIndex } = pendingVisit;
  return commitVisitChange(
    dependencies,
    async (transaction, updatedAt) => {
      const { rowCount } = await transaction.delete(visits).where(isStillPending(pendingVisit));
      if (rowCount === 0) return undefined;
      return updateVisit(transaction, and(eq(visits.id, visitId), isActiveVisit), {
        specialistId,
        specialistName,
        startsAt,
        endsAt,
        seatIndex,
        status: 'booked',
        updatedAt,
      });
    },
    { change: 'moved', actor: getActor(pendingVisit) },
  );
}
