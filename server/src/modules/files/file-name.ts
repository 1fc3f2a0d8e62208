import { extname } from 'node:path/posix';
import { getExtensions } from './file-types.ts';

// Phone file systems allow 255 bytes in a name, and a code point takes up to 4.
const MAX_STEM_CODE_POINTS = 60;
const PATH_PREFIX = /^.*[/\\]/s;
// Bidirectional controls can disguise an extension.
const CONTROL_CHARACTERS = /[\p{Control}\p{Bidi_Control}]/gu;

/** Returns a name that a phone can save, with an extension that matches mimeType. */
export function normalizeFileName(name: string, mimeType: string): string {
  const baseName = name
    .toWellFormed()
    .normalize('NFC')
    .replace(PATH_PREFIX, '')
    .replace(CONTROL_CHARACTERS, '')
    .trim();
  const extensions = getExtensions(mimeType);
  const extension = extname(baseName);
  if (extensions.includes(extension.toLowerCase())) {
    return truncateStem(baseName.slice(0, -extension.length)) + extension;
  }
  return truncateStem(baseName || 'file') + (extensions[0] ?? '');
}

function truncateStem(stem: string): string {
  return Array.from(stem).slice(0, MAX_STEM_CODE_POINTS).join('');
}
