import type { MessageKind, MessengerCapabilities } from '../../adapters/messengers/messenger.ts';
import type { Chat } from '../../db/schema/chats.ts';
import type { StoredFile } from '../../db/schema/files.ts';
import type { messages } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Session } from '../../http/session.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { suggestFaqJob } from '../assistant/faqs/suggest-faq-job.ts';
import { announceQueuedMessage, queueMessage } from '../delivery/queue-message.ts';
import { createFileTooLargeError } from '../files/errors.ts';
import { getBusinessFile } from '../files/find-file.ts';
import { restartNoReplyJobs } from '../follow-ups/no-reply-jobs.ts';
import { createChannelFileTypeError, createEmptyMessageError } from './errors.ts';
import { getChatWithChannel } from './find-message.ts';
import { requireMessageView } from './message-view.ts';
import type { MessageView, SendMessageRequest } from './schemas.ts';

type StaffMessageContent = Pick<
  typeof messages.$inferInsert,
  'body' | 'kind' | 'fileId' | 'template' | 'idempotencyKey'
>;

function getMessageKind({ mimeType }: StoredFile): MessageKind {
  if (mimeType.startsWith('image/')) return 'image';
  return mimeType.startsWith('audio/') ? 'audio' : 'document';
}

function assertChannelAcceptsFile({ fileLimits }: MessengerCapabilities, file: StoredFile): void {
  const limit = fileLimits.find(({ mimeTypes }) => mimeTypes?.includes(file.mimeType) ?? true);
  if (!limit) throw createChannelFileTypeError();
  if (file.sizeBytes > limit.maxSizeBytes) throw createFileTooLargeError(limit.maxSizeBytes);
}

/** Stores a pending message from the session's member and starts its delivery. */
export async function queueStaffMessage(
  dependencies: Dependencies,
  session: Session,
  chat: Chat,
  content: StaffMessageContent,
): Promise<MessageView> {
  const { businessId, id: chatId } = chat;
  const id = crypto.randomUUID();
  const now = dependencies.clock.now();
  const values = {
    ...content,
    id,
    businessId,
    chatId,
    staffUserId: session.userId,
    staffName: session.userName,
    createdAt: now,
  };

  const message = await dependencies.database.transaction(async (transaction) => {
    const queuedMessage = await queueMessage(transaction, { ...values, sender: 'staff' });
    // A repeated idempotencyKey yields the earlier message, whose effects must not be repeated.
    if (queuedMessage.id !== id) return queuedMessage;
    await restartNoReplyJobs(transaction, { businessId, chatId, now });
    if (chat.needsHuman) await enqueueJob(transaction, suggestFaqJob, { messageId: id });
    return queuedMessage;
  });

  announceQueuedMessage(dependencies, message);
  return requireMessageView(dependencies, message.id);
}

export async function sendMessage(
  dependencies: Dependencies,
  session: Session,
  chatId: string,
  { body, fileId, idempotencyKey }: SendMessageRequest,
): Promise<MessageView> {
  const { database, messengers } = dependencies;
  const { chat, channel } = await getChatWithChannel(database, session.businessId, chatId);
  if (!fileId) {
    if (body === '') throw createEmptyMessageError();
    return queueStaffMessage(dependencies, session, chat, { body, idempotencyKey });
  }

  const file = await getBusinessFile(database, session.businessId, fileId);
  assertChannelAcceptsFile(messengers[channel.kind].capabilities, file);
  return queueStaffMessage(dependencies, session, chat, {
    body,
    fileId,
    kind: getMessageKind(file),
    idempotencyKey,
  });
}
