import { describe, expect } from 'vitest';
import { BOOK_FIRST_SLOT, FIND_TEN_O_CLOCK, it } from '../../../../test/booking-dialogue.ts';
import {
  BOOKING_PROVIDERS,
  connectCalendar,
  getFridayTime,
  loadCustomers,
} from '../../../../test/booking.ts';
import { createChat } from '../../../../test/chats.ts';

describe.for(BOOKING_PROVIDERS)('with the fake model on %s', (provider) => {
  it('books a visit', async ({ server, owner, chat, dialogue }) => {
    const calendar = await connectCalendar(server, owner, chat, provider);

    expect(await dialogue.sendText('Can I book something on Friday afternoon?')).toContain(
      'Which service',
    );
    expect(await dialogue.sendText('A haircut')).toContain(
      '2. Friday, January 15 at 1:45 PM · Nora',
    );
    expect(await dialogue.sendText('1:45 please')).toContain('your name and phone number');
    expect(await dialogue.sendText('Ana Silva, +1 415 555 0123')).toBe(
      "You're booked: Haircut and style with Nora on Friday, January 15 at 1:45 PM.",
    );
    expect(await calendar.loadVisits()).toMatchObject([{ status: 'booked', bookedBy: 'ai' }]);
  });

  it('moves a visit', async ({ server, owner, chat, dialogue }) => {
    await connectCalendar(server, owner, chat, provider);
    await dialogue.sendAction(FIND_TEN_O_CLOCK);
    await dialogue.sendAction(BOOK_FIRST_SLOT);

    expect(await dialogue.sendText('Can you move it to Saturday at 11?')).toContain(
      'Shall I move your visit',
    );
    expect(await dialogue.sendText('Yes')).toContain(
      'moved: Haircut and style with Nora on Saturday, January 16 at 11:00 AM',
    );
  });

  it('cancels a visit', async ({ server, owner, chat, dialogue }) => {
    const calendar = await connectCalendar(server, owner, chat, provider);
    await dialogue.sendAction(FIND_TEN_O_CLOCK);
    await dialogue.sendAction(BOOK_FIRST_SLOT);

    expect(await dialogue.sendText('Please cancel my visit')).toContain('Shall I cancel it?');
    expect(await dialogue.sendText('Yes')).toContain('Your visit is cancelled');
    expect(await calendar.loadVisits()).toMatchObject([{ status: 'cancelled', bookedBy: 'ai' }]);
  });
});

describe('with the fake model', () => {
  it('confirms a visit on a yes to an automatic message about it', async ({
    calendar,
    dialogue,
  }) => {
    await calendar.bookVisit({ notifyCustomer: true });

    await dialogue.sendText('YES');

    expect(await calendar.loadVisits()).toMatchObject([{ status: 'confirmed' }]);
  });
});

describe('a first booking', () => {
  it('asks again for a phone number that is incomplete', async ({ calendar, dialogue }) => {
    await dialogue.sendAction(FIND_TEN_O_CLOCK);

    expect(await dialogue.sendAction({ ...BOOK_FIRST_SLOT, customerPhone: '555' })).toContain(
      'your full phone number',
    );
    expect(await calendar.loadVisits()).toEqual([]);
  });

  it('saves the typed name, and the phone as unverified', async ({
    server,
    calendar,
    dialogue,
  }) => {
    await dialogue.sendAction(FIND_TEN_O_CLOCK);

    await dialogue.sendAction({
      ...BOOK_FIRST_SLOT,
      customerName: ' Ana  Maria ',
      customerPhone: '+1 (415) 555-0123',
    });

    expect(await calendar.loadVisits()).toHaveLength(1);
    expect(await loadCustomers(server)).toMatchObject([
      { name: 'Ana Maria', phone: '+14155550123', isPhoneVerified: false },
    ]);
  });

  it('is the only one that asks for details', async ({ calendar, dialogue }) => {
    await calendar.bookVisit({ startsAt: getFridayTime('15:00') });
    await dialogue.sendAction(FIND_TEN_O_CLOCK);

    expect(await dialogue.sendAction({ type: 'book', slotId: 'T1' })).toContain("You're booked");
  });
});

describe('handoffs', () => {
  it('hands off a request inside the minimum notice', async ({ chat, calendar, dialogue }) => {
    expect(await calendar.listFreeTimes({ date: '2027-01-14' })).toContain('13:00');

    await dialogue.sendAction({ ...FIND_TEN_O_CLOCK, date: '2027-01-14', time: '13:00' });

    expect(await chat.loadRow()).toMatchObject({ handoffReason: 'booking_cutoff' });
  });

  it('hands off an offer that is accepted inside the minimum notice', async ({
    server,
    chat,
    calendar,
    dialogue,
  }) => {
    await dialogue.sendAction(FIND_TEN_O_CLOCK);
    server.clock.setTime(new Date(getFridayTime('09:00')));

    await dialogue.sendAction(BOOK_FIRST_SLOT);

    expect(await chat.loadRow()).toMatchObject({ handoffReason: 'booking_cutoff' });
    expect(await calendar.loadVisits()).toEqual([]);
  });

  it.for(['cancel', 'move', 'find_slots'] as const)(
    'hands off %s inside the owner’s cancellation cutoff',
    async (type, { owner, chat, calendar, dialogue }) => {
      await owner.api.patch('/booking/settings').send({ cancellationCutoffMinutes: 24 * 60 });
      await calendar.bookVisit();

      await dialogue.sendAction({ type, visitId: 'V1' });

      expect(await chat.loadRow()).toMatchObject({ handoffReason: 'booking_cutoff' });
    },
  );

  it('hands off a request about another customer’s visit', async ({
    server,
    channel,
    chat,
    calendar,
    dialogue,
  }) => {
    const { customerId } = await createChat(server, channel);
    const visitId = await calendar.bookVisit({ customerId });

    await dialogue.sendAction({ type: 'confirm', visitId });

    expect(await chat.loadRow()).toMatchObject({ handoffReason: 'visit_not_found' });
  });

  it('hands off an action while mayBook is off', async ({ owner, chat, calendar, dialogue }) => {
    await dialogue.sendAction(FIND_TEN_O_CLOCK);
    await owner.api.patch('/assistant').send({ mayBook: false }).expect(200);

    await dialogue.sendAction(BOOK_FIRST_SLOT);

    expect(await chat.loadRow()).toMatchObject({ needsHuman: true });
    expect(await calendar.loadVisits()).toEqual([]);
  });
});

describe('the prompt', () => {
  it('lists no visit of another customer', async ({ server, channel, calendar, dialogue }) => {
    const { customerId } = await createChat(server, channel);
    await calendar.bookVisit({ customerId });

    await dialogue.sendText('Hello');

    expect(server.fakes.model.requests[0]?.userPrompt).toContain('"upcomingVisits":[]');
  });
});
