import { and, eq, sql } from 'drizzle-orm';
import type { InboundMessage } from '../../adapters/messengers/messenger.ts';
import type { Database } from '../../db/database.ts';
import {
  commitAsynchronously,
  definePreparedQuery,
  getOnlyRow,
  isConstraintViolation,
} from '../../db/queries.ts';
import { assistantConfigs } from '../../db/schema/assistant.ts';
import type { Channel } from '../../db/schema/channels.ts';
import { chats, type Chat } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AiState } from '../replies/eligibility.ts';

type ChannelReference = Pick<Channel, 'id' | 'businessId'>;

export interface InboundChat
  extends AiState, Pick<Chat, 'id' | 'businessId' | 'customerId' | 'handle'> {
  isPhoneVerified: boolean;
}

const chatColumns = {
  id: chats.id,
  businessId: chats.businessId,
  customerId: chats.customerId,
  handle: chats.handle,
  aiPausedUntil: chats.aiPausedUntil,
  needsHuman: chats.needsHuman,
  isHidden: chats.isHidden,
};

const getFindChatQuery = definePreparedQuery((database) =>
  database
    .select({
      ...chatColumns,
      isAssistantEnabled: assistantConfigs.isEnabled,
      isPhoneVerified: customers.isPhoneVerified,
    })
    .from(chats)
    .innerJoin(customers, eq(customers.id, chats.customerId))
    .innerJoin(assistantConfigs, eq(assistantConfigs.businessId, chats.businessId))
    .where(
      and(
        eq(chats.channelId, sql.placeholder('channelId')),
        eq(chats.externalChatId, sql.placeholder('externalChatId')),
      ),
    )
    .prepare('find_inbound_chat'),
);

export async function getInboundChat(
  database: Database,
  channelId: string,
  externalChatId: string,
): Promise<InboundChat> {
  return getOnlyRow(await getFindChatQuery(database).execute({ channelId, externalChatId }));
}

/** A platform can change a customer's id while her verified phone stays. Returns true if it had. */
async function rekeyChatByPhone(
  database: Database,
  channel: ChannelReference,
  { externalChatId, sender }: InboundMessage,
): Promise<boolean> {
  if (sender.phone === null) return false;
  const [chat] = await database
    .select({ id: chats.id })
    .from(chats)
    .innerJoin(customers, eq(customers.id, chats.customerId))
    .where(
      and(
        eq(chats.channelId, channel.id),
        eq(customers.businessId, channel.businessId),
        eq(customers.phone, sender.phone),
        customers.isPhoneVerified,
      ),
    );
  if (!chat) return false;
  await database.update(chats).set({ externalChatId }).where(eq(chats.id, chat.id));
  return true;
}

const getCreateChatQuery = definePreparedQuery((database) => {
  const { placeholder } = sql;
  const sharedValues = { businessId: placeholder('businessId'), createdAt: placeholder('now') };
  const customer = database.$with('customer').as(
    database
      .insert(customers)
      .values({
        ...sharedValues,
        name: placeholder('name'),
        phone: placeholder('phone'),
        language: placeholder('language'),
      })
      .returning({ id: customers.id }),
  );
  const isAssistantEnabled = database
    .select({ isEnabled: assistantConfigs.isEnabled })
    .from(assistantConfigs)
    .where(eq(assistantConfigs.businessId, placeholder('businessId')));
  return database
    .with(customer)
    .insert(chats)
    .values({
      ...sharedValues,
      customerId: sql`(select id from ${customer})`,
      channelId: placeholder('channelId'),
      externalChatId: placeholder('externalChatId'),
      handle: placeholder('handle'),
      lastMessageAt: placeholder('now'),
      isProfilePending: true,
    })
    .returning({
      ...chatColumns,
      isAssistantEnabled: sql<boolean>`${isAssistantEnabled}`,
      commitAsynchronously,
    })
    .prepare('create_chat');
});

async function createChat(
  database: Database,
  { id: channelId, businessId }: ChannelReference,
  { sender, externalChatId, isStartCommand }: InboundMessage,
  now: Date,
): Promise<InboundChat> {
  const rows = await getCreateChatQuery(database).execute({
    ...sender,
    name: sender.name ?? sender.handle ?? sender.phone ?? externalChatId,
    // A start command has no words to detect a language from, so the messenger's setting is used.
    language: isStartCommand ? sender.languageHint?.slice(0, 2).toLowerCase() : null,
    businessId,
    channelId,
    externalChatId,
    now,
  });
  return { ...getOnlyRow(rows), isPhoneVerified: false };
}

export async function findOrCreateChat(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  channel: ChannelReference,
  message: InboundMessage,
): Promise<InboundChat> {
  const key = { channelId: channel.id, externalChatId: message.externalChatId };
  const [chat] = await getFindChatQuery(database).execute(key);
  if (chat) return chat;

  try {
    if (!(await rekeyChatByPhone(database, channel, message))) {
      return await createChat(database, channel, message, clock.now());
    }
  } catch (error) {
    // A concurrent webhook for the same customer created the chat first.
    if (!isConstraintViolation(error, 'chats_external_id_index')) throw error;
  }
  return getInboundChat(database, channel.id, message.externalChatId);
}
