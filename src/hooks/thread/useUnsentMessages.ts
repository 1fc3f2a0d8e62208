import { discardOutboxEntry } from '../../api/outboxSender';
import { useServices } from '../../services/services';
import { removeDrafts } from '../../stores/draftsStore';
import { getOutboxEntries, useOutboxStore } from '../../stores/outboxStore';
import { useCurrentUser } from '../useCurrentUser';

interface UnsentMessages {
  unsentCount: number;
  /** Deletes the user's outbox entries and drafts, with their attachments. */
  discardUnsentMessages: () => void;
}

export function useUnsentMessages(): UnsentMessages {
  const { deviceFiles } = useServices();
  const userId = useCurrentUser().id;
  const unsentCount = useOutboxStore(
    ({ entries }) => entries.filter((entry) => entry.userId === userId).length,
  );

  function discardUnsentMessages(): void {
    // Newest first, because removing the oldest entry of a chat starts sending the next.
    for (const entry of getOutboxEntries(userId).reverse()) {
      void discardOutboxEntry(deviceFiles, entry);
    }
    for (const { attachment } of removeDrafts(userId)) {
      if (attachment) void deviceFiles.deleteSavedFile(attachment.key);
    }
  }

  return { unsentCount, discardUnsentMessages };
}
