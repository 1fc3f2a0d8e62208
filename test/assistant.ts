import type { AssistantConfig, Faq } from '../src/api/generated';
import { fakeServer } from './fakeServer';

const ASSISTANT_CONFIG: AssistantConfig = {
  isEnabled: true,
  tone: 'friendly',
  greeting: '',
  instructions: '',
  allowedLanguages: ['en', 'es'],
  mayBook: true,
  handoffKeywords: ['refund'],
  isChecklistHidden: false,
};

export const FAQS: Faq[] = [
  {
    id: 'faq-1',
    question: 'Where can I park?',
    answer: 'Behind the café.',
    useCount: 3,
    updatedAt: '2027-01-14T12:00:00Z',
  },
  {
    id: 'faq-2',
    question: 'How can I pay?',
    answer: 'By card.',
    useCount: 0,
    updatedAt: '2027-01-14T12:00:00Z',
  },
];

export function stubAssistantRoutes(): void {
  fakeServer.stubResponse('GET /assistant', ASSISTANT_CONFIG);
  fakeServer.stubResponse('PATCH /assistant', ASSISTANT_CONFIG);
  fakeServer.stubResponse('GET /assistant/checklist', {
    hasBusinessFacts: true,
    hasFaqs: true,
    isTested: true,
    hasCalendar: false,
    hasReminder: false,
  });
  fakeServer.stubResponse('GET /faqs', { items: FAQS, nextCursor: null });
  fakeServer.stubResponse('GET /faq-suggestions', { items: [], nextCursor: null });
}
