import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Draft } from './draftsStore';

/** A composed message that the server has not accepted yet. */
export interface OutboxEntry extends Draft {
  idempotencyKey: string;
  /** Only this user sees and sends the entry. */
  userId: string;
  chatId: string;
  createdAt: string;
  /** Set once the attachment is uploaded. */
  fileId: string | null;
  /** Why the server refused the entry. It is not sent again until the user retries. */
  failureMessage: string | null;
}

interface OutboxState {
  /** Oldest first. */
  entries: OutboxEntry[];
}

export const useOutboxStore = create<OutboxState>()(
  persist((): OutboxState => ({ entries: [] }), {
    name: 'foyer.outbox',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The fraction uploaded, by idempotency key. It changes too often to be persisted. */
export const useUploadProgressStore = create<Record<string, number | undefined>>(() => ({}));

export function addOutboxEntry(entry: Omit<OutboxEntry, 'fileId' | 'failureMessage'>): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: [...entries, { ...entry, fileId: null, failureMessage: null }],
  }));
}

export function updateOutboxEntry(
  idempotencyKey: string,
  changes: Partial<Pick<OutboxEntry, 'fileId' | 'failureMessage'>>,
): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) =>
      entry.idempotencyKey === idempotencyKey ? { ...entry, ...changes } : entry,
    ),
  }));
}

export function removeOutboxEntry(idempotencyKey: string): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.idempotencyKey !== idempotencyKey),
  }));
}

export function getOutboxEntries(userId: string): OutboxEntry[] {
  return useOutboxStore.getState().entries.filter((entry) => entry.userId === userId);
}
