import { and, eq, or } from 'drizzle-orm';
import type { IdentityChange } from '../../adapters/messengers/channel-adapter.ts';
import type { Channel } from '../../db/schema/channels.ts';
import { chats } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import type { Dependencies } from '../../dependencies.ts';

/** Moves a chat to the customer's new platform id and phone number. */
export async function applyIdentityChange(
  { database, events }: Pick<Dependencies, 'database' | 'events'>,
  channel: Channel,
  { previousChatId, previousPhone, externalChatId, phone }: IdentityChange,
): Promise<void> {
  const isInChannel = eq(chats.channelId, channel.id);
  const hasPreviousPhone =
    previousPhone === null
      ? undefined
      : and(eq(customers.phone, previousPhone), customers.isPhoneVerified);
  const [chat] = await database
    .select({ id: chats.id, customerId: chats.customerId })
    .from(chats)
    .innerJoin(customers, eq(customers.id, chats.customerId))
    .where(and(isInChannel, or(eq(chats.externalChatId, previousChatId), hasPreviousPhone)));
  if (!chat) return;

  await database.transaction(async (transaction) => {
    // A message from the new id can arrive first. Its chat then continues, and this one stays as history.
    const isIdTaken =
      (await transaction.$count(
        chats,
        and(isInChannel, eq(chats.externalChatId, externalChatId)),
      )) > 0;
    if (!isIdTaken) {
      await transaction.update(chats).set({ externalChatId }).where(eq(chats.id, chat.id));
    }
    if (phone) {
      await transaction
        .update(customers)
        .set({ phone, isPhoneVerified: true })
        .where(eq(customers.id, chat.customerId));
    }
  });
  events.publish({ type: 'chat.updated', businessId: channel.businessId, id: chat.id });
}
