import { describe, expect } from 'vitest';
import { BOOK_FIRST_SLOT, FIND_TEN_O_CLOCK, it } from '../../../../test/booking-dialogue.ts';
import { getFridayTime } from '../../../../test/booking.ts';

describe('consent', () => {
  it('asks before booking a slot that the customer was not shown', async ({
    calendar,
    dialogue,
  }) => {
    const text = await dialogue.sendAction(BOOK_FIRST_SLOT, 'All booked!');

    expect(text).toContain('Thursday, January 14 at 2:00 PM is free. Shall I book it?');
    expect(text).not.toContain('All booked');
    expect(await calendar.loadVisits()).toEqual([]);
  });

  it('books nothing for an invented slot id', async ({ chat, calendar, dialogue }) => {
    await dialogue.sendAction(FIND_TEN_O_CLOCK);

    await dialogue.sendAction({ ...BOOK_FIRST_SLOT, slotId: 'T99' });

    expect(await calendar.loadVisits()).toEqual([]);
    expect(await chat.loadRow()).toMatchObject({ handoffReason: 'uncertain' });
  });

  it('asks again if staff wrote after the offer', async ({ owner, chat, calendar, dialogue }) => {
    await dialogue.sendAction(FIND_TEN_O_CLOCK);
    await owner.api
      .post(`/chats/${chat.id}/messages`)
      .send({ body: 'Is your hair long?', idempotencyKey: crypto.randomUUID() });

    await dialogue.sendAction(BOOK_FIRST_SLOT);

    expect(await calendar.loadVisits()).toEqual([]);
  });

  it('books no second visit on a slot that was offered for a move', async ({
    calendar,
    dialogue,
  }) => {
    await calendar.bookVisit();
    await dialogue.sendAction({ type: 'find_slots', visitId: 'V1', time: '15:00' });

    await dialogue.sendAction(BOOK_FIRST_SLOT);

    expect(await calendar.loadVisits()).toHaveLength(1);
  });

  it('asks before cancelling', async ({ calendar, dialogue }) => {
    await calendar.bookVisit();

    expect(await dialogue.sendAction({ type: 'cancel', visitId: 'V1' })).toContain(
      'Shall I cancel it?',
    );
    expect(await calendar.loadVisits()).toMatchObject([{ status: 'booked' }]);
  });

  it('does not take a yes about one visit as consent to cancel another', async ({
    calendar,
    dialogue,
  }) => {
    await calendar.bookVisit();
    await calendar.bookVisit({ startsAt: getFridayTime('15:00') });
    await dialogue.sendAction({ type: 'cancel', visitId: 'V1' });

    await dialogue.sendAction({ type: 'cancel', visitId: 'V2' });

    expect(await calendar.loadVisits()).toMatchObject([{ status: 'booked' }, { status: 'booked' }]);
  });

  it('asks again before cancelling if the customer declined the first time', async ({
    calendar,
    dialogue,
  }) => {
    await calendar.bookVisit();
    await dialogue.sendAction({ type: 'cancel', visitId: 'V1' });
    await dialogue.sendText('No');

    expect(await dialogue.sendAction({ type: 'cancel', visitId: 'V1' })).toContain(
      'Shall I cancel it?',
    );
  });

  it('keeps offered times open across another question', async ({ calendar, dialogue }) => {
    await dialogue.sendAction(FIND_TEN_O_CLOCK);
    await dialogue.sendText('Where can I park?');

    await dialogue.sendAction(BOOK_FIRST_SLOT);

    expect(await calendar.loadVisits()).toHaveLength(1);
  });
});
