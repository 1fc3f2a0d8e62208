import type { Database } from '../../../db/database.ts';
import type { BusinessType } from '../../../db/schema/businesses.ts';
import { foldText } from '../../../i18n/fold-text.ts';
import type { InterfaceLanguage, LocalizedText } from '../../../i18n/languages.ts';
import { loadAssistantKnowledge } from '../knowledge.ts';
import type { StarterQuestion } from './schemas.ts';

const QUESTIONS_BY_BUSINESS_TYPE: Record<BusinessType, LocalizedText[]> = {
  salon: [
    {
      en: 'How much is a haircut?',
      es: '¿Cuánto cuesta un corte?',
      pt: 'Quanto custa um corte?',
      de: 'Was kostet ein Haarschnitt?',
    },
    {
      en: 'Do you take walk-ins?',
      es: '¿Atienden sin cita?',
      pt: 'Vocês atendem sem hora marcada?',
      de: 'Kann ich ohne Termin kommen?',
    },
  ],
  clinic: [
    {
      en: 'How much is a first consultation?',
      es: '¿Cuánto cuesta la primera consulta?',
      pt: 'Quanto custa a primeira consulta?',
      de: 'Was kostet ein Erstgespräch?',
    },
    {
      en: 'Which insurance do you accept?',
      es: '¿Qué seguros aceptan?',
      pt: 'Quais convênios vocês aceitam?',
      de: 'Welche Versicherungen werden akzeptiert?',
    },
    {
      en: 'What should I bring to my first visit?',
      es: '¿Qué debo llevar a mi primera cita?',
      pt: 'O que devo levar na primeira consulta?',
      de: 'Was soll ich zum ersten Termin mitbringen?',
    },
  ],
  fitness: [
    {
      en: 'How much is a membership?',
      es: '¿Cuánto cuesta la mensualidad?',
      pt: 'Quanto custa a mensalidade?',
      de: 'Was kostet eine Mitgliedschaft?',
    },
    {
      en: 'Can I try a class first?',
      es: '¿Puedo hacer una clase de prueba?',
      pt: 'Posso fazer uma aula experimental?',
      de: 'Gibt es ein Probetraining?',
    },
    {
      en: 'What should I bring?',
      es: '¿Qué debo llevar?',
      pt: 'O que devo levar?',
      de: 'Was soll ich mitbringen?',
    },
  ],
  other: [
    {
      en: 'What services do you offer?',
      es: '¿Qué servicios ofrecen?',
      pt: 'Quais serviços vocês oferecem?',
      de: 'Welche Leistungen gibt es?',
    },
    {
      en: 'What are your prices?',
      es: '¿Cuáles son sus precios?',
      pt: 'Quais são os preços?',
      de: 'Wie sind die Preise?',
    },
  ],
};

const COMMON_QUESTIONS: LocalizedText[] = [
  {
    en: 'How can I pay?',
    es: '¿Cómo puedo pagar?',
    pt: 'Como posso pagar?',
    de: 'Wie kann ich bezahlen?',
  },
  {
    en: 'Where can I park?',
    es: '¿Dónde puedo aparcar?',
    pt: 'Onde posso estacionar?',
    de: 'Wo kann ich parken?',
  },
  {
    en: 'What is your cancellation policy?',
    es: '¿Cuál es su política de cancelación?',
    pt: 'Qual é a política de cancelamento?',
    de: 'Bis wann kann ich absagen?',
  },
];

/** Returns the usual questions for the business's type that are not among its FAQs yet. */
export async function listStarterQuestions(
  database: Database,
  businessId: string,
  language: InterfaceLanguage,
): Promise<StarterQuestion[]> {
  const { business, faqs } = await loadAssistantKnowledge(database, businessId);
  const answeredQuestions = new Set(faqs.map(({ question }) => foldText(question)));

  return [...QUESTIONS_BY_BUSINESS_TYPE[business.type], ...COMMON_QUESTIONS]
    .filter(
      (translations) =>
        !Object.values(translations).some((question) => answeredQuestions.has(foldText(question))),
    )
    .map((translations) => ({ question: translations[language] }));
}
