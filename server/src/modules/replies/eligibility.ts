import type { Channel } from '../../db/schema/channels.ts';
import type { Chat } from '../../db/schema/chats.ts';

export interface AiState extends Pick<Chat, 'aiPausedUntil' | 'needsHuman' | 'isHidden'> {
  isAssistantEnabled: boolean;
}

/** True if the business leaves this chat to the AI, whether or not its channel works. */
export function isAiAssigned(state: AiState, now: Date): boolean {
  const isPaused = state.aiPausedUntil !== null && state.aiPausedUntil > now;
  return state.isAssistantEnabled && !isPaused && !state.needsHuman && !state.isHidden;
}

export function canAiReply(state: AiState, channelStatus: Channel['status'], now: Date): boolean {
  return channelStatus === 'connected' && isAiAssigned(state, now);
}
