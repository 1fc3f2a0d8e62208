import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  BOOKING_PROVIDERS,
  connectCalendar,
  getFridayTime,
  type TestCalendar,
} from '../../../test/booking.ts';
import { it as baseIt } from '../../../test/fixtures.ts';

describe.for(BOOKING_PROVIDERS)('BookingProvider contract: %s', (provider) => {
  const it = baseIt.extend<{ calendar: TestCalendar }>({
    calendar: async ({ server, owner, chat }, use) =>
      use(await connectCalendar(server, owner, chat, provider)),
  });

  it('lists the start times at which the service fits the working day', async ({ calendar }) => {
    const times = await calendar.listFreeTimes();

    expect([times[0], times[1], times.at(-1)]).toEqual(['09:00', '09:15', '17:15']);
  });

  it('lists no time that has passed', async ({ calendar }) => {
    const times = await calendar.listFreeTimes({ date: '2027-01-14' });

    expect(times).toContain('13:00');
    expect(times.filter((time) => time < '12:00')).toEqual([]);
  });

  it('names the next available date for a day off', async ({ owner, calendar }) => {
    const response = await owner.api
      .get('/slots')
      .query({ serviceId: calendar.serviceId, date: '2027-01-17' });

    expect(response.body).toMatchObject({ items: [], nextAvailableDate: '2027-01-19' });
  });

  it('books a free slot', async ({ calendar }) => {
    const response = await calendar.postVisit();

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      serviceName: 'Haircut and style',
      specialistName: 'Nora',
      price: 55,
      endsAt: getFridayTime('10:45'),
      status: 'booked',
      bookedBy: 'staff',
    });
  });

  it('stops listing the slots that overlap a visit', async ({ calendar }) => {
    await calendar.listFreeTimes();

    await calendar.bookVisit();

    expect((await calendar.listFreeTimes()).slice(0, 3)).toEqual(['09:00', '09:15', '10:45']);
  });

  it('books another specialist at the same time', async ({ calendar }) => {
    await calendar.bookVisit();

    expect((await calendar.postVisit({ specialistId: calendar.inesId })).status).toBe(201);
  });

  it('books a visit that starts when the previous one ends', async ({ calendar }) => {
    await calendar.bookVisit();

    expect((await calendar.postVisit({ startsAt: getFridayTime('10:45') })).status).toBe(201);
  });

  it.for([
    ['overlaps a visit', getFridayTime('10:30')],
    ['ends after closing', getFridayTime('17:30')],
    ['is on a day off', '2027-01-17T10:00:00Z'],
    ['has passed', '2027-01-14T09:00:00Z'],
  ])('refuses a time that %s', async ([, startsAt], { calendar }) => {
    await calendar.bookVisit();

    const response = await calendar.postVisit({ startsAt });

    expect(response).toMatchObject({ status: 409, body: { code: 'slot_unavailable' } });
    expect(await calendar.loadVisits()).toHaveLength(1);
  });

  it('gives one visit for 20 concurrent requests for one slot', async ({ calendar }) => {
    const responses = await Promise.all(Array.from({ length: 20 }, () => calendar.postVisit()));

    expect(responses.map(({ status }) => status).sort()).toEqual([
      201,
      ...Array<number>(19).fill(409),
    ]);
    expect(await calendar.loadVisits()).toMatchObject([{ status: 'booked' }]);
  });

  it('returns the first visit for a repeated idempotencyKey', async ({ calendar }) => {
    const idempotencyKey = randomUUID();
    const visitId = await calendar.bookVisit({ idempotencyKey });

    expect(await calendar.bookVisit({ idempotencyKey })).toBe(visitId);
  });

  it('frees the former slot of a moved visit and takes the new one', async ({ calendar }) => {
    await calendar.postMove(await calendar.bookVisit(), getFridayTime('15:00'));

    const times = await calendar.listFreeTimes();
    expect(times).toContain('10:00');
    expect(times).not.toContain('15:00');
  });

  it('moves a visit to a time that overlaps its own', async ({ calendar }) => {
    const id = await calendar.bookVisit();

    await calendar.postMove(id, getFridayTime('10:15'));

    expect(await calendar.loadVisits()).toMatchObject([
      { id, startsAt: new Date(getFridayTime('10:15')), endsAt: new Date(getFridayTime('11:00')) },
    ]);
  });

  it('does not list the current slot of the visit that is being moved', async ({ calendar }) => {
    const visitId = await calendar.bookVisit();

    expect(await calendar.listFreeTimes({ visitId })).not.toContain('10:00');
  });

  it('leaves a visit where it was if its move is refused', async ({ calendar }) => {
    const response = await calendar.postMove(await calendar.bookVisit(), getFridayTime('20:00'));

    expect(response.status).toBe(409);
    expect(await calendar.loadVisits()).toMatchObject([
      { startsAt: new Date(getFridayTime('10:00')), status: 'booked' },
    ]);
  });

  it('gives a slot to one of two visits that move to it at once', async ({ calendar }) => {
    const visitIds = [
      await calendar.bookVisit(),
      await calendar.bookVisit({ startsAt: getFridayTime('12:00') }),
    ];

    const responses = await Promise.all(
      visitIds.map((id) => calendar.postMove(id, getFridayTime('15:00'))),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('books the slot of a cancelled visit again', async ({ owner, calendar }) => {
    await owner.api
      .post(`/visits/${await calendar.bookVisit()}/cancel`)
      .send({})
      .expect(200);

    expect((await calendar.postVisit()).status).toBe(201);
  });
});
