import { getWordsBeforePlaceholder } from './getWordsBeforePlaceholder';

it('returns at most three words', () => {
  expect(getWordsBeforePlaceholder('We have an answer about {{1}}.', 1)).toBe('an answer about');
});

it('stops at the previous placeholder', () => {
  expect(getWordsBeforePlaceholder('Hi {{1}}, your {{2}} is ready.', 2)).toBe('your');
});

it('returns null for a placeholder at the start', () => {
  expect(getWordsBeforePlaceholder('{{1}} is ready.', 1)).toBeNull();
});

it('returns null when only punctuation separates two placeholders', () => {
  expect(getWordsBeforePlaceholder('Hi {{1}}, {{2}} is ready.', 2)).toBeNull();
});
