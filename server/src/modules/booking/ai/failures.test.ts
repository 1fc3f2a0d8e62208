import { describe, expect } from 'vitest';
import { BOOK_FIRST_SLOT, FIND_TEN_O_CLOCK, it } from '../../../../test/booking-dialogue.ts';
import {
  advanceClock,
  getFridayTime,
  runNextSync,
  type TestCalendar,
} from '../../../../test/booking.ts';
import type { TestChat } from '../../../../test/chats.ts';
import type { TestServer } from '../../../../test/test-server.ts';
import { getCatalogEntry, loadCatalog } from '../../calendar/catalog.ts';
import { PENDING_VISIT_TIMEOUT_MS, recoverPendingVisitsTask } from '../recover-visits.ts';
import { announceAiChangesTask } from './announce-changes.ts';
import type { BookingOutcome } from './booking-types.ts';
import { performBookingAction } from './perform-booking-action.ts';

const OFFER_ID = crypto.randomUUID();

/** Performs the action without storing its reply, as a process that is then killed does. */
async function performBooking(
  server: TestServer,
  chat: TestChat,
  calendar: TestCalendar,
  time: string,
): Promise<BookingOutcome> {
  const { services, specialists } = await loadCatalog(server.database, calendar.integrationId);
  const slot = {
    service: getCatalogEntry(services, calendar.serviceId),
    specialist: getCatalogEntry(specialists, calendar.noraId),
    startsAt: new Date(getFridayTime(time)),
  };
  return performBookingAction(server.dependencies, {
    business: { id: chat.businessId, timezone: 'UTC', currency: null },
    chat,
    action: { type: 'book', offerId: OFFER_ID, slot, customerDetails: {}, modelReply: '' },
    language: 'en',
  });
}

async function runAnnouncements(server: TestServer): Promise<void> {
  advanceClock(server, server.dependencies.settings.timing.replyDeadlineMs);
  await server.runPeriodicTasks([announceAiChangesTask]);
}

describe('a change by the AI', () => {
  it('is pushed to staff', async ({ server, owner, calendar, dialogue }) => {
    await owner.api
      .post('/device-tokens')
      .send({ token: 'owner-phone', platform: 'ios' })
      .expect(204);
    await calendar.bookVisit();

    await dialogue.sendAction({ type: 'confirm', visitId: 'V1' });

    expect(server.fakes.pushGateway.sentMessages.map(({ body }) => body)).toEqual([
      expect.stringContaining('Haircut and style'),
    ]);
  });

  it('puts the visit’s card on its confirmation', async ({ chat, calendar, dialogue }) => {
    await dialogue.sendAction(FIND_TEN_O_CLOCK);

    await dialogue.sendAction(BOOK_FIRST_SLOT);

    const [visit] = await calendar.loadVisits();
    expect((await chat.loadMessages()).at(-1)).toMatchObject({
      visitId: visit?.id,
      sources: { actions: [{ type: 'booked', date: '2027-01-15' }] },
    });
  });

  it('is announced once if its reply was never stored', async ({ server, chat, calendar }) => {
    await performBooking(server, chat, calendar, '10:00');

    await runAnnouncements(server);
    await runAnnouncements(server);

    expect(chat.getSentTexts()).toEqual([expect.stringContaining("You're booked")]);
  });

  it('is not announced again after its reply was sent', async ({
    server,
    chat,
    calendar,
    dialogue,
  }) => {
    await calendar.bookVisit();
    await dialogue.sendAction({ type: 'confirm', visitId: 'V1' });

    await runAnnouncements(server);

    expect(chat.getSentTexts()).toHaveLength(1);
  });
});

describe('repeated attempts', () => {
  it.for(['10:00', '15:00'])(
    'book once for one offer when the retry names %s',
    async (time, { server, chat, calendar }) => {
      const firstOutcome = await performBooking(server, chat, calendar, '10:00');

      expect(await performBooking(server, chat, calendar, time)).toEqual(firstOutcome);
      expect(await calendar.loadVisits()).toHaveLength(1);
    },
  );

  it('do not book for a draft that a newer message supersedes', async ({
    server,
    chat,
    calendar,
    dialogue,
  }) => {
    await dialogue.sendAction(FIND_TEN_O_CLOCK);
    server.fakes.model.enqueueOutput({ action: BOOK_FIRST_SLOT });
    const modelCall = server.fakes.model.holdNextCall();
    await chat.postCustomerMessage('Yes');
    await modelCall.started;

    await chat.postCustomerMessage('No, wait');
    modelCall.release();
    await server.runPendingJobs();

    expect(await calendar.loadVisits()).toEqual([]);
  });
});

describe('provider faults', () => {
  it('reads only three days of a full calendar for a message that is not about booking', async ({
    server,
    site,
    externalCalendar,
    dialogue,
  }) => {
    for (const service of site.services) service.duration = 720;
    await runNextSync(server);
    site.requests = [];

    await dialogue.sendText('Hello');

    const { specialists } = await loadCatalog(server.database, externalCalendar.integrationId);
    expect(site.requests.length).toBeLessThanOrEqual(3 * specialists.length);
  });

  it('offers the next three slots if the slot is refused', async ({
    site,
    externalCalendar,
    dialogue,
  }) => {
    await dialogue.sendAction(FIND_TEN_O_CLOCK);
    site.nextWriteFault = 'slot_taken';

    const text = await dialogue.sendAction(BOOK_FIRST_SLOT, 'See you then!');

    expect(text).toMatch(
      /^Sorry, that time has just been taken.*1\..*10:45 AM.*2\..*11:00 AM.*3\..*11:15 AM.*book\?$/s,
    );
    expect(await externalCalendar.loadVisits()).toEqual([]);
  });

  it('books one of those slots next', async ({ site, externalCalendar, dialogue }) => {
    await dialogue.sendAction(FIND_TEN_O_CLOCK);
    site.nextWriteFault = 'slot_taken';
    await dialogue.sendAction(BOOK_FIRST_SLOT);

    await dialogue.sendAction(BOOK_FIRST_SLOT);

    expect(await externalCalendar.loadVisits()).toMatchObject([
      { startsAt: new Date(getFridayTime('10:45')) },
    ]);
  });

  it('answers from the FAQs while the provider is down', async ({
    owner,
    site,
    externalCalendar,
    dialogue,
  }) => {
    await externalCalendar.bookVisit();
    await owner.api
      .post('/faqs')
      .send({ question: 'Where can I park?', answer: 'Behind the building.' });
    site.mode = 'down';

    expect(await dialogue.sendText('Where can I park?')).toContain('Behind the building.');
  });

  it('hands off a booking while the provider is down', async ({
    site,
    chat,
    externalCalendar,
    dialogue,
  }) => {
    await dialogue.sendAction(FIND_TEN_O_CLOCK);
    site.mode = 'down';

    await dialogue.sendAction(BOOK_FIRST_SLOT);

    expect(await chat.loadRow()).toMatchObject({ handoffReason: 'booking_unavailable' });
    expect(await externalCalendar.loadVisits()).toEqual([]);
  });

  it('tells the customer of a booking that was recovered after a handoff', async ({
    server,
    site,
    chat,
    externalCalendar,
    dialogue,
  }) => {
    await dialogue.sendAction(FIND_TEN_O_CLOCK);
    site.nextWriteFault = 'response_lost';
    await dialogue.sendAction(BOOK_FIRST_SLOT);

    advanceClock(server, PENDING_VISIT_TIMEOUT_MS);
    await server.runPeriodicTasks([recoverPendingVisitsTask]);
    await runAnnouncements(server);

    expect(await externalCalendar.loadVisits()).toMatchObject([{ status: 'booked' }]);
    expect(chat.getSentTexts().at(-1)).toContain("You're booked");
  });
});
