import { createPageSchema } from '../src/http/schemas.ts';
import {
  faqSchema,
  faqSuggestionSchema,
  type FaqContent,
  type FaqSuggestionView,
} from '../src/modules/assistant/faqs/schemas.ts';
import type { TestMember } from './members.ts';

export const HOURS_FAQ = {
  question: 'What are your opening hours?',
  answer: 'We are open 9 to 6.',
};

/** Returns the new FAQ's id. */
export async function addFaq(owner: TestMember, content: FaqContent = HOURS_FAQ): Promise<string> {
  const response = await owner.api.post('/faqs').send(content).expect(201);
  return faqSchema.pick({ id: true }).parse(response.body).id;
}

export async function getFaqSuggestions(owner: TestMember): Promise<FaqSuggestionView[]> {
  const response = await owner.api.get('/faq-suggestions').expect(200);
  return createPageSchema(faqSuggestionSchema).parse(response.body).items;
}
