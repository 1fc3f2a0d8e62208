import { useEventConnection } from '../../hooks/app/useEventConnection';
import { useLanguageSync } from '../../hooks/app/useLanguageSync';
import { useChatEvents } from '../../hooks/chats/useChatEvents';
import { useChannelEvents } from '../../hooks/integrations/useChannelEvents';
import { useThreadSync } from '../../hooks/thread/useThreadSync';

/** Runs the hooks that stay active for a whole session, whichever screen is shown. */
export function SessionEffects(): null {
  useEventConnection();
  useLanguageSync();
  useChatEvents();
  useChannelEvents();
  useThreadSync();
  return null;
}
