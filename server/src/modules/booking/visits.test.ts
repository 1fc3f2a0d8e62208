import { addDays, subHours } from 'date-fns';
import { describe, expect } from 'vitest';
import { z } from 'zod';
import { connectCalendar, getFridayTime, getResponseId, it } from '../../../test/booking.ts';
import { connectChannel, createChat } from '../../../test/chats.ts';
import { createOwner } from '../../../test/members.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { visits } from '../../db/schema/booking.ts';
import { VISIT_PAGE_SIZE } from './schemas.ts';

describe('the notice to the customer', () => {
  it('is sent for a booking by default', async ({ server, chat, calendar }) => {
    const response = await calendar.postVisit({ notifyCustomer: undefined });
    await server.runPendingJobs();

    expect(response.body).toMatchObject({ customerNotice: 'sent' });
    expect(chat.getSentTexts()).toEqual([
      "You're booked: Haircut and style with Nora on Friday, January 15 at 10:00 AM.",
    ]);
  });

  it('names the new time of a moved visit', async ({ server, chat, calendar }) => {
    await calendar.postMove(await calendar.bookVisit(), getFridayTime('15:30'));
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual([expect.stringMatching(/moved.*3:30 PM/)]);
  });

  it('is sent once for a cancellation that is repeated', async ({
    server,
    owner,
    chat,
    calendar,
  }) => {
    const path = `/visits/${await calendar.bookVisit()}/cancel`;

    await owner.api.post(path).send({}).expect(200);
    await owner.api.post(path).send({}).expect(200);
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual([expect.stringContaining('Your visit is cancelled')]);
  });

  it('uses the customer’s language and the business’s time zone', async ({
    server,
    owner,
    channel,
    calendar,
  }) => {
    await owner.api.patch('/business').send({ timezone: 'Europe/Berlin' });
    const chat = await createChat(server, channel, { customer: { language: 'de' } });

    await calendar.bookVisit({ customerId: chat.customerId, notifyCustomer: true });
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual([
      'Der Termin ist gebucht: Haircut and style bei Nora am Freitag, 15. Januar um 11:00.',
    ]);
  });

  it('is skipped on request', async ({ chat, calendar }) => {
    const response = await calendar.postVisit({ notifyCustomer: false });

    expect(response.body).toMatchObject({ customerNotice: 'skipped' });
    expect(await chat.loadMessages()).toEqual([]);
  });

  it('is reported unreachable for a customer without a chat', async ({ owner, calendar }) => {
    const customerId = getResponseId(
      await owner.api.post('/customers').send({ name: 'Mia Weber' }),
    );

    const response = await calendar.postVisit({ customerId, notifyCustomer: true });

    expect(response.body).toMatchObject({ customerNotice: 'unreachable', chatId: null });
  });

  it('is reported unreachable after the messaging window has closed', async ({
    server,
    owner,
    calendar,
  }) => {
    const channel = await connectChannel(server, owner.businessId, 'whatsapp');
    const { customerId } = await createChat(server, channel, {
      chat: { lastCustomerMessageAt: subHours(server.clock.now(), 25) },
    });

    const response = await calendar.postVisit({ customerId, notifyCustomer: true });

    expect(response.body).toMatchObject({ customerNotice: 'unreachable' });
  });
});

it('refuses a start time in an unsupported year', async ({ calendar }) => {
  const response = await calendar.postVisit({ startsAt: '9999-12-31T23:59:59Z' });

  expect(response.body).toHaveProperty('fieldErrors.startsAt');
});

describe('visit statuses', () => {
  it.for(['confirmed', 'completed', 'no_show'])(
    'lets staff mark a visit %s',
    async (status, { staff, calendar }) => {
      const response = await staff.api
        .patch(`/visits/${await calendar.bookVisit()}`)
        .send({ status });

      expect(response.body).toMatchObject({ status });
    },
  );

  it('refuses to reopen a cancelled visit', async ({ owner, calendar }) => {
    const visitId = await calendar.bookVisit();
    await owner.api.post(`/visits/${visitId}/cancel`).send({});

    const response = await owner.api.patch(`/visits/${visitId}`).send({ status: 'booked' });

    expect(response).toMatchObject({ status: 409, body: { code: 'visit_closed' } });
  });

  it('resets a confirmation when the visit moves', async ({ owner, calendar }) => {
    const visitId = await calendar.bookVisit();
    await owner.api.patch(`/visits/${visitId}`).send({ status: 'confirmed' });

    expect((await calendar.postMove(visitId, getFridayTime('15:00'))).body).toMatchObject({
      status: 'booked',
    });
  });

  it('completes only the visits that have ended and are unmarked', async ({
    server,
    owner,
    calendar,
  }) => {
    const visitIds = await Promise.all(
      ['09:00', '10:00', '15:00'].map((time) =>
        calendar.bookVisit({ startsAt: getFridayTime(time) }),
      ),
    );
    await owner.api.patch(`/visits/${visitIds[0]}`).send({ status: 'no_show' });
    server.clock.setTime(new Date(getFridayTime('12:00')));

    await owner.api.post('/visits/complete').send({ visitIds }).expect(204);

    expect((await calendar.loadVisits()).map(({ status }) => status)).toEqual([
      'no_show',
      'completed',
      'booked',
    ]);
  });
});

describe('visit lists', () => {
  it('lists the visits that overlap a period, earliest first', async ({
    staff,
    chat,
    calendar,
  }) => {
    for (const time of ['15:00', '11:00', '10:00']) {
      await calendar.bookVisit({ startsAt: getFridayTime(time) });
    }

    const response = await staff.api
      .get('/visits')
      .query({ from: getFridayTime('10:30'), to: getFridayTime('15:00') });

    expect(response.body).toMatchObject({
      items: [
        { startsAt: getFridayTime('10:00'), chatId: chat.id, customer: { name: 'Ana Silva' } },
        { startsAt: getFridayTime('11:00') },
      ],
    });
  });

  it('lists as unmarked only the visits that have ended', async ({ server, owner, calendar }) => {
    const id = await calendar.bookVisit();
    await calendar.bookVisit({ startsAt: getFridayTime('11:30') });
    server.clock.setTime(new Date(getFridayTime('12:00')));

    expect((await owner.api.get('/visits/unmarked')).body).toMatchObject({ items: [{ id }] });
  });

  it('lists only the given customer’s visits', async ({
    server,
    owner,
    channel,
    chat,
    calendar,
  }) => {
    const id = await calendar.bookVisit();
    const { customerId } = await createChat(server, channel);
    await calendar.bookVisit({ customerId, specialistId: calendar.inesId });

    expect((await owner.api.get(`/customers/${chat.customerId}/visits`)).body).toMatchObject({
      items: [{ id }],
    });
  });

  it('continues a customer’s list after its cursor', async ({ server, owner, chat, calendar }) => {
    await calendar.bookVisit();
    const { id, ...visit } = getOnlyRow(await calendar.loadVisits());
    const laterVisits = Array.from({ length: VISIT_PAGE_SIZE }, (_, index) => ({
      ...visit,
      startsAt: addDays(visit.startsAt, index + 1),
      endsAt: addDays(visit.endsAt, index + 1),
    }));
    await server.database.insert(visits).values(laterVisits);
    const path = `/customers/${chat.customerId}/visits`;
    const { nextCursor } = z
      .object({ nextCursor: z.string() })
      .parse((await owner.api.get(path)).body);

    expect((await owner.api.get(path).query({ cursor: nextCursor })).body).toMatchObject({
      items: [{ id }],
      nextCursor: null,
    });
  });
});

describe('another business', () => {
  it('cannot cancel a visit', async ({ server, calendar }) => {
    const otherOwner = await createOwner(server);

    expect(
      (await otherOwner.api.post(`/visits/${await calendar.bookVisit()}/cancel`).send({})).status,
    ).toBe(404);
  });

  it('cannot book for a customer', async ({ server, chat }) => {
    const otherCalendar = await connectCalendar(
      server,
      await createOwner(server),
      chat,
      'built_in_calendar',
    );

    expect((await otherCalendar.postVisit()).status).toBe(404);
  });

  it('cannot complete a visit', async ({ server, calendar }) => {
    const otherOwner = await createOwner(server);
    const visitIds = [await calendar.bookVisit()];
    server.clock.setTime(new Date(getFridayTime('12:00')));

    await otherOwner.api.post('/visits/complete').send({ visitIds }).expect(404);

    expect(await calendar.loadVisits()).toMatchObject([{ status: 'booked' }]);
  });
});
