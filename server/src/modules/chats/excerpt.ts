/** Short enough that the match stays visible on one line of a phone. */
const MAX_LEADING_LENGTH = 16;
const MAX_TRAILING_LENGTH = 80;

export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

/**
 * Maps an offset in the folded text to the original text. Folding can change the length of a word
 * ("ß" becomes "ss"), and an offset inside such a word moves to the word's `edge`.
 */
function toOriginalOffset(
  words: string[],
  foldedWords: string[],
  foldedOffset: number,
  edge: 'start' | 'end',
): number {
  let wordStart = 0;
  let offsetInWord = foldedOffset;
  for (const [index, word] of words.entries()) {
    const foldedLength = foldedWords[index]?.length ?? 0;
    if (offsetInWord <= foldedLength) {
      if (word.length === foldedLength) return wordStart + offsetInWord;
      return edge === 'start' ? wordStart : wordStart + word.length;
    }
    wordStart += word.length + 1;
    offsetInWord -= foldedLength + 1;
  }
  return wordStart;
}

function truncateStart(text: string): string {
  const characters = Array.from(text);
  if (characters.length <= MAX_LEADING_LENGTH) return text;
  const ending = characters.slice(-MAX_LEADING_LENGTH).join('');
  return `…${ending.slice(ending.indexOf(' ') + 1)}`;
}

/** Splits `body` around the first occurrence of `term` in `foldedBody`, its folded form. */
export function createExcerpt(body: string, foldedBody: string, term: string): Excerpt {
  const words = body.split(/\s+/);
  const foldedWords = foldedBody.split(/\s+/);
  const foldedStart = foldedWords.join(' ').indexOf(term);
  const start = toOriginalOffset(words, foldedWords, foldedStart, 'start');
  const end = toOriginalOffset(words, foldedWords, foldedStart + term.length, 'end');

  const text = words.join(' ');
  return {
    before: truncateStart(text.slice(0, start)),
    match: text.slice(start, end),
    after: Array.from(text.slice(end)).slice(0, MAX_TRAILING_LENGTH).join(''),
  };
}
