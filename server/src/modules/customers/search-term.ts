import { and, like, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { parseDigits } from 'libphonenumber-js';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';

const PHONE_TERM_PATTERN = /^[\p{Nd}\s+()./-]+$/u;
const MAX_LOCAL_PART_LENGTH = 4;
const MAX_NATIONAL_NUMBER_LENGTH = 10;

/** Folds typed text with the SQL function that folds the stored text. The result may be empty. */
export async function foldSearchTerm(
  database: Database,
  text: string | undefined,
): Promise<string> {
  if (!text) return '';
  const { rows } = await database.execute<{ term: string }>(
    sql`select fold_search_text(${text}) as term`,
  );
  return getOnlyRow(rows)
    .term.replaceAll(/\p{Bidi_Control}/gu, '')
    .replaceAll(/\s+/g, ' ')
    .trim();
}

/** True where `column` contains `text`, with `%` and `_` as ordinary characters. */
export function containsText(column: SQLWrapper, text: string): SQL {
  return like(sql`${column}`, `%${text.replaceAll(/[\\%_]/g, '\\$&')}%`);
}

/** Returns the digits of a phone-like term, less the dialling prefix that E.164 omits. */
function extractPhoneDigits(term: string): string {
  const digits = PHONE_TERM_PATTERN.test(term) ? parseDigits(term) : '';
  if (digits.length <= MAX_LOCAL_PART_LENGTH) return digits;
  return digits.replace(/^00?/, '').slice(-MAX_NATIONAL_NUMBER_LENGTH);
}

/** True where a customer's `searchText` has the phone number in `term`, or all of its words. */
export function matchesCustomer(searchText: SQLWrapper, term: string): SQL | undefined {
  const phoneDigits = extractPhoneDigits(term);
  const parts = phoneDigits ? [phoneDigits] : term.split(' ');
  return and(...parts.map((part) => containsText(searchText, part)));
}
