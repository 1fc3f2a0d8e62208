/** Removes differences of case, accents and punctuation, and separates words by single spaces. */
export function foldText(text: string): string {
  return (
    text
      .normalize('NFKD')
      .replace(/[\p{M}\p{Cf}]/gu, '')
      // Converting to upper case first maps ß to ss and the Turkish ı to i.
      .toUpperCase()
      .toLowerCase()
      .replace(/[\p{P}\s]+/gu, ' ')
      .trim()
  );
}
