import { describe, expect } from 'vitest';
import {
  connectCalendar,
  FRIDAY,
  getFridayTime,
  getResponseId,
  it,
} from '../../../test/booking.ts';
import { createOwner } from '../../../test/members.ts';
import { DEFAULT_WORKING_HOURS } from './defaults.ts';

const MORNING = { startsAt: getFridayTime('09:00'), endsAt: getFridayTime('12:00') };

describe('services', () => {
  it('suggests services for the business type in the request’s language', async ({ server }) => {
    const owner = await createOwner(server, { type: 'clinic' });

    const response = await owner.api.get('/services/suggestions').set('Accept-Language', 'de');

    expect(response.body).toHaveProperty('items.0', { name: 'Erstgespräch', durationMinutes: 45 });
  });

  it('lets every specialist offer a new service', async ({ owner, calendar }) => {
    const serviceId = getResponseId(
      await owner.api.post('/services').send({ name: 'Colour', durationMinutes: 540 }),
    );

    const response = await owner.api.get('/slots').query({ serviceId, date: FRIDAY });

    expect(response.body).toMatchObject({
      items: [{ specialistId: calendar.noraId }, { specialistId: calendar.inesId }],
    });
  });

  it('refuses a visit with a specialist who does not offer the service', async ({
    owner,
    calendar,
  }) => {
    await owner.api
      .patch(`/services/${calendar.serviceId}`)
      .send({ specialistIds: [calendar.inesId] })
      .expect(200);

    expect((await calendar.postVisit()).status).toBe(409);
  });

  it('keeps the name and price at which a visit was booked', async ({ owner, calendar }) => {
    await calendar.bookVisit();

    await owner.api
      .patch(`/services/${calendar.serviceId}`)
      .send({ name: 'Cut', price: 70 })
      .expect(200);

    expect(await calendar.loadVisits()).toMatchObject([
      { serviceName: 'Haircut and style', price: 55 },
    ]);
  });

  it('keeps the visits of a deleted service', async ({ owner, calendar }) => {
    await calendar.bookVisit();

    await owner.api.delete(`/services/${calendar.serviceId}`).expect(204);

    expect((await owner.api.get('/services')).body).toMatchObject({ items: [] });
    expect(await calendar.loadVisits()).toMatchObject([{ status: 'booked' }]);
  });

  it('refuses to change the services of an external provider', async ({
    owner,
    externalCalendar,
  }) => {
    expect((await owner.api.delete(`/services/${externalCalendar.serviceId}`)).status).toBe(404);
  });
});

describe('specialists', () => {
  it('start with the business’s opening hours', async ({ owner, calendar }) => {
    const openingHours = [{ weekday: 1, startTime: '10:00', endTime: '14:00' }];
    await owner.api.patch('/business').send({ openingHours });

    const response = await owner.api
      .post('/specialists')
      .send({ name: 'Lea', serviceIds: [calendar.serviceId] });

    expect(response.body).toMatchObject({ workingHours: openingHours });
  });

  it('start with the business type’s hours if none are saved', async ({ owner, calendar }) => {
    await owner.api.patch('/business').send({ type: 'fitness' });

    const response = await owner.api
      .post('/specialists')
      .send({ name: 'Lea', serviceIds: [calendar.serviceId] });

    expect(response.body).toMatchObject({ workingHours: DEFAULT_WORKING_HOURS.fitness });
  });

  it('have no slot across a break', async ({ owner, calendar }) => {
    const workingHours = [
      { weekday: 5, startTime: '13:00', endTime: '13:45' },
      { weekday: 5, startTime: '11:00', endTime: '12:00' },
    ];

    await owner.api.patch(`/specialists/${calendar.noraId}`).send({ workingHours });

    expect(await calendar.listFreeTimes()).toEqual(['11:00', '11:15', '13:00']);
  });

  it('have no slots after they are deleted', async ({ owner, calendar }) => {
    await owner.api.delete(`/specialists/${calendar.noraId}`).expect(204);

    expect(await calendar.listFreeTimes()).toEqual([]);
  });

  it('cannot offer a service of another business', async ({ server, chat, calendar }) => {
    const otherOwner = await createOwner(server);
    await connectCalendar(server, otherOwner, chat, 'built_in_calendar');

    const response = await otherOwner.api
      .post('/specialists')
      .send({ name: 'Lea', serviceIds: [calendar.serviceId] });

    expect(response.status).toBe(404);
  });

  it('are free during the visit that is being moved', async ({ calendar }) => {
    const visitId = await calendar.bookVisit();

    expect(await calendar.listFreeTimes({ visitId })).toContain('10:15');
  });
});

describe('time off', () => {
  it('blocks only the given specialist', async ({ staff, calendar }) => {
    await staff.api
      .post('/time-off')
      .send({ ...MORNING, specialistId: calendar.noraId })
      .expect(201);

    expect((await calendar.listFreeTimes())[0]).toBe('12:00');
    expect((await calendar.listFreeTimes({ specialistId: calendar.inesId }))[0]).toBe('09:00');
  });

  it('refuses a visit with anyone if it names no specialist', async ({ staff, calendar }) => {
    await staff.api.post('/time-off').send(MORNING);

    expect((await calendar.postVisit()).status).toBe(409);
  });

  it('frees its time when it is deleted', async ({ staff, calendar }) => {
    const id = getResponseId(await staff.api.post('/time-off').send(MORNING));

    await staff.api.delete(`/time-off/${id}`).expect(204);

    expect(await calendar.listFreeTimes()).toContain('09:00');
  });

  it('is listed only for the days that it touches', async ({ staff, calendar }) => {
    await staff.api.post('/time-off').send({ ...MORNING, specialistId: calendar.noraId });

    expect((await staff.api.get('/time-off').query({ date: FRIDAY })).body).toMatchObject({
      items: [MORNING],
    });
    expect((await staff.api.get('/time-off').query({ date: '2027-01-16' })).body).toMatchObject({
      items: [],
    });
  });

  it('must end after it starts', async ({ staff }) => {
    const response = await staff.api
      .post('/time-off')
      .send({ ...MORNING, endsAt: MORNING.startsAt });

    expect(response.body).toMatchObject({
      fieldErrors: { endsAt: 'The end must be after the start.' },
    });
  });
});
