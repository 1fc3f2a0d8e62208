import { randomUUID } from 'node:crypto';

import axios from 'axios';

import {
  connectIntegration,
  createCustomer,
  createService,
  createSpecialist,
  createVisit,
  type Visit,
} from '../../src/api/generated';
import { addCalendarDays, toInstant } from '../../src/utils/calendarDates';
import { createDateFormatters } from '../../src/utils/dateFormatters';
import { WEEKDAYS } from '../../src/utils/weeklyHours';
import { createAccount, type Account } from './accounts';
import { getSimulatorControlLines } from './simulator';

/** Differs from the browser's zone, so that a time shown in the wrong zone fails a test. */
const TIME_ZONE = 'Europe/Berlin';

interface TestCalendar {
  account: Account;
  tomorrow: string;
  addCustomer: (name: string, phone?: string) => Promise<string>;
  /** Books a haircut with Nora for tomorrow. */
  bookVisit: (customerId: string, timeOfDay: string) => Promise<Visit>;
}

/** A new salon on the built-in calendar, where Nora and Ines work every day from 9 to 15. */
export async function createCalendar(): Promise<TestCalendar> {
  const openingHours = WEEKDAYS.map((weekday) => ({
    weekday,
    startTime: '09:00',
    endTime: '15:00',
  }));
  const account = await createAccount({
    type: 'salon',
    timezone: TIME_ZONE,
    currency: 'USD',
    openingHours,
  });
  const { client } = account;
  await connectIntegration({ client, body: { provider: 'built_in_calendar' } });
  const { data: haircut } = await createService({
    client,
    body: { name: 'Haircut', durationMinutes: 60, price: 55 },
  });
  const { data: balayage } = await createService({
    client,
    body: { name: 'Balayage', durationMinutes: 150, price: 140 },
  });
  const serviceIds = [haircut.id, balayage.id];
  const { data: nora } = await createSpecialist({ client, body: { name: 'Nora', serviceIds } });
  await createSpecialist({ client, body: { name: 'Ines', serviceIds } });

  const { toCalendarDate } = createDateFormatters({ locale: 'en', timeZone: TIME_ZONE });
  const tomorrow = addCalendarDays(toCalendarDate(new Date()), 1);
  return {
    account,
    tomorrow,
    addCustomer: async (name, phone) =>
      (await createCustomer({ client, body: { name, phone } })).data.id,
    async bookVisit(customerId, timeOfDay) {
      const startsAt = toInstant(tomorrow, timeOfDay, TIME_ZONE);
      return (
        await createVisit({
          client,
          body: { customerId, serviceId: haircut.id, specialistId: nora.id, startsAt },
        })
      ).data;
    },
  };
}

/** Reads the address and key of a fake provider from its simulator control. */
export async function getFakeCredentials(
  controlId: 'booking-system' | 'crm',
): Promise<{ baseUrl: string; apiKey: string }> {
  const lines = await getSimulatorControlLines(controlId);
  const [baseUrl = '', apiKey = ''] = lines.map((line) => line.split(': ')[1]);
  return { baseUrl, apiKey };
}

interface ExternalAppointment {
  /** `YYYY-MM-DD HH:mm:ss` in UTC. */
  start: string;
  status: string;
}

/** Creates a fake Easy!Appointments site with one client's haircuts, and connects it. */
export async function connectBookingSite(
  { client }: Account,
  phone: string,
  appointments: ExternalAppointment[],
): Promise<void> {
  const { baseUrl: seededSiteUrl, apiKey } = await getFakeCredentials('booking-system');
  const baseUrl = new URL(`/${randomUUID()}`, seededSiteUrl).href;
  const site = axios.create({
    baseURL: `${baseUrl}/index.php/api/v1`,
    headers: { Authorization: `Bearer ${apiKey}` },
  });
  const { data: siteClient } = await site.post<{ id: number }>('/customers', {
    firstName: 'Sofia',
    lastName: 'Alvarez',
    email: 'sofia@example.com',
    phone,
  });
  for (const appointment of appointments) {
    await site.post('/appointments', {
      ...appointment,
      serviceId: 1,
      providerId: 1,
      customerId: siteClient.id,
    });
  }
  await connectIntegration({ client, body: { provider: 'easy_appointments', baseUrl, apiKey } });
}
