import { getOnlyRow } from '../../src/db/queries.ts';
import type { Channel } from '../../src/db/schema/channels.ts';
import { chats, type Chat } from '../../src/db/schema/chats.ts';
import { customers } from '../../src/db/schema/customers.ts';
import type { DevContext } from '../context.ts';
import { createFakeCustomer } from '../fakes/messengers/driver.ts';

interface ChatValues {
  customer: Omit<typeof customers.$inferInsert, 'businessId'>;
  chat: Pick<Chat, 'lastMessageAt'> & Partial<typeof chats.$inferInsert>;
}

/** Inserts a customer with an empty chat, and adds her to the channel's fake platform. */
export async function insertChat(
  { dependencies: { database }, fakes }: DevContext,
  channel: Channel,
  values: ChatValues,
): Promise<Chat> {
  const { businessId } = channel;
  const customer = getOnlyRow(
    await database
      .insert(customers)
      .values({ ...values.customer, businessId })
      .returning(),
  );
  const fakeCustomer = createFakeCustomer(channel.kind, {
    name: customer.name,
    handle: values.chat.handle ?? undefined,
    phone: customer.phone ?? undefined,
  });
  fakes.messengers.getAccount(channel).customers.push(fakeCustomer);
  return getOnlyRow(
    await database
      .insert(chats)
      .values({
        ...values.chat,
        businessId,
        channelId: channel.id,
        customerId: customer.id,
        externalChatId: fakeCustomer.id,
      })
      .returning(),
  );
}
