import type { Dependencies } from '../../dependencies.ts';
import { findActiveChannel } from '../channels/connections.ts';

// Telegram hides the indicator after 5 s.
const TYPING_INTERVAL_MS = 4_500;

export type TypingDependencies = Pick<
  Dependencies,
  'database' | 'cipher' | 'messengers' | 'settings' | 'logger' | 'backgroundTasks'
>;

interface TypingTarget {
  channelId: string;
  externalChatId: string;
  externalMessageId: string | null;
}

async function showTyping(dependencies: TypingDependencies, target: TypingTarget): Promise<void> {
  try {
    const channel = await findActiveChannel(dependencies, target.channelId);
    await channel?.adapter.showTyping(channel.connection, target);
  } catch (error) {
    // The indicator is cosmetic, and the send that follows reports a broken channel.
    dependencies.logger.debug({ err: error, channelId: target.channelId }, 'showTyping failed');
  }
}

/** Returns the function that stops the indicator. */
export function startTypingIndicator(
  dependencies: TypingDependencies,
  target: TypingTarget,
): () => void {
  let timer = setTimeout(refreshIndicator, dependencies.settings.timing.typingDelayMs);
  function refreshIndicator(): void {
    dependencies.backgroundTasks.start('show-typing', () => showTyping(dependencies, target));
    timer = setTimeout(refreshIndicator, TYPING_INTERVAL_MS);
  }
  return () => {
    clearTimeout(timer);
  };
}
