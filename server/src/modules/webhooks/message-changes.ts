import { addHours } from 'date-fns/addHours';
import { and, eq, getTableColumns, isNotNull, lte, ne } from 'drizzle-orm';
import { pendingMessageChanges, type PendingMessageChange } from '../../db/schema/channels.ts';
import { chats } from '../../db/schema/chats.ts';
import { messages, type Message } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { PeriodicTask } from '../../jobs/periodic-task.ts';
import { publishMessageEvent } from '../delivery/message-events.ts';
import { markMessageDeleted } from '../messages/delete-message.ts';
import { findMessageWithAttachments } from './find-message.ts';

const PENDING_CHANGE_LIFETIME_HOURS = 24;

type ChangeDependencies = Pick<Dependencies, 'database' | 'clock' | 'events' | 'fileStorage'>;
type MessageChange = Omit<PendingMessageChange, 'expiresAt'>;

async function editMessage(
  { database, clock, events }: ChangeDependencies,
  message: Message,
  body: string,
): Promise<void> {
  // Telegram also reports an edit when only a reaction or a link preview has changed.
  if (message.body === body) return;
  // The text of one part must not replace the body of a message that was sent in several.
  if (message.externalPartIds.length > 0) return;
  await database
    .update(messages)
    .set({ body, editedAt: clock.now() })
    .where(and(eq(messages.id, message.id), ne(messages.status, 'deleted')));
  publishMessageEvent(events, 'message.updated', message);
}

/** Leaves the change pending if its message is not stored. */
async function applyChange(dependencies: ChangeDependencies, change: MessageChange): Promise<void> {
  const { database } = dependencies;
  const { channelId, externalChatId, externalMessageId, body } = change;
  const storedMessages = await findMessageWithAttachments(database, channelId, change);
  if (storedMessages.length === 0) return;

  for (const message of storedMessages) {
    if (body === null) {
      await markMessageDeleted(dependencies, message);
    } else if (message.externalMessageId === externalMessageId) {
      await editMessage(dependencies, message, body);
    }
  }
  await database.delete(pendingMessageChanges).where(
    and(
      eq(pendingMessageChanges.channelId, channelId),
      eq(pendingMessageChanges.externalChatId, externalChatId),
      eq(pendingMessageChanges.externalMessageId, externalMessageId),
      // A newer change may have replaced this edit meanwhile.
      body === null ? undefined : eq(pendingMessageChanges.body, body),
    ),
  );
}

async function isChatHidden(
  { database }: ChangeDependencies,
  { channelId, externalChatId }: MessageChange,
): Promise<boolean> {
  const [chat] = await database
    .select({ isHidden: chats.isHidden })
    .from(chats)
    .where(and(eq(chats.channelId, channelId), eq(chats.externalChatId, externalChatId)));
  return chat?.isHidden ?? false;
}

/** Takes an edit, or an unsend if `body` is null. No edit replaces a pending unsend. */
export async function receiveMessageChange(
  dependencies: ChangeDependencies,
  change: MessageChange,
): Promise<void> {
  const { database, clock } = dependencies;
  if (change.body !== null && (await isChatHidden(dependencies, change))) return;

  const { channelId, externalChatId, externalMessageId, body } = pendingMessageChanges;
  const [pendingChange] = await database
    .insert(pendingMessageChanges)
    .values({ ...change, expiresAt: addHours(clock.now(), PENDING_CHANGE_LIFETIME_HOURS) })
    .onConflictDoUpdate({
      target: [channelId, externalChatId, externalMessageId],
      set: { body: change.body },
      setWhere: isNotNull(body),
    })
    .returning();
  if (pendingChange) await applyChange(dependencies, pendingChange);
}

export const applyPendingChangesTask: PeriodicTask = {
  name: 'apply-pending-message-changes',
  intervalMs: 5_000,
  async run(dependencies) {
    const { database, clock } = dependencies;
    const { channelId, externalChatId, externalMessageId, expiresAt } = pendingMessageChanges;
    await database.delete(pendingMessageChanges).where(lte(expiresAt, clock.now()));
    const applicableChanges = await database
      .select(getTableColumns(pendingMessageChanges))
      .from(pendingMessageChanges)
      .innerJoin(
        chats,
        and(eq(chats.channelId, channelId), eq(chats.externalChatId, externalChatId)),
      )
      .innerJoin(
        messages,
        and(eq(messages.chatId, chats.id), eq(messages.externalMessageId, externalMessageId)),
      );
    for (const change of applicableChanges) await applyChange(dependencies, change);
  },
};
