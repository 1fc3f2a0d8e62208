import { describe, expect } from 'vitest';
import { FIND_TEN_O_CLOCK, it } from '../../../../test/booking-dialogue.ts';
import { FRIDAY, getFridayTime } from '../../../../test/booking.ts';

describe('offered times', () => {
  it.beforeEach(async ({ calendar }) => {
    await calendar.bookVisit({ startsAt: getFridayTime('16:00') });
  });

  it('are spread over the requested day', async ({ dialogue }) => {
    const text = await dialogue.sendAction({
      type: 'find_slots',
      serviceId: 'S1',
      specialistId: 'P2',
      date: FRIDAY,
    });

    expect(text).toMatch(/9:00 AM · Ines\n.*11:45 AM · Ines\n.*2:30 PM · Ines\n/);
  });

  it('are the closest ones if the requested time is taken', async ({ dialogue }) => {
    const text = await dialogue.sendAction({
      ...FIND_TEN_O_CLOCK,
      specialistId: 'P1',
      time: '16:00',
    });

    expect(text).toMatch(/nothing free.*3:00 PM.*3:15 PM.*4:45 PM/s);
  });

  it('are on the next working day if the requested day is closed', async ({ dialogue }) => {
    const text = await dialogue.sendAction({
      type: 'find_slots',
      serviceId: 'S1',
      date: '2027-01-17',
    });

    expect(text).toMatch(/nothing free.*1\. Tuesday, January 19/s);
  });

  it('start after the minimum notice', async ({ dialogue }) => {
    expect(await dialogue.sendAction({ type: 'find_slots', serviceId: 'S1' })).toContain(
      '1. Thursday, January 14 at 2:00 PM',
    );
  });

  it('ignore a malformed date from the model', async ({ dialogue }) => {
    expect(
      await dialogue.sendAction({
        type: 'find_slots',
        serviceId: 'S1',
        date: '2027-02-31',
        time: 'noon',
      }),
    ).toContain('1. Thursday, January 14');
  });

  it('follow the model’s answer to another question', async ({ dialogue }) => {
    expect(await dialogue.sendAction(FIND_TEN_O_CLOCK, 'It takes 45 minutes.')).toMatch(
      /It takes 45 minutes\.\n\nHaircut/,
    );
  });

  it('replace the times that the model wrote', async ({ dialogue }) => {
    expect(await dialogue.sendAction(FIND_TEN_O_CLOCK, 'We also have 8:15 PM.')).not.toContain(
      '8:15',
    );
  });
});

describe('a time that the model writes without an action', () => {
  it.beforeEach(async ({ calendar }) => {
    await calendar.bookVisit({ startsAt: getFridayTime('16:00') });
  });

  it('is replaced by the model’s second attempt', async ({ server, dialogue }) => {
    server.fakes.model.enqueueOutput({ reply: 'You’re booked for 3:15 pm!' });

    expect(await dialogue.sendAction(FIND_TEN_O_CLOCK)).toContain('10:00 AM is free');
  });

  it('is handed off if the second attempt repeats it', async ({ server, chat, dialogue }) => {
    server.fakes.model.enqueueOutput({ reply: '3:15 pm is free.' });
    server.fakes.model.enqueueOutput({ reply: '3:15 pm is free.' });

    await dialogue.sendText('Is 3:15 pm free?');

    expect(await chat.loadRow()).toMatchObject({ handoffReason: 'unverified_content' });
  });

  it('is sent if it is the time of the customer’s visit', async ({ server, dialogue }) => {
    server.fakes.model.enqueueOutput({ reply: 'Your visit is at 4 pm.' });

    expect(await dialogue.sendText('When is my visit?')).toContain('Your visit is at 4 pm.');
  });
});
