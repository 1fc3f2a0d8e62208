import { addMilliseconds } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { Response } from 'supertest';
import { z } from 'zod';
import {
  addAppointment,
  FAKE_EASY_APPOINTMENTS_API_KEY,
  saveClient,
  type FakeAppointment,
  type FakeClient,
  type FakeSite,
} from '../dev/fakes/easy-appointments/site.ts';
import { getOnlyRow } from '../src/db/queries.ts';
import { visits, type Visit } from '../src/db/schema/booking.ts';
import { customers, type Customer } from '../src/db/schema/customers.ts';
import { SYNC_INTERVAL_MS, syncBookingTask } from '../src/modules/booking/sync/sync-booking.ts';
import { loadCatalog } from '../src/modules/calendar/catalog.ts';
import { DEFAULT_WORKING_HOURS } from '../src/modules/calendar/defaults.ts';
import { createService } from '../src/modules/calendar/services.ts';
import { createSpecialist } from '../src/modules/calendar/specialists.ts';
import { connectIntegration } from '../src/modules/integrations/connect-integration.ts';
import type { TestChat } from './chats.ts';
import { it as baseIt } from './fixtures.ts';
import type { TestMember } from './members.ts';
import type { TestServer } from './test-server.ts';

export const BOOKING_PROVIDERS = ['built_in_calendar', 'easy_appointments'] as const;
/** The day after the test clock's start. */
export const FRIDAY = '2027-01-15';

const SITE_NAME = 'salon';
const idResponseSchema = z.object({ id: z.string() });
const slotsResponseSchema = z.object({ items: z.array(z.object({ startsAt: z.string() })) });

/** A salon in which Nora and Ines offer a 45-minute haircut, Tuesday to Saturday from 9 to 18. */
export interface TestCalendar {
  integrationId: string;
  serviceId: string;
  noraId: string;
  inesId: string;
  /** By default: a haircut for the chat's customer with Nora on Friday at 10:00. */
  postVisit(fields?: object): Promise<Response>;
  /** Like postVisit, but requires success and returns the visit's id. */
  bookVisit(fields?: object): Promise<string>;
  postMove(visitId: string, startsAt: string): Promise<Response>;
  /** Nora's free times on Friday by default, as HH:mm in UTC. */
  listFreeTimes(query?: object): Promise<string[]>;
  /** Includes pending rows. */
  loadVisits(): Promise<Visit[]>;
}

export function getFridayTime(time: string): string {
  return `${FRIDAY}T${time}:00.000Z`;
}

export function getResponseId(response: Response): string {
  return idResponseSchema.parse(response.body).id;
}

export function advanceClock({ clock }: TestServer, durationMs: number): void {
  clock.setTime(addMilliseconds(clock.now(), durationMs));
}

export async function runNextSync(server: TestServer): Promise<void> {
  advanceClock(server, SYNC_INTERVAL_MS);
  await server.runPeriodicTasks([syncBookingTask]);
}

export function loadCustomers({ database }: TestServer): Promise<Customer[]> {
  return database.select().from(customers).orderBy(customers.name);
}

/** Books a haircut with Nora on Friday at 14:00 in Easy!Appointments itself. */
export function addExternalVisit(
  site: FakeSite,
  fields: Partial<FakeAppointment> = {},
  clientFields: Partial<FakeClient> = {},
): FakeAppointment {
  const client = saveClient(site, {
    firstName: 'Mia',
    lastName: 'Weber',
    email: 'mia@example.com',
    phone: '+14155550100',
    ...clientFields,
  });
  return addAppointment(site, {
    start: `${FRIDAY} 14:00:00`,
    serviceId: 1,
    providerId: 1,
    customerId: client.id,
    ...fields,
  });
}

async function connectBuiltInCalendar(
  { dependencies }: TestServer,
  businessId: string,
): Promise<string> {
  const { id } = await connectIntegration(dependencies, businessId, {
    provider: 'built_in_calendar',
  });
  const service = await createService(dependencies, businessId, {
    name: 'Haircut and style',
    durationMinutes: 45,
    price: 55,
  });
  for (const name of ['Nora', 'Ines']) {
    await createSpecialist(dependencies, businessId, {
      name,
      serviceIds: [service.id],
      workingHours: DEFAULT_WORKING_HOURS.salon,
    });
  }
  return id;
}

async function connectEasyAppointments(
  { dependencies, fakes }: TestServer,
  businessId: string,
): Promise<string> {
  const { baseUrl } = fakes.easyAppointments.getSite(SITE_NAME);
  const { id } = await connectIntegration(dependencies, businessId, {
    provider: 'easy_appointments',
    baseUrl,
    apiKey: FAKE_EASY_APPOINTMENTS_API_KEY,
  });
  return id;
}

export async function connectCalendar(
  server: TestServer,
  { api, businessId }: TestMember,
  { customerId }: Pick<TestChat, 'customerId'>,
  provider: (typeof BOOKING_PROVIDERS)[number],
): Promise<TestCalendar> {
  const connectProvider =
    provider === 'built_in_calendar' ? connectBuiltInCalendar : connectEasyAppointments;
  const integrationId = await connectProvider(server, businessId);
  const { services, specialists } = await loadCatalog(server.database, integrationId);
  const getId = (name: string): string =>
    getOnlyRow([...services, ...specialists].filter((entry) => entry.name === name)).id;
  const serviceId = getId('Haircut and style');
  const specialistId = getId('Nora');

  const postVisit = (fields = {}): Promise<Response> =>
    api.post('/visits').send({
      customerId,
      serviceId,
      specialistId,
      startsAt: getFridayTime('10:00'),
      notifyCustomer: false,
      ...fields,
    });
  return {
    integrationId,
    serviceId,
    noraId: specialistId,
    inesId: getId('Ines'),
    postVisit,
    bookVisit: async (fields) => getResponseId(await postVisit(fields)),
    postMove: (visitId, startsAt) =>
      api.post(`/visits/${visitId}/move`).send({ specialistId, startsAt }),
    async listFreeTimes(query) {
      const response = await api
        .get('/slots')
        .query({ serviceId, specialistId, date: FRIDAY, ...query })
        .expect(200);
      return slotsResponseSchema
        .parse(response.body)
        .items.map(({ startsAt }) => startsAt.slice(11, 16));
    },
    loadVisits: () =>
      server.database
        .select()
        .from(visits)
        .where(eq(visits.businessId, businessId))
        .orderBy(visits.startsAt),
  };
}

interface BookingFixtures {
  /** The owner's built-in calendar. */
  calendar: TestCalendar;
  /** The owner's connection to `site`. */
  externalCalendar: TestCalendar;
  site: FakeSite;
}

export const it = baseIt.extend<BookingFixtures>({
  calendar: async ({ server, owner, chat }, use) =>
    use(await connectCalendar(server, owner, chat, 'built_in_calendar')),
  externalCalendar: async ({ server, owner, chat }, use) =>
    use(await connectCalendar(server, owner, chat, 'easy_appointments')),
  site: ({ server }, use) => use(server.fakes.easyAppointments.getSite(SITE_NAME)),
});
