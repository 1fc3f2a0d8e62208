import { onlineManager } from '@tanstack/react-query';

import type { DeviceFiles } from '../services/deviceFiles';
import type { Attachment } from '../stores/draftsStore';
import {
  getOutboxEntries,
  removeOutboxEntry,
  updateOutboxEntry,
  useOutboxStore,
  useUploadProgressStore,
  type OutboxEntry,
} from '../stores/outboxStore';
import { ApiError, ConnectionError, getErrorMessage } from './errors';
import { uploadFile } from './files';
import { sendMessage } from './generated';
import { insertCachedMessageIfAbsent } from './threadCache';

export const OUTBOX_RETRY_DELAY_MS = 3000;

/** An expired session, a rate limit, or a proxy that cannot reach the server. */
const RETRIED_STATUSES = [401, 408, 429, 502, 503, 504];

function shouldStayQueued(error: unknown): boolean {
  return (
    error instanceof ConnectionError ||
    (error instanceof ApiError && RETRIED_STATUSES.includes(error.status))
  );
}

/** Removes `entry` and its saved attachment, which also cancels its upload. */
export async function discardOutboxEntry(
  deviceFiles: DeviceFiles,
  entry: OutboxEntry,
): Promise<void> {
  removeOutboxEntry(entry.idempotencyKey);
  if (entry.attachment) {
    await deviceFiles.deleteSavedFile(entry.attachment.key);
  }
}

async function uploadAttachment(
  deviceFiles: DeviceFiles,
  idempotencyKey: string,
  attachment: Attachment,
  signal: AbortSignal,
): Promise<string> {
  const setProgress = (progress: number | undefined): void =>
    useUploadProgressStore.setState({ [idempotencyKey]: progress });
  const file = { ...attachment, uri: await deviceFiles.getSavedFileUri(attachment.key) };
  try {
    setProgress(0);
    const { id } = await uploadFile(deviceFiles, file, { signal, onProgress: setProgress });
    updateOutboxEntry(idempotencyKey, { fileId: id });
    return id;
  } finally {
    setProgress(undefined);
  }
}

async function sendEntry(
  deviceFiles: DeviceFiles,
  entry: OutboxEntry,
  signal: AbortSignal,
): Promise<void> {
  const { chatId, body, attachment, idempotencyKey } = entry;
  const fileId =
    entry.fileId ??
    (attachment && (await uploadAttachment(deviceFiles, idempotencyKey, attachment, signal)));
  const { data: message } = await sendMessage({
    path: { id: chatId },
    body: { body, fileId, idempotencyKey },
    signal,
  });
  insertCachedMessageIfAbsent(message);
  await discardOutboxEntry(deviceFiles, entry);
}

interface ActiveSend {
  idempotencyKey: string;
  controller: AbortController;
  retryTimer?: ReturnType<typeof setTimeout>;
}

/**
 * Sends the entries of `userId` whenever the phone is online: one at a time in each chat, oldest
 * first. The idempotency key makes a repeated request safe. Returns the function that stops it.
 */
export function startOutboxSender(deviceFiles: DeviceFiles, userId: string): () => void {
  const activeSendsByChatId = new Map<string, ActiveSend>();

  function cancelSend(chatId: string): void {
    const send = activeSendsByChatId.get(chatId);
    activeSendsByChatId.delete(chatId);
    send?.controller.abort();
    clearTimeout(send?.retryTimer);
  }

  function handleFailure(entry: OutboxEntry, send: ActiveSend, error: unknown): void {
    if (send.controller.signal.aborted) {
      return;
    }
    if (shouldStayQueued(error)) {
      send.retryTimer = setTimeout(() => {
        cancelSend(entry.chatId);
        syncSends();
      }, OUTBOX_RETRY_DELAY_MS);
    } else {
      // The server deletes unused files, so a retry uploads the attachment again.
      updateOutboxEntry(entry.idempotencyKey, {
        fileId: null,
        failureMessage: getErrorMessage(error),
      });
    }
  }

  function startSend(entry: OutboxEntry): void {
    const send = { idempotencyKey: entry.idempotencyKey, controller: new AbortController() };
    activeSendsByChatId.set(entry.chatId, send);
    sendEntry(deviceFiles, entry, send.controller.signal).catch((error: unknown) =>
      handleFailure(entry, send, error),
    );
  }

  /** Ends each send whose entry has left the queue, then starts the next entry of each idle chat. */
  function syncSends(): void {
    const queuedEntries = getOutboxEntries(userId).filter((entry) => entry.failureMessage === null);
    for (const [chatId, { idempotencyKey }] of activeSendsByChatId) {
      if (!queuedEntries.some((entry) => entry.idempotencyKey === idempotencyKey)) {
        cancelSend(chatId);
      }
    }
    for (const entry of queuedEntries) {
      if (onlineManager.isOnline() && !activeSendsByChatId.has(entry.chatId)) {
        startSend(entry);
      }
    }
  }

  const unsubscribeFromOutbox = useOutboxStore.subscribe(syncSends);
  const unsubscribeFromOnlineState = onlineManager.subscribe(syncSends);
  syncSends();

  return () => {
    unsubscribeFromOutbox();
    unsubscribeFromOnlineState();
    [...activeSendsByChatId.keys()].forEach(cancelSend);
  };
}
