import { desc, inArray, sql } from 'drizzle-orm';
import { chats } from '../../db/schema/chats.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { PeriodicTask } from '../../jobs/periodic-task.ts';
import { enqueueCrmSync } from '../crm/enqueue-crm-sync.ts';
import { fetchCustomerProfileJob } from '../customers/fetch-customer-profile.ts';

const BATCH_SIZE = 5;

/**
 * Paces the profile requests for new customers, so that a burst of them competes with replies
 * neither for this process nor for the platform's rate limit.
 */
export const enqueueProfileFetchesTask: PeriodicTask = {
  name: 'enqueue-profile-fetches',
  intervalMs: 500,
  async run({ database }) {
    await database.transaction(async (transaction) => {
      // Newest first, so that the backlog of a burst does not delay other businesses.
      const pendingChatIds = transaction
        .select({ id: chats.id })
        .from(chats)
        .where(sql`${chats.isProfilePending}`)
        .orderBy(desc(chats.createdAt))
        .limit(BATCH_SIZE)
        .for('no key update', { skipLocked: true });
      const newChats = await transaction
        .update(chats)
        .set({ isProfilePending: false })
        .where(inArray(chats.id, pendingChatIds))
        .returning({ id: chats.id, businessId: chats.businessId, customerId: chats.customerId });
      for (const chat of newChats) {
        await enqueueJob(transaction, fetchCustomerProfileJob, { chatId: chat.id });
        await enqueueCrmSync(transaction, chat);
      }
    });
  },
};
