import { useShallow } from 'zustand/react/shallow';

import { useOutboxStore, type OutboxEntry } from '../../stores/outboxStore';
import { useCurrentUser } from '../useCurrentUser';

/** Returns the current user's unsent messages in one chat, oldest first. */
export function useOutboxEntries(chatId: string): OutboxEntry[] {
  const userId = useCurrentUser().id;
  return useOutboxStore(
    useShallow(({ entries }) =>
      entries.filter((entry) => entry.userId === userId && entry.chatId === chatId),
    ),
  );
}
