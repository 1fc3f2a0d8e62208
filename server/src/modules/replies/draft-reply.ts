import { eq, sql } from 'drizzle-orm';
import { commitAsynchronously, definePreparedQuery } from '../../db/queries.ts';
import { customers } from '../../db/schema/customers.ts';
import { generateReply, type GeneratedReply } from '../assistant/reply/generate-reply.ts';
import type { StoredHistoryMessage } from '../assistant/reply/history.ts';
import type { AssistantDependencies } from '../assistant/reply/reply-context.ts';
import type { Lease } from './lease.ts';
import { startTypingIndicator, type TypingDependencies } from './typing.ts';

export type DraftDependencies = AssistantDependencies & TypingDependencies;

type Draft = GeneratedReply & { hasTimeToRedraft: boolean };

const getSaveLanguageQuery = definePreparedQuery((database) =>
  database
    .update(customers)
    .set({ language: sql`${sql.placeholder('language')}` })
    .where(eq(customers.id, sql.placeholder('customerId')))
    .returning({ commitAsynchronously })
    .prepare('save_customer_language'),
);

/** Asks the assistant for a reply within the time that the chat's deadline leaves. */
export async function draftReply(
  dependencies: DraftDependencies,
  { chat, customer, knowledge, remainingMs }: Lease,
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
    if (reply.detectedLanguage !== null) {
      await getSaveLanguageQuery(dependencies.database).execute({
        customerId: customer.id,
        language: reply.detectedLanguage,
      });
    }
    const elapsedMs = performance.now() - startTime;
    return { ...reply, hasTimeToRedraft: timeoutMs - elapsedMs > elapsedMs + redraftMarginMs };
  } finally {
    clearTimeout(timer);
    stopTypingIndicator();
  }
}
