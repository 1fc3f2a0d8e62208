import type { InboundMessage } from '../../adapters/messengers/messenger.ts';
import type { Database, Transaction } from '../../db/database.ts';
import type { Channel } from '../../db/schema/channels.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { lockChat } from '../delivery/chat-state.ts';
import { publishMessageEvent, type MessageReference } from '../delivery/message-events.ts';
import { loadNoticeContext } from '../delivery/notice-context.ts';
import { announceQueuedMessage, queueMessage } from '../delivery/queue-message.ts';
import { downloadMediaJob } from '../files/download-media.ts';
import { getOptOutNotice } from '../follow-ups/opt-out-notice.ts';
import { announceHandoff, recordHandoff, type Handoff } from '../handoffs/hand-off-chat.ts';
import { notifyMembers } from '../notifications/notify-members.ts';
import { startReply, type ReplyDependencies } from '../replies/reply-to-chat.ts';
import { chooseResponse, isOptOut, type InboundResponse } from './choose-response.ts';
import { findOrCreateChat, getInboundChat, type InboundChat } from './find-or-create-chat.ts';
import { storeCustomerMessage } from './store-customer-message.ts';
import { applyOptOut, updateSender } from './update-sender.ts';

type InboundChannel = Pick<Channel, 'id' | 'businessId' | 'status'>;

interface ResponseEffects {
  handoff?: Handoff;
  optOutNotice?: MessageReference;
}

interface CommitResult extends ResponseEffects {
  /** Undefined for a repeated delivery. */
  storedMessage: MessageReference | undefined;
  isForAi: boolean;
}

async function recordResponse(
  transaction: Transaction,
  { id: chatId, businessId, customerId }: InboundChat,
  response: InboundResponse,
  now: Date,
): Promise<ResponseEffects> {
  switch (response.type) {
    case 'handoff':
      return {
        handoff: await recordHandoff(transaction, { chatId, reason: response.reason }, now),
      };
    case 'notify_staff':
      await notifyMembers(transaction, { businessId, event: 'unanswered_message', chatId });
      return {};
    case 'opt_out': {
      const { language } = await loadNoticeContext(transaction, customerId);
      const body = getOptOutNotice(language);
      return {
        optOutNotice: await queueMessage(transaction, {
          businessId,
          chatId,
          sender: 'system',
          body,
          createdAt: now,
        }),
      };
    }
    case 'ai_reply':
    case 'none':
      return {};
  }
}

/** Commits the message together with whatever must not be lost once the webhook is acknowledged. */
async function commitMessage(
  { database, clock, settings }: ReplyDependencies,
  channel: InboundChannel,
  chat: InboundChat,
  message: InboundMessage,
): Promise<CommitResult> {
  const now = clock.now();
  const { media, externalChatId } = message;

  async function storeMessage(target: Database, { type }: InboundResponse): Promise<CommitResult> {
    const isForAi = type === 'ai_reply';
    const replyDeadlineMs = isForAi ? settings.timing.replyDeadlineMs : null;
    return {
      isForAi,
      storedMessage: await storeCustomerMessage(target, message, {
        chatId: chat.id,
        now,
        replyDeadlineMs,
      }),
    };
  }

  // The common case needs no transaction: the reply task checks eligibility again.
  const expectedResponse = chooseResponse(message, chat, channel.status, now);
  if (expectedResponse.type === 'ai_reply' && !media) {
    return storeMessage(database, expectedResponse);
  }

  return database.transaction(async (transaction) => {
    // A staff reply may have ended the handoff since `chat` was read.
    await lockChat(transaction, chat.id);
    const lockedChat = await getInboundChat(transaction, channel.id, externalChatId);
    const response = chooseResponse(message, lockedChat, channel.status, now);
    const result = await storeMessage(transaction, response);
    if (!result.storedMessage) return result;
    if (media) {
      await enqueueJob(transaction, downloadMediaJob, {
        messageId: result.storedMessage.id,
        media,
      });
    }
    return { ...result, ...(await recordResponse(transaction, lockedChat, response, now)) };
  });
}

/** Resolves once the message is committed. A repeated delivery stores and sends nothing. */
export async function receiveCustomerMessage(
  dependencies: ReplyDependencies,
  channel: InboundChannel,
  message: InboundMessage,
): Promise<void> {
  const chat = await findOrCreateChat(dependencies, channel, message);
  if (chat.isHidden) return;

  await updateSender(dependencies, chat, message.sender);
  if (isOptOut(message)) await applyOptOut(dependencies, chat, message);
  const { storedMessage, isForAi, handoff, optOutNotice } = await commitMessage(
    dependencies,
    channel,
    chat,
    message,
  );
  if (!storedMessage) return;

  publishMessageEvent(dependencies.events, 'message.created', storedMessage);
  if (handoff) announceHandoff(dependencies, handoff);
  if (optOutNotice) announceQueuedMessage(dependencies, optOutNotice);
  if (isForAi) startReply(dependencies, chat);
}
