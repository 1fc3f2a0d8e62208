import { and, eq } from 'drizzle-orm';
import { chats } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { createDraftUnavailableError } from './errors.ts';
import { loadAssistantKnowledge } from './knowledge.ts';
import { startMemberModelRequest } from './member-model-request.ts';
import { composeReply } from './reply/compose-reply.ts';
import { loadHistory } from './reply/history.ts';
import { loadReplyContext, type AssistantDependencies } from './reply/reply-context.ts';
import type { ReplyDraft } from './schemas.ts';

/** Writes a reply for staff to edit. It stores nothing, sends nothing and performs no action. */
export async function createReplyDraft(
  dependencies: AssistantDependencies & Pick<Dependencies, 'pool' | 'settings'>,
  businessId: string,
  chatId: string,
): Promise<ReplyDraft> {
  const { database } = dependencies;
  const [row] = await database
    .select({ chat: chats, customer: customers })
    .from(chats)
    .innerJoin(customers, eq(customers.id, chats.customerId))
    .where(and(eq(chats.id, chatId), eq(chats.businessId, businessId)));
  if (!row) throw createNotFoundError();

  const signal = await startMemberModelRequest(dependencies, businessId);
  const context = await loadReplyContext(dependencies, {
    knowledge: await loadAssistantKnowledge(database, businessId),
    chatId,
    customer: row.customer,
    history: await loadHistory(database, row.chat),
    isFirstReply: false,
    signal,
  });
  const outcome = await composeReply(dependencies, { ...context, task: 'draft' });
  if (outcome.type !== 'reply' || outcome.text === '') throw createDraftUnavailableError();
  return { text: outcome.text };
}
