import { randomUUID } from 'expo-crypto';

import { useServices } from '../../services/services';
import {
  EMPTY_DRAFT,
  selectDraft,
  updateDraft,
  useDraftsStore,
  type Attachment,
  type Draft,
} from '../../stores/draftsStore';
import { addOutboxEntry } from '../../stores/outboxStore';
import { useCurrentUser } from '../useCurrentUser';

interface DraftControls {
  draft: Draft;
  setBody: (body: string) => void;
  /** Adds a paragraph after whatever has been typed by the time of the call. */
  appendToBody: (text: string) => void;
  setAttachment: (attachment: Attachment | null) => void;
  /** Moves the draft to the outbox. */
  sendDraft: () => void;
}

export function useDraft(chatId: string): DraftControls {
  const { deviceFiles } = useServices();
  const userId = useCurrentUser().id;
  const draft = useDraftsStore((state) => selectDraft(state, userId, chatId));
  const getLatestDraft = (): Draft => selectDraft(useDraftsStore.getState(), userId, chatId);

  function setBody(body: string): void {
    updateDraft(userId, chatId, { body });
  }

  function appendToBody(text: string): void {
    setBody(`${getLatestDraft().body}\n\n${text}`.trim());
  }

  function setAttachment(attachment: Attachment | null): void {
    const previousAttachment = getLatestDraft().attachment;
    updateDraft(userId, chatId, { attachment });
    if (previousAttachment) void deviceFiles.deleteSavedFile(previousAttachment.key);
  }

  function sendDraft(): void {
    const { body, attachment } = getLatestDraft();
    // A second tap can arrive before the send button is disabled.
    if (body.trim() === '' && attachment === null) return;
    addOutboxEntry({
      idempotencyKey: randomUUID(),
      userId,
      chatId,
      body: body.trim(),
      attachment,
      createdAt: new Date().toISOString(),
    });
    updateDraft(userId, chatId, EMPTY_DRAFT);
  }

  return { draft, setBody, appendToBody, setAttachment, sendDraft };
}
