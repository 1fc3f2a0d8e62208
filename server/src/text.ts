/** Removes what PostgreSQL rejects in text and jsonb: NUL bytes and lone surrogates. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}
