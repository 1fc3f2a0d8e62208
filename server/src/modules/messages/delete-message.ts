import { addHours } from 'date-fns';
import { eq } from 'drizzle-orm';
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
} from './errors.ts';
import { getBusinessMessage, getChatWithChannel, type ChatWithChannel } from './find-message.ts';
import { requireMessageView } from './message-view.ts';
import type { MessageView } from './schemas.ts';

function assertDeletable(
  { sender, status, createdAt }: Message,
  deleteWindowHours: number | null,
  now: Date,
): void {
  if (deleteWindowHours === null) throw createDeleteUnsupportedError();
  const isOwnMessage = sender === 'staff' || sender === 'ai';
  const isSent = status === 'sent' || status === 'delivered';
  if (!isOwnMessage || !isSent) throw createNotDeletableError();
  if (now >= addHours(createdAt, deleteWindowHours))
    throw createDeleteWindowEndedError(deleteWindowHours);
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

/** Erases the content of a message that is gone from the platform. Its row remains as a marker. */
export async function markMessageDeleted(
  dependencies: Pick<Dependencies, 'database' | 'fileStorage' | 'events'>,
  message: MessageReference & Pick<Message, 'fileId'>,
): Promise<void> {
  await dependencies.database
    .update(messages)
    .set({
      status: 'deleted',
      body: '',
      fileId: null,
      mediaStatus: null,
      template: null,
      sources: null,
      editedAt: null,
    })
    .where(eq(messages.id, message.id));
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
