import { eq, sql } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import type { FakeSite } from '../../../../dev/fakes/easy-appointments/site.ts';
import { BOOK_FIRST_SLOT, FIND_TEN_O_CLOCK, it } from '../../../../test/booking-dialogue.ts';
import { advanceClock } from '../../../../test/booking.ts';
import { chats } from '../../../db/schema/chats.ts';
import { handOffOverdueChatsTask } from '../../replies/recover-replies.ts';
import { announceAiChangesTask } from './announce-changes.ts';

function resumeSite(site: FakeSite): void {
  site.mode = 'normal';
  for (const resumeRequest of site.heldRequests.splice(0)) resumeRequest();
}

describe('a provider that never answers', () => {
  it.beforeEach(async ({ site, externalCalendar }) => {
    await externalCalendar.bookVisit();
    site.mode = 'hangs';
  });

  it('does not hold up an answer from the FAQs', async ({ owner, dialogue }) => {
    await owner.api
      .post('/faqs')
      .send({ question: 'Where can I park?', answer: 'Behind the building.' });

    expect(await dialogue.sendText('Where can I park?')).toContain('Behind the building.');
  });

  it('gives a handoff for a booking request', async ({ chat, dialogue }) => {
    await dialogue.sendAction(FIND_TEN_O_CLOCK);

    expect(await chat.loadRow()).toMatchObject({ handoffReason: 'booking_unavailable' });
  });
});

describe('a write that is still in progress at the reply deadline', () => {
  it.beforeEach(async ({ server, site, chat, externalCalendar, dialogue }) => {
    await dialogue.sendAction(FIND_TEN_O_CLOCK);
    site.nextWriteFault = 'hangs_afterwards';
    server.fakes.model.enqueueOutput({ action: BOOK_FIRST_SLOT });
    await chat.postCustomerMessage('Yes');
    await expect.poll(() => site.heldRequests).toHaveLength(1);
    expect(await externalCalendar.loadVisits()).toMatchObject([{ status: 'pending' }]);

    await server.database
      .update(chats)
      .set({ replyDeadline: sql`now()` })
      .where(eq(chats.id, chat.id));
    await handOffOverdueChatsTask.run(server.dependencies);
    return () => {
      resumeSite(site);
    };
  });

  it('does not hold up the handoff', async ({ chat }) => {
    await expect.poll(() => chat.loadRow()).toMatchObject({ handoffReason: 'timeout' });
  });

  it('is confirmed to the customer once after it completes', async ({ server, site, chat }) => {
    resumeSite(site);
    await server.runPendingJobs();

    advanceClock(server, server.dependencies.settings.timing.replyDeadlineMs);
    await server.runPeriodicTasks([announceAiChangesTask]);

    expect(chat.getSentTexts().filter((text) => text.includes("You're booked"))).toHaveLength(1);
  });
});
