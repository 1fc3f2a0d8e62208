import { eq } from 'drizzle-orm';
import type { InboundMessage } from '../../adapters/messengers/messenger.ts';
import type { Channel } from '../../db/schema/channels.ts';
import { chats } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { linkCustomerByPhone } from '../booking/link-customers.ts';
import { enqueueCrmSync } from '../crm/enqueue-crm-sync.ts';
import { publishMessageEvent, type MessageReference } from '../delivery/message-events.ts';
import { downloadMediaJob } from '../files/download-media.ts';
import { setFollowUpsEnabled } from '../follow-ups/opt-out.ts';
import { isStopKeyword } from '../follow-ups/stop-keywords.ts';
import { announceHandoff, recordHandoff, type Handoff } from '../handoffs/hand-off-chat.ts';
import { notifyMembers } from '../notifications/notify-members.ts';
import type { ReplyDependencies } from '../replies/draft-reply.ts';
import { startReply } from '../replies/reply-to-chat.ts';
import { chooseResponse, type InboundResponse } from './choose-response.ts';
import { findOrCreateChat, type InboundChat } from './find-or-create-chat.ts';
import { storeCustomerMessage } from './store-customer-message.ts';

/** Idempotent, because it runs before a repeated delivery is recognized. */
async function updateCustomer(
  dependencies: ReplyDependencies,
  chat: InboundChat,
  { sender, text }: InboundMessage,
): Promise<void> {
  const { database, clock, events } = dependencies;
  if (sender.handle !== null && sender.handle !== chat.handle) {
    await database.update(chats).set({ handle: sender.handle }).where(eq(chats.id, chat.id));
  }
  if (sender.phone !== null && !chat.isPhoneVerified) {
    await database
      .update(customers)
      .set({ phone: sender.phone, isPhoneVerified: true })
      .where(eq(customers.id, chat.customerId));
    await linkCustomerByPhone(dependencies, chat.customerId);
    await enqueueCrmSync(database, chat);
  }
  if (isStopKeyword(text)) {
    await setFollowUpsEnabled(database, {
      customerId: chat.customerId,
      isEnabled: false,
      now: clock.now(),
    });
    events.publish({
      type: 'resource.changed',
      businessId: chat.businessId,
      resource: 'customers',
    });
  }
}

/** Commits the message together with whatever must not be lost once the webhook is acknowledged. */
async function commitMessage(
  { database, clock, settings }: ReplyDependencies,
  { id: chatId, businessId }: InboundChat,
  message: InboundMessage,
  response: InboundResponse,
): Promise<{ storedMessage?: MessageReference; handoff?: Handoff }> {
  const now = clock.now();
  const context = {
    chatId,
    now,
    replyDeadlineMs: response.type === 'ai_reply' ? settings.timing.replyDeadlineMs : null,
  };
  if (response.type === 'ai_reply' && !message.media) {
    return { storedMessage: await storeCustomerMessage(database, message, context) };
  }

  return database.transaction(async (transaction) => {
    const storedMessage = await storeCustomerMessage(transaction, message, context);
    if (!storedMessage) return {};
    if (message.media)
      await enqueueJob(transaction, downloadMediaJob, {
        messageId: storedMessage.id,
        media: message.media,
      });
    if (response.type === 'notify_staff')
      await notifyMembers(transaction, { businessId, event: 'unanswered_message', chatId });
    if (response.type !== 'handoff') return { storedMessage };
    return {
      storedMessage,
      handoff: await recordHandoff(transaction, { chatId, reason: response.reason }, now),
    };
  });
}

/** Resolves once the message is committed. A repeated delivery changes nothing. */
export async function receiveCustomerMessage(
  dependencies: ReplyDependencies,
  channel: Pick<Channel, 'id' | 'businessId' | 'status'>,
  message: InboundMessage,
): Promise<void> {
  const chat = await findOrCreateChat(dependencies, channel, message);
  if (chat.isHidden) return;
  await updateCustomer(dependencies, chat, message);

  const response = chooseResponse(message, chat, channel.status, dependencies.clock.now());
  const { storedMessage, handoff } = await commitMessage(dependencies, chat, message, response);
  if (!storedMessage) return;

  publishMessageEvent(dependencies.events, 'message.created', storedMessage);
  if (handoff) announceHandoff(dependencies, handoff);
  if (response.type === 'ai_reply') startReply(dependencies, chat);
}
