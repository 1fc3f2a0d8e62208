import { eq } from 'drizzle-orm';
import { connectFakeChannel } from '../dev/fakes/messengers/connect-fake-channel.ts';
import {
  createFakeCustomer,
  type FakeDelivery,
  type FakeMessageInput,
} from '../dev/fakes/messengers/driver.ts';
import type { FakeCustomer } from '../dev/fakes/messengers/store.ts';
import type { ChannelKind } from '../src/adapters/messengers/messenger.ts';
import { getOnlyRow } from '../src/db/queries.ts';
import type { Channel } from '../src/db/schema/channels.ts';
import { chats, type Chat } from '../src/db/schema/chats.ts';
import { customers } from '../src/db/schema/customers.ts';
import { messages, type Message } from '../src/db/schema/messages.ts';
import type { TestServer } from './test-server.ts';

export interface TestChat extends Pick<Chat, 'id' | 'businessId' | 'customerId'> {
  channel: Channel;
  fakeCustomer: FakeCustomer;
  /** Posts the platform's webhook, and resolves when it is acknowledged. */
  postCustomerMessage(input: string | Omit<FakeMessageInput, 'customer'>): Promise<FakeDelivery>;
  /** The texts that the customer has received. */
  getSentTexts(): string[];
  loadRow(): Promise<Chat>;
  loadMessages(): Promise<Message[]>;
}

export function connectChannel(
  server: TestServer,
  businessId: string,
  kind: ChannelKind = 'telegram_bot',
): Promise<Channel> {
  return connectFakeChannel(server.dependencies, server.fakes.messengers, { businessId, kind });
}

/** Creates a customer with an empty chat. */
export async function createChat(
  { database, fakes, clock }: TestServer,
  channel: Channel,
  values: {
    customer?: Partial<typeof customers.$inferInsert>;
    chat?: Partial<typeof chats.$inferInsert>;
  } = {},
): Promise<TestChat> {
  const { businessId } = channel;
  const customer = getOnlyRow(
    await database
      .insert(customers)
      .values({ businessId, name: 'Ana Silva', ...values.customer })
      .returning(),
  );
  const fakeCustomer = createFakeCustomer(channel.kind, { name: customer.name });
  const { id } = getOnlyRow(
    await database
      .insert(chats)
      .values({
        businessId,
        channelId: channel.id,
        customerId: customer.id,
        externalChatId: fakeCustomer.id,
        lastMessageAt: clock.now(),
        lastCustomerMessageAt: clock.now(),
        ...values.chat,
      })
      .returning(),
  );
  return {
    id,
    businessId,
    customerId: customer.id,
    channel,
    fakeCustomer,
    postCustomerMessage: (input) =>
      fakes.messengers.sendAsCustomer(channel, {
        customer: fakeCustomer,
        ...(typeof input === 'string' ? { text: input } : input),
      }),
    getSentTexts: () =>
      fakes.messengers.getSentMessages(channel, fakeCustomer.id).map(({ text }) => text),
    loadRow: async () => getOnlyRow(await database.select().from(chats).where(eq(chats.id, id))),
    loadMessages: () =>
      database.select().from(messages).where(eq(messages.chatId, id)).orderBy(messages.sequence),
  };
}
