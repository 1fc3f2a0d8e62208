import { z } from 'zod';
import type { Service, Specialist } from '../../db/schema/booking.ts';
import { toInstant, toLocalDate } from '../../zoned-time.ts';
import {
  BookingProviderError,
  type AppointmentCustomer,
  type AppointmentIds,
  type AppointmentTime,
} from './booking-provider.ts';
import type { EasyAppointmentsClient } from './easy-appointments-client.ts';
import {
  appointmentRecordSchema,
  customerRecordSchema,
  formatLocalDateTime,
  toCustomerFields,
  type AppointmentRecord,
} from './easy-appointments-records.ts';
import { createPeriod, isPeriodCovered, type Period } from './period.ts';

const availabilitySchema = z.array(z.iso.time());

export function getExternalId({
  id,
  externalId,
}: {
  id: string;
  externalId: string | null;
}): string {
  if (externalId === null) {
    throw new BookingProviderError('rejected', `row ${id} has no externalId`);
  }
  return externalId;
}

export function getTimezone(specialist: Specialist): string {
  return specialist.timezone ?? 'UTC';
}

/** A PUT with `start` alone keeps the former end, so both are always sent. */
export function toTimeFields({
  specialist,
  startsAt,
  endsAt,
}: AppointmentTime): Pick<AppointmentRecord, 'start' | 'end' | 'providerId'> {
  const timezone = getTimezone(specialist);
  return {
    start: formatLocalDateTime(startsAt, timezone),
    end: formatLocalDateTime(endsAt, timezone),
    providerId: getExternalId(specialist),
  };
}

export async function fetchStartTimes(
  client: EasyAppointmentsClient,
  service: Service,
  specialist: Specialist,
  date: string,
): Promise<Date[]> {
  const times = await client.getJson('availabilities', availabilitySchema, {
    providerId: getExternalId(specialist),
    serviceId: getExternalId(service),
    date,
  });
  return times.map((time) => toInstant(date, time, getTimezone(specialist)));
}

/**
 * The slot grid restarts after each appointment, and the endpoint cannot exclude the one being
 * moved. So a time is free if the listed slots and ownPeriods together cover it.
 */
export async function isTimeAvailable(
  client: EasyAppointmentsClient,
  time: AppointmentTime,
  ownPeriods: Period[],
): Promise<boolean> {
  const { service, specialist, startsAt } = time;
  const startTimes = await fetchStartTimes(
    client,
    service,
    specialist,
    toLocalDate(startsAt, getTimezone(specialist)),
  );
  const freePeriods = startTimes.map((startTime) =>
    createPeriod(startTime, service.durationMinutes),
  );
  return isPeriodCovered(time, [...freePeriods, ...ownPeriods]);
}

/** The site accepts a double booking, so each write is followed by reading its day back. */
async function hasConflict(
  client: EasyAppointmentsClient,
  record: AppointmentRecord,
  { service, specialist }: AppointmentTime,
): Promise<boolean> {
  const dayRecords = await client.listRecords('appointments', appointmentRecordSchema, {
    providerId: getExternalId(specialist),
    date: record.start.slice(0, 10),
  });
  const overlappingRecords = dayRecords.filter(
    ({ id, start, end }) => id !== record.id && start < record.end && record.start < end,
  );
  return (
    overlappingRecords.length >= service.capacity ||
    overlappingRecords.some(({ serviceId }) => serviceId !== record.serviceId)
  );
}

/** Deletes the new record and returns null if it conflicts with another. */
export async function verifyCreation(
  client: EasyAppointmentsClient,
  record: AppointmentRecord,
  time: AppointmentTime,
): Promise<AppointmentIds | null> {
  if (!(await hasConflict(client, record, time))) {
    return { externalId: record.id, externalClientId: record.customerId };
  }
  await client.deleteRecord(`appointments/${record.id}`);
  return null;
}

/** Restores formerFields and returns false if the moved record conflicts with another. */
export async function verifyMove(
  client: EasyAppointmentsClient,
  record: AppointmentRecord,
  time: AppointmentTime,
  formerFields: Partial<AppointmentRecord>,
): Promise<boolean> {
  if (!(await hasConflict(client, record, time))) return true;
  await client.saveRecord(
    'PUT',
    `appointments/${record.id}`,
    appointmentRecordSchema,
    formerFields,
  );
  return false;
}

export async function findOrCreateClientId(
  client: EasyAppointmentsClient,
  customer: AppointmentCustomer,
): Promise<string> {
  if (
    customer.bookingClientId !== null &&
    (await client.findRecord(`customers/${customer.bookingClientId}`, customerRecordSchema))
  ) {
    return customer.bookingClientId;
  }
  const fields = toCustomerFields(customer);
  const [existingRecord] = await client.listRecords('customers', customerRecordSchema, {
    q: fields.email,
  });
  const record =
    existingRecord ?? (await client.saveRecord('POST', 'customers', customerRecordSchema, fields));
  return record.id;
}
