import { and } from 'drizzle-orm';
import { chats, type Chat, type HandoffReason } from '../../db/schema/chats.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { ReplyLanguage } from '../../i18n/languages.ts';
import { recordFaqUses } from '../assistant/faqs/faq-usage.ts';
import { loadHistory } from '../assistant/reply/history.ts';
import { performBookingAction } from '../booking/ai/perform-booking-action.ts';
import type { BookingDependencies } from '../booking/booking-connection.ts';
import { NO_REPLY_OWED } from '../delivery/chat-state.ts';
import { announceQueuedMessage } from '../delivery/queue-message.ts';
import { restartNoReplyJobs } from '../follow-ups/no-reply-jobs.ts';
import { handOffChat } from '../handoffs/hand-off-chat.ts';
import { notifyMembers } from '../notifications/notify-members.ts';
import { draftReply, type DraftDependencies } from './draft-reply.ts';
import { getAiEligibility } from './eligibility.ts';
import { claimLease, isLeaseHeld, releaseLease, startLeaseRenewal, type Lease } from './lease.ts';
import { isReplyLimitReached } from './reply-limit.ts';
import { hasNoNewerMessage, isDraftCurrent, storeReply, type Reply } from './store-reply.ts';

export type ReplyDependencies = DraftDependencies &
  BookingDependencies &
  Pick<Dependencies, 'replyQueue'>;

/** `repeat` means that the chat may still be owed a reply. */
type TurnResult = 'done' | 'repeat';

async function handOffTurn(
  dependencies: ReplyDependencies,
  { chat, token }: Lease,
  reason: HandoffReason,
  language?: ReplyLanguage,
): Promise<TurnResult> {
  await handOffChat(dependencies, {
    chatId: chat.id,
    reason,
    language,
    condition: isLeaseHeld(chat.id, token),
  });
  return 'done';
}

/** Ends a turn without a reply: the AI was switched off, or the customer unsent her message. */
async function skipTurn(
  { database }: ReplyDependencies,
  lease: Lease,
  shouldNotifyStaff: boolean,
): Promise<TurnResult> {
  const { id: chatId, businessId } = lease.chat;
  await database.transaction(async (transaction) => {
    await transaction
      .update(chats)
      .set(NO_REPLY_OWED)
      .where(and(isLeaseHeld(chatId, lease.token), hasNoNewerMessage));
    if (shouldNotifyStaff) {
      await notifyMembers(transaction, { businessId, event: 'unanswered_message', chatId });
    }
    await releaseLease(transaction, lease);
  });
  return 'repeat';
}

async function discardDraft({ database }: ReplyDependencies, lease: Lease): Promise<TurnResult> {
  await releaseLease(database, lease);
  return 'repeat';
}

async function sendReply(
  dependencies: ReplyDependencies,
  lease: Lease,
  reply: Reply,
): Promise<TurnResult> {
  const storedReply = await storeReply(dependencies, lease, reply);
  if (!storedReply) return discardDraft(dependencies, lease);

  const { id: chatId, businessId } = lease.chat;
  const { id, claimedMessage, replyDurationMs, isAnotherReplyOwed, hasNoReplyRule } = storedReply;
  announceQueuedMessage(dependencies, { id, chatId, businessId }, claimedMessage);
  dependencies.metrics.replySeconds.observe(replyDurationMs / 1000);
  if (hasNoReplyRule && !isAnotherReplyOwed) {
    await restartNoReplyJobs(dependencies.database, {
      businessId,
      chatId,
      now: dependencies.clock.now(),
    });
  }
  await recordFaqUses(dependencies, reply.sources);
  return isAnotherReplyOwed ? 'repeat' : 'done';
}

async function runTurn(dependencies: ReplyDependencies, lease: Lease): Promise<TurnResult> {
  const { database } = dependencies;
  const { chat, knowledge } = lease;
  const now = dependencies.clock.now();
  // The claim's snapshot can miss a message that it waited for, so the history is read after it.
  const history = await loadHistory(database, chat);

  const answeredSequence = history.findLast(({ isUnanswered }) => isUnanswered)?.sequence;
  if (answeredSequence === undefined) return skipTurn(dependencies, lease, false);
  const aiState = { ...chat, isAssistantEnabled: knowledge.config.isEnabled };
  const eligibility = getAiEligibility(aiState, lease.channelStatus, now);
  if (eligibility === 'unassigned') return skipTurn(dependencies, lease, !chat.isHidden);
  if (eligibility === 'channel_error') return handOffTurn(dependencies, lease, eligibility);
  if (await isReplyLimitReached(database, chat.id, history, now)) {
    return handOffTurn(dependencies, lease, 'reply_limit');
  }

  const draft = await draftReply(dependencies, lease, history);
  if (draft.type === 'handoff') {
    return handOffTurn(dependencies, lease, draft.reason, draft.language);
  }
  if (draft.type === 'reply') {
    const { text, sources } = draft;
    return sendReply(dependencies, lease, {
      text,
      sources,
      visitId: null,
      answeredSequence,
      ignoresNewerMessages: !draft.hasTimeToRedraft,
    });
  }

  // An action cannot be discarded like a draft, so the check comes first. If its confirmation is
  // discarded all the same, the booking module tells the customer.
  if (!(await isDraftCurrent(database, lease))) return discardDraft(dependencies, lease);
  const outcome = await performBookingAction(dependencies, {
    business: knowledge.business,
    chat,
    action: draft.action,
    language: draft.language,
  });
  if (outcome.type === 'handoff') {
    return handOffTurn(dependencies, lease, outcome.reason, draft.language);
  }
  const { text, sources, visitId } = outcome;
  return sendReply(dependencies, lease, {
    text,
    sources: { faqs: draft.faqs, ...sources },
    visitId,
    answeredSequence,
    ignoresNewerMessages: true,
  });
}

async function replyToChat(dependencies: ReplyDependencies, chatId: string): Promise<void> {
  let result: TurnResult = 'repeat';
  while (result === 'repeat') {
    const lease = await claimLease(
      dependencies.database,
      chatId,
      dependencies.settings.timing.leaseMs,
    );
    if (!lease) return;
    const stopLeaseRenewal = startLeaseRenewal(dependencies, lease);
    result = await runTurn(dependencies, lease).finally(stopLeaseRenewal);
  }
}

/** Answers the chat if a reply is owed and no other task is writing it. Any process may call it at any time. */
export function startReply(
  dependencies: ReplyDependencies,
  chat: Pick<Chat, 'id' | 'businessId'>,
): void {
  dependencies.backgroundTasks.start('reply-to-chat', () =>
    dependencies.replyQueue.run(chat.businessId, chat.id, () => replyToChat(dependencies, chat.id)),
  );
}
