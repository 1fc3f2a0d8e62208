import { isEqual } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import {
  SlotUnavailableError,
  type AppointmentTime,
} from '../../adapters/booking/booking-provider.ts';
import { createPeriod } from '../../adapters/booking/period.ts';
import type { Database } from '../../db/database.ts';
import { visits, type Visit } from '../../db/schema/booking.ts';
import { customers } from '../../db/schema/customers.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { getCatalogEntry, loadCatalog } from '../calendar/catalog.ts';
import {
  callProvider,
  findBookingConnection,
  type BookingConnection,
  type BookingDependencies,
} from './booking-connection.ts';
import { commitVisitChange, type ChangedVisit, type VisitActor } from './commit-visit-change.ts';
import {
  createBookingNotConnectedError,
  createChangeUnconfirmedError,
  createVisitClosedError,
} from './errors.ts';
import {
  completeBooking,
  completeMove,
  insertPendingVisit,
  writeToProvider,
} from './pending-visits.ts';
import { getVisit, hasActiveStatus, isActiveVisit, updateVisit } from './visit-rows.ts';

type RequestedTime = Pick<Visit, 'serviceId' | 'specialistId' | 'startsAt'>;

interface BookingRequest extends RequestedTime {
  businessId: string;
  customerId: string;
  actor: VisitActor;
  idempotencyKey?: string;
}

interface VisitRequest {
  businessId: string;
  visitId: string;
  actor: VisitActor;
}

function toUnchangedVisit(visit: Visit): ChangedVisit {
  return { visit, customerNotice: 'skipped' };
}

async function getAppointmentTime(
  { database, clock }: BookingDependencies,
  { integration }: BookingConnection,
  { serviceId, specialistId, startsAt }: RequestedTime,
): Promise<AppointmentTime> {
  const catalog = await loadCatalog(database, integration.id);
  const service = getCatalogEntry(catalog.services, serviceId);
  const specialist = getCatalogEntry(catalog.specialists, specialistId);
  if (startsAt < clock.now() || !specialist.serviceIds.includes(serviceId)) {
    throw new SlotUnavailableError({ specialist, startsAt });
  }
  return { service, specialist, ...createPeriod(startsAt, service.durationMinutes) };
}

async function getConnectionForChange(
  dependencies: BookingDependencies,
  visit: Visit,
): Promise<BookingConnection> {
  if (!hasActiveStatus(visit)) throw createVisitClosedError();
  const connection = await findBookingConnection(dependencies, visit.businessId);
  if (connection?.integration.id !== visit.integrationId) throw createBookingNotConnectedError();
  return connection;
}

async function findRepeatedBooking(
  database: Database,
  { businessId, idempotencyKey }: BookingRequest,
): Promise<Visit | undefined> {
  if (idempotencyKey === undefined) return undefined;
  const [visit] = await database
    .select()
    .from(visits)
    .where(and(eq(visits.businessId, businessId), eq(visits.idempotencyKey, idempotencyKey)));
  if (visit?.status === 'pending') throw createChangeUnconfirmedError();
  if (visit && !hasActiveStatus(visit)) throw createVisitClosedError();
  return visit;
}

/** A repeated idempotencyKey returns the visit that it booked the first time. */
export async function bookVisit(
  dependencies: BookingDependencies,
  request: BookingRequest,
): Promise<ChangedVisit> {
  const { database } = dependencies;
  const { businessId, customerId, actor, idempotencyKey } = request;
  const connection = await findBookingConnection(dependencies, businessId);
  const [customer] = await database
    .select()
    .from(customers)
    .where(and(eq(customers.id, customerId), eq(customers.businessId, businessId)));
  if (!connection || !customer) throw createNotFoundError();
  const time = await getAppointmentTime(dependencies, connection, request);

  const pendingVisit = await insertPendingVisit(dependencies, connection, {
    customerId,
    time,
    actor,
    idempotencyKey,
  });
  if (!pendingVisit) {
    const repeatedVisit = await findRepeatedBooking(database, request);
    if (!repeatedVisit) throw new SlotUnavailableError(time);
    return toUnchangedVisit(repeatedVisit);
  }

  const ids = await writeToProvider(dependencies, connection, pendingVisit, () =>
    connection.provider.createAppointment(pendingVisit.id, time, customer),
  );
  const changedVisit = await completeBooking(dependencies, pendingVisit, ids);
  if (!changedVisit) throw createChangeUnconfirmedError();
  return changedVisit;
}

/** The visit keeps its former slot until the provider has accepted the new one. */
export async function moveVisit(
  dependencies: BookingDependencies,
  {
    businessId,
    visitId,
    actor,
    specialistId,
    startsAt,
  }: VisitRequest & Omit<RequestedTime, 'serviceId'>,
): Promise<ChangedVisit> {
  const { database } = dependencies;
  const visit = await getVisit(database, businessId, visitId);
  const connection = await getConnectionForChange(dependencies, visit);
  if (visit.specialistId === specialistId && isEqual(visit.startsAt, startsAt)) {
    return toUnchangedVisit(visit);
  }
  const time = await getAppointmentTime(dependencies, connection, {
    serviceId: visit.serviceId,
    specialistId,
    startsAt,
  });

  const pendingVisit = await insertPendingVisit(dependencies, connection, {
    customerId: visit.customerId,
    time,
    actor,
    movedVisitId: visit.id,
  });
  if (!pendingVisit) {
    const isMoveInProgress = (await database.$count(visits, eq(visits.movedVisitId, visit.id))) > 0;
    throw isMoveInProgress ? createChangeUnconfirmedError() : new SlotUnavailableError(time);
  }

  await writeToProvider(dependencies, connection, pendingVisit, () =>
    connection.provider.moveAppointment(visit, time),
  );
  const changedVisit = await completeMove(dependencies, visit.id, pendingVisit);
  if (!changedVisit) throw createChangeUnconfirmedError();
  return changedVisit;
}

async function changeActiveVisitStatus(
  dependencies: BookingDependencies,
  { id }: Visit,
  status: 'cancelled' | 'confirmed',
  actor: VisitActor,
): Promise<ChangedVisit> {
  const changedVisit = await commitVisitChange(
    dependencies,
    (transaction, updatedAt) =>
      updateVisit(transaction, and(eq(visits.id, id), isActiveVisit), { status, updatedAt }),
    { change: status, actor },
  );
  if (!changedVisit) throw createVisitClosedError();
  return changedVisit;
}

/** If the process stops after the provider's deletion, the next sync cancels the visit. */
export async function cancelVisit(
  dependencies: BookingDependencies,
  { businessId, visitId, actor }: VisitRequest,
): Promise<ChangedVisit> {
  const visit = await getVisit(dependencies.database, businessId, visitId);
  if (visit.status === 'cancelled') return toUnchangedVisit(visit);
  const connection = await getConnectionForChange(dependencies, visit);

  await callProvider(dependencies, connection, () => connection.provider.cancelAppointment(visit));
  return changeActiveVisitStatus(dependencies, visit, 'cancelled', actor);
}

export async function confirmVisit(
  dependencies: BookingDependencies,
  { businessId, visitId, actor }: VisitRequest,
): Promise<ChangedVisit> {
  const visit = await getVisit(dependencies.database, businessId, visitId);
  if (visit.status === 'confirmed') return toUnchangedVisit(visit);

  return changeActiveVisitStatus(dependencies, visit, 'confirmed', actor);
}
