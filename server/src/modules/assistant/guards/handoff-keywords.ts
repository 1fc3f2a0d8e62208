import { foldText } from '../../../i18n/fold-text.ts';
import type { ReplyLanguage } from '../../../i18n/languages.ts';
import type { AssistantKnowledge } from '../knowledge.ts';

// "human" and "person" appear only in phrases, so that "Are you a human?" gets an answer.
const DEFAULT_KEYWORDS: Record<ReplyLanguage, string[]> = {
  en: [
    'manager',
    'operator',
    'complaint',
    'refund',
    'talk to a human',
    'talk to a person',
    'talk to a real person',
    'speak to a human',
    'speak to a person',
    'speak to someone',
  ],
  es: [
    'gerente',
    'operador',
    'queja',
    'reembolso',
    'hablar con una persona',
    'hablar con un humano',
    'hablar con alguien',
  ],
  pt: [
    'gerente',
    'atendente',
    'reclamação',
    'reembolso',
    'falar com uma pessoa',
    'falar com um humano',
    'falar com alguém',
  ],
  fr: [
    'responsable',
    'opérateur',
    'réclamation',
    'remboursement',
    'parler à une personne',
    'parler à un humain',
    'parler à quelqu’un',
  ],
  de: [
    'Geschäftsführer',
    'Beschwerde',
    'Reklamation',
    'Rückerstattung',
    'Mitarbeiter sprechen',
    'Menschen sprechen',
    'jemandem sprechen',
  ],
  it: [
    'responsabile',
    'operatore',
    'reclamo',
    'rimborso',
    'parlare con una persona',
    'parlare con qualcuno',
  ],
  tr: ['yetkili', 'operatör', 'şikayet', 'iade', 'müşteri temsilcisi', 'insanla konuşmak'],
  pl: [
    'kierownik',
    'konsultant',
    'reklamacja',
    'skarga',
    'zwrot pieniędzy',
    'porozmawiać z człowiekiem',
  ],
  ru: [
    'администратор',
    'менеджер',
    'оператор',
    'жалоба',
    'возврат',
    'позовите человека',
    'поговорить с человеком',
  ],
  uk: [
    'адміністратор',
    'менеджер',
    'оператор',
    'скарга',
    'повернення коштів',
    'покличте людину',
    'поговорити з людиною',
  ],
  kk: ['әкімші', 'менеджер', 'оператор', 'шағым', 'ақшаны қайтару', 'адаммен сөйлескім келеді'],
  ar: ['المدير', 'موظف', 'شكوى', 'استرداد', 'خدمة العملاء', 'التحدث مع شخص'],
  he: ['מנהל', 'נציג', 'תלונה', 'החזר כספי', 'לדבר עם מישהו'],
  id: ['manajer', 'operator', 'keluhan', 'komplain', 'pengembalian dana', 'bicara dengan orang'],
};

// Unlike \b, the segmenter finds word boundaries in every script, including those without spaces.
const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

function delimitWords(foldedText: string): string {
  return `|${Array.from(wordSegmenter.segment(foldedText), ({ segment }) => segment).join('|')}|`;
}

export function getHandoffKeywords({
  business,
  config,
}: Pick<AssistantKnowledge, 'business' | 'config'>): string[] {
  return config.handoffKeywords ?? DEFAULT_KEYWORDS[business.defaultLanguage];
}

/** Matches whole words and phrases, ignoring case, accents and punctuation. */
export function containsKeyword(text: string, keywords: string[]): boolean {
  const foldedText = foldText(text);
  return keywords
    .map(foldText)
    .filter((keyword) => keyword !== '' && foldedText.includes(keyword))
    .some((keyword) => delimitWords(foldedText).includes(delimitWords(keyword)));
}
