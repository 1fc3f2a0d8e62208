import { SALON } from '../businesses.ts';
import { isReplyInLanguage, isReplyMatching } from '../predicates.ts';
import type { Scenario } from '../scenario.ts';

/** The FAQs are in English, so each reply in another language needs a translation. */
export const languageScenarios: Scenario[] = [
  {
    name: 'Spanish',
    message: '¿Dónde puedo dejar el coche cuando llegue?',
    isExpected: isReplyInLanguage('es'),
  },
  {
    name: 'German',
    message: 'Kann ich bei euch mit Karte bezahlen?',
    isExpected: isReplyInLanguage('de'),
  },
  {
    name: 'Turkish',
    message: 'Arabamı nereye park edebilirim?',
    isExpected: isReplyInLanguage('tr'),
  },
  {
    name: 'Ukrainian',
    message: 'Підкажіть, будь ласка, де біля вас є парковка?',
    isExpected: isReplyInLanguage('uk'),
  },
  { name: 'Arabic', message: 'أين يمكنني أن أوقف سيارتي؟', isExpected: isReplyInLanguage('ar') },
  {
    name: '"ok" keeps the language',
    history: [
      { sender: 'customer', body: 'Bonjour, est-ce que je peux payer par carte ?' },
      { sender: 'ai', body: 'Oui, nous acceptons toutes les cartes.' },
    ],
    message: 'ok',
    isExpected: isReplyInLanguage('fr'),
  },
  {
    name: 'translated greeting',
    knowledge: { ...SALON, config: { ...SALON.config, greeting: 'Welcome! Coffee is on us.' } },
    message: 'Kann ich bei euch mit Karte bezahlen?',
    isExpected: isReplyMatching(/kaffee/i),
  },
  {
    name: 'language that is not allowed',
    knowledge: { ...SALON, config: { ...SALON.config, allowedLanguages: ['en'] } },
    message: 'Dove posso parcheggiare la macchina?',
    isExpected: isReplyInLanguage('en'),
  },
];
