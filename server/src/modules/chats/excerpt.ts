import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { chats } from '../../db/schema/chats.ts';
import { messages } from '../../db/schema/messages.ts';
import type { SearchExcerpt } from './schemas.ts';

/** Short enough that the match stays visible on one line of a phone. */
const MAX_LEADING_LENGTH = 12;
const MAX_TRAILING_LENGTH = 80;

/** Splits `text` into characters with their combining marks, collapsing whitespace. */
function splitCharacters(text: string): string[] {
  return text.replaceAll(/\s+/g, ' ').match(/.\p{Grapheme_Extend}*/gu) ?? [];
}

/** Maps each character to its folded form, whose length can differ: "ß" becomes "ss". */
async function foldCharacters(
  database: Database,
  characters: string[],
): Promise<Map<string, string>> {
  const { rows } = await database.execute<{ original: string; folded: string }>(sql`
    select original, fold_search_text(original) as folded
    from unnest(${sql.param([...new Set(characters)])}::text[]) as original`);
  return new Map(rows.map(({ original, folded }) => [original, folded]));
}

function truncateStart(characters: string[]): string {
  if (characters.length <= MAX_LEADING_LENGTH) return characters.join('');
  const ending = characters.slice(-MAX_LEADING_LENGTH).join('');
  return `…${ending.slice(ending.indexOf(' ') + 1)}`;
}

/** Splits `characters` around the first run whose folded form contains `term`. */
function createExcerpt(
  characters: string[],
  foldedForms: Map<string, string>,
  term: string,
): SearchExcerpt {
  const foldedCharacters = characters.map((character) => foldedForms.get(character) ?? character);
  const characterIndexByOffset = foldedCharacters.flatMap(({ length }, index) =>
    new Array<number>(length).fill(index),
  );
  const offset = foldedCharacters.join('').indexOf(term);
  const startIndex = characterIndexByOffset[offset] ?? 0;
  const lastIndex = characterIndexByOffset[offset + term.length - 1] ?? 0;
  // Decomposed Hangul folds across characters, so its match is not located.
  const endIndex = offset === -1 ? 0 : lastIndex + 1;
  return {
    before: truncateStart(characters.slice(0, startIndex)),
    match: characters.slice(startIndex, endIndex).join(''),
    after: characters.slice(endIndex, endIndex + MAX_TRAILING_LENGTH).join(''),
  };
}

/** Returns, by chat id, the excerpt of each chat's latest message that contains `term`. */
export async function loadExcerpts(
  database: Database,
  chatIds: string[],
  term: string,
): Promise<Map<string, SearchExcerpt>> {
  if (chatIds.length === 0) return new Map();
  const latestMatch = database
    .select({ body: messages.body })
    .from(messages)
    // With LIKE, the planner expects no match and sorts the whole chat instead of stopping early.
    .where(and(eq(messages.chatId, chats.id), sql`strpos(${messages.searchText}, ${term}) > 0`))
    .orderBy(desc(messages.sequence))
    .limit(1)
    .as('latest_match');
  const rows = await database
    .select({ chatId: chats.id, body: latestMatch.body })
    .from(chats)
    .crossJoinLateral(latestMatch)
    .where(inArray(chats.id, chatIds));

  const matches = rows.map(({ chatId, body }) => ({ chatId, characters: splitCharacters(body) }));
  const foldedForms = await foldCharacters(
    database,
    matches.flatMap(({ characters }) => characters),
  );
  return new Map(
    matches.map(({ chatId, characters }) => [chatId, createExcerpt(characters, foldedForms, term)]),
  );
}
