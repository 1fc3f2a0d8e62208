import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { chats } from '../../db/schema/chats.ts';
import { messages, type Message } from '../../db/schema/messages.ts';
import { lockChat, NO_HANDOFF, NO_REPLY_OWED } from './chat-state.ts';
import { startDelivery, type DeliveryDependencies } from './deliver-messages.ts';
import { publishMessageEvent, type MessageReference } from './message-events.ts';
import type { ClaimedMessage } from './send-state.ts';

type MessageValues = typeof messages.$inferInsert & { sender: 'staff' | 'system' };

/**
 * Adds a message from the business to its chat. A staff message also ends a handoff and discards
 * the AI's draft. Returns undefined if idempotencyKey or externalMessageId is already stored.
 */
export async function appendMessage(
  transaction: Transaction,
  values: MessageValues,
): Promise<Message | undefined> {
  await lockChat(transaction, values.chatId);
  const [message] = await transaction
    .insert(messages)
    .values(values)
    .onConflictDoNothing()
    .returning();
  if (!message) return undefined;

  const staffReplyChanges = { ...NO_HANDOFF, ...NO_REPLY_OWED, answeredSequence: message.sequence };
  await transaction
    .update(chats)
    .set({ lastMessageAt: message.createdAt, ...(message.sender === 'staff' && staffReplyChanges) })
    .where(eq(chats.id, values.chatId));
  return message;
}

/**
 * Stores a message as pending. Call announceQueuedMessage after the commit. A repeated
 * idempotencyKey returns the message that it stored the first time.
 */
export async function queueMessage(
  transaction: Transaction,
  { idempotencyKey: suppliedKey, ...values }: Omit<MessageValues, 'status'>,
): Promise<Message> {
  const idempotencyKey = suppliedKey ?? crypto.randomUUID();
  const message = await appendMessage(transaction, {
    ...values,
    idempotencyKey,
    status: 'pending',
  });
  if (message) return message;
  return getOnlyRow(
    await transaction
      .select()
      .from(messages)
      .where(and(eq(messages.chatId, values.chatId), eq(messages.idempotencyKey, idempotencyKey))),
  );
}

/**
 * Shows a committed pending message in open apps and starts sending it. Pass claimedMessage if the
 * statement that stored the message also claimed it.
 */
export function announceQueuedMessage(
  dependencies: DeliveryDependencies,
  message: MessageReference,
  claimedMessage?: ClaimedMessage,
): void {
  startDelivery(dependencies, message.chatId, claimedMessage);
  publishMessageEvent(dependencies.events, 'message.created', message);
}

/** Sends a failed message again. It does nothing to a message in any other status. */
export async function requeueMessage(
  dependencies: DeliveryDependencies,
  message: MessageReference,
): Promise<void> {
  await dependencies.database
    .update(messages)
    .set({
      status: 'pending',
      failureCode: null,
      isFailureReported: false,
      sendStartedAt: null,
      retryAt: null,
      sendDeadline: null,
      sendAttemptCount: 0,
    })
    .where(and(eq(messages.id, message.id), eq(messages.status, 'failed')));
  startDelivery(dependencies, message.chatId);
  publishMessageEvent(dependencies.events, 'message.updated', message);
}
