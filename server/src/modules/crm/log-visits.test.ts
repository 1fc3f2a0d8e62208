import { expect } from 'vitest';
import { advanceClock, getFridayTime } from '../../../test/booking.ts';
import { it } from '../../../test/crm.ts';

it('logs a booking, a move and a cancellation', async ({ owner, calendar, crm }) => {
  await crm.connectSite();

  const visitId = await calendar.bookVisit();
  await crm.runSync();
  await calendar.postMove(visitId, getFridayTime('15:00'));
  await crm.runSync();
  await owner.api.post(`/visits/${visitId}/cancel`).send({}).expect(200);
  await crm.runSync();

  expect(crm.site.notes.map(({ post }) => post.replace(/\s/g, ' '))).toEqual([
    'Visit booked: Haircut and style · Nora · Jan 15, 2027, 10:00 AM',
    'Visit moved: Haircut and style · Nora · Jan 15, 2027, 3:00 PM',
    'Visit cancelled: Haircut and style · Nora · Jan 15, 2027, 3:00 PM',
  ]);
});

it('does not log a visit again after a reconnect', async ({ calendar, crm }) => {
  await calendar.bookVisit();
  await crm.connectSiteAndRunSync();

  await crm.connectSiteAndRunSync();

  expect(crm.site.notes).toHaveLength(1);
});

it('posts no second note after a lost response', async ({ calendar, crm }) => {
  await crm.connectSiteAndRunSync();
  await calendar.bookVisit();
  crm.site.mode = 'loses_responses';
  await crm.runSync();

  crm.site.mode = 'normal';
  await crm.retrySync();

  expect(crm.site.notes).toHaveLength(1);
});

it('logs the changes between two syncs in the order in which they were made', async ({
  server,
  owner,
  calendar,
  crm,
}) => {
  const visitId = await calendar.bookVisit({ startsAt: getFridayTime('15:00') });
  await crm.connectSiteAndRunSync();
  await owner.api.post(`/visits/${visitId}/cancel`).send({}).expect(200);
  advanceClock(server, 1000);
  await calendar.bookVisit({ startsAt: getFridayTime('10:00') });

  await crm.runSync();

  expect(crm.site.notes.map(({ post }) => post.split(':')[0])).toEqual([
    'Visit booked',
    'Visit cancelled',
    'Visit booked',
  ]);
});
