import { foldText } from '../../../i18n/fold-text.ts';
import { findAmounts, type Amount } from './amounts.ts';
import { joinPercentWords } from './units.ts';

/** A price that is stated without a number. */
interface OfferKind {
  /** Wording in en, de, es and pt that can mean nothing else. */
  replyPattern: RegExp;
  /** Any further wording, in any reply language, by which a business may have made the offer. */
  sourcePattern: RegExp;
  /** True for a number by which a business has made the offer. */
  isSourceAmount?: (amount: Amount) => boolean;
}

/** Matches any of the phrases as whole words. Write them as foldText returns them. */
function createPhrasePattern(...phrases: string[]): RegExp {
  return new RegExp(String.raw`(?<![\p{L}\d])(?:${phrases.join('|')})(?![\p{L}\d])`, 'u');
}

// "Free" also means "available" and "without", so it counts only next to something that has a price.
const PRICED_NOUN = String.raw`(?:consultation|assessment|check ?up|test|trial|visit|class|lesson|treatment|massage|(?:hair)?cut|trim|blow ?dry|wash|manicure|touch ?up|sample|gift|drink|coffee|parking|wi ?fi|cancell?ation|cancell?ing|delivery|entry)(?:e?s)?`;
const CALENDAR_NOUN = '(?:slot|time|date|day|appointment|opening|spot|space|room|table|chair)s?';
const DAY_OR_TIME = [
  String.raw`\d+ ?(?:[ap]m|uhr|o clock)|\d+ \d\d|(?:at|um) \d+`,
  'today|tomorrow|tonight|morning|afternoon|evening|(?:mon|tues|wednes|thurs|fri|satur|sun)day',
  'heute|morgen|(?:mon|diens|donners|frei|sams|sonn)tag|mittwoch',
].join('|');
const INCLUDED = String.raw`(?:in[ck]lu[dsiy]\p{L}*|inbegriffen)`;
const TAX = '(?:vat|gst|tax|taxes|mwst|ust|mehrwertsteuer|iva|impuestos?|impostos?)';

const OFFER_KINDS: OfferKind[] = [
  {
    replyPattern: createPhrasePattern(
      `(?<=^|(?:^| )(?:a|your|offers?|gets?|have|includes?|there is|there s) )free (?!for|to|of|on|at)(?:\\p{L}+ )?${PRICED_NOUN}(?! ${CALENDAR_NOUN})`,
      `${PRICED_NOUN} (?:is|are|comes?) (?:\\p{L}+ly |also |always )?free(?! (?:of|from) )`,
      'for free(?=$| (?:if|when|with|within|until|up|for|on|in|at|as|and|this|today|tomorrow)(?: |$))',
      'free of charge|complimentary|on the house|no (?:extra |additional )?(?:charge(?! card)|cost)',
      'costs? (?:you )?nothing|(?:won|doesn) t cost (?:you )?anything',
      String.raw`gratis|gratuit[ao]s?|kosten(?:los|frei)\p{L}*|aufs haus|ohne aufpreis`,
      'kostet (?:sie |dich )?nichts',
      'sin (?:coste|costo|cargo)|por cuenta de la casa|no (?:te |le )?cuesta nada',
      '(?<!maria |senhora )de graca|sem custos?|por conta da casa|nao (?:paga|custa) nada',
    ),
    sourcePattern: createPhrasePattern(
      String.raw`free|no \p{L}* ?fees?|(?:not|t) (?:have to |need to )?(?:charge|pay)`,
      `${INCLUDED}|comes? with`,
      String.raw`frei|umsonst|kostet (?:\p{L}+ ){1,3}nichts|cortesia|(?:nao|no) (?:se )?(?:cobra|paga)\p{L}*`,
      String.raw`(?:gratuit|offert|omaggio|ucretsiz|bedava|bezpłatn|darmo|бесплатн|безкоштовн|безоплатн|тегін)\p{L}*`,
      String.raw`\p{L}*(?:مجان|חינם)\p{L}*`,
    ),
    isSourceAmount: ({ value, isPrice, unitSymbol }) =>
      value === 0 && isPrice && unitSymbol !== '%',
  },
  {
    replyPattern: createPhrasePattern(
      'half (?:the )?price|half off(?! peak)|halbe[nr]? preis',
      'mitad del? precio|metade do preco',
    ),
    sourcePattern: createPhrasePattern(
      'half(?! (?:an?|past|hour|day|head)(?: |$))|1[ ⁄]2 price',
      '50 (?:percent|prozent)|halfte|mitad|metade|moitie|meta prezzo|yari fiyat|poł ceny|полцены|пів ?ціни|setengah',
    ),
  },
  {
    replyPattern: createPhrasePattern(
      'two for (?:one|the price of one)|buy one get one|zum preis von einem',
      // Before a noun, "pague um" means "pay a".
      '2 ?x ?1|dos por uno|pague um(?=$| (?:e )?leve)',
    ),
    sourcePattern: createPhrasePattern(
      String.raw`2 (?:for|fur|por|pour) 1|1 ?\+ ?1|pague 1|leve (?:dois|duas|2)|bogo`,
    ),
  },
];

/** Phrases that contain a word of a sourcePattern and offer nothing. */
const NON_OFFER_PATTERN = new RegExp(
  createPhrasePattern(
    '(?:feel|are you|you are|you re|i am|i m|we are|we re|she is|she s|he is|he s) free',
    '(?:sulfate|sulphate|ammonia|paraben|cruelty|gluten|pain|step) free',
    `free (?:${PRICED_NOUN} )?${CALENDAR_NOUN}|free (?:today|tomorrow|tonight)`,
    `(?:slots?|spots?|termine?|${DAY_OR_TIME}) (?:is |are |ist |sind )?(?:free|frei)(?! \\p{L})|(?:noch|wieder) frei`,
    `${INCLUDED} (?:the |all |sales |el |o |\\d+ percent )?${TAX}|${TAX} (?:is |are |ist |esta )?${INCLUDED}`,
    // "Services include cuts" is a list, and "services include a wash" is an offer.
    `(?<!all |todos l?os )(?:services|treatments|servicios|servicos) ${INCLUDED}(?! (?:an?|una?|uma?) )`,
  ),
  'gu',
);
const DAY_OR_TIME_PATTERN = createPhrasePattern(DAY_OR_TIME);
const AMBIGUOUS_FREE_PATTERN = /(?<!for )\bfree\b(?! of charge)/g;
const CANCELLATION_PATTERN = createPhrasePattern(
  String.raw`(?:cancel|resched|storn|absag|abzusag|umbuch|verschieb|reprogram|reagend|remarc|desmarc|ann?ul|disd|iptal|odwoł|batal|pembatal|отмен|скасу)\p{L}*`,
  '(?:24|48) ?(?:h|hours?|stunden|horas)',
);

const SENTENCE_SEPARATOR_PATTERN = /[.!?\n]/;
const CLAUSE_SEPARATOR_PATTERN = /[,;]/;
// Includes the languages that share "gratis" or "gratuito". "t" is the end of "isn't" and "don't".
const NEGATION_PATTERN = createPhrasePattern(
  String.raw`not?|t|cannot|never|nothing|nicht|kein\p{L}*|nao|nem|ni|nunca|non|pas|nie|tidak|bukan`,
);

/** Keeps what foldText would remove as punctuation: "%" and the hyphen of "sugar-free". */
function foldSourceText(text: string): string {
  return foldText(joinPercentWords(text).replaceAll('%', ' percent ').replaceAll('-free', 'free'));
}

/** Next to a day or a time, "free" means "available", as in "the 3 pm class is free". */
function foldReplyClause(clause: string): string {
  const text = foldText(clause);
  return DAY_OR_TIME_PATTERN.test(text) ? text.replace(AMBIGUOUS_FREE_PATTERN, 'available') : text;
}

function mentionsCancellation(text: string): boolean {
  return CANCELLATION_PATTERN.test(foldText(text));
}

/** Omits the sentences that restate a cancellation policy: a late fee implies that early is free. */
function listCheckedClauses(reply: string, sourceTexts: string[]): string[] {
  return reply
    .split(SENTENCE_SEPARATOR_PATTERN)
    .filter(
      (sentence) => !(mentionsCancellation(sentence) && sourceTexts.some(mentionsCancellation)),
    )
    .flatMap((sentence) => sentence.split(CLAUSE_SEPARATOR_PATTERN))
    .map(foldReplyClause);
}

function findAffirmedPhrase(clause: string, pattern: RegExp): string | undefined {
  const phrase = pattern.exec(clause)?.[0];
  return phrase && !NEGATION_PATTERN.test(clause.replace(phrase, '')) ? phrase : undefined;
}

function hasOffer(sourceText: string, kind: OfferKind): boolean {
  const { replyPattern, sourcePattern, isSourceAmount } = kind;
  if (isSourceAmount && findAmounts(sourceText).some(isSourceAmount)) return true;

  return sourceText
    .split(SENTENCE_SEPARATOR_PATTERN)
    .map(foldSourceText)
    .some(
      (sentence) =>
        replyPattern.test(sentence) || sourcePattern.test(sentence.replace(NON_OFFER_PATTERN, '')),
    );
}

/** Returns the phrases of reply, such as "for free", whose kind of offer no source has. */
export function findUnverifiedOffers(reply: string, sourceTexts: string[]): string[] {
  const clauses = listCheckedClauses(reply, sourceTexts);
  return OFFER_KINDS.flatMap((kind) => {
    const phrases = clauses.flatMap(
      (clause) => findAffirmedPhrase(clause, kind.replyPattern) ?? [],
    );
    if (phrases.length === 0) return [];

    return sourceTexts.some((text) => hasOffer(text, kind)) ? [] : phrases;
  });
}
