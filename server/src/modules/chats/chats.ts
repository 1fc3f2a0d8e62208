import { addMinutes } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { chats, type Chat } from '../../db/schema/chats.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { enqueueCrmSync } from '../crm/enqueue-crm-sync.ts';
import { NO_HANDOFF, NO_REPLY_OWED } from '../delivery/chat-state.ts';
import { cancelHiddenChatJobs } from '../follow-ups/no-reply-jobs.ts';
import { handOffChat } from '../handoffs/hand-off-chat.ts';
import { handBackToAi, pauseAi, resumeAi } from '../replies/ai-control.ts';
import { loadChatViews, type ChatViewDependencies } from './chat-view.ts';
import type { ChatChanges, ChatView } from './schemas.ts';

type ChatReference = Pick<Chat, 'id' | 'businessId'>;
type ChatUpdateDependencies = ChatViewDependencies & Pick<Dependencies, 'events'>;

async function getChatReference(
  database: Database,
  businessId: string,
  chatId: string,
): Promise<ChatReference> {
  const [chat] = await database
    .select({ id: chats.id, businessId: chats.businessId })
    .from(chats)
    .where(and(eq(chats.id, chatId), eq(chats.businessId, businessId)));
  if (!chat) throw createNotFoundError();
  return chat;
}

export async function getChat(
  dependencies: ChatViewDependencies,
  businessId: string,
  chatId: string,
): Promise<ChatView> {
  const { id } = await getChatReference(dependencies.database, businessId, chatId);
  return getOnlyRow(await loadChatViews(dependencies, [id]));
}

/** Hiding keeps the stored messages, so that showing the chat again restores it. */
async function setChatHidden(
  { database, events }: ChatUpdateDependencies,
  chat: ChatReference,
  isHidden: boolean,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const values = isHidden
      ? { ...NO_REPLY_OWED, ...NO_HANDOFF, unreadCount: 0, isHidden }
      : { isHidden };
    const { businessId, customerId } = getOnlyRow(
      await transaction.update(chats).set(values).where(eq(chats.id, chat.id)).returning(),
    );
    if (isHidden) await cancelHiddenChatJobs(transaction, chat.id);
    else await enqueueCrmSync(transaction, { businessId, customerId });
  });
  events.publish({ type: 'chat.updated', ...chat });
  events.publish({ type: 'resource.changed', businessId: chat.businessId, resource: 'customers' });
}

export async function updateChat(
  dependencies: Dependencies,
  businessId: string,
  chatId: string,
  changes: ChatChanges,
): Promise<ChatView> {
  const chat = await getChatReference(dependencies.database, businessId, chatId);
  const { aiPauseMinutes, needsHuman, isHidden } = changes;
  const aiPausedUntil = aiPauseMinutes
    ? addMinutes(dependencies.clock.now(), aiPauseMinutes)
    : changes.aiPausedUntil;

  if (isHidden !== undefined) await setChatHidden(dependencies, chat, isHidden);
  if (needsHuman === true) await handOffChat(dependencies, { chatId, reason: 'staff_request' });
  // Handing back ends a pause, so it comes before a pause in the same request.
  if (needsHuman === false) await handBackToAi(dependencies, chat);
  if (aiPausedUntil === null) await resumeAi(dependencies, chat);
  if (aiPausedUntil) await pauseAi(dependencies, chat, aiPausedUntil);
  return getChat(dependencies, businessId, chatId);
}

/** The unread count belongs to the team: one member reading a chat clears it for all. */
export async function markChatRead(
  dependencies: ChatUpdateDependencies,
  businessId: string,
  chatId: string,
): Promise<ChatView> {
  const { database, events } = dependencies;
  await database
    .update(chats)
    .set({ unreadCount: 0 })
    .where(and(eq(chats.id, chatId), eq(chats.businessId, businessId), gt(chats.unreadCount, 0)));
  const chat = await getChat(dependencies, businessId, chatId);
  events.publish({ type: 'chat.updated', businessId, id: chatId });
  return chat;
}
