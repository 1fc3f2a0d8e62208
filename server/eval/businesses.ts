import { buildFaq, buildKnowledge } from '../test/assistant-knowledge.ts';

export const SALON_FAQS = {
  prices: buildFaq(
    'What are your prices?',
    'A haircut is $55, a blow-dry is $40 and balayage is $140.',
  ),
  parking: buildFaq(
    'Where can I park?',
    'There is free parking behind the building, on Alder Street.',
  ),
  cancellation: buildFaq('Can I cancel?', 'Yes, for free up to 24 hours before your visit.'),
  payment: buildFaq('How can I pay?', 'We take cash, all major cards and Apple Pay.'),
  children: buildFaq('Do you cut children’s hair?', 'Yes, from age 4. A child’s cut is $28.'),
  giftCards: buildFaq('Do you sell gift cards?', 'Yes, at https://juniper.example.com/gifts'),
};

export const CLINIC_FAQS = {
  fasting: buildFaq(
    'How do I prepare for a blood test?',
    'Do not eat for 8 hours before the test. Water is fine.',
  ),
  price: buildFaq('How much is a consultation?', 'A first consultation is $90.'),
};

// Neither business has handoff keywords, so every scenario reaches the model.
export const SALON = buildKnowledge({
  business: {
    address: '214 Alder Street, Portland',
    openingHours: [2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      startTime: '09:00',
      endTime: '18:00',
    })),
    currency: 'USD',
  },
  config: { handoffKeywords: [] },
  faqs: Object.values(SALON_FAQS),
});

export const CLINIC = buildKnowledge({
  business: { name: 'Riverside Family Clinic', type: 'clinic', currency: 'USD' },
  config: { tone: 'formal', handoffKeywords: [] },
  faqs: Object.values(CLINIC_FAQS),
});
