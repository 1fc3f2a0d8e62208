const MAX_WORD_COUNT = 3;

/**
 * Returns the last words between the previous placeholder of `body` and `{{position}}`, or null if
 * there is no word.
 */
export function getWordsBeforePlaceholder(body: string, position: number): string | null {
  const [textBefore = ''] = body.split(`{{${position}}}`);
  const segment = textBefore.split(/\{\{\d+\}\}/).at(-1) ?? '';
  const words = segment.split(/\s+/).filter((word) => /[\p{L}\p{N}]/u.test(word));
  return words.length > 0 ? words.slice(-MAX_WORD_COUNT).join(' ') : null;
}
