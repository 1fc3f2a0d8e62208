import { and, like, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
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

function containsPhoneDigits(searchText: SQLWrapper, digits: string): SQL | undefined {
  // E.164 omits the dialling prefix: 0 or 00 in most countries, 8 in some.
  const significantDigits = digits.replace(/^00?(?=\d)/, '').slice(-MAX_NATIONAL_NUMBER_LENGTH);
  const containsNumber = containsText(searchText, significantDigits);
  if (digits.length > MAX_LOCAL_PART_LENGTH) return containsNumber;

  // The 0 of a short term is either part of the number or a prefix in place of the country code.
  const followsCountryCode = sql`${searchText} ~ ${`\\n\\d{1,3}${significantDigits}`}`;
  return and(containsNumber, or(containsText(searchText, digits), followsCountryCode));
}

/** True where a customer's `searchText` has the phone number in `term`, or all of its words. */
export function matchesCustomer(searchText: SQLWrapper, term: string): SQL | undefined {
  const digits = PHONE_TERM_PATTERN.test(term) ? parseDigits(term) : '';
  if (digits) return containsPhoneDigits(searchText, digits);
  return and(...term.split(' ').map((word) => containsText(searchText, word)));
}
