import { expect } from 'vitest';
import {
  getThursdayTime,
  it,
  NO_REPLY_RULE,
  REMINDER_DUE_AT,
  REMINDER_RULE,
} from '../../../test/follow-ups.ts';

it('cancels a reminder when the customer writes a stop keyword', async ({
  followUps,
  calendar,
  chat,
}) => {
  await followUps.createRule(REMINDER_RULE);
  await calendar.bookVisit();

  await chat.postCustomerMessage('STOP');

  expect(await followUps.listJobs()).toMatchObject([{ state: 'cancelled', reason: 'opted_out' }]);
});

it('applies a stop keyword while the AI is paused', async ({ owner, chat }) => {
  await owner.api
    .patch(`/chats/${chat.id}`)
    .send({ aiPausedUntil: getThursdayTime('18:00') })
    .expect(200);

  await chat.postCustomerMessage('стоп');

  const response = await owner.api.get(`/customers/${chat.customerId}`);
  expect(response.body).toMatchObject({ areFollowUpsEnabled: false });
});

it('sends no no_reply follow-up after a stop keyword', async ({ followUps, chat }) => {
  await followUps.createRule(NO_REPLY_RULE);
  await chat.postCustomerMessage('Stop');
  await followUps.sendStaffMessage(chat);

  await followUps.dispatchAt(getThursdayTime('13:00'));

  expect(await followUps.listJobs()).toMatchObject([{ state: 'cancelled', reason: 'opted_out' }]);
});

it("restores a reminder when the profile's switch is turned on again", async ({
  owner,
  followUps,
  calendar,
  chat,
}) => {
  await followUps.createRule(REMINDER_RULE);
  await calendar.bookVisit();
  await chat.postCustomerMessage('STOP');

  await owner.api
    .patch(`/customers/${chat.customerId}`)
    .send({ areFollowUpsEnabled: true })
    .expect(200);

  expect(await followUps.listJobs()).toMatchObject([
    { state: 'scheduled', dueAt: REMINDER_DUE_AT },
  ]);
});
