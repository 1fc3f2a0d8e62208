import { and, asc, desc, eq, gt, lt } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { files } from '../../db/schema/files.ts';
import { messages } from '../../db/schema/messages.ts';
import { messageViewColumns } from './message-view.ts';
import type { ListMessagesQuery, MessagePage, MessageView } from './schemas.ts';

/** Pages in both directions, so that the app can keep a bounded window of a long thread. */
export async function listMessageViews(
  database: Database,
  chatId: string,
  { cursor, direction, limit }: ListMessagesQuery,
): Promise<MessagePage> {
  const isOlder = direction === 'older';
  const isBeyond = isOlder ? lt : gt;
  const rows = await database
    .select(messageViewColumns)
    .from(messages)
    .leftJoin(files, eq(files.id, messages.fileId))
    .where(
      and(
        eq(messages.chatId, chatId),
        cursor ? isBeyond(messages.sequence, Number(cursor)) : undefined,
      ),
    )
    .orderBy(isOlder ? desc(messages.sequence) : asc(messages.sequence))
    .limit(limit + 1);

  const hasMoreRows = rows.length > limit;
  const hasCursor = cursor !== undefined;
  const items = isOlder ? rows.slice(0, limit) : rows.slice(0, limit).reverse();
  const hasOlder = isOlder ? hasMoreRows : hasCursor;
  const hasNewer = isOlder ? hasCursor : hasMoreRows;
  return {
    items,
    nextCursor: hasOlder ? toCursor(items.at(-1)) : null,
    previousCursor: hasNewer ? toCursor(items[0]) : null,
  };
}

function toCursor(message: MessageView | undefined): string | null {
  return message ? String(message.sequence) : null;
}
