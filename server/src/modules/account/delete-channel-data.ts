import { and, eq, inArray, isNull, ne, notExists, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { visits } from '../../db/schema/booking.ts';
import { channels, type Channel } from '../../db/schema/channels.ts';
import { chats } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import { messages } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { disconnectChannel, type DisconnectDependencies } from '../channels/disconnect-channel.ts';
import { deleteFileIfUnused } from '../files/delete-files.ts';

type DeletionDependencies = DisconnectDependencies &
  Pick<Dependencies, 'fileStorage' | 'backgroundTasks'>;

function selectCustomerIds(transaction: Transaction, channelId: string): SQLWrapper {
  return transaction
    .select({ id: chats.customerId })
    .from(chats)
    .where(eq(chats.channelId, channelId));
}

async function listFileIds(transaction: Transaction, channelId: string): Promise<string[]> {
  const attachments = transaction
    .select({ id: messages.fileId })
    .from(messages)
    .innerJoin(chats, eq(chats.id, messages.chatId))
    .where(eq(chats.channelId, channelId));
  const avatars = transaction
    .select({ id: customers.avatarFileId })
    .from(customers)
    .where(inArray(customers.id, selectCustomerIds(transaction, channelId)));
  return (await attachments.union(avatars)).flatMap(({ id }) => id ?? []);
}

/** A customer whom the business also knows from elsewhere stays, without her profile photo. */
async function deleteCustomers(transaction: Transaction, channelId: string): Promise<void> {
  const hasChannelChat = inArray(customers.id, selectCustomerIds(transaction, channelId));
  const otherChats = transaction
    .select({ id: chats.id })
    .from(chats)
    .where(and(eq(chats.customerId, customers.id), ne(chats.channelId, channelId)));
  const customerVisits = transaction
    .select({ id: visits.id })
    .from(visits)
    .where(eq(visits.customerId, customers.id));

  await transaction
    .delete(customers)
    .where(
      and(
        hasChannelChat,
        notExists(otherChats),
        notExists(customerVisits),
        isNull(customers.bookingClientId),
      ),
    );
  await transaction.update(customers).set({ avatarFileId: null }).where(hasChannelChat);
}

/** Deletes the channel with its chats, their files and the customers who are known only from it. */
export async function deleteChannelData(
  dependencies: DeletionDependencies,
  { id, businessId }: Pick<Channel, 'id' | 'businessId'>,
): Promise<void> {
  const { database, events, backgroundTasks } = dependencies;
  await disconnectChannel(dependencies, businessId, id);

  const fileIds = await database.transaction(async (transaction) => {
    const referencedFileIds = await listFileIds(transaction, id);
    await deleteCustomers(transaction, id);
    await transaction.delete(channels).where(eq(channels.id, id));
    return referencedFileIds;
  });
  for (const resource of ['chats', 'customers', 'integrations'] as const) {
    events.publish({ type: 'resource.changed', businessId, resource });
  }
  // After a crash, deleteUnusedFilesTask deletes the rest.
  backgroundTasks.start('delete-channel-files', async () => {
    for (const fileId of fileIds) await deleteFileIfUnused(dependencies, fileId);
  });
}
