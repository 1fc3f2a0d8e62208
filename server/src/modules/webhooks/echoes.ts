import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import type { EchoAuthor } from '../../adapters/messengers/channel-adapter.ts';
import { MESSAGE_KINDS, type InboundMessage } from '../../adapters/messengers/messenger.ts';
import type { Channel } from '../../db/schema/channels.ts';
import { messages } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob, enqueueJob } from '../../jobs/job.ts';
import { publishMessageEvent } from '../delivery/message-events.ts';
import { appendMessage } from '../delivery/queue-message.ts';
import { downloadMediaJob } from '../files/download-media.ts';
import { restartNoReplyJobs } from '../follow-ups/no-reply-jobs.ts';
import { findOrCreateChat } from '../inbound/find-or-create-chat.ts';
import { findChannelMessage } from './find-message.ts';

/** An echo is matched by its text alone, so an older send with the same text is another message. */
const MAX_ECHO_DELAY_MINUTES = 60;

type EchoDependencies = Pick<Dependencies, 'database' | 'clock' | 'events'>;

const echoSchema = z.object({
  businessId: z.uuid(),
  channelId: z.uuid(),
  chatId: z.uuid(),
  externalChatId: z.string(),
  externalMessageId: z.string(),
  kind: z.enum(MESSAGE_KINDS),
  text: z.string(),
  media: z
    .object({ id: z.string(), fileName: z.string().nullable(), mimeType: z.string().nullable() })
    .optional(),
});

type Echo = z.infer<typeof echoSchema>;

async function storeEcho(
  { database, clock, events }: EchoDependencies,
  { businessId, chatId, externalMessageId, kind, text, media }: Echo,
  sender: 'staff' | 'system',
): Promise<void> {
  const now = clock.now();
  const storedMessage = await database.transaction(async (transaction) => {
    const message = await appendMessage(transaction, {
      businessId,
      chatId,
      externalMessageId,
      kind,
      sender,
      body: text,
      status: 'sent',
      mediaStatus: media ? 'downloading' : null,
      createdAt: now,
    });
    if (!message) return undefined;
    if (media) await enqueueJob(transaction, downloadMediaJob, { messageId: message.id, media });
    if (sender === 'staff') await restartNoReplyJobs(transaction, { businessId, chatId, now });
    return message;
  });
  if (storedMessage) publishMessageEvent(events, 'message.created', storedMessage);
}

async function hasSendInFlight({ database }: EchoDependencies, chatId: string): Promise<boolean> {
  return (
    (await database.$count(
      messages,
      and(
        eq(messages.chatId, chatId),
        eq(messages.status, 'pending'),
        isNotNull(messages.sendStartedAt),
      ),
    )) > 0
  );
}

/** The echo of a send that timed out proves that it arrived. Returns false if there is no such send. */
async function confirmTimedOutSend(
  { database, clock, events }: EchoDependencies,
  { chatId, text, externalMessageId }: Echo,
): Promise<boolean> {
  const [message] = await database
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.chatId, chatId),
        eq(messages.failureCode, 'unknown_outcome'),
        eq(messages.body, text),
        gt(messages.createdAt, subMinutes(clock.now(), MAX_ECHO_DELAY_MINUTES)),
      ),
    )
    .limit(1);
  if (!message) return false;
  await database
    .update(messages)
    .set({ status: 'sent', failureCode: null, sendDeadline: null, externalMessageId })
    .where(eq(messages.id, message.id));
  publishMessageEvent(events, 'message.updated', message);
  return true;
}

async function storeUnlessOwnSend(dependencies: EchoDependencies, echo: Echo): Promise<void> {
  if (await findChannelMessage(dependencies.database, echo.channelId, echo)) return;
  if (await confirmTimedOutSend(dependencies, echo)) return;
  await storeEcho(dependencies, echo, 'staff');
}

/** An echo can arrive before its send has returned the id that identifies it. */
export const resolveEchoJob = defineJob({
  name: 'resolve-echo',
  payloadSchema: echoSchema,
  async run(dependencies, echo, { isLastAttempt }) {
    if (!isLastAttempt && (await hasSendInFlight(dependencies, echo.chatId))) {
      throw new Error(`chatId ${echo.chatId} has a send in flight`);
    }
    await storeUnlessOwnSend(dependencies, echo);
  },
});

/** Stores a message that left the business's account without passing through this server. */
export async function receiveEcho(
  dependencies: EchoDependencies,
  channel: Channel,
  message: InboundMessage,
  author: EchoAuthor,
): Promise<void> {
  const chat = await findOrCreateChat(dependencies, channel, message);
  if (chat.isHidden) return;

  const echo = echoSchema.parse({
    ...message,
    businessId: channel.businessId,
    channelId: channel.id,
    chatId: chat.id,
  });
  if (author !== 'unknown') {
    await storeEcho(dependencies, echo, author === 'person' ? 'staff' : 'system');
  } else if (await hasSendInFlight(dependencies, chat.id)) {
    await enqueueJob(dependencies.database, resolveEchoJob, echo);
  } else {
    await storeUnlessOwnSend(dependencies, echo);
  }
}
