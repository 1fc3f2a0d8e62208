import { subDays, subHours } from 'date-fns';
import { and, eq, like } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/queries.ts';
import { visits, type Visit } from '../../src/db/schema/booking.ts';
import { customers } from '../../src/db/schema/customers.ts';
import { messages } from '../../src/db/schema/messages.ts';
import { describeVisitChange } from '../../src/modules/booking/describe-visit.ts';
import { syncBooking } from '../../src/modules/booking/sync/sync-booking.ts';
import { connectIntegration } from '../../src/modules/integrations/connect-integration.ts';
import { addDaysToDate, getWeekday, toLocalDate } from '../../src/zoned-time.ts';
import {
  addAppointment,
  FAKE_EASY_APPOINTMENTS_API_KEY,
  saveClient,
  type FakeSite,
} from '../fakes/easy-appointments/site.ts';
import type { SeedContext } from './salon.ts';

export const SEEDED_SITE_NAME = 'juniper';

const [TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = [2, 3, 4, 5, 6];

type SeedVisit = [
  date: string,
  time: string,
  customerName: string,
  serviceName: string,
  specialistName: string,
  marks?: Partial<Pick<Visit, 'status' | 'bookedBy'>>,
];

/** The first such weekday after `today`, shifted by weekOffset weeks. */
function getNextDate(today: string, weekday: number, weekOffset = 0): string {
  return addDaysToDate(today, ((weekday - getWeekday(today) + 6) % 7) + 1 + weekOffset * 7);
}

function listSeedVisits(today: string): SeedVisit[] {
  return [
    [today, '09:00', 'Dana Okafor', 'Blow-dry', 'Ines', { status: 'completed', bookedBy: 'ai' }],
    [
      today,
      '10:30',
      'Elif Kaya',
      'Root colour',
      'Nora',
      { status: 'confirmed', bookedBy: 'staff' },
    ],
    [
      today,
      '13:00',
      'James Whitfield',
      'Haircut and style',
      'Ines',
      { status: 'booked', bookedBy: 'ai' },
    ],
    [today, '14:30', 'Lucía Moreno', 'Balayage', 'Nora', { status: 'confirmed', bookedBy: 'ai' }],
    [
      today,
      '17:00',
      'Tom Becker',
      'Haircut and style',
      'Ines',
      { status: 'booked', bookedBy: 'staff' },
    ],
    [getNextDate(today, TUESDAY), '10:00', 'Margaret Ellis', 'Root colour', 'Nora'],
    [
      getNextDate(today, TUESDAY),
      '14:00',
      'Mei Chen',
      'Haircut and style',
      'Ines',
      { bookedBy: 'ai' },
    ],
    [
      getNextDate(today, WEDNESDAY),
      '11:00',
      'Hannah Lindqvist-Abernathy',
      'Keratin treatment',
      'Ines',
      { bookedBy: 'ai' },
    ],
    [
      getNextDate(today, THURSDAY),
      '16:15',
      'Rafael Souza',
      'Haircut and style',
      'Nora',
      { bookedBy: 'ai' },
    ],
    [getNextDate(today, FRIDAY), '15:30', 'Sofia Alvarez', 'Balayage', 'Nora', { bookedBy: 'ai' }],
    [getNextDate(today, SATURDAY), '10:30', 'Noah Feldman', 'Haircut and style', 'Ines'],
    [
      getNextDate(today, SATURDAY),
      '12:45',
      'Dana Okafor',
      'Blow-dry',
      'Ines',
      { bookedBy: 'staff' },
    ],
    [getNextDate(today, FRIDAY, -8), '11:00', 'Sofia Alvarez', 'Haircut and style', 'Ines'],
    [
      getNextDate(today, SATURDAY, -15),
      '09:00',
      'Sofia Alvarez',
      'Root colour',
      'Nora',
      { status: 'no_show' },
    ],
    [getNextDate(today, WEDNESDAY, -22), '14:00', 'Sofia Alvarez', 'Balayage', 'Nora'],
    [getNextDate(today, THURSDAY, -7), '10:30', 'Elif Kaya', 'Root colour', 'Nora'],
    [getNextDate(today, TUESDAY, -18), '13:00', 'Priya Nair', 'Keratin treatment', 'Ines'],
  ];
}

/** Adds the visit to the fake site, and links its client to the seeded customer of that name. */
async function addSeedAppointment(
  { dependencies: { database }, business }: SeedContext,
  site: FakeSite,
  [date, time, customerName, serviceName, specialistName]: SeedVisit,
): Promise<number> {
  const isCustomer = and(eq(customers.businessId, business.id), eq(customers.name, customerName));
  const [customer] = await database
    .select({ phone: customers.phone })
    .from(customers)
    .where(isCustomer);
  const [firstName = '', lastName = ''] = customerName.split(' ');
  const client = saveClient(site, {
    firstName,
    lastName,
    email: `${lastName.toLowerCase()}@example.com`,
    phone: customer?.phone ?? `+15035550${site.lastId}`,
  });
  await database
    .update(customers)
    .set({ bookingClientId: String(client.id) })
    .where(isCustomer);

  return addAppointment(site, {
    start: `${date} ${time}:00`,
    customerId: client.id,
    serviceId: getOnlyRow(site.services.filter(({ name }) => name === serviceName)).id,
    providerId: getOnlyRow(
      site.providers.filter((provider) => provider.firstName === specialistName),
    ).id,
  }).id;
}

async function attachToConfirmationMessage(
  { dependencies: { database }, business }: SeedContext,
  visit: Visit,
): Promise<void> {
  await database
    .update(messages)
    .set({
      visitId: visit.id,
      body: describeVisitChange('booked', visit, { language: 'en', timezone: business.timezone }),
    })
    .where(
      and(
        eq(messages.businessId, business.id),
        like(messages.body, "You're booked: balayage with Nora on Friday%"),
      ),
    );
}

export async function seedBooking(context: SeedContext): Promise<void> {
  const { dependencies, fakes, business, clock } = context;
  const site = fakes.easyAppointments.getSite(SEEDED_SITE_NAME, business.timezone);
  const seedVisits = listSeedVisits(toLocalDate(clock.now(), business.timezone));
  const appointmentIds: number[] = [];
  for (const seedVisit of seedVisits) {
    appointmentIds.push(await addSeedAppointment(context, site, seedVisit));
  }

  await connectIntegration(dependencies, business.id, {
    provider: 'easy_appointments',
    baseUrl: site.baseUrl,
    apiKey: FAKE_EASY_APPOINTMENTS_API_KEY,
  });
  await syncBooking(dependencies, business.id);

  for (const [index, [, , customerName, , , marks]] of seedVisits.entries()) {
    if (!marks) continue;
    const rows = await dependencies.database
      .update(visits)
      .set({
        ...marks,
        ...(marks.bookedBy && {
          isImportedHistory: false,
          createdAt: subHours(subDays(clock.now(), 1), index * 10),
        }),
      })
      .where(
        and(
          eq(visits.businessId, business.id),
          eq(visits.externalId, String(appointmentIds[index])),
        ),
      )
      .returning();
    if (customerName === 'Sofia Alvarez' && marks.bookedBy === 'ai') {
      await attachToConfirmationMessage(context, getOnlyRow(rows));
    }
  }
}
