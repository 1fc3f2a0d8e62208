import type { Chat } from '../../api/generated';
import { isAiPaused } from '../../utils/chatPause';
import { useAssistantConfig } from '../assistant/useAssistantConfig';
import { useNow } from '../useNow';

/** `off` applies to the whole business, `paused` to one chat, and `waiting` to a handoff. */
export type AiStatus = 'on' | 'paused' | 'waiting' | 'off';

export function useAiStatus(chat: Chat): AiStatus {
  const { data: config } = useAssistantConfig();
  const now = useNow();
  if (isAiPaused(chat, now)) return 'paused';
  if (config?.isEnabled === false) return 'off';
  return chat.needsHuman ? 'waiting' : 'on';
}
