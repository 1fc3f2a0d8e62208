import { foldText } from '../../i18n/fold-text.ts';
import type { ReplyLanguage } from '../../i18n/languages.ts';

// "Cancel" and its translations are absent: after a reminder they refer to the visit.
const STOP_KEYWORDS: Record<ReplyLanguage, string[]> = {
  en: ['stop', 'stop all', 'unsubscribe', 'opt out'],
  es: ['alto', 'basta', 'baja', 'parar', 'darme de baja'],
  pt: ['pare', 'parar', 'sair', 'descadastrar'],
  fr: ['arrêt', 'arrêter', 'arrêtez', 'désabonner', 'désinscrire'],
  de: ['stopp', 'abbestellen', 'abmelden'],
  it: ['basta', 'disiscrivimi', 'annulla iscrizione'],
  tr: ['dur', 'durdur', 'ret', 'abonelikten çık'],
  pl: ['stop', 'wypisz', 'wypisz mnie'],
  ru: ['стоп', 'отписаться', 'отписка'],
  uk: ['стоп', 'відписатися', 'відписатись'],
  kk: ['стоп', 'тоқта', 'тоқтату'],
  ar: ['توقف', 'إيقاف', 'إلغاء الاشتراك'],
  he: ['עצור', 'הסר', 'הסרה'],
  id: ['berhenti', 'berhenti berlangganan', 'unreg'],
};

const MAX_MESSAGE_LENGTH = 60;

const NON_ALPHANUMERIC_PATTERN = /[^\p{L}\p{N}]/gu;

function foldKeyword(text: string): string {
  return foldText(text).replace(NON_ALPHANUMERIC_PATTERN, '');
}

const FOLDED_KEYWORDS = new Set(Object.values(STOP_KEYWORDS).flat().map(foldKeyword));

/** Whether the whole of `text` is a stop keyword, ignoring case, accents and punctuation. */
export function isStopKeyword(text: string): boolean {
  return text.length <= MAX_MESSAGE_LENGTH && FOLDED_KEYWORDS.has(foldKeyword(text));
}
