import { randomUUID } from 'node:crypto';
import type { AssistantConfig } from '../src/db/schema/assistant.ts';
import type { Business } from '../src/db/schema/businesses.ts';
import { REPLY_LANGUAGES } from '../src/i18n/languages.ts';
import type { AssistantKnowledge, KnowledgeFaq } from '../src/modules/assistant/knowledge.ts';

export interface KnowledgeOverrides {
  business?: Partial<Business>;
  config?: Partial<AssistantConfig>;
  faqs?: KnowledgeFaq[];
}

export function buildFaq(question: string, answer: string): KnowledgeFaq {
  return { id: randomUUID(), question, answer };
}

/** The knowledge of a salon that has saved nothing, without a database. */
export function buildKnowledge({
  business,
  config,
  faqs = [],
}: KnowledgeOverrides = {}): AssistantKnowledge {
  const businessId = randomUUID();
  return {
    business: {
      id: businessId,
      name: 'Juniper Hair Studio',
      type: 'salon',
      timezone: 'UTC',
      defaultLanguage: 'en',
      address: null,
      openingHours: null,
      currency: null,
      onboardingStep: 'done',
      createdAt: new Date(0),
      ...business,
    },
    config: {
      businessId,
      isEnabled: true,
      tone: 'friendly',
      greeting: '',
      instructions: '',
      allowedLanguages: [...REPLY_LANGUAGES],
      mayBook: true,
      handoffKeywords: null,
      isTested: false,
      isChecklistHidden: false,
      ...config,
    },
    faqs,
    hasBookingProvider: false,
  };
}
