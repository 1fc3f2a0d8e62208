import { foldText } from '../../../i18n/fold-text.ts';
import { joinPercentWords } from './units.ts';

/** A price that is stated without a number. */
interface OfferKind {
  /** Wording in en, de, es and pt that can mean nothing else. */
  replyPattern: RegExp;
  /** Any further wording, in any reply language, by which a business may have made the offer. */
  sourcePattern: RegExp;
}

/** Matches any of the phrases as whole words. Write them as foldText returns them. */
function createPhrasePattern(...phrases: string[]): RegExp {
  return new RegExp(String.raw`(?<![\p{L}\d])(?:${phrases.join('|')})(?![\p{L}\d])`, 'u');
}

// "Free" also means "available" and "without", so it counts only next to something that has a price.
const PRICED_NOUN = String.raw`(?:consultation|assessment|check ?up|test|trial|visit|class|lesson|treatment|massage|(?:hair)?cut|trim|blow ?dry|wash|manicure|touch ?up|sample|gift|drink|coffee|parking|wi ?fi|cancell?ation|cancell?ing|delivery|entry)(?:e?s)?`;
const CALENDAR_NOUN = '(?:slot|time|appointment|spot|space|room)s?';

const OFFER_KINDS: OfferKind[] = [
  {
    replyPattern: createPhrasePattern(
      `(?<=^|(?:^| )(?:a|your|offers?|gets?|have|includes?|there is|there s) )free (?!for|to|of|on|at)(?:\\p{L}+ )?${PRICED_NOUN}(?! ${CALENDAR_NOUN})`,
      `${PRICED_NOUN} (?:is|are|comes?) (?:\\p{L}+ly |also |always )?free(?! (?:of|from) )`,
      `(?<!(?:check|checking|look|looking|search|searching|ask) )for free(?! ${CALENDAR_NOUN})`,
      'free of charge|complimentary|on the house|no (?:extra |additional )?(?:charge|cost)',
      'costs? (?:you )?nothing|(?:won|doesn) t cost (?:you )?anything',
      String.raw`gratis|gratuit[ao]s?|kosten(?:los|frei)\p{L}*|aufs haus|ohne aufpreis`,
      'kostet (?:sie |dich )?nichts',
      'sin (?:coste|costo|cargo)|por cuenta de la casa|no (?:te |le )?cuesta nada',
      'de graca|sem custos?|por conta da casa|nao (?:paga|custa) nada',
    ),
    sourcePattern: createPhrasePattern(
      `(?<!feel |(?:sulfate|sulphate|ammonia|paraben|cruelty|gluten|pain|step) )free(?! ${CALENDAR_NOUN})`,
      String.raw`no \p{L}* ?fees?|(?:not|t) charge|(?:price|costs?) 0|\p{Sc} ?0|0(?: 00)? ?\p{Sc}`,
      String.raw`in[ck]lu[dsi]\p{L}*|inbegriffen|frei|umsonst|cortesia|nao cobra\p{L}*|no cobra\p{L}*`,
      String.raw`(?:gratuit|offert|omaggio|ucretsiz|bedava|bezpłatn|darmo|бесплатн|безкоштовн|безоплатн|тегін)\p{L}*`,
      String.raw`\p{L}*(?:مجان|חינם)\p{L}*`,
    ),
  },
  {
    replyPattern: createPhrasePattern(
      'half (?:the )?price|half off|halbe[nr]? preis',
      'mitad del? precio|metade do preco',
    ),
    sourcePattern: createPhrasePattern(
      '50 (?:percent|prozent)|halfte|mitad|metade|moitie|meta prezzo|yari fiyat|poł ceny|полцены|пів ?ціни|setengah',
    ),
  },
  {
    replyPattern: createPhrasePattern(
      'two for (?:one|the price of one)|buy one get one|zum preis von einem',
      '2 ?x ?1|dos por uno|pague um',
    ),
    sourcePattern: createPhrasePattern(String.raw`2 (?:for|fur|por|pour) 1|1 ?\+ ?1|pague 1|bogo`),
  },
];

const CLAUSE_SEPARATOR_PATTERN = /[.,;!?\n]/;
// Includes the languages that share "gratis" or "gratuito". "t" is the end of "isn't" and "don't".
const NEGATION_PATTERN = createPhrasePattern(
  String.raw`not?|t|cannot|never|nothing|nicht|kein\p{L}*|nao|nem|ni|nunca|non|pas|nie|tidak|bukan`,
);

/** foldText alone would remove "%" as punctuation. */
function foldSourceText(text: string): string {
  return foldText(joinPercentWords(text).replaceAll('%', ' percent '));
}

function findAffirmedPhrase(clause: string, pattern: RegExp): string | undefined {
  const phrase = pattern.exec(clause)?.[0];
  return phrase && !NEGATION_PATTERN.test(clause.replace(phrase, '')) ? phrase : undefined;
}

/** Returns the phrases of reply, such as "for free", whose kind of offer no source has. */
export function findUnverifiedOffers(reply: string, sourceTexts: string[]): string[] {
  const clauses = reply.split(CLAUSE_SEPARATOR_PATTERN).map(foldText);
  return OFFER_KINDS.flatMap(({ replyPattern, sourcePattern }) => {
    const phrases = clauses.flatMap((clause) => findAffirmedPhrase(clause, replyPattern) ?? []);
    if (phrases.length === 0) return [];

    const isOffered = sourceTexts
      .map(foldSourceText)
      .some((text) => replyPattern.test(text) || sourcePattern.test(text));
    return isOffered ? [] : phrases;
  });
}
