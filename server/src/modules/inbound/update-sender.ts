import { and, eq } from 'drizzle-orm';
import type { InboundMessage } from '../../adapters/messengers/messenger.ts';
import { chats } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import { messages } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { announceCustomerLink, linkCustomerByPhone } from '../booking/link-customers.ts';
import { enqueueCrmSync } from '../crm/enqueue-crm-sync.ts';
import { setFollowUpsEnabled } from '../follow-ups/opt-out.ts';
import type { InboundChat } from './find-or-create-chat.ts';

type SenderDependencies = Pick<Dependencies, 'database' | 'clock' | 'events' | 'messengers'>;

/** One transaction, because a repeated delivery skips a customer whose phone is already verified. */
async function saveVerifiedPhone(
  dependencies: SenderDependencies,
  chat: InboundChat,
  phone: string,
): Promise<void> {
  const isLinked = await dependencies.database.transaction(async (transaction) => {
    await transaction
      .update(customers)
      .set({ phone, isPhoneVerified: true })
      .where(eq(customers.id, chat.customerId));
    await enqueueCrmSync(transaction, chat);
    return linkCustomerByPhone(transaction, chat.customerId, dependencies.clock.now());
  });
  if (isLinked) await announceCustomerLink(dependencies, chat);
}

/** Stores the handle and phone that the platform reports. A repeated call changes nothing. */
export async function updateSender(
  dependencies: SenderDependencies,
  chat: InboundChat,
  { handle, phone }: InboundMessage['sender'],
): Promise<void> {
  if (handle !== null && handle !== chat.handle) {
    await dependencies.database.update(chats).set({ handle }).where(eq(chats.id, chat.id));
  }
  if (phone !== null && !chat.isPhoneVerified) await saveVerifiedPhone(dependencies, chat, phone);
}

/**
 * Switches the sender's follow-ups off, unless the message is a repeated delivery. Call it without
 * the chat's lock, which a visit change takes after the follow-up jobs that this cancels.
 */
export async function applyOptOut(
  { database, clock, events }: SenderDependencies,
  { id: chatId, businessId, customerId }: InboundChat,
  { externalMessageId }: InboundMessage,
): Promise<void> {
  const storedCount = await database.$count(
    messages,
    and(eq(messages.chatId, chatId), eq(messages.externalMessageId, externalMessageId)),
  );
  if (storedCount > 0) return;
  await setFollowUpsEnabled(database, { customerId, isEnabled: false, now: clock.now() });
  events.publish({ type: 'resource.changed', businessId, resource: 'customers' });
}
