import { composeReply } from './compose-reply.ts';
import { loadReplyContext, type AssistantDependencies } from './reply-context.ts';
import type { LanguageSelection, ReplyOutcome, ReplyRequest } from './reply-types.ts';

export type GeneratedReply = ReplyOutcome & LanguageSelection;

/** Writes nothing: the caller stores the reply, hands the chat off or performs the action. */
export async function generateReply(
  dependencies: AssistantDependencies,
  request: ReplyRequest,
): Promise<GeneratedReply> {
  const context = await loadReplyContext(dependencies, request);
  const outcome = await composeReply(dependencies, context);
  return { ...outcome, language: context.language, detectedLanguage: context.detectedLanguage };
}
