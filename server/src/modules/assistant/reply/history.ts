import { and, desc, eq, notInArray, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.ts';
import { definePreparedQuery } from '../../../db/queries.ts';
import type { Chat } from '../../../db/schema/chats.ts';
import { messages, type Message } from '../../../db/schema/messages.ts';
import type { HistoryMessage } from './reply-types.ts';

export const HISTORY_MESSAGE_COUNT = 20;
const MAX_STAFF_TEXT_COUNT = 500;

const isVisibleToCustomer = notInArray(messages.status, ['deleted', 'failed']);

export type StoredHistoryMessage = HistoryMessage &
  Pick<Message, 'sequence' | 'externalMessageId' | 'createdAt'>;

const getHistoryQuery = definePreparedQuery((database) => {
  const { sequence, sender, kind, purpose, body, externalMessageId, createdAt } = messages;
  return database
    .select({ sequence, sender, kind, purpose, body, externalMessageId, createdAt })
    .from(messages)
    .where(and(eq(messages.chatId, sql.placeholder('chatId')), isVisibleToCustomer))
    .orderBy(desc(messages.sequence))
    .limit(HISTORY_MESSAGE_COUNT)
    .prepare('load_assistant_history');
});

/** Returns the latest messages that the customer can see, oldest first. */
export async function loadHistory(
  database: Database,
  chat: Pick<Chat, 'id' | 'answeredSequence'>,
): Promise<StoredHistoryMessage[]> {
  const rows = await getHistoryQuery(database).execute({ chatId: chat.id });
  return rows.reverse().map((row) => ({
    ...row,
    isUnanswered: row.sender === 'customer' && row.sequence > chat.answeredSequence,
  }));
}

export async function loadStaffTexts(database: Database, chatId: string): Promise<string[]> {
  const rows = await database
    .select({ body: messages.body })
    .from(messages)
    .where(and(eq(messages.chatId, chatId), eq(messages.sender, 'staff'), isVisibleToCustomer))
    .orderBy(desc(messages.sequence))
    .limit(MAX_STAFF_TEXT_COUNT);
  return rows.map(({ body }) => body);
}

/** Builds the history of a conversation that is not stored, as in the Test sandbox. */
export function buildHistory(conversation: Pick<Message, 'sender' | 'body'>[]): HistoryMessage[] {
  const lastReplyIndex = conversation.findLastIndex(({ sender }) => sender !== 'customer');
  return conversation
    .map(({ sender, body }, index): HistoryMessage => ({
      sender,
      body,
      kind: 'text',
      purpose: null,
      isUnanswered: index > lastReplyIndex,
    }))
    .slice(-HISTORY_MESSAGE_COUNT);
}
