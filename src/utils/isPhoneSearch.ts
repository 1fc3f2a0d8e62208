/** True if `search` has only digits and phone punctuation, with at least one digit. */
export function isPhoneSearch(search: string): boolean {
  return /^[\d\s+()./-]+$/.test(search) && /\d/.test(search);
}
