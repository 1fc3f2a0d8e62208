import type { Chat } from '../../api/generated';
import { isAiPaused } from '../../utils/chatPause';
import { useAssistantConfig } from '../assistant/useAssistantConfig';
import { useNow } from '../useNow';

/**
 * `off` applies to the whole business, `paused` to one chat, `waiting` to a handoff, and
 * `unavailable` to a chat that is hidden or whose channel is not connected.
 */
export type AiStatus = 'on' | 'paused' | 'waiting' | 'off' | 'unavailable';

export function useAiStatus(chat: Chat): AiStatus {
  const { data: config } = useAssistantConfig();
  const now = useNow();
  if (chat.isHidden || chat.channel.status !== 'connected') return 'unavailable';
  if (isAiPaused(chat, now)) return 'paused';
  if (config?.isEnabled === false) return 'off';
  return chat.needsHuman ? 'waiting' : 'on';
}
