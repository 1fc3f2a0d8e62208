import { ModelError, type LanguageModel } from '../../../adapters/model/language-model.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { resolveBookingAction } from '../../booking/ai/resolve-booking-action.ts';
import { containsKeyword, getHandoffKeywords } from '../guards/handoff-keywords.ts';
import { getGreeting, prependGreeting } from './greeting.ts';
import { findCitedFaqs } from './prompt-faqs.ts';
import type { ReplyContext, ReplyOutcome } from './reply-types.ts';
import { requestVerifiedOutput } from './verified-output.ts';

/** A message that precedes a handoff notice is skipped: staff saw it and handed it back to the AI. */
function hasHandoffKeyword({ knowledge, history }: ReplyContext): boolean {
  const keywords = getHandoffKeywords(knowledge);
  const lastNoticeIndex = history.findLastIndex(({ purpose }) => purpose === 'handoff_notice');
  return history
    .slice(lastNoticeIndex + 1)
    .some(({ isUnanswered, body }) => isUnanswered && containsKeyword(body, keywords));
}

/** Returns the outcome of the rules that need no model, or null if none applies. */
function applyFixedRules(context: ReplyContext): ReplyOutcome | null {
  const { history, task } = context;
  if (task === 'draft') return null;

  const unansweredMessages = history.filter(({ isUnanswered }) => isUnanswered);
  if (unansweredMessages.every(({ purpose }) => purpose === 'start_command')) {
    return {
      type: 'reply',
      text: getGreeting(context),
      sources: { faqs: [], actions: [] },
    };
  }
  return hasHandoffKeyword(context) ? { type: 'handoff', reason: 'keyword' } : null;
}

async function requestOutcome(
  languageModel: LanguageModel,
  context: ReplyContext,
): Promise<ReplyOutcome> {
  const { knowledge, booking, language } = context;
  const output = await requestVerifiedOutput(languageModel, context);
  if (!output) return { type: 'handoff', reason: 'unverified_content' };
  if (output.isUncertain) return { type: 'handoff', reason: 'uncertain' };

  const { reply, action, translatedGreeting } = output;
  const faqs = findCitedFaqs(knowledge.faqs, output.faqIds);
  if (!action) {
    const text = prependGreeting(context, reply, translatedGreeting);
    return { type: 'reply', text, sources: { faqs, actions: [] } };
  }
  if (!booking) return { type: 'handoff', reason: 'booking_unavailable' };

  const resolution = await resolveBookingAction(booking, action, { language, modelReply: reply });
  if (resolution.type === 'handoff') return resolution;
  if (resolution.type === 'action') return { ...resolution, faqs };
  return {
    type: 'reply',
    text: prependGreeting(context, resolution.text, translatedGreeting),
    sources: { faqs, ...resolution.sources },
  };
}

/** Decides the response to the unanswered messages. A model failure or an abort gives a handoff. */
export async function composeReply(
  { languageModel, logger }: Pick<Dependencies, 'languageModel' | 'logger'>,
  context: ReplyContext,
): Promise<ReplyOutcome> {
  try {
    return applyFixedRules(context) ?? (await requestOutcome(languageModel, context));
  } catch (error) {
    if (context.signal.aborted) return { type: 'handoff', reason: 'timeout' };
    if (!(error instanceof ModelError)) throw error;
    logger.warn({ err: error, businessId: context.knowledge.business.id }, 'model call failed');
    return { type: 'handoff', reason: 'model_error' };
  }
}
