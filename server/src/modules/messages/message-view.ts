import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/queries.ts';
import { files } from '../../db/schema/files.ts';
import { messages } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { fileViewColumns } from '../files/file-view.ts';
import type { MessageView } from './schemas.ts';

/** The selection that yields a `MessageView`, given a left join with files. */
export const messageViewColumns = {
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
