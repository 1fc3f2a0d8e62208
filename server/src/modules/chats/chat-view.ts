import { addHours } from 'date-fns';
import { and, desc, eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/queries.ts';
import { channels } from '../../db/schema/channels.ts';
import { chats } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import { messages } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { customerSummaryColumns } from '../customers/customer-view.ts';
import type { ChatView } from './schemas.ts';

const MAX_PREVIEW_LENGTH = 120;

export type ChatViewDependencies = Pick<Dependencies, 'database' | 'clock' | 'messengers'>;

const getChatsQuery = definePreparedQuery((database) => {
  const chatIds = sql`${sql.placeholder('chatIds')}::uuid[]`;
  const lastMessage = database
    .select({
      sender: messages.sender,
      staffUserId: messages.staffUserId,
      staffName: messages.staffName,
      kind: messages.kind,
      status: messages.status,
      body: messages.body,
    })
    .from(messages)
    // After a handoff, staff need to see the customer's question rather than our notice.
    .where(
      and(
        eq(messages.chatId, chats.id),
        sql`${messages.purpose} is distinct from 'handoff_notice'`,
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(1)
    .as('last_message');

  return database
    .select({
      id: chats.id,
      customer: customerSummaryColumns,
      channel: {
        id: channels.id,
        kind: channels.kind,
        status: channels.status,
        supportsDelete: channels.supportsDelete,
      },
      lastMessage: {
        sender: lastMessage.sender,
        staffUserId: lastMessage.staffUserId,
        staffName: lastMessage.staffName,
        kind: lastMessage.kind,
        status: lastMessage.status,
        body: lastMessage.body,
      },
      lastMessageAt: chats.lastMessageAt,
      lastCustomerMessageAt: chats.lastCustomerMessageAt,
      unreadCount: chats.unreadCount,
      aiPausedUntil: chats.aiPausedUntil,
      needsHuman: chats.needsHuman,
      handoffReason: chats.handoffReason,
      handedOffAt: chats.handedOffAt,
      isHidden: chats.isHidden,
      createdAt: chats.createdAt,
    })
    .from(chats)
    .innerJoin(customers, eq(customers.id, chats.customerId))
    .innerJoin(channels, eq(channels.id, chats.channelId))
    .leftJoinLateral(lastMessage, sql`true`)
    .where(sql`${chats.id} = any(${chatIds})`)
    .orderBy(sql`array_position(${chatIds}, ${chats.id})`)
    .prepare('get_chat_views');
});

/** The window of a chat whose customer has never written has been closed since its creation. */
function getWindowEnd(
  windowHours: number | null,
  lastCustomerMessageAt: Date | null,
  createdAt: Date,
): Date | null {
  if (windowHours === null) return null;
  return lastCustomerMessageAt ? addHours(lastCustomerMessageAt, windowHours) : createdAt;
}

/** Returns the views in the order of chatIds. The caller checks which business they belong to. */
export async function loadChatViews(
  { database, clock, messengers }: ChatViewDependencies,
  chatIds: string[],
): Promise<ChatView[]> {
  const now = clock.now();
  const rows = await getChatsQuery(database).execute({ chatIds, now });

  return rows.map(
    ({ channel, lastMessage, aiPausedUntil, lastCustomerMessageAt, createdAt, ...chat }) => {
      const { capabilities } = messengers[channel.kind];
      return {
        ...chat,
        channel: { ...channel, capabilities },
        lastMessage: lastMessage && {
          ...lastMessage,
          body: lastMessage.body.slice(0, MAX_PREVIEW_LENGTH).toWellFormed(),
        },
        aiPausedUntil: aiPausedUntil && aiPausedUntil > now ? aiPausedUntil : null,
        messagingWindowClosesAt: getWindowEnd(
          capabilities.staffMessagingWindowHours,
          lastCustomerMessageAt,
          createdAt,
        ),
      };
    },
  );
}

export async function getChatView(
  dependencies: ChatViewDependencies,
  chatId: string,
): Promise<ChatView | undefined> {
  const [view] = await loadChatViews(dependencies, [chatId]);
  return view;
}
