import { expect, it } from 'vitest';
import { isMetaMediaUrl } from './media-download.ts';

it.each([
  ['https://lookaside.fbsbx.com/a', true],
  ['https://graph.example/a', true],
  ['http://lookaside.fbsbx.com/a', false],
  ['https://fbsbx.com.example/a', false],
  ['https://other.example/a', false],
])('treats %s as a media URL: %s', (url, isExpected) => {
  expect(isMetaMediaUrl(new URL(url), 'https://graph.example/v26.0')).toBe(isExpected);
});
