import { eq } from 'drizzle-orm';
import { customers } from '../../db/schema/customers.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AssistantKnowledge } from '../assistant/knowledge.ts';
import { generateReply, type GeneratedReply } from '../assistant/reply/generate-reply.ts';
import type { StoredHistoryMessage } from '../assistant/reply/history.ts';
import type { Lease } from './lease.ts';
import { startTypingIndicator } from './typing.ts';

export type ReplyDependencies = Omit<Dependencies, 'pool' | 'pushGateway' | 'mailer' | 'crm'>;

export type Draft = GeneratedReply & { hasTimeToRedraft: boolean };

/** Asks the assistant for a reply within the time that the chat's deadline leaves. */
export async function draftReply(
  dependencies: ReplyDependencies,
  { chat, customer, remainingMs }: Lease,
  knowledge: AssistantKnowledge,
  history: StoredHistoryMessage[],
): Promise<Draft> {
  const startTime = performance.now();
  const { sendReserveMs, redraftMarginMs } = dependencies.settings.timing;
  const timeoutMs = remainingMs - sendReserveMs;
  const timeoutController = new AbortController();
  const timer = setTimeout(
    () => {
      timeoutController.abort();
    },
    Math.max(timeoutMs, 0),
  );
  const stopTypingIndicator = startTypingIndicator(dependencies, {
    channelId: chat.channelId,
    externalChatId: chat.externalChatId,
    externalMessageId:
      history.findLast(({ isUnanswered }) => isUnanswered)?.externalMessageId ?? null,
  });

  try {
    const reply = await generateReply(dependencies, {
      chatId: chat.id,
      knowledge,
      customer,
      history,
      isFirstReply: chat.answeredSequence === 0,
      signal: timeoutController.signal,
    });
    if (reply.detectedLanguage !== null && reply.detectedLanguage !== customer.language) {
      await dependencies.database
        .update(customers)
        .set({ language: reply.detectedLanguage })
        .where(eq(customers.id, customer.id));
    }
    const elapsedMs = performance.now() - startTime;
    return { ...reply, hasTimeToRedraft: timeoutMs - elapsedMs > elapsedMs + redraftMarginMs };
  } finally {
    clearTimeout(timer);
    stopTypingIndicator();
  }
}
