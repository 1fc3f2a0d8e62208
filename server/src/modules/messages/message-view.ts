import { and, asc, desc, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { files } from '../../db/schema/files.ts';
import { messages } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { fileViewColumns } from '../files/file-view.ts';
import type { ListMessagesQuery, MessagePage, MessageView } from './schemas.ts';

const messageViewColumns = {
  id: messages.id,
  chatId: messages.chatId,
  sequence: messages.sequence,
  sender: messages.sender,
  staffName: messages.staffName,
  kind: messages.kind,
  purpose: messages.purpose,
  body: messages.body,
  file: fileViewColumns,
  mediaStatus: messages.mediaStatus,
  visitId: messages.visitId,
  sources: messages.sources,
  status: messages.status,
  failureCode: messages.failureCode,
  idempotencyKey: messages.idempotencyKey,
  editedAt: messages.editedAt,
  createdAt: messages.createdAt,
};

const getMessageQuery = definePreparedQuery((database) =>
  database
    .select(messageViewColumns)
    .from(messages)
    .leftJoin(files, eq(files.id, messages.fileId))
    .where(eq(messages.id, sql.placeholder('messageId')))
    .prepare('get_message_view'),
);

export async function getMessageView(
  { database }: Pick<Dependencies, 'database'>,
  messageId: string,
): Promise<MessageView | undefined> {
  const [view] = await getMessageQuery(database).execute({ messageId });
  return view;
}

export async function requireMessageView(
  dependencies: Pick<Dependencies, 'database'>,
  messageId: string,
): Promise<MessageView> {
  const view = await getMessageView(dependencies, messageId);
  if (!view) throw createNotFoundError();
  return view;
}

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
