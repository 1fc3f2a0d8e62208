import { describe, expect } from 'vitest';
import { addExternalVisit, getFridayTime, runNextSync } from '../../../test/booking.ts';
import { it, POST_VISIT_RULE } from '../../../test/follow-ups.ts';
import type { TestMember } from '../../../test/members.ts';

const AFTER_VISIT_TIME = new Date(getFridayTime('11:00'));

async function markVisit({ api }: TestMember, visitId: string, status: string): Promise<void> {
  await api.patch(`/visits/${visitId}`).send({ status }).expect(200);
}

describe('a post_visit job', () => {
  it("is due the rule's hours after a completed visit ended", async ({
    server,
    owner,
    followUps,
    calendar,
  }) => {
    await followUps.createRule(POST_VISIT_RULE);
    const visitId = await calendar.bookVisit();
    server.clock.setTime(AFTER_VISIT_TIME);

    await owner.api.post('/visits/complete').send({ visitIds: [visitId] });

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'scheduled', dueAt: getFridayTime('12:45') },
    ]);
  });

  it('is sent once although the visit is completed twice', async ({
    server,
    owner,
    followUps,
    calendar,
    chat,
  }) => {
    await followUps.createRule(POST_VISIT_RULE);
    const visitId = await calendar.bookVisit();
    server.clock.setTime(AFTER_VISIT_TIME);
    await markVisit(owner, visitId, 'completed');
    await followUps.dispatchAt(getFridayTime('13:00'));

    await markVisit(owner, visitId, 'no_show');
    await markVisit(owner, visitId, 'completed');
    await followUps.dispatchAt(getFridayTime('18:00'));

    expect(chat.getSentTexts()).toEqual([POST_VISIT_RULE.template]);
  });

  it('is cancelled when the visit is corrected to a no-show', async ({
    server,
    owner,
    followUps,
    calendar,
  }) => {
    await followUps.createRule(POST_VISIT_RULE);
    const visitId = await calendar.bookVisit();
    server.clock.setTime(AFTER_VISIT_TIME);
    await markVisit(owner, visitId, 'completed');

    await markVisit(owner, visitId, 'no_show');

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'cancelled', reason: 'visit_not_completed' },
    ]);
  });

  it('is not created for a no-show', async ({ server, owner, followUps, calendar }) => {
    await followUps.createRule(POST_VISIT_RULE);
    const visitId = await calendar.bookVisit();
    server.clock.setTime(AFTER_VISIT_TIME);

    await markVisit(owner, visitId, 'no_show');

    expect(await followUps.listJobs()).toEqual([]);
  });

  it('is not created for a cancelled visit', async ({ owner, followUps, calendar }) => {
    await followUps.createRule(POST_VISIT_RULE);
    const visitId = await calendar.bookVisit();

    await owner.api.post(`/visits/${visitId}/cancel`).send({ notifyCustomer: false }).expect(200);

    expect(await followUps.listJobs()).toEqual([]);
  });

  it('is not created for imported history', async ({
    server,
    followUps,
    site,
    externalCalendar,
  }) => {
    await followUps.createRule(POST_VISIT_RULE);
    addExternalVisit(site, { start: '2027-01-14 09:00:00' });

    await runNextSync(server);

    expect(await externalCalendar.loadVisits()).toMatchObject([{ status: 'completed' }]);
    expect(await followUps.listJobs()).toEqual([]);
  });

  it('is not created for a visit that was completed before the rule existed', async ({
    server,
    owner,
    followUps,
    calendar,
  }) => {
    const visitId = await calendar.bookVisit();
    server.clock.setTime(AFTER_VISIT_TIME);
    await markVisit(owner, visitId, 'completed');

    await followUps.createRule(POST_VISIT_RULE);

    expect(await followUps.listJobs()).toEqual([]);
  });
});
