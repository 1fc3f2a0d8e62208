import type { Chat } from '../../api/generated';
import { isAiPaused } from '../../utils/chatPause';
import { useAssistantConfig } from '../assistant/useAssistantConfig';
import { useNow } from '../useNow';

/** `off` applies to the whole business, and `paused` to one chat. */
export type AiStatus = 'on' | 'paused' | 'off';

export function useAiStatus(chat: Chat): AiStatus {
  const { data: config } = useAssistantConfig();
  const now = useNow();
  if (isAiPaused(chat, now)) return 'paused';
  return config?.isEnabled === false ? 'off' : 'on';
}
