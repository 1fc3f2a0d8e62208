import type { InboundMessage } from '../../adapters/messengers/messenger.ts';
import type { Channel } from '../../db/schema/channels.ts';
import { isStopKeyword } from '../follow-ups/stop-keywords.ts';
import { getAiEligibility, type AiState } from '../replies/eligibility.ts';

export type InboundResponse =
  | { type: 'ai_reply' }
  | { type: 'handoff'; reason: 'attachment' | 'channel_error' }
  | { type: 'notify_staff' }
  | { type: 'opt_out' }
  | { type: 'none' };

export function isOptOut({ kind, text }: Pick<InboundMessage, 'kind' | 'text'>): boolean {
  return kind === 'text' && isStopKeyword(text);
}

/** Decides who answers a customer's message. */
export function chooseResponse(
  { kind, text }: Pick<InboundMessage, 'kind' | 'text'>,
  aiState: AiState,
  channelStatus: Channel['status'],
  now: Date,
): InboundResponse {
  if (kind === 'sticker' || kind === 'story_mention') return { type: 'none' };
  if (isOptOut({ kind, text })) return { type: 'opt_out' };

  const eligibility = getAiEligibility(aiState, channelStatus, now);
  if (eligibility === 'unassigned') return { type: 'notify_staff' };
  if (eligibility === 'channel_error') return { type: 'handoff', reason: eligibility };
  if (kind === 'voice' || kind === 'unsupported' || text.trim() === '') {
    return { type: 'handoff', reason: 'attachment' };
  }
  return { type: 'ai_reply' };
}
