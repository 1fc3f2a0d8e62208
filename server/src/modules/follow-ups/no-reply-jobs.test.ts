import { describe, expect } from 'vitest';
import { getFridayTime } from '../../../test/booking.ts';
import { getThursdayTime, it, NO_REPLY_RULE, STAFF_TEXT } from '../../../test/follow-ups.ts';
import { deleteOldCancelledJobs } from './no-reply-jobs.ts';

describe('scheduling a no_reply job', () => {
  it('starts with a staff message', async ({ followUps, chat }) => {
    await followUps.createRule(NO_REPLY_RULE);

    await followUps.sendStaffMessage(chat);

    expect(await followUps.listJobs({ chatId: chat.id })).toMatchObject([
      { state: 'scheduled', dueAt: getThursdayTime('13:00') },
    ]);
  });

  it('starts with an AI reply', async ({ server, followUps, chat }) => {
    await followUps.createRule(NO_REPLY_RULE);

    await chat.postCustomerMessage('Are you open today?');
    await server.runPendingJobs();

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'scheduled', dueAt: getThursdayTime('13:00') },
    ]);
  });

  it('restarts the same job with each further message', async ({ server, followUps, chat }) => {
    await followUps.createRule(NO_REPLY_RULE);
    await followUps.sendStaffMessage(chat);

    server.clock.setTime(new Date(getThursdayTime('12:30')));
    await followUps.sendStaffMessage(chat);

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'scheduled', dueAt: getThursdayTime('13:30') },
    ]);
  });

  it('ends with a customer reply', async ({ followUps, chat }) => {
    await followUps.createRule(NO_REPLY_RULE);
    await followUps.sendStaffMessage(chat);

    await chat.postCustomerMessage('Thanks!');

    expect(await followUps.listJobs({ state: 'cancelled' })).toMatchObject([
      { reason: 'customer_replied' },
    ]);
  });

  it('ends when the chat is hidden', async ({ owner, followUps, chat }) => {
    await followUps.createRule(NO_REPLY_RULE);
    await followUps.sendStaffMessage(chat);

    await owner.api.patch(`/chats/${chat.id}`).send({ isHidden: true }).expect(200);

    expect(await followUps.listJobs({ state: 'cancelled' })).toMatchObject([
      { reason: 'chat_hidden' },
    ]);
  });

  it('does not reach back to a chat from before the rule', async ({ followUps, chat }) => {
    await followUps.sendStaffMessage(chat);

    await followUps.createRule(NO_REPLY_RULE);

    expect(await followUps.listJobs()).toEqual([]);
  });

  it('does not start with a follow-up', async ({ followUps, chat }) => {
    await followUps.createRule(NO_REPLY_RULE);
    await followUps.sendStaffMessage(chat);

    await followUps.dispatchAt(getThursdayTime('13:00'));

    expect(await followUps.listJobs()).toMatchObject([{ state: 'sent' }]);
  });
});

describe('a no_reply job', () => {
  it('is not sent before it is due', async ({ followUps, chat }) => {
    await followUps.createRule(NO_REPLY_RULE);
    await followUps.sendStaffMessage(chat);

    await followUps.dispatchAt(getThursdayTime('12:59'));

    expect(chat.getSentTexts()).toEqual([STAFF_TEXT]);
  });

  it('is stored as a system message that is marked as a follow-up', async ({ followUps, chat }) => {
    await followUps.createRule(NO_REPLY_RULE);
    await followUps.sendStaffMessage(chat);

    await followUps.dispatchAt(getThursdayTime('13:00'));

    expect((await chat.loadMessages()).at(-1)).toMatchObject({
      sender: 'system',
      purpose: 'follow_up',
      status: 'sent',
    });
  });

  it('is cancelled when due if the customer has an upcoming visit', async ({
    followUps,
    chat,
    calendar,
  }) => {
    await followUps.createRule(NO_REPLY_RULE);
    await followUps.sendStaffMessage(chat);
    await calendar.bookVisit();

    await followUps.dispatchAt(getThursdayTime('13:00'));

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'cancelled', reason: 'upcoming_visit' },
    ]);
  });

  it('is cancelled when due if the customer is waiting for a person', async ({
    owner,
    followUps,
    chat,
  }) => {
    await followUps.createRule(NO_REPLY_RULE);
    await followUps.sendStaffMessage(chat);
    await owner.api.patch(`/chats/${chat.id}`).send({ needsHuman: true }).expect(200);

    await followUps.dispatchAt(getThursdayTime('13:00'));

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'cancelled', reason: 'needs_human' },
    ]);
  });

  it('waits for the morning if an outage delayed it into quiet hours', async ({
    followUps,
    chat,
  }) => {
    await followUps.createRule(NO_REPLY_RULE);
    await followUps.sendStaffMessage(chat);

    await followUps.dispatchAt(getThursdayTime('23:00'));

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'scheduled', dueAt: getFridayTime('09:00') },
    ]);
  });

  it('is deleted 30 days after its cancellation', async ({ server, followUps, chat }) => {
    const ruleId = await followUps.createRule(NO_REPLY_RULE);
    await followUps.sendStaffMessage(chat);
    await followUps.updateRule(ruleId, { enabled: false });

    await deleteOldCancelledJobs(server.database, new Date('2027-02-14T12:00Z'));

    expect(await followUps.listJobs()).toEqual([]);
  });
});
