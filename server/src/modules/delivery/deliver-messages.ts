import { buffer } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import {
  MessengerError,
  type OutboundFile,
  type SentMessage,
} from '../../adapters/messengers/messenger.ts';
import { messages } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { reportChannelError } from '../channels/channel-errors.ts';
import { toChannelConnection } from '../channels/connections.ts';
import { openStoredFile } from '../files/open-stored-file.ts';
import { publishMessageEvent } from './message-events.ts';
import {
  claimNextMessage,
  failPendingMessages,
  markMessageSent,
  scheduleRetry,
  type ClaimedMessage,
} from './send-state.ts';

const MAX_SEND_ATTEMPTS = 6;

export type DeliveryDependencies = Pick<
  Dependencies,
  | 'database'
  | 'clock'
  | 'settings'
  | 'events'
  | 'metrics'
  | 'logger'
  | 'backgroundTasks'
  | 'cipher'
  | 'messengers'
  | 'fileStorage'
>;

async function readOutboundFile(
  dependencies: DeliveryDependencies,
  fileId: string,
): Promise<OutboundFile> {
  try {
    const { name, mimeType, content } = await openStoredFile(dependencies, fileId);
    return { name, mimeType, content: await buffer(content) };
  } catch (error) {
    throw new MessengerError('rejected', `fileId ${fileId} could not be read`, { cause: error });
  }
}

async function sendMessage(
  dependencies: DeliveryDependencies,
  message: ClaimedMessage,
): Promise<SentMessage> {
  const { channel, ciphertext } = message;
  if (ciphertext === null) {
    throw new MessengerError('channel_error', `channelId ${channel.id} is disconnected`);
  }
  return dependencies.messengers[channel.kind].sendMessage(
    toChannelConnection(dependencies, channel, ciphertext),
    {
      messageId: message.id,
      externalChatId: message.externalChatId,
      text: message.body,
      file:
        message.fileId === null ? undefined : await readOutboundFile(dependencies, message.fileId),
      template: message.template ?? undefined,
      isWrittenByStaff: message.sender === 'staff',
    },
  );
}

/** Only a definite failure is retried: no platform deduplicates, so any other retry could repeat a message. */
async function handleSendError(
  dependencies: DeliveryDependencies,
  message: ClaimedMessage,
  error: MessengerError,
): Promise<void> {
  const { database, logger, settings } = dependencies;
  logger.warn({ err: error, messageId: message.id, kind: error.kind }, 'send failed');
  if (error.kind === 'transient' && message.sendAttemptCount < MAX_SEND_ATTEMPTS) {
    const backoffMs = settings.timing.sendRetryDelayMs * 2 ** (message.sendAttemptCount - 1);
    await scheduleRetry(database, message.id, error.retryAfterMs ?? backoffMs);
    return;
  }
  await failPendingMessages(dependencies, eq(messages.id, message.id), error.kind);
  await reportChannelError(dependencies, message.channel.id, error);
}

/** Returns true if the chat may have another message to send. */
async function deliverMessage(
  dependencies: DeliveryDependencies,
  message: ClaimedMessage,
): Promise<boolean> {
  try {
    const sentMessage = await sendMessage(dependencies, message);
    const { hasMorePending } = await markMessageSent(
      dependencies.database,
      message.id,
      sentMessage,
    );
    publishMessageEvent(dependencies.events, 'message.updated', message);
    return hasMorePending;
  } catch (error) {
    if (!(error instanceof MessengerError)) throw error;
    await handleSendError(dependencies, message, error);
    return true;
  }
}

/**
 * Sends the chat's pending messages in order, starting with claimedMessage if the caller has
 * claimed one. Every outgoing message leaves through here.
 */
export function startDelivery(
  dependencies: DeliveryDependencies,
  chatId: string,
  claimedMessage?: ClaimedMessage,
): void {
  dependencies.backgroundTasks.start('deliver-messages', async () => {
    let message = claimedMessage ?? (await claimNextMessage(dependencies.database, chatId));
    while (message && (await deliverMessage(dependencies, message))) {
      message = await claimNextMessage(dependencies.database, chatId);
    }
  });
}
