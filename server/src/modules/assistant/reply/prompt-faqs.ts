import type { MessageSources } from '../../../db/schema/messages.ts';
import type { KnowledgeFaq } from '../knowledge.ts';

/** A UUID takes dozens of tokens to read and to write, and small models miscopy it. */
function formatPromptId(index: number): string {
  return `F${index + 1}`;
}

export function describeFaqs(faqs: KnowledgeFaq[]): KnowledgeFaq[] {
  return faqs.map(({ question, answer }, index) => ({
    id: formatPromptId(index),
    question,
    answer,
  }));
}

/** promptIds are the ids of describeFaqs. One that the model invented is ignored. */
export function findCitedFaqs(faqs: KnowledgeFaq[], promptIds: string[]): MessageSources['faqs'] {
  return faqs
    .filter((_faq, index) => promptIds.includes(formatPromptId(index)))
    .map(({ id, question }) => ({ id, question }));
}
