import { and, eq } from 'drizzle-orm';
import { assistantConfigs } from '../../src/db/schema/assistant.ts';
import type { Channel } from '../../src/db/schema/channels.ts';
import { chats } from '../../src/db/schema/chats.ts';
import type { DevContext } from '../context.ts';

/** Says why the AI is silent in a chat, or that it is writing. Returns null if it is ready. */
export async function describeAiState(
  { dependencies, clock }: DevContext,
  channel: Channel,
  externalChatId: string,
): Promise<string | null> {
  const [row] = await dependencies.database
    .select({ isEnabled: assistantConfigs.isEnabled, chat: chats })
    .from(assistantConfigs)
    .leftJoin(chats, and(eq(chats.channelId, channel.id), eq(chats.externalChatId, externalChatId)))
    .where(eq(assistantConfigs.businessId, channel.businessId));
  const chat = row?.chat;

  if (channel.status !== 'connected') {
    return `The AI is silent: the channel’s status is “${channel.status}”.`;
  }
  if (!row?.isEnabled) return 'The AI is silent: the assistant is switched off.';
  if (chat?.isHidden) return 'The AI is silent: this chat is marked “Not a customer”.';
  if (chat?.handoffReason) {
    return `The AI is silent: the chat needs a human (${chat.handoffReason}).`;
  }
  if (chat?.aiPausedUntil && chat.aiPausedUntil > clock.now()) {
    return 'The AI is silent: it is paused in this chat.';
  }
  return chat?.replyDeadline ? 'The AI is writing…' : null;
}
