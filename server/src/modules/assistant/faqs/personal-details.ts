import { foldText } from '../../../i18n/fold-text.ts';

/** Email addresses, @handles, and phone or account numbers of 7 or more digits. */
const CONTACT_PATTERN = /[\w.+-]*@[\w.-]*\w|[+(]*\d(?:[ ().-]{0,2}\d){6,}/g;
const WORD_WITH_SEPARATOR_PATTERN = /,? ?[\p{L}\p{M}]+/gu;
const COMPARED_DIGIT_COUNT = 7;

export interface PersonalDetails {
  name: string;
  /** The customer's messages and profile fields. Every contact in them counts as personal. */
  texts: string[];
}

/** Numbers are compared by their last digits, so formatting and country codes do not matter. */
function normalizeContact(contact: string): string {
  return contact.includes('@')
    ? contact.toLowerCase()
    : contact.replace(/\D/g, '').slice(-COMPARED_DIGIT_COUNT);
}

/** Removes the customer's name and contacts from text. The business's own contacts stay. */
export function removePersonalDetails(text: string, details: PersonalDetails): string {
  const contacts = new Set(
    details.texts.flatMap((source) => source.match(CONTACT_PATTERN) ?? []).map(normalizeContact),
  );
  const nameWords = new Set(
    foldText(details.name)
      .split(' ')
      .filter((word) => word.length > 1),
  );

  return text
    .replace(CONTACT_PATTERN, (contact) => (contacts.has(normalizeContact(contact)) ? '' : contact))
    .replace(WORD_WITH_SEPARATOR_PATTERN, (word) => (nameWords.has(foldText(word)) ? '' : word))
    .replace(/ +(?=[ .,])/g, '')
    .replace(/^[\s,.!]+/, '')
    .trim();
}
