/** Removes case, accents and surrounding spaces, so that "sao paulo" matches "São Paulo". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}
