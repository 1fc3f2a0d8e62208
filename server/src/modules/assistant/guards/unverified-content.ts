import { find as findLinkTokens } from 'linkifyjs';
import { findAmounts, type Amount } from './amounts.ts';

/** Returns web and email addresses without the parts that do not change their destination. */
function findLinks(text: string): string[] {
  return findLinkTokens(text).map(({ value }) =>
    value
      .replace(/^(https?:\/\/|mailto:)?(www\.)?/i, '')
      .replace(/^[^/]+/, (host) => host.toLowerCase())
      .replace(/\/$/, ''),
  );
}

function matchesAmount(amount: Amount, knownAmount: Amount): boolean {
  const hasMatchingCurrency =
    amount.currencySymbol === undefined || amount.currencySymbol === knownAmount.currencySymbol;
  return amount.value === knownAmount.value && hasMatchingCurrency;
}

function findUnverifiedAmounts(reply: string, sourceTexts: string[]): string[] {
  const amounts = findAmounts(reply).filter(({ isMoney }) => isMoney);
  if (amounts.length === 0) return [];

  const knownAmounts = sourceTexts.flatMap(findAmounts);
  return amounts
    .filter((amount) => !knownAmounts.some((knownAmount) => matchesAmount(amount, knownAmount)))
    .map(({ currencySymbol = '', value }) => `${currencySymbol}${value}`);
}

function findUnverifiedLinks(reply: string, sourceTexts: string[]): string[] {
  const links = findLinks(reply);
  if (links.length === 0) return [];

  const knownLinks = new Set(sourceTexts.flatMap(findLinks));
  return links.filter((link) => !knownLinks.has(link));
}

/** Returns the money amounts and links of reply that occur in none of sourceTexts. */
export function findUnverifiedContent(reply: string, sourceTexts: string[]): string[] {
  return [...findUnverifiedAmounts(reply, sourceTexts), ...findUnverifiedLinks(reply, sourceTexts)];
}
