import { addMinutes } from 'date-fns';
import { z } from 'zod';
import { toInstant } from '../../../src/zoned-time.ts';

export const FAKE_EASY_APPOINTMENTS_API_KEY = 'fake-easy-appointments-key';
export const FAKE_SITE_MODES = ['normal', 'down', 'hangs', 'refuses_key'] as const;

const localDateTimeSchema = z.string().regex(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/);

const serviceSchema = z.object({
  id: z.int(),
  name: z.string(),
  duration: z.int(),
  price: z.number(),
  slotInterval: z.int(),
  attendantsNumber: z.int(),
  isPrivate: z.boolean(),
});

const providerSchema = z.object({
  id: z.int(),
  firstName: z.string(),
  lastName: z.string(),
  timezone: z.string(),
  services: z.array(z.int()),
  isPrivate: z.boolean(),
  settings: z.object({ googleToken: z.string() }),
});

const customerSchema = z.object({
  id: z.int(),
  firstName: z.string().min(1),
  lastName: z.string().min(1),
  email: z.email(),
  phone: z.string().min(1),
});

const appointmentSchema = z.object({
  id: z.int(),
  start: localDateTimeSchema,
  end: localDateTimeSchema,
  status: z.string(),
  notes: z.string().nullable(),
  customerId: z.coerce.number(),
  providerId: z.coerce.number(),
  serviceId: z.coerce.number(),
});

export const customerInputSchema = customerSchema.omit({ id: true });
export const appointmentInputSchema = appointmentSchema
  .omit({ id: true })
  .partial({ end: true, status: true, notes: true });

export const siteRecordsSchema = z.object({
  lastId: z.int(),
  services: z.array(serviceSchema),
  providers: z.array(providerSchema),
  customers: z.array(customerSchema),
  appointments: z.array(appointmentSchema),
});

export type FakeService = z.infer<typeof serviceSchema>;
export type FakeProvider = z.infer<typeof providerSchema>;
export type FakeClient = z.infer<typeof customerSchema>;
export type FakeAppointment = z.infer<typeof appointmentSchema>;
type SiteRecords = z.infer<typeof siteRecordsSchema>;

/** One installation. Tests and the seed change its records directly, as its own staff would. */
export interface FakeSite extends SiteRecords {
  baseUrl: string;
  mode: (typeof FAKE_SITE_MODES)[number];
  /**
   * Applies once: another client takes the slot first, the site rejects the write, the connection
   * drops before or after it, or the site goes into mode `hangs` after it.
   */
  nextWriteFault:
    'slot_taken' | 'rejected' | 'request_lost' | 'response_lost' | 'hangs_afterwards' | null;
  /** Each function resumes one request that arrived in mode `hangs`. */
  heldRequests: (() => void)[];
  /** The requests of the current rate-limit window. */
  requests: { url: string; receivedAt: Date }[];
}

const SALON_SERVICES: [name: string, duration: number, price: number][] = [
  ['Haircut and style', 45, 55],
  ['Blow-dry', 45, 40],
  ['Root colour', 90, 85],
  ['Balayage', 150, 140],
  ['Keratin treatment', 120, 180],
  ['Fringe trim', 15, 0],
];

export function createSalonRecords(timezone: string): SiteRecords {
  const services = SALON_SERVICES.map(([name, duration, price], index) => ({
    id: index + 1,
    name,
    duration,
    price,
    slotInterval: 15,
    attendantsNumber: 1,
    isPrivate: false,
  }));
  const providers = ['Nora', 'Ines'].map((firstName, index) => ({
    id: index + 1,
    firstName,
    lastName: '-',
    timezone,
    services: services.map(({ id }) => id),
    isPrivate: false,
    settings: { googleToken: 'fake-google-token' },
  }));
  return { lastId: 100, services, providers, customers: [], appointments: [] };
}

/** The real server computes with local times, ignoring daylight-saving changes. */
export function addLocalMinutes(localDateTime: string, minutes: number): string {
  const wallClock = toInstant(localDateTime.slice(0, 10), localDateTime.slice(11), 'UTC');
  return addMinutes(wallClock, minutes).toISOString().slice(0, 19).replace('T', ' ');
}

/** A known email overwrites that customer, as in version 1.6.1. */
export function saveClient(site: FakeSite, input: z.infer<typeof customerInputSchema>): FakeClient {
  const existingClient = site.customers.find(({ email }) => email === input.email);
  if (existingClient) return Object.assign(existingClient, input);
  const client = { ...input, id: ++site.lastId };
  site.customers.push(client);
  return client;
}

/** Checks neither conflicts nor working hours, as the real server does not. */
export function addAppointment(
  site: FakeSite,
  input: z.infer<typeof appointmentInputSchema>,
): FakeAppointment {
  const duration = site.services.find(({ id }) => id === input.serviceId)?.duration ?? 0;
  const appointment = {
    end: addLocalMinutes(input.start, duration),
    status: '',
    notes: null,
    ...input,
    id: ++site.lastId,
  };
  site.appointments.push(appointment);
  return appointment;
}
