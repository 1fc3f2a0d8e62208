import { randomUUID } from 'node:crypto';
import { faqDailyUses, faqs, faqSuggestions } from '../../src/db/schema/assistant.ts';
import { updateAssistantConfig } from '../../src/modules/assistant/config.ts';
import type { SeedContext } from './salon.ts';

const FAQS: [question: string, answer: string, useCount: number][] = [
  ['What are your opening hours?', 'Tuesday to Saturday, 9 to 6.', 41],
  ['How much is a haircut?', 'A haircut and style is $55 and takes 45 minutes.', 27],
  ['Where can I park?', 'Free parking behind the building, on Alder Street.', 18],
  ['How much is balayage?', 'Balayage is $140, with toner and a blow-dry included.', 14],
  ['Can I cancel?', 'Yes, free up to 24 hours before your visit.', 9],
  ['How can I pay?', 'We take cards, Apple Pay and cash.', 7],
  ['Do you take walk-ins?', 'If a chair is free, yes. Saturdays fill up, so it’s best to book.', 5],
  ['Do you cut children’s hair?', 'Yes, from age 4. A child’s cut is $28.', 3],
  [
    'Do I need a patch test before colour?',
    'Yes, before your first colour with us. Drop in at least 48 hours ahead. It takes five minutes.',
    1,
  ],
  [
    'Is the studio wheelchair accessible?',
    'Yes. The entrance has no steps, and one basin adjusts in height.',
    0,
  ],
];

const SUGGESTIONS = [
  { question: 'Can I bring my dog?', answer: 'Small, calm dogs are welcome on a lead.' },
  {
    question: 'Do you do bridal hair?',
    answer: 'Yes, in the studio or at your venue. We start with a trial about a month before.',
  },
  {
    question: 'Do you sell gift cards?',
    answer: 'Yes, from $25. Pick one up at the desk or we can email it.',
  },
];

export async function seedAssistant({ dependencies, business, clock }: SeedContext): Promise<void> {
  const { database } = dependencies;
  const businessId = business.id;

  await updateAssistantConfig(dependencies, businessId, {
    greeting: 'Hi, and welcome to Juniper! 🌿',
    instructions:
      'Nora is our colour specialist, and Ines loves curly hair. Ask new colour clients to bring a photo of the shade they like.',
    isTested: true,
  });

  for (const [question, answer, useCount] of FAQS) {
    const faqId = randomUUID();
    await database.insert(faqs).values({ id: faqId, businessId, question, answer });
    await database.insert(faqDailyUses).values({ faqId, day: clock.now(), useCount });
  }
  for (const suggestion of SUGGESTIONS) {
    await database
      .insert(faqSuggestions)
      .values({ ...suggestion, businessId, sourceMessageId: randomUUID() });
  }
}
