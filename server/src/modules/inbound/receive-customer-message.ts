import { eq } from 'drizzle-orm';
import type { InboundMessage } from '../../adapters/messengers/messenger.ts';
import type { Transaction } from '../../db/database.ts';
import type { Channel } from '../../db/schema/channels.ts';
import { chats } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { linkCustomerByPhone } from '../booking/link-customers.ts';
import { enqueueCrmSync } from '../crm/enqueue-crm-sync.ts';
import { publishMessageEvent, type MessageReference } from '../delivery/message-events.ts';
import { loadNoticeContext } from '../delivery/notice-context.ts';
import { announceQueuedMessage, queueMessage } from '../delivery/queue-message.ts';
import { downloadMediaJob } from '../files/download-media.ts';
import { getOptOutNotice } from '../follow-ups/opt-out-notice.ts';
import { setFollowUpsEnabled } from '../follow-ups/opt-out.ts';
import { announceHandoff, recordHandoff, type Handoff } from '../handoffs/hand-off-chat.ts';
import { notifyMembers } from '../notifications/notify-members.ts';
import type { ReplyDependencies } from '../replies/draft-reply.ts';
import { startReply } from '../replies/reply-to-chat.ts';
import { chooseResponse, type InboundResponse } from './choose-response.ts';
import { findOrCreateChat, type InboundChat } from './find-or-create-chat.ts';
import { storeCustomerMessage } from './store-customer-message.ts';

interface ResponseEffects {
  handoff?: Handoff;
  notice?: MessageReference;
}

/** Idempotent, because it runs before a repeated delivery is recognized. */
async function updateCustomer(
  dependencies: ReplyDependencies,
  chat: InboundChat,
  { sender }: InboundMessage,
  response: InboundResponse,
): Promise<void> {
  const { database, clock, events } = dependencies;
  const { businessId, customerId } = chat;
  if (sender.handle !== null && sender.handle !== chat.handle) {
    await database.update(chats).set({ handle: sender.handle }).where(eq(chats.id, chat.id));
  }
  if (sender.phone !== null && !chat.isPhoneVerified) {
    await database
      .update(customers)
      .set({ phone: sender.phone, isPhoneVerified: true })
      .where(eq(customers.id, customerId));
    await linkCustomerByPhone(dependencies, customerId);
    await enqueueCrmSync(database, chat);
  }
  if (response.type === 'opt_out') {
    await setFollowUpsEnabled(database, { customerId, isEnabled: false, now: clock.now() });
    events.publish({ type: 'resource.changed', businessId, resource: 'customers' });
  }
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
        notice: await queueMessage(transaction, {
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
  chat: InboundChat,
  message: InboundMessage,
  response: InboundResponse,
): Promise<ResponseEffects & { storedMessage?: MessageReference }> {
  const now = clock.now();
  const { media } = message;
  const isForAi = response.type === 'ai_reply';
  const context = {
    chatId: chat.id,
    now,
    replyDeadlineMs: isForAi ? settings.timing.replyDeadlineMs : null,
  };
  if (isForAi && !media)
    return { storedMessage: await storeCustomerMessage(database, message, context) };

  return database.transaction(async (transaction) => {
    const storedMessage = await storeCustomerMessage(transaction, message, context);
    if (!storedMessage) return {};
    if (media)
      await enqueueJob(transaction, downloadMediaJob, { messageId: storedMessage.id, media });
    return { storedMessage, ...(await recordResponse(transaction, chat, response, now)) };
  });
}

/** Resolves once the message is committed. A repeated delivery stores and sends nothing. */
export async function receiveCustomerMessage(
  dependencies: ReplyDependencies,
  channel: Pick<Channel, 'id' | 'businessId' | 'status'>,
  message: InboundMessage,
): Promise<void> {
  const chat = await findOrCreateChat(dependencies, channel, message);
  if (chat.isHidden) return;

  const response = chooseResponse(message, chat, channel.status, dependencies.clock.now());
  await updateCustomer(dependencies, chat, message, response);
  const { storedMessage, handoff, notice } = await commitMessage(
    dependencies,
    chat,
    message,
    response,
  );
  if (!storedMessage) return;

  publishMessageEvent(dependencies.events, 'message.created', storedMessage);
  if (handoff) announceHandoff(dependencies, handoff);
  if (notice) announceQueuedMessage(dependencies, notice);
  if (response.type === 'ai_reply') startReply(dependencies, chat);
}
