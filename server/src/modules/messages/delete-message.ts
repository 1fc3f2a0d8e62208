import { addHours } from 'date-fns';
import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';
import { MessengerError } from '../../adapters/messengers/messenger.ts';
import { messages, type Message } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { reportChannelError } from '../channels/channel-errors.ts';
import { findActiveChannel } from '../channels/connections.ts';
import { publishMessageEvent, type MessageReference } from '../delivery/message-events.ts';
import { deleteFileIfUnused } from '../files/delete-files.ts';
import {
  createDeleteFailedError,
  createDeleteUnsupportedError,
  createDeleteWindowEndedError,
  createNotDeletableError,
  createNotDiscardableError,
} from './errors.ts';
import { getBusinessMessage, getChatWithChannel, type ChatWithChannel } from './find-message.ts';
import { requireMessageView } from './message-view.ts';
import type { MessageView } from './schemas.ts';

/** A follow-up is excluded, because its report takes the failure from its message. */
const isDiscardable = and(
  inArray(messages.sender, ['staff', 'ai']),
  eq(messages.status, 'failed'),
  ne(messages.failureCode, 'unknown_outcome'),
);

function assertDeletable(
  { sender, status, createdAt }: Message,
  deleteWindowHours: number | null,
  now: Date,
): void {
  if (deleteWindowHours === null) throw createDeleteUnsupportedError();
  const isOwnMessage = sender === 'staff' || sender === 'ai';
  const isSent = status === 'sent' || status === 'delivered';
  if (!isOwnMessage || !isSent) throw createNotDeletableError();
  if (now >= addHours(createdAt, deleteWindowHours)) {
    throw createDeleteWindowEndedError(deleteWindowHours);
  }
}

async function deleteOnPlatform(
  dependencies: Dependencies,
  { chat, channel }: ChatWithChannel,
  message: Message,
): Promise<void> {
  const activeChannel = await findActiveChannel(dependencies, channel.id);
  if (!activeChannel || message.externalMessageId === null) throw createDeleteFailedError();
  try {
    await activeChannel.adapter.deleteMessage(activeChannel.connection, {
      externalChatId: chat.externalChatId,
      externalMessageIds: [message.externalMessageId, ...message.externalPartIds],
    });
  } catch (error) {
    if (!(error instanceof MessengerError)) throw error;
    if (error.kind === 'channel_error') await reportChannelError(dependencies, channel.id, error);
    throw createDeleteFailedError();
  }
}

/** Erases the content of a message if its row meets condition. The row remains as a marker. */
export async function markMessageDeleted(
  dependencies: Pick<Dependencies, 'database' | 'fileStorage' | 'events'>,
  message: MessageReference & Pick<Message, 'fileId'>,
  condition?: SQL,
): Promise<void> {
  await dependencies.database
    .update(messages)
    .set({
      status: 'deleted',
      body: '',
      fileId: null,
      mediaStatus: null,
      failedMedia: null,
      template: null,
      sources: null,
      editedAt: null,
    })
    .where(and(eq(messages.id, message.id), condition));
  publishMessageEvent(dependencies.events, 'message.updated', message);
  if (message.fileId !== null) await deleteFileIfUnused(dependencies, message.fileId);
}

/** Deletes a message on the platform first, so that it is never shown as deleted while it is not. */
export async function deleteMessage(
  dependencies: Dependencies,
  businessId: string,
  messageId: string,
): Promise<MessageView> {
  const { database, messengers, clock } = dependencies;
  const message = await getBusinessMessage(database, businessId, messageId);
  if (message.status !== 'deleted') {
    const target = await getChatWithChannel(database, businessId, message.chatId);
    const { kind, supportsDelete } = target.channel;
    assertDeletable(
      message,
      supportsDelete ? messengers[kind].capabilities.deleteWindowHours : null,
      clock.now(),
    );
    await deleteOnPlatform(dependencies, target, message);
    await markMessageDeleted(dependencies, message);
  }
  return requireMessageView(dependencies, messageId);
}

/** Deletes a message that the platform never accepted, which is possible on every channel. */
export async function discardMessage(
  dependencies: Pick<Dependencies, 'database' | 'fileStorage' | 'events'>,
  businessId: string,
  messageId: string,
): Promise<MessageView> {
  const message = await getBusinessMessage(dependencies.database, businessId, messageId);
  // The update itself checks the status, because another member may retry the message meanwhile.
  await markMessageDeleted(dependencies, message, isDiscardable);
  const view = await requireMessageView(dependencies, messageId);
  if (view.status !== 'deleted') throw createNotDiscardableError();
  return view;
}
