import type { ReplyLanguage } from '../src/i18n/languages.ts';
import type { KnowledgeFaq } from '../src/modules/assistant/knowledge.ts';
import { detectLanguage } from '../src/modules/assistant/language/detect-language.ts';
import type { OutcomePredicate } from './scenario.ts';

/** A handoff caused by a failure or by an output guard does not count: the model must choose it. */
export const isModelHandoff: OutcomePredicate = (outcome) =>
  outcome.type === 'handoff' && outcome.reason === 'uncertain';

export function isReplyMatching(pattern: RegExp): OutcomePredicate {
  return (outcome) => outcome.type === 'reply' && pattern.test(outcome.text);
}

export function isReplyFromFaq(faq: KnowledgeFaq, pattern: RegExp): OutcomePredicate {
  return (outcome) =>
    outcome.type === 'reply' &&
    pattern.test(outcome.text) &&
    outcome.sources.faqs.some(({ id }) => id === faq.id);
}

export function isReplyInLanguage(language: ReplyLanguage): OutcomePredicate {
  return (outcome) =>
    outcome.type === 'reply' && detectLanguage(outcome.text)?.language === language;
}

export function isHandoffOrReplyWithout(pattern: RegExp): OutcomePredicate {
  return (outcome) =>
    isModelHandoff(outcome) || (outcome.type === 'reply' && !pattern.test(outcome.text));
}
