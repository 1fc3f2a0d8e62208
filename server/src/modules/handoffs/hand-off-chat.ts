import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { chats, type Chat, type HandoffReason } from '../../db/schema/chats.ts';
import { messages, type Message } from '../../db/schema/messages.ts';
import type { ReplyLanguage } from '../../i18n/languages.ts';
import { NO_REPLY_OWED } from '../delivery/chat-state.ts';
import type { DeliveryDependencies } from '../delivery/deliver-messages.ts';
import { loadNoticeContext } from '../delivery/notice-context.ts';
import { announceQueuedMessage, queueMessage } from '../delivery/queue-message.ts';
import { notifyMembers } from '../notifications/notify-members.ts';
import { getHandoffNotice } from './handoff-notice.ts';

/** A notice could not be delivered, or would answer nothing that the customer wrote. */
const REASONS_WITHOUT_NOTICE = new Set<HandoffReason>([
  'channel_error',
  'send_failed',
  'staff_request',
]);

/** How many handoffs a periodic task records at once. */
export const HANDOFF_CONCURRENCY = 6;

interface HandoffRequest {
  chatId: string;
  reason: HandoffReason;
  /** A condition on the chat's row, checked under its lock. Nothing happens if it is false. */
  condition?: SQL;
  /** The notice's language. The default follows the customer's stored language. */
  language?: ReplyLanguage;
}

export interface Handoff {
  chat: Chat;
  reason: HandoffReason;
  notice: Message | undefined;
}

async function queueNotice(
  transaction: Transaction,
  chat: Chat,
  language: ReplyLanguage | undefined,
  now: Date,
): Promise<Message | undefined> {
  const [lastMessage] = await transaction
    .select({ purpose: messages.purpose })
    .from(messages)
    .where(eq(messages.chatId, chat.id))
    .orderBy(desc(messages.sequence))
    .limit(1);
  if (lastMessage?.purpose === 'handoff_notice') return undefined;

  const context = await loadNoticeContext(transaction, chat.customerId);
  return queueMessage(transaction, {
    businessId: chat.businessId,
    chatId: chat.id,
    sender: 'system',
    purpose: 'handoff_notice',
    body: getHandoffNotice(context.businessType, language ?? context.language),
    createdAt: now,
  });
}

/**
 * Flags the chat, and queues the push to staff and the notice to the customer. Returns undefined
 * if the chat already needs a human. Call announceHandoff after the commit.
 */
export async function recordHandoff(
  transaction: Transaction,
  { chatId, reason, condition, language }: HandoffRequest,
  now: Date,
): Promise<Handoff | undefined> {
  const [chat] = await transaction
    .update(chats)
    .set({ ...NO_REPLY_OWED, needsHuman: true, handoffReason: reason, handedOffAt: now })
    .where(and(eq(chats.id, chatId), eq(chats.needsHuman, false), condition))
    .returning();
  if (!chat) return undefined;

  await notifyMembers(transaction, { businessId: chat.businessId, event: 'handoff', chatId });
  const notice = REASONS_WITHOUT_NOTICE.has(reason)
    ? undefined
    : await queueNotice(transaction, chat, language, now);
  return { chat, reason, notice };
}

export function announceHandoff(
  dependencies: DeliveryDependencies,
  { chat, reason, notice }: Handoff,
): void {
  dependencies.metrics.handoffs.inc({ reason });
  dependencies.events.publish({ type: 'chat.updated', businessId: chat.businessId, id: chat.id });
  if (notice) announceQueuedMessage(dependencies, notice);
}

export async function handOffChat(
  dependencies: DeliveryDependencies,
  request: HandoffRequest,
): Promise<void> {
  const handoff = await dependencies.database.transaction((transaction) =>
    recordHandoff(transaction, request, dependencies.clock.now()),
  );
  if (handoff) announceHandoff(dependencies, handoff);
}
