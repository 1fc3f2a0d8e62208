import { tzOffset } from '@date-fns/tz';
import { z } from 'zod';
import { sanitizeText } from '../../text.ts';
import { toInstant, toLocalDateTime } from '../../zoned-time.ts';
import type {
  AppointmentCustomer,
  ExternalAppointment,
  ExternalClient,
  ExternalService,
  ExternalSpecialist,
} from './booking-provider.ts';

/** The site requires a last name and a phone by default, and accepts this value for both. */
const EMPTY_FIELD_VALUE = '-';
const MAX_CAPACITY = 500;
const MAX_PRICE = 1_000_000_000;
const UUID_SOURCE = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const VISIT_NOTE_PATTERN = new RegExp(`Foyer visit (${UUID_SOURCE})`);
const CLIENT_EMAIL_PATTERN = new RegExp(`^(${UUID_SOURCE})@foyer\\.invalid$`);

const idSchema = z.union([z.number(), z.string()]).transform(String);
const textSchema = z
  .string()
  .nullable()
  .transform((text) => sanitizeText(text ?? '').trim());
const timezoneSchema = textSchema
  .transform((timezone) => timezone || 'UTC')
  .refine((timezone) => !Number.isNaN(tzOffset(timezone, new Date(0))));
const localDateTimeSchema = z.string().regex(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/);

export const serviceRecordSchema = z.object({
  id: idSchema,
  name: textSchema,
  duration: z.int32(),
  price: z.number().max(MAX_PRICE),
  attendantsNumber: z.int(),
  isPrivate: z.boolean(),
});

export const providerRecordSchema = z.object({
  id: idSchema,
  firstName: textSchema,
  lastName: textSchema,
  timezone: timezoneSchema,
  services: z.array(idSchema),
  isPrivate: z.boolean().nullable(),
});

export const customerRecordSchema = z.object({
  id: idSchema,
  firstName: textSchema,
  lastName: textSchema,
  email: textSchema,
  phone: textSchema,
});

export const appointmentRecordSchema = z.object({
  id: idSchema,
  start: localDateTimeSchema,
  end: localDateTimeSchema,
  status: textSchema,
  notes: textSchema,
  customerId: idSchema.nullable(),
  providerId: idSchema.nullable(),
  serviceId: idSchema.nullable(),
});

type CustomerRecord = z.infer<typeof customerRecordSchema>;
export type AppointmentRecord = z.infer<typeof appointmentRecordSchema>;

function joinName({ firstName, lastName }: { firstName: string; lastName: string }): string {
  return lastName === EMPTY_FIELD_VALUE ? firstName : `${firstName} ${lastName}`.trim();
}

function parseLocalDateTime(text: string, timezone: string): Date {
  return toInstant(text.slice(0, 10), text.slice(11, 16), timezone);
}

export function formatLocalDateTime(instant: Date, timezone: string): string {
  const { date, time } = toLocalDateTime(instant, timezone);
  return `${date} ${time}:00`;
}

/** The API has no idempotency key, so the visit id is written to the appointment's notes. */
export function formatVisitNote(visitId: string): string {
  return `Foyer visit ${visitId}`;
}

/** A POST with a known email overwrites that client, so the address is never one that was typed. */
export function toCustomerFields({
  id,
  name,
  phone,
}: AppointmentCustomer): Omit<CustomerRecord, 'id'> {
  const [firstName = '', ...otherNames] = name.trim().split(/\s+/);
  return {
    firstName,
    lastName: otherNames.join(' ') || EMPTY_FIELD_VALUE,
    email: `${id}@foyer.invalid`,
    phone: phone ?? EMPTY_FIELD_VALUE,
  };
}

export function toExternalService(record: z.infer<typeof serviceRecordSchema>): ExternalService {
  return {
    externalId: record.id,
    name: record.name,
    durationMinutes: record.duration,
    // The API reports a missing price as 0.
    price: record.price > 0 ? record.price : null,
    capacity: Math.min(Math.max(record.attendantsNumber, 1), MAX_CAPACITY),
    isPrivate: record.isPrivate,
  };
}

export function toExternalSpecialist(
  record: z.infer<typeof providerRecordSchema>,
): ExternalSpecialist {
  return {
    externalId: record.id,
    name: joinName(record),
    timezone: record.timezone,
    externalServiceIds: record.services,
    isPrivate: record.isPrivate ?? false,
  };
}

export function toExternalClient(record: CustomerRecord, phone: string | null): ExternalClient {
  return {
    externalId: record.id,
    name: joinName(record) || record.email || record.phone,
    phone,
    customerId: CLIENT_EMAIL_PATTERN.exec(record.email)?.[1] ?? null,
  };
}

/** The status is free text. Only the site's default options are recognized. */
function parseStatus(text: string): ExternalAppointment['status'] {
  const status = text.toLowerCase();
  return status === 'confirmed' || status === 'cancelled' ? status : 'booked';
}

/** Returns null for a record that lacks its client, service or specialist. */
export function toExternalAppointment(
  record: AppointmentRecord,
  specialists: ExternalSpecialist[],
): ExternalAppointment | null {
  const specialist = specialists.find(({ externalId }) => externalId === record.providerId);
  if (!specialist || record.customerId === null || record.serviceId === null) return null;
  return {
    externalId: record.id,
    externalClientId: record.customerId,
    externalServiceId: record.serviceId,
    externalSpecialistId: specialist.externalId,
    startsAt: parseLocalDateTime(record.start, specialist.timezone),
    endsAt: parseLocalDateTime(record.end, specialist.timezone),
    status: parseStatus(record.status),
    visitId: VISIT_NOTE_PATTERN.exec(record.notes)?.[1] ?? null,
  };
}
