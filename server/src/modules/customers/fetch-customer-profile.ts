import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import { isRefusal } from '../../adapters/messengers/credentials.ts';
import { chats, type Chat } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob } from '../../jobs/job.ts';
import { findActiveChannel, type ActiveChannel } from '../channels/connections.ts';
import { enqueueCrmSync } from '../crm/enqueue-crm-sync.ts';
import { storeFile } from '../files/store-file.ts';
import { announceCustomer } from './customers.ts';

/** A customer whose first message carried no name is named by her platform id. */
async function replacePlaceholderName(
  dependencies: Dependencies,
  { businessId, customerId, externalChatId }: Chat,
  name: string,
): Promise<void> {
  const isRenamed = await dependencies.database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(customers)
      .set({ name })
      .where(and(eq(customers.id, customerId), eq(customers.name, externalChatId)));
    if (rowCount === 0) return false;
    await enqueueCrmSync(transaction, { businessId, customerId });
    return true;
  });
  if (isRenamed) await announceCustomer(dependencies, businessId, customerId);
}

async function copyProfile(
  dependencies: Dependencies,
  chat: Chat,
  { adapter, connection }: ActiveChannel,
): Promise<void> {
  const { database } = dependencies;
  const { businessId, customerId, externalChatId } = chat;
  const { name, handle, photo } = await adapter.fetchProfile(connection, externalChatId);

  if (handle && handle !== chat.handle) {
    await database.update(chats).set({ handle }).where(eq(chats.id, chat.id));
  }

  const displayName = name ?? handle;
  if (displayName) await replacePlaceholderName(dependencies, chat, displayName);

  if (photo) {
    const { stream } = await adapter.downloadMedia(connection, photo);
    const file = await storeFile(dependencies, { businessId, name: 'avatar', content: stream });
    await database
      .update(customers)
      .set({ avatarFileId: file.id })
      .where(and(eq(customers.id, customerId), isNull(customers.avatarFileId)));
    await announceCustomer(dependencies, businessId, customerId);
  }
}

/** Copies the name, handle and photo that the messenger has for a new chat's customer. */
export const fetchCustomerProfileJob = defineJob({
  name: 'fetch-customer-profile',
  payloadSchema: z.object({ chatId: z.string() }),
  maxAttempts: 5,
  async run(dependencies, { chatId }) {
    const [chat] = await dependencies.database.select().from(chats).where(eq(chats.id, chatId));
    const channel = chat && (await findActiveChannel(dependencies, chat.channelId));
    if (!chat || !channel) return;

    try {
      await copyProfile(dependencies, chat, channel);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      dependencies.logger.info(
        { chatId, kind: error.kind },
        'messenger refused the profile request',
      );
    }
  },
});
