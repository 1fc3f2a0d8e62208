import { describe, expect } from 'vitest';
import { addExternalVisit, getFridayTime, runNextSync } from '../../../test/booking.ts';
import { createChat } from '../../../test/chats.ts';
import { getThursdayTime, it, REMINDER_DUE_AT, REMINDER_RULE } from '../../../test/follow-ups.ts';

describe('a reminder', () => {
  it('is scheduled for a booked visit', async ({ followUps, calendar, chat }) => {
    await followUps.createRule(REMINDER_RULE);

    const visitId = await calendar.bookVisit();

    expect(await followUps.listJobs({ chatId: chat.id })).toMatchObject([
      { visitId, state: 'scheduled', dueAt: REMINDER_DUE_AT },
    ]);
  });

  it('is scheduled for a visit that exists when the rule is switched on', async ({
    followUps,
    calendar,
  }) => {
    const ruleId = await followUps.createRule({ ...REMINDER_RULE, enabled: false });
    await calendar.bookVisit();

    await followUps.updateRule(ruleId, { enabled: true });

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'scheduled', dueAt: REMINDER_DUE_AT },
    ]);
  });

  it('is scheduled for a visit made in the booking system', async ({
    server,
    followUps,
    site,
    externalCalendar,
  }) => {
    await followUps.createRule(REMINDER_RULE);
    addExternalVisit(site);

    await runNextSync(server);

    const [visit] = await externalCalendar.loadVisits();
    expect(await followUps.listJobs()).toMatchObject([
      { visitId: visit?.id, state: 'scheduled', dueAt: getThursdayTime('18:00') },
    ]);
  });

  it('is skipped if its time had passed at the booking', async ({ followUps, calendar }) => {
    await followUps.createRule({ ...REMINDER_RULE, hours: 24 });

    await calendar.bookVisit();

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'cancelled', reason: 'booked_too_late' },
    ]);
  });

  it('moves with its visit', async ({ followUps, calendar }) => {
    await followUps.createRule(REMINDER_RULE);
    const visitId = await calendar.bookVisit();

    await calendar.postMove(visitId, getFridayTime('15:00'));

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'scheduled', dueAt: getThursdayTime('19:00') },
    ]);
  });

  it('is scheduled again when the visit moves after it was sent', async ({
    followUps,
    calendar,
  }) => {
    await followUps.createRule(REMINDER_RULE);
    const visitId = await calendar.bookVisit();
    await followUps.dispatchAt(REMINDER_DUE_AT);

    await calendar.postMove(visitId, '2027-01-16T10:00:00.000Z');

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'scheduled', dueAt: getFridayTime('14:00') },
      { state: 'sent' },
    ]);
  });

  it('is not repeated when its rule is edited after it was sent', async ({
    followUps,
    calendar,
  }) => {
    const ruleId = await followUps.createRule(REMINDER_RULE);
    await calendar.bookVisit();
    await followUps.dispatchAt(REMINDER_DUE_AT);

    await followUps.updateRule(ruleId, { hours: 18 });

    expect(await followUps.listJobs()).toMatchObject([{ state: 'sent' }]);
  });

  it('is cancelled with its visit', async ({ owner, followUps, calendar }) => {
    await followUps.createRule(REMINDER_RULE);
    const visitId = await calendar.bookVisit();

    await owner.api.post(`/visits/${visitId}/cancel`).send({ notifyCustomer: false }).expect(200);

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'cancelled', reason: 'visit_cancelled' },
    ]);
  });

  it('is cancelled when the calendar is disconnected', async ({ owner, followUps, calendar }) => {
    await followUps.createRule(REMINDER_RULE);
    await calendar.bookVisit();

    await owner.api.delete(`/integrations/${calendar.integrationId}`);

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'cancelled', reason: 'calendar_disconnected' },
    ]);
  });
});

describe('a due reminder', () => {
  it("is sent with the visit's details", async ({ followUps, calendar, chat }) => {
    await followUps.createRule({
      ...REMINDER_RULE,
      template: '{customer}: {service} with {specialist} at {business}, {date}, {time}',
    });
    await calendar.bookVisit();

    await followUps.dispatchAt(REMINDER_DUE_AT);

    expect(chat.getSentTexts()).toEqual([
      expect.stringMatching(
        /^Ana: Haircut and style with Nora at Juniper Hair Studio, Friday, January 15, 10:00\sAM$/,
      ),
    ]);
  });

  it("uses the text and date format of the customer's language", async ({
    server,
    channel,
    followUps,
    calendar,
  }) => {
    await followUps.createRule({
      ...REMINDER_RULE,
      translations: [{ language: 'de', template: 'Bis {date}, {time}!' }],
    });
    const chat = await createChat(server, channel, { customer: { language: 'de' } });
    await calendar.bookVisit({ customerId: chat.customerId });

    await followUps.dispatchAt(REMINDER_DUE_AT);

    expect(chat.getSentTexts()).toEqual(['Bis Freitag, 15. Januar, 10:00!']);
  });

  it('is cancelled if the booking system deleted the visit since the last sync', async ({
    followUps,
    externalCalendar,
    site,
  }) => {
    await followUps.createRule(REMINDER_RULE);
    await externalCalendar.bookVisit({ startsAt: getFridayTime('10:30') });
    site.appointments.length = 0;

    await followUps.dispatchAt(getThursdayTime('14:30'));

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'cancelled', reason: 'visit_cancelled' },
    ]);
  });

  it('is cancelled if an outage delayed it past the start of the visit', async ({
    followUps,
    calendar,
  }) => {
    await followUps.createRule(REMINDER_RULE);
    await calendar.bookVisit();

    await followUps.dispatchAt(getFridayTime('10:05'));

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'cancelled', reason: 'visit_started' },
    ]);
  });

  it('leads to a confirmed visit when the customer answers yes', async ({
    server,
    followUps,
    calendar,
    chat,
  }) => {
    await followUps.createRule({
      ...REMINDER_RULE,
      template: 'See you on {date}. Reply YES to confirm.',
    });
    await calendar.bookVisit();
    await followUps.dispatchAt(REMINDER_DUE_AT);

    await chat.postCustomerMessage('Yes');
    await server.runPendingJobs();

    expect(await calendar.loadVisits()).toMatchObject([{ status: 'confirmed' }]);
  });
});
