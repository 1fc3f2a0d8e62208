import { normalizeSearchText } from './normalizeSearchText';

/** Appends the comma-separated keywords of `inputText`, without blanks or duplicates. */
export function appendKeywords(keywords: string[], inputText: string): string[] {
  const candidates = [...keywords, ...inputText.split(/[,;،\n]/)]
    .map((keyword) => keyword.trim())
    .filter((keyword) => keyword !== '');
  const normalizedCandidates = candidates.map(normalizeSearchText);
  return candidates.filter(
    (keyword, index) => normalizedCandidates.indexOf(normalizeSearchText(keyword)) === index,
  );
}
