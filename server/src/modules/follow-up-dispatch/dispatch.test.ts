import { expect } from 'vitest';
import { getResponseId } from '../../../test/booking.ts';
import { createChat } from '../../../test/chats.ts';
import {
  getThursdayTime,
  it,
  NO_REPLY_RULE,
  REMINDER_DUE_AT,
  REMINDER_RULE,
  STAFF_TEXT,
} from '../../../test/follow-ups.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { followUpJobs } from '../../db/schema/follow-ups.ts';
import { enqueueDueFollowUps, sendFollowUpJob } from './dispatch.ts';

const DUE_AT = getThursdayTime('13:00');
const EXPECTED_TEXTS = [STAFF_TEXT, NO_REPLY_RULE.template];

it('sends each due job once when two dispatchers run concurrently', async ({
  server,
  channel,
  followUps,
}) => {
  await followUps.createRule(NO_REPLY_RULE);
  const chats = await Promise.all(Array.from({ length: 10 }, () => createChat(server, channel)));
  for (const chat of chats) await followUps.sendStaffMessage(chat);
  server.clock.setTime(new Date(DUE_AT));

  await Promise.all([
    enqueueDueFollowUps(server.dependencies),
    enqueueDueFollowUps(server.dependencies),
  ]);
  await Promise.all([server.runPendingJobs(), server.runPendingJobs()]);

  expect(chats.map((chat) => chat.getSentTexts())).toEqual(chats.map(() => EXPECTED_TEXTS));
});

it('sends one message when the same job runs concurrently', async ({ server, followUps, chat }) => {
  await followUps.createRule(NO_REPLY_RULE);
  await followUps.sendStaffMessage(chat);
  const { id, trigger, visitId } = getOnlyRow(await followUps.listJobs());
  server.clock.setTime(new Date(DUE_AT));

  await Promise.all(
    Array.from({ length: 4 }, () =>
      sendFollowUpJob.run(
        server.dependencies,
        { followUpJobId: id, trigger, visitId },
        { isLastAttempt: false },
      ),
    ),
  );
  await server.runPendingJobs();

  expect(chat.getSentTexts()).toEqual(EXPECTED_TEXTS);
});

it('sends a job whose worker was killed after it was enqueued', async ({
  server,
  followUps,
  chat,
}) => {
  await followUps.createRule(NO_REPLY_RULE);
  await followUps.sendStaffMessage(chat);
  await server.database.update(followUpJobs).set({ enqueuedAt: new Date(0) });

  await followUps.dispatchAt(DUE_AT);

  expect(chat.getSentTexts()).toEqual(EXPECTED_TEXTS);
});

it('fails a job whose channel is disconnected', async ({ owner, followUps, channel, chat }) => {
  await followUps.createRule(NO_REPLY_RULE);
  await followUps.sendStaffMessage(chat);
  await owner.api.delete(`/channels/${channel.id}`);

  await followUps.dispatchAt(DUE_AT);

  expect(await followUps.listJobs()).toMatchObject([{ state: 'failed', reason: 'channel_error' }]);
});

it('fails a reminder for a customer without a chat', async ({ owner, followUps, calendar }) => {
  await followUps.createRule(REMINDER_RULE);
  const customerId = getResponseId(await owner.api.post('/customers').send({ name: 'Mia Weber' }));
  await calendar.bookVisit({ customerId });

  await followUps.dispatchAt(REMINDER_DUE_AT);

  expect(await followUps.listJobs()).toMatchObject([{ state: 'failed', reason: 'no_chat' }]);
});
