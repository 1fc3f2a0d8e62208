import { foldText } from '../../../src/i18n/fold-text.ts';
import type { KnowledgeFaq } from '../../../src/modules/assistant/knowledge.ts';

const STEM_LENGTH = 4;
const STOP_WORDS = new Set(
  `the and are can does for get have how much need please thanks that there this what when with you your
  como con cual cuanto los las para por que una com qual quanto uma voces das der die ein eine eure ich ihr ist kann sind was wie`.split(
    /\s+/,
  ),
);

function listStems(text: string): string[] {
  const words = foldText(text)
    .split(' ')
    .filter((word) => word.length > 2 && !STOP_WORDS.has(word));
  return words.map((word) => word.slice(0, STEM_LENGTH));
}

/** Returns the FAQ whose question shares the most word stems with text. */
export function findMatchingFaq(text: string, faqs: KnowledgeFaq[]): KnowledgeFaq | undefined {
  const stems = new Set(listStems(text));
  return faqs
    .map((faq) => ({
      faq,
      score: listStems(faq.question).filter((stem) => stems.has(stem)).length,
    }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)[0]?.faq;
}
