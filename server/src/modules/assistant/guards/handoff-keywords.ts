import type { ReplyLanguage } from '../../../i18n/languages.ts';
import { foldText } from '../fold-text.ts';
import type { AssistantKnowledge } from '../knowledge.ts';

// "human" and "person" appear only in phrases, so that "Are you a human?" gets an answer.
const DEFAULT_KEYWORDS: Record<ReplyLanguage, string[]> = {
  en: ['manager', 'operator', 'complaint', 'refund', 'talk to a person', 'speak to a human'],
  es: ['gerente', 'operador', 'queja', 'reembolso', 'hablar con una persona'],
  pt: ['gerente', 'atendente', 'reclamação', 'reembolso', 'falar com uma pessoa'],
  fr: ['responsable', 'opérateur', 'réclamation', 'remboursement', 'parler à une personne'],
  de: ['Geschäftsführer', 'Beschwerde', 'Reklamation', 'Rückerstattung', 'Mitarbeiter sprechen'],
  it: ['responsabile', 'operatore', 'reclamo', 'rimborso', 'parlare con una persona'],
  tr: ['yetkili', 'operatör', 'şikayet', 'iade', 'müşteri temsilcisi'],
  pl: ['kierownik', 'konsultant', 'reklamacja', 'skarga', 'zwrot pieniędzy'],
  ru: ['администратор', 'менеджер', 'оператор', 'жалоба', 'возврат', 'позовите человека'],
  uk: ['адміністратор', 'менеджер', 'оператор', 'скарга', 'повернення коштів', 'покличте людину'],
  kk: ['әкімші', 'менеджер', 'оператор', 'шағым', 'ақшаны қайтару'],
  ar: ['المدير', 'موظف', 'شكوى', 'استرداد', 'خدمة العملاء'],
  he: ['מנהל', 'נציג', 'תלונה', 'החזר כספי'],
  id: ['manajer', 'operator', 'keluhan', 'komplain', 'pengembalian dana'],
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
