import type { MessageSources } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { previewBookingAction } from '../booking/ai/booking-replies.ts';
import { getHandoffNotice } from '../handoffs/handoff-notice.ts';
import { updateAssistantConfig } from './config.ts';
import { loadAssistantKnowledge } from './knowledge.ts';
import { startMemberModelRequest } from './member-model-request.ts';
import { composeReply } from './reply/compose-reply.ts';
import { buildHistory } from './reply/history.ts';
import { loadReplyContext, type AssistantDependencies } from './reply/reply-context.ts';
import type { ReplyContext, ReplyOutcome } from './reply/reply-types.ts';
import type { SandboxReply, SandboxRequest } from './schemas.ts';

function previewOutcome(
  { knowledge, booking, language }: ReplyContext,
  outcome: ReplyOutcome,
): { text: string; sources: MessageSources } {
  if (outcome.type === 'reply') return outcome;
  if (outcome.type === 'action' && booking) {
    const { text, sources } = previewBookingAction(booking, outcome.action, language);
    return { text, sources: { faqs: outcome.faqs, ...sources } };
  }
  return {
    text: getHandoffNotice(knowledge.business.type, language),
    sources: { faqs: [], actions: [] },
  };
}

/** Runs the reply code of real chats on an unstored conversation. It sends and books nothing. */
export async function createSandboxReply(
  dependencies: AssistantDependencies & Pick<Dependencies, 'events' | 'pool' | 'settings'>,
  businessId: string,
  { messages, state }: SandboxRequest,
): Promise<SandboxReply> {
  const signal = await startMemberModelRequest(dependencies, businessId);
  const knowledge = await loadAssistantKnowledge(dependencies.database, businessId);
  const request = {
    knowledge,
    customer: { id: null, name: '', phone: null, language: state?.customerLanguage ?? null },
    history: buildHistory(messages),
    isFirstReply: messages.every(({ sender }) => sender !== 'ai'),
    signal,
  };
  const context = await loadReplyContext(dependencies, request, state?.offer);
  const outcome = await composeReply(dependencies, context);

  if (outcome.type !== 'handoff' && !knowledge.config.isTested) {
    await updateAssistantConfig(dependencies, businessId, { isTested: true });
  }

  const { text, sources } = previewOutcome(context, outcome);
  return {
    text,
    sources: { faqs: sources.faqs, actions: sources.actions },
    handoffReason: outcome.type === 'handoff' ? outcome.reason : null,
    isActionSimulated: outcome.type === 'action',
    state: {
      customerLanguage: context.detectedLanguage ?? context.customer.language,
      offer: outcome.type === 'action' ? undefined : (sources.offer ?? state?.offer),
    },
  };
}
