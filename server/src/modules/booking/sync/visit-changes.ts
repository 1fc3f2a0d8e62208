import { isEqual } from 'date-fns';
import type { ExternalAppointment } from '../../../adapters/booking/booking-provider.ts';
import type { BookingClient, Visit } from '../../../db/schema/booking.ts';
import type { SyncedCatalog } from './sync-catalog.ts';

export interface SyncReferences extends SyncedCatalog {
  clients: Map<string, BookingClient>;
}

type AppointmentFields = Pick<
  Visit,
  | 'customerId'
  | 'externalId'
  | 'serviceId'
  | 'serviceName'
  | 'price'
  | 'specialistId'
  | 'specialistName'
  | 'startsAt'
  | 'endsAt'
> &
  Pick<ExternalAppointment, 'status'>;

/** Returns null for an appointment that has no duration or refers to an unknown record. */
export function toAppointmentFields(
  appointment: ExternalAppointment,
  references: SyncReferences,
): AppointmentFields | null {
  const { externalId, startsAt, endsAt, status } = appointment;
  const customerId = references.clients.get(appointment.externalClientId)?.customerId;
  const service = references.services.get(appointment.externalServiceId);
  const specialist = references.specialists.get(appointment.externalSpecialistId);
  const hasDuration = startsAt < endsAt;
  if (!customerId || !service || !specialist || !hasDuration) return null;
  return {
    customerId,
    externalId,
    serviceId: service.id,
    serviceName: service.name,
    price: service.price,
    specialistId: specialist.id,
    specialistName: specialist.name,
    startsAt,
    endsAt,
    status,
  };
}

/** Foyer's own marks (confirmed, completed, no-show) stay unless the appointment was rescheduled. */
function mergeStatus(visit: Visit, appointment: AppointmentFields): Visit['status'] {
  const isMarked = visit.status !== 'booked' && visit.status !== 'cancelled';
  const keepsMark =
    isMarked && appointment.status !== 'cancelled' && isEqual(visit.startsAt, appointment.startsAt);
  return keepsMark ? visit.status : appointment.status;
}

/** Returns what must change for the visit to match its appointment. It is empty if nothing must. */
export function getVisitChanges(visit: Visit, appointment: AppointmentFields): Partial<Visit> {
  const {
    customerId,
    serviceId,
    serviceName,
    price,
    specialistId,
    specialistName,
    startsAt,
    endsAt,
  } = appointment;
  const status = mergeStatus(visit, appointment);
  const isMoved =
    visit.specialistId !== specialistId ||
    !isEqual(visit.startsAt, startsAt) ||
    !isEqual(visit.endsAt, endsAt);
  const isReinstated = visit.status === 'cancelled' && status !== 'cancelled';
  return {
    ...(visit.status !== status && { status }),
    ...(visit.customerId !== customerId && { customerId }),
    ...(visit.serviceId !== serviceId && { serviceId, serviceName, price }),
    ...((isMoved || isReinstated) && {
      specialistId,
      specialistName,
      startsAt,
      endsAt,
      seatIndex: null,
      isImportedHistory: false,
    }),
  };
}
