import { expect, it } from 'vitest';
import { renderCodeMail, renderCodePage, type CodeDocument } from './code-document.ts';

const DOCUMENT: CodeDocument = {
  language: 'en',
  title: 'Join your team',
  introduction: 'Open this invitation on a phone.',
  codeLabel: 'Your code:',
  code: 'ABCDE-23456',
  footnote: 'It works once.',
};

it('embeds the font in a page', () => {
  expect(renderCodePage(DOCUMENT)).toContain('url(data:font/woff2;base64,');
});

it('omits the font from a mail', () => {
  expect(renderCodeMail(DOCUMENT).html).not.toContain('@font-face');
});
