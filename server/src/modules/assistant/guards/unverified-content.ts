import { find as findLinkTokens } from 'linkifyjs';
import { findAmounts, type Amount } from './amounts.ts';
import { findBarePrices } from './bare-prices.ts';
import { findSpelledOutAmounts } from './number-words.ts';
import { findUnverifiedOffers } from './offers.ts';

/** Every link matches this and most replies do not, which saves running the tokenizer. */
const LINK_CANDIDATE_PATTERN = /\.\S|:[^\s\d]|@/;

/** Returns web and email addresses without the parts that do not change their destination. */
function findLinks(text: string): string[] {
  if (!LINK_CANDIDATE_PATTERN.test(text)) return [];

  return findLinkTokens(text).map(({ value }) =>
    value
      .replace(/^(https?:\/\/|mailto:)?(www\.)?/i, '')
      .replace(/^[^/]+/, (host) => host.toLowerCase())
      .replace(/\/$/, ''),
  );
}

function matchesAmount(amount: Amount, knownAmount: Amount): boolean {
  if (amount.value !== knownAmount.value) return false;
  if (amount.unitSymbol === undefined || amount.unitSymbol === knownAmount.unitSymbol) return true;

  // A model adds the currency to a price that the owner wrote without one, as in "Haircut: 45".
  return knownAmount.isPrice && knownAmount.unitSymbol === undefined && amount.unitSymbol !== '%';
}

function formatAmount({ value, unitSymbol = '' }: Amount): string {
  return unitSymbol === '%' ? `${value}%` : `${unitSymbol}${value}`;
}

function findUnverifiedAmounts(reply: string, sourceTexts: string[]): string[] {
  const amounts = [
    ...findAmounts(reply).filter(({ isPrice }) => isPrice),
    ...findBarePrices(reply),
  ];
  if (amounts.length === 0) return [];

  const knownAmounts = sourceTexts.flatMap(findAmounts);
  return amounts
    .filter((amount) => !knownAmounts.some((knownAmount) => matchesAmount(amount, knownAmount)))
    .map(formatAmount);
}

function findUnverifiedMatches(
  reply: string,
  sourceTexts: string[],
  findMatches: (text: string) => string[],
): string[] {
  const matches = findMatches(reply);
  if (matches.length === 0) return [];

  const knownMatches = new Set(sourceTexts.flatMap(findMatches));
  return matches.filter((match) => !knownMatches.has(match));
}

/** Returns the prices, percentages, offers and links of reply that occur in none of sourceTexts. */
export function findUnverifiedContent(reply: string, sourceTexts: string[]): string[] {
  return [
    ...findUnverifiedAmounts(reply, sourceTexts),
    ...findUnverifiedMatches(reply, sourceTexts, findSpelledOutAmounts),
    ...findUnverifiedOffers(reply, sourceTexts),
    ...findUnverifiedMatches(reply, sourceTexts, findLinks),
  ];
}
