import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import escapeHtml from 'escape-html';
import type { InterfaceLanguage } from './i18n/languages.ts';

/** A mail or web page that presents a one-time code. Every field is plain text. */
export interface CodeDocument {
  language: InterfaceLanguage;
  title: string;
  introduction: string;
  link?: { label: string; url: string };
  codeLabel: string;
  code: string;
  footnote: string;
}

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@fontsource-variable/lexend/files/lexend-latin-wght-normal.woff2',
);

// The font is embedded, so that the page needs no second request.
const FONT_FACE_CSS = `@font-face{font-family:Lexend;font-weight:100 900;src:url(data:font/woff2;base64,${readFileSync(FONT_PATH, 'base64')})}`;

// Only `!important` overrides the inline styles of the light theme.
const DARK_THEME_CSS = `@media (prefers-color-scheme:dark){
body{background:#242424!important;color:#F0F0EC!important}
.card{background:#2A2A2A!important;border-color:#454545!important}
.muted{color:#ABABA6!important}
.code{background:#40331F!important}
}`;

function renderLink({ label, url }: NonNullable<CodeDocument['link']>): string {
  return `<a href="${escapeHtml(url)}" style="display:block;margin:24px 0;padding:12px;border-radius:12px;background:#EFA04E;color:#0A0A0A;font-weight:600;text-align:center;text-decoration:none">${escapeHtml(label)}</a>`;
}

// Styles are inline because some mail clients drop style sheets.
function renderCodeHtml(
  { language, title, introduction, link, codeLabel, code, footnote }: CodeDocument,
  css: string,
): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(title)}</title>
<meta name="color-scheme" content="light dark">
<style>${css}</style>
</head>
<body style="margin:0;padding:16px;background:#F5F5F0;color:#0A0A0A;font:300 16px/24px Lexend,system-ui,Helvetica,Arial,sans-serif">
<div role="main" class="card" style="border:1px solid #E5E5E0;max-width:420px;margin:16px auto;padding:28px 24px;border-radius:24px;background:#FFFFFF;overflow-wrap:break-word">
<div style="font-size:28px;font-weight:700;letter-spacing:-1px">foyer<span style="color:#EFA04E">.</span></div>
<h1 style="margin:28px 0 8px;font-size:22px;line-height:28px;font-weight:600">${escapeHtml(title)}</h1>
<p class="muted" style="margin:0;color:#666660">${escapeHtml(introduction)}</p>
${link ? renderLink(link) : ''}
<p style="margin:24px 0 8px;font-size:14px">${escapeHtml(codeLabel)}</p>
<div class="code" style="padding:16px 8px;border-radius:12px;background:#FDF0E0;font-size:24px;font-weight:600;letter-spacing:2px;text-align:center">${escapeHtml(code)}</div>
<p class="muted" style="margin:24px 0 0;color:#666660;font-size:13px;line-height:20px">${escapeHtml(footnote)}</p>
</div>
</body>
</html>`;
}

export function renderCodePage(document: CodeDocument): string {
  return renderCodeHtml(document, `${FONT_FACE_CSS}\n${DARK_THEME_CSS}`);
}

export function renderCodeMail(document: CodeDocument): {
  subject: string;
  text: string;
  html: string;
} {
  const { title, introduction, link, codeLabel, code, footnote } = document;
  const paragraphs = [
    introduction,
    link && `${link.label}: ${link.url}`,
    `${codeLabel}\n${code}`,
    footnote,
  ];
  return {
    subject: title,
    text: paragraphs.filter(Boolean).join('\n\n'),
    html: renderCodeHtml(document, DARK_THEME_CSS),
  };
}
