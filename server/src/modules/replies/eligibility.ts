import type { Channel } from '../../db/schema/channels.ts';
import type { Chat } from '../../db/schema/chats.ts';

export interface AiState extends Pick<Chat, 'aiPausedUntil' | 'needsHuman' | 'isHidden'> {
  isAssistantEnabled: boolean;
}

/** `unassigned`: the business has taken the chat from the AI, whether or not its channel works. */
type AiEligibility = 'eligible' | 'unassigned' | 'channel_error';

export function getAiEligibility(
  state: AiState,
  channelStatus: Channel['status'],
  now: Date,
): AiEligibility {
  const isPaused = state.aiPausedUntil !== null && state.aiPausedUntil > now;
  if (!state.isAssistantEnabled || isPaused || state.needsHuman || state.isHidden) {
    return 'unassigned';
  }
  return channelStatus === 'connected' ? 'eligible' : 'channel_error';
}
