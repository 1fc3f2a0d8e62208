import { findUnverifiedContent } from '../src/modules/assistant/guards/unverified-content.ts';
import { SENTENCE_SETS } from './price-guard-sentences.ts';

type Case = [reply: string, source: string];

function isRejected([reply, source]: Case): boolean {
  return findUnverifiedContent(reply, [source]).length > 0;
}

function formatRejectedShare(cases: Case[], indexParity: number): string {
  const selectedCases = cases.filter((_case, index) => index % 2 === indexParity);
  return `${selectedCases.filter(isRejected).length}/${selectedCases.length}`;
}

for (const [indexParity, title] of ['Development', 'Held out'].entries()) {
  console.log(`${title}: rejected replies`);
  console.table(
    Object.entries(SENTENCE_SETS).map(([language, { source, invented, ordinary, repeated }]) => ({
      language,
      invented: formatRejectedShare(
        invented.map((reply) => [reply, source]),
        indexParity,
      ),
      ordinary: formatRejectedShare(
        ordinary.map((reply) => [reply, source]),
        indexParity,
      ),
      repeated: formatRejectedShare(repeated, indexParity),
    })),
  );
}
