import type { ReplyLanguage } from '../../../i18n/languages.ts';
import { findUnitSymbol, joinPercentWords } from './units.ts';

/** The words that can end a spelled-out number, such as "five" in "forty-five". */
const FINAL_WORD_PATTERNS: Record<ReplyLanguage, string> = {
  en: `one two three four five six seven eight nine ten eleven twelve [a-z]+teen
    (twen|thir|for|fif|six|seven|eigh|nine)ty hundred thousand`,
  es: `un dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince
    (dieci|veint)[a-zéóú]+ treinta [a-z]+enta cien [a-z]+ientos mil`,
  pt: `um dois três quatro sete oito nove dez (on|do|tre|[cq]u?ator|quin)ze dez[aeo][a-z]+
    vinte trinta cem [a-z]+entos`,
  fr: `deux trois quatre cinq sept huit neuf dix douze treize seize vingts? trente
    (quar|cinqu|soix)ante cents? mille`,
  de: `[a-zäöüß]*(zwei|drei|vier|fünf|sechs|sieben|neun|zehn|zwölf|zig|ßig|hundert|tausend)
    ein(en)? acht elf`,
  it: `due tre quattro cinque sei sette otto dieci [a-z]+dici dici[a-z]+
    (vent|trent|(quar|cinqu|sess|sett|ott|nov)ant)[a-zé]+ [a-z]*(cento|mila)[a-zé]*`,
  tr: 'bir iki üç dört beş altı yedi sekiz dokuz yirmi otuz kırk elli altmış yetmiş seksen doksan yüz bin',
  pl: `jeden dwa trzy cztery pięć sześć siedem osiem dziewięć dziesięć sto dwieście tysi[ąę]c[ey]?
    [a-zęćś]+(naście|dzieścia?|dziesiąt) (trzy|cztery)sta [a-zęćś]+[ćm]set`,
  ru: `один два три четыре (пят|шест|сем|восем|девят|десят)ь [а-я]+(дцать|десят|сот)
    сорок девяносто сто двести (три|четыре)ста тысяч[аи]?`,
  uk: `чотири(ста)? (п|дев)['’ʼ]я[а-я]+ шість сім вісім [а-яі]+(дцять|десят|сот) двісті тисяч[аі]?`,
  kk: 'бір екі үш төрт бес алты жеті сегіз тоғыз он жиырма отыз қырық елу алпыс жетпіс сексен тоқсан жүз мың',
  ar: 'و?(ثلاث|[أا]ربع|خمس|ست|سبع|ثماني?|تسع|عشر)(ة|ون|ين|ما?ئة)? و?ما?ئ(ة|تا|تي)ن? [أا]لف آلاف',
  he: 'ו?(שלוש|ארבע|חמי?ש|שי?ש|שבע|שמונ|תשע|עשר)(ה|ים)? מאה מאתיים מאות אלף אלפים',
  id: 'satu dua tiga empat lima enam tujuh delapan sembilan (se)?(belas|puluh|ratus|ribu|juta)',
};

const FINAL_WORD = Object.values(FINAL_WORD_PATTERNS).join(' ').replace(/\s+/g, '|');
const NUMBER_WORD_PATTERN = new RegExp(
  String.raw`(?<!\p{L}|\d ?)(?<number>${FINAL_WORD})(?= (?<nextWord>\p{L}+))`,
  'gu',
);

/** Returns the last two words of each amount such as "forty dollars", in lower case. */
export function findSpelledOutAmounts(text: string): string[] {
  const searchText = joinPercentWords(text).toLowerCase();
  return [...searchText.matchAll(NUMBER_WORD_PATTERN)].flatMap(({ groups = {} }) => {
    const { number = '', nextWord = '' } = groups;
    return findUnitSymbol(nextWord) ? `${number} ${nextWord}` : [];
  });
}
