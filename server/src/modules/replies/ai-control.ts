import { and, desc, eq, gt, inArray, ne } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { addToDatabaseTime, getOnlyRow } from '../../db/queries.ts';
import { assistantConfigs } from '../../db/schema/assistant.ts';
import { channels } from '../../db/schema/channels.ts';
import { chats, type Chat } from '../../db/schema/chats.ts';
import { messages } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { NO_HANDOFF, NO_REPLY_OWED } from '../delivery/chat-state.ts';
import { getAiEligibility } from './eligibility.ts';
import { startReply, type ReplyDependencies } from './reply-to-chat.ts';

type ChatReference = Pick<Chat, 'id' | 'businessId'>;

/** Also discards a reply that is being drafted. */
export async function pauseAi(
  { database, events }: Pick<Dependencies, 'database' | 'events'>,
  { id, businessId }: ChatReference,
  aiPausedUntil: Date,
): Promise<void> {
  await database
    .update(chats)
    .set({ ...NO_REPLY_OWED, aiPausedUntil })
    .where(eq(chats.id, id));
  events.publish({ type: 'chat.updated', businessId, id });
}

/** The AI answers from the customer's next message on. */
export async function resumeAi(
  { database, events }: Pick<Dependencies, 'database' | 'events'>,
  { id, businessId }: ChatReference,
): Promise<void> {
  await database.update(chats).set({ aiPausedUntil: null }).where(eq(chats.id, id));
  events.publish({ type: 'chat.updated', businessId, id });
}

/** A reply that failed to send has answered nothing, although storing it advanced answeredSequence. */
async function findAnsweredSequence(database: Database, chat: Chat): Promise<number> {
  const [lastReply] = await database
    .select({ sequence: messages.sequence })
    .from(messages)
    .where(
      and(
        eq(messages.chatId, chat.id),
        inArray(messages.sender, ['ai', 'staff']),
        ne(messages.status, 'failed'),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(1);
  return Math.min(chat.answeredSequence, lastReply?.sequence ?? 0);
}

/** Ends the chat's handoff, if it has one, and a pause with it. An unanswered message gets a reply. */
export async function handBackToAi(
  dependencies: ReplyDependencies,
  { id, businessId }: ChatReference,
): Promise<void> {
  const { database, clock, events, settings } = dependencies;
  await database.transaction(async (transaction) => {
    const [chat] = await transaction
      .update(chats)
      .set({ ...NO_HANDOFF, aiPausedUntil: null })
      .where(and(eq(chats.id, id), chats.needsHuman))
      .returning();
    if (!chat) return;

    const source = getOnlyRow(
      await transaction
        .select({ channelStatus: channels.status, isAssistantEnabled: assistantConfigs.isEnabled })
        .from(channels)
        .innerJoin(assistantConfigs, eq(assistantConfigs.businessId, channels.businessId))
        .where(eq(channels.id, chat.channelId)),
    );
    const eligibility = getAiEligibility({ ...chat, ...source }, source.channelStatus, clock.now());
    if (eligibility !== 'eligible') return;

    const answeredSequence = await findAnsweredSequence(transaction, chat);
    const unansweredCount = await transaction.$count(
      messages,
      and(
        eq(messages.chatId, id),
        eq(messages.sender, 'customer'),
        gt(messages.sequence, answeredSequence),
        ne(messages.body, ''),
      ),
    );
    if (unansweredCount === 0) return;
    await transaction
      .update(chats)
      .set({ answeredSequence, replyDeadline: addToDatabaseTime(settings.timing.replyDeadlineMs) })
      .where(eq(chats.id, id));
  });
  events.publish({ type: 'chat.updated', businessId, id });
  startReply(dependencies, { id, businessId });
}
