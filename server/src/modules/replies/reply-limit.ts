import { subMinutes } from 'date-fns';
import { and, desc, eq, gt, or } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { messages } from '../../db/schema/messages.ts';
import { HISTORY_MESSAGE_COUNT, type StoredHistoryMessage } from '../assistant/reply/history.ts';

const MAX_REPLIES_PER_WINDOW = 20;
const WINDOW_MINUTES = 10;

/** Detects a loop with an auto-responder. A handoff restarts the count. */
export async function isReplyLimitReached(
  database: Database,
  chatId: string,
  history: StoredHistoryMessage[],
  now: Date,
): Promise<boolean> {
  const windowStart = subMinutes(now, WINDOW_MINUTES);
  const recentMessageCount = history.filter(({ createdAt }) => createdAt > windowStart).length;
  if (recentMessageCount < HISTORY_MESSAGE_COUNT) return false;

  const replies = await database
    .select({ sender: messages.sender })
    .from(messages)
    .where(
      and(
        eq(messages.chatId, chatId),
        gt(messages.createdAt, windowStart),
        or(eq(messages.sender, 'ai'), eq(messages.purpose, 'handoff_notice')),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(MAX_REPLIES_PER_WINDOW);
  return replies.filter(({ sender }) => sender === 'ai').length === MAX_REPLIES_PER_WINDOW;
}
