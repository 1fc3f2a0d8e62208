import { describe, expect } from 'vitest';
import {
  addExternalVisit,
  advanceClock,
  FRIDAY,
  getFridayTime,
  it,
  runNextSync,
} from '../../../test/booking.ts';
import type { TestServer } from '../../../test/test-server.ts';
import { addDaysToDate } from '../../zoned-time.ts';
import { PENDING_VISIT_TIMEOUT_MS, recoverPendingVisitsTask } from './recover-visits.ts';

async function runRecovery(server: TestServer): Promise<void> {
  advanceClock(server, PENDING_VISIT_TIMEOUT_MS);
  await server.runPeriodicTasks([recoverPendingVisitsTask]);
}

describe('writes', () => {
  it('writes local times in the specialist’s zone, with the visit id', async ({
    server,
    site,
    externalCalendar,
  }) => {
    for (const provider of site.providers) provider.timezone = 'Europe/Berlin';
    await runNextSync(server);

    const visitId = await externalCalendar.bookVisit();

    expect(site.appointments).toMatchObject([
      { start: `${FRIDAY} 11:00:00`, end: `${FRIDAY} 11:45:00`, notes: `Foyer visit ${visitId}` },
    ]);
  });

  it('writes one appointment for 20 concurrent requests', async ({ site, externalCalendar }) => {
    await Promise.all(Array.from({ length: 20 }, () => externalCalendar.postVisit()));

    expect(site.appointments).toHaveLength(1);
  });

  it('creates one client for a customer’s two visits', async ({ site, chat, externalCalendar }) => {
    await externalCalendar.bookVisit();
    await externalCalendar.bookVisit({ startsAt: getFridayTime('15:00') });

    expect(site.customers).toMatchObject([
      { firstName: 'Ana', lastName: 'Silva', email: `${chat.customerId}@foyer.invalid` },
    ]);
  });

  it('creates the client again if it was deleted there', async ({ site, externalCalendar }) => {
    await externalCalendar.bookVisit();
    site.customers = [];

    expect((await externalCalendar.postVisit({ startsAt: getFridayTime('15:00') })).status).toBe(
      201,
    );
  });

  it('checks availability without the cache', async ({ site, externalCalendar }) => {
    await externalCalendar.listFreeTimes();
    addExternalVisit(site, { start: `${FRIDAY} 10:00:00` });

    expect((await externalCalendar.postVisit()).status).toBe(409);
    expect(await externalCalendar.listFreeTimes()).not.toContain('10:00');
  });

  it('books a free time that a shifted grid no longer lists', async ({
    site,
    externalCalendar,
  }) => {
    addExternalVisit(site, { start: `${FRIDAY} 09:00:00`, end: `${FRIDAY} 09:40:00` });

    expect(await externalCalendar.listFreeTimes()).not.toContain('10:00');
    expect((await externalCalendar.postVisit()).status).toBe(201);
  });

  it('deletes its appointment if another client took the slot during the write', async ({
    site,
    externalCalendar,
  }) => {
    site.nextWriteFault = 'slot_taken';

    expect((await externalCalendar.postVisit()).status).toBe(409);
    expect(site.appointments).toMatchObject([{ notes: null }]);
    expect(await externalCalendar.loadVisits()).toEqual([]);
  });

  it('restores the former time if another client took the slot during a move', async ({
    site,
    externalCalendar,
  }) => {
    const visitId = await externalCalendar.bookVisit();
    site.nextWriteFault = 'slot_taken';

    expect((await externalCalendar.postMove(visitId, getFridayTime('15:00'))).status).toBe(409);
    expect(site.appointments[0]).toMatchObject({
      start: `${FRIDAY} 10:00:00`,
      end: `${FRIDAY} 10:45:00`,
    });
  });

  it('frees the slot at once if the site rejects the write', async ({ site, externalCalendar }) => {
    site.nextWriteFault = 'rejected';

    expect((await externalCalendar.postVisit()).body).toMatchObject({
      code: 'booking_provider_rejected',
    });
    expect(await externalCalendar.loadVisits()).toEqual([]);
  });

  it('fills a class up to its capacity', async ({ server, site, externalCalendar }) => {
    for (const service of site.services) service.attendantsNumber = 3;
    await runNextSync(server);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => externalCalendar.postVisit()),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 409, 409]);
  });
});

describe('the rate limit', () => {
  it('answers a repeated slot request from the cache', async ({ site, externalCalendar }) => {
    site.requests = [];

    await externalCalendar.listFreeTimes();
    await externalCalendar.listFreeTimes();

    expect(site.requests).toHaveLength(1);
  });

  it('keeps enough requests for a booking after slots for 110 days were requested', async ({
    owner,
    externalCalendar,
  }) => {
    const { serviceId } = externalCalendar;
    await Promise.all(
      Array.from({ length: 110 }, (_, dayOffset) =>
        owner.api.get('/slots').query({ serviceId, date: addDaysToDate(FRIDAY, dayOffset) }),
      ),
    );

    expect((await externalCalendar.postVisit()).status).toBe(201);
  });
});

describe('recovery of a pending visit', () => {
  it('reports a booking whose response was lost as unconfirmed', async ({
    site,
    externalCalendar,
  }) => {
    site.nextWriteFault = 'response_lost';

    const response = await externalCalendar.postVisit({ notifyCustomer: true });

    expect(response.body).toMatchObject({ code: 'change_unconfirmed' });
  });

  it('completes a booking whose response was lost', async ({ server, site, externalCalendar }) => {
    site.nextWriteFault = 'response_lost';
    await externalCalendar.postVisit({ notifyCustomer: true });

    await runRecovery(server);

    expect(await externalCalendar.loadVisits()).toMatchObject([
      { status: 'booked', externalId: String(site.appointments[0]?.id) },
    ]);
  });

  it('tells the customer of a booking that it completes', async ({
    server,
    site,
    chat,
    externalCalendar,
  }) => {
    site.nextWriteFault = 'response_lost';
    await externalCalendar.postVisit({ notifyCustomer: true });

    await runRecovery(server);

    expect(chat.getSentTexts()).toEqual([expect.stringContaining("You're booked")]);
  });

  it('frees the slot of a booking whose request was lost', async ({
    server,
    site,
    externalCalendar,
  }) => {
    site.nextWriteFault = 'request_lost';
    await externalCalendar.postVisit();

    await runRecovery(server);

    expect(await externalCalendar.loadVisits()).toEqual([]);
  });

  it('withdraws a booking that turns out to overlap another', async ({
    server,
    site,
    externalCalendar,
  }) => {
    site.nextWriteFault = 'response_lost';
    await externalCalendar.postVisit();
    const otherAppointment = addExternalVisit(site, { start: `${FRIDAY} 10:00:00` });

    await runRecovery(server);

    expect(site.appointments).toEqual([otherAppointment]);
  });

  it('keeps the slot reserved while the provider is down', async ({
    server,
    site,
    externalCalendar,
  }) => {
    site.nextWriteFault = 'response_lost';
    await externalCalendar.postVisit();
    site.mode = 'down';

    await runRecovery(server);

    expect(await externalCalendar.loadVisits()).toMatchObject([{ status: 'pending' }]);
  });

  it('hides a pending visit from staff', async ({ owner, site, chat, externalCalendar }) => {
    site.nextWriteFault = 'response_lost';
    await externalCalendar.postVisit();

    expect((await owner.api.get(`/customers/${chat.customerId}/visits`)).body).toMatchObject({
      items: [],
    });
  });

  it('is not duplicated by a sync that runs first', async ({ server, site, externalCalendar }) => {
    site.nextWriteFault = 'response_lost';
    await externalCalendar.postVisit();

    await runNextSync(server);
    await runRecovery(server);

    expect(await externalCalendar.loadVisits()).toMatchObject([
      { status: 'booked', bookedBy: 'staff' },
    ]);
  });

  it.for([
    ['response_lost', '15:00'],
    ['request_lost', '10:00'],
  ] as const)(
    'settles a move with fault %s at %s',
    async ([fault, expectedTime], { server, site, externalCalendar }) => {
      const id = await externalCalendar.bookVisit();
      site.nextWriteFault = fault;
      await externalCalendar.postMove(id, getFridayTime('15:00'));

      await runRecovery(server);

      expect(await externalCalendar.loadVisits()).toMatchObject([
        { id, startsAt: new Date(getFridayTime(expectedTime)) },
      ]);
    },
  );
});
