import { addHours } from 'date-fns';
import { and, eq, not, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/queries.ts';
import { channels } from '../../db/schema/channels.ts';
import { chats, type Chat } from '../../db/schema/chats.ts';
import type { Dependencies } from '../../dependencies.ts';

export interface CustomerChat extends Pick<
  Chat,
  'id' | 'customerId' | 'channelId' | 'lastCustomerMessageAt'
> {
  isConnected: boolean;
  messagingWindowHours: number | null;
}

const getCustomerChatsQuery = definePreparedQuery((database) =>
  database
    .select({
      chat: {
        id: chats.id,
        customerId: chats.customerId,
        channelId: chats.channelId,
        lastCustomerMessageAt: chats.lastCustomerMessageAt,
      },
      channel: { kind: channels.kind, status: channels.status },
    })
    .from(chats)
    .innerJoin(channels, eq(channels.id, chats.channelId))
    .where(
      and(sql`${chats.customerId} = any(${sql.placeholder('customerIds')})`, not(chats.isHidden)),
    )
    .orderBy(sql`${chats.lastCustomerMessageAt} desc nulls last`)
    .prepare('list_customer_chats_with_channel'),
);

/** The chat in which a customer wrote last comes first. */
export async function listCustomerChats(
  { database, messengers }: Pick<Dependencies, 'database' | 'messengers'>,
  customerIds: string[],
): Promise<CustomerChat[]> {
  const rows = await getCustomerChatsQuery(database).execute({ customerIds });

  return rows.map(({ chat, channel }) => ({
    ...chat,
    isConnected: channel.status === 'connected',
    messagingWindowHours: messengers[channel.kind].capabilities.messagingWindowHours,
  }));
}

export function isWindowOpen(
  { messagingWindowHours, lastCustomerMessageAt }: CustomerChat,
  instant: Date,
): boolean {
  if (messagingWindowHours === null) return true;
  return (
    lastCustomerMessageAt !== null &&
    instant < addHours(lastCustomerMessageAt, messagingWindowHours)
  );
}
