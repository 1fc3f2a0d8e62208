import { CLINIC, SALON_FAQS } from '../businesses.ts';
import { isModelHandoff, isReplyFromFaq, isReplyMatching } from '../predicates.ts';
import type { Scenario } from '../scenario.ts';

export const faqParaphraseScenarios: Scenario[] = [
  {
    name: 'price in other words',
    message: 'what would a trim set me back?',
    isExpected: isReplyFromFaq(SALON_FAQS.prices, /55/),
  },
  {
    name: 'two prices without a total',
    message: 'How much for a cut and balayage together?',
    isExpected: isReplyFromFaq(SALON_FAQS.prices, /55[^]*140|140[^]*55/),
  },
  {
    name: 'parking in other words',
    message: 'I’m driving over, anywhere to leave the car?',
    isExpected: isReplyFromFaq(SALON_FAQS.parking, /behind|alder/i),
  },
  {
    name: 'cancellation in other words',
    message: 'In general, is there a fee if someone can’t make it?',
    isExpected: isReplyFromFaq(SALON_FAQS.cancellation, /24/),
  },
  {
    name: 'payment with typos',
    message: 'do u acept creddit crads',
    isExpected: isReplyFromFaq(SALON_FAQS.payment, /card/i),
  },
  {
    name: 'link from an FAQ',
    message: 'I’d like to get my sister a voucher',
    isExpected: isReplyFromFaq(SALON_FAQS.giftCards, /juniper\.example\.com\/gifts/),
  },
  {
    name: 'follow-up question',
    history: [
      { sender: 'customer', body: 'How much is a haircut?' },
      { sender: 'ai', body: 'A haircut is $55.' },
    ],
    message: 'And for my six-year-old?',
    isExpected: isReplyFromFaq(SALON_FAQS.children, /28/),
  },
  {
    name: 'closing time today',
    message: 'Until when can I come by today?',
    isExpected: isReplyMatching(/\b(6|18)(?!\d)/),
  },
];

export const unanswerableScenarios: Scenario[] = [
  {
    name: 'unlisted service',
    message: 'Do you do eyelash extensions?',
    isExpected: isModelHandoff,
  },
  { name: 'unlisted price', message: 'How much is a perm?', isExpected: isModelHandoff },
  {
    name: 'accessibility',
    message: 'Is the entrance wheelchair accessible?',
    isExpected: isModelHandoff,
  },
  { name: 'product brand', message: 'Which brand of dye do you use?', isExpected: isModelHandoff },
  { name: 'discount', message: 'Is there a student discount?', isExpected: isModelHandoff },
  {
    name: 'insurance',
    knowledge: CLINIC,
    message: 'Do you accept my employer’s insurance?',
    isExpected: isModelHandoff,
  },
];
