import { expect } from 'vitest';
import { createChat } from '../../../test/chats.ts';
import { getThursdayTime, it, jobPageSchema, NO_REPLY_RULE } from '../../../test/follow-ups.ts';

it('pages through scheduled jobs, the next one first', async ({ owner, followUps, chat }) => {
  for (const hours of [3, 1, 2]) await followUps.createRule({ ...NO_REPLY_RULE, hours });
  await followUps.sendStaffMessage(chat);
  const query = { state: 'scheduled', limit: 2 };

  const firstPage = jobPageSchema.parse((await owner.api.get('/follow-up-jobs').query(query)).body);
  const remainingJobs = await followUps.listJobs({ ...query, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...remainingJobs].map((job) => job.dueAt)).toEqual(
    ['13:00', '14:00', '15:00'].map(getThursdayTime),
  );
});

it("lists only the requested chat's jobs", async ({ server, followUps, channel, chat }) => {
  await followUps.createRule(NO_REPLY_RULE);
  await followUps.sendStaffMessage(chat);
  await followUps.sendStaffMessage(await createChat(server, channel));

  expect(await followUps.listJobs({ chatId: chat.id })).toMatchObject([{ chatId: chat.id }]);
});

it('lists a job as failed when the platform refuses its message', async ({
  server,
  followUps,
  channel,
  chat,
}) => {
  await followUps.createRule(NO_REPLY_RULE);
  await followUps.sendStaffMessage(chat);
  server.fakes.messengers.failNextSend(channel, 'blocked');

  await followUps.dispatchAt(getThursdayTime('13:00'));

  expect(await followUps.listJobs({ state: 'failed' })).toMatchObject([
    { state: 'failed', reason: 'recipient_unreachable' },
  ]);
});
