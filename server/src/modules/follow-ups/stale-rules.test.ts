import { expect } from 'vitest';
import { getFridayTime } from '../../../test/booking.ts';
import { it, NO_REPLY_RULE, REMINDER_DUE_AT, REMINDER_RULE } from '../../../test/follow-ups.ts';
import { followUpRules } from '../../db/schema/follow-ups.ts';
import { rescheduleJobs } from './reschedule.ts';
import { rescheduleStaleRules } from './stale-rules.ts';

it('schedules the reminder of a visit that was booked while its rule was being saved', async ({
  server,
  owner,
  followUps,
  calendar,
}) => {
  const { businessId } = owner;
  const visitId = await server.database.transaction(async (transaction) => {
    await transaction.insert(followUpRules).values({ ...REMINDER_RULE, businessId });
    await rescheduleJobs(transaction, { businessId }, server.clock.now());
    return calendar.bookVisit();
  });

  await rescheduleStaleRules(server.dependencies);

  expect(await followUps.listJobs()).toMatchObject([
    { visitId, state: 'scheduled', dueAt: REMINDER_DUE_AT },
  ]);
});

it('does not schedule a sent reminder again', async ({ server, followUps, calendar }) => {
  await followUps.createRule(REMINDER_RULE);
  await calendar.bookVisit();
  await followUps.dispatchAt(REMINDER_DUE_AT);

  await rescheduleStaleRules(server.dependencies);

  expect(await followUps.listJobs()).toMatchObject([{ state: 'sent' }]);
});

it('moves a job out of the quiet hours of a new time zone', async ({
  server,
  owner,
  followUps,
  chat,
}) => {
  await followUps.createRule(NO_REPLY_RULE);
  await followUps.sendStaffMessage(chat);
  await owner.api.patch('/business').send({ timezone: 'Asia/Tokyo' }).expect(200);

  await rescheduleStaleRules(server.dependencies);

  expect(await followUps.listJobs()).toMatchObject([{ dueAt: getFridayTime('00:00') }]);
});
