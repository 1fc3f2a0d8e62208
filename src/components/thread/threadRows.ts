import { differenceInMinutes, isSameDay } from 'date-fns';

import type { Message } from '../../api/generated';
import type { OutboxEntry } from '../../stores/outboxStore';

const MAX_GROUP_GAP_MINUTES = 5;

export type ThreadRow = { key: string } & (
  | { type: 'message'; message: Message; isFirstOfDay: boolean; isLastInGroup: boolean }
  | { type: 'outbox'; entry: OutboxEntry; isFirstOfDay: boolean }
);

/** A group shares one footer, so a message joins one only if its own footer would add nothing. */
function isGroupedWithNext(message: Message, next: Message | undefined): boolean {
  return (
    next?.sender === message.sender &&
    next.staffName === message.staffName &&
    next.purpose === message.purpose &&
    next.status === message.status &&
    next.visitId === null &&
    message.status !== 'failed' &&
    message.editedAt === null &&
    message.sources === null &&
    isSameDay(message.createdAt, next.createdAt) &&
    differenceInMinutes(next.createdAt, message.createdAt) < MAX_GROUP_GAP_MINUTES
  );
}

function isFirstOfDay(
  { createdAt }: { createdAt: string },
  previous: { createdAt: string } | undefined,
): boolean {
  return previous === undefined || !isSameDay(previous.createdAt, createdAt);
}

/** Returns the rows for `messages` followed by `outboxEntries`, both oldest first. */
export function buildThreadRows(messages: Message[], outboxEntries: OutboxEntry[]): ThreadRow[] {
  const messageRows = messages.map((message, index): ThreadRow => ({
    type: 'message',
    // An entry and the message that it becomes have one key, so the row stays in place.
    key: message.idempotencyKey ?? message.id,
    message,
    isFirstOfDay: isFirstOfDay(message, messages[index - 1]),
    isLastInGroup: !isGroupedWithNext(message, messages[index + 1]),
  }));

  // The event for a message can arrive before the response that removes its entry.
  const messageKeys = new Set(messageRows.map((row) => row.key));
  const outboxRows = outboxEntries
    .filter((entry) => !messageKeys.has(entry.idempotencyKey))
    .map((entry, index, entries): ThreadRow => ({
      type: 'outbox',
      key: entry.idempotencyKey,
      entry,
      isFirstOfDay: isFirstOfDay(entry, entries[index - 1] ?? messages.at(-1)),
    }));

  return [...messageRows, ...outboxRows];
}
