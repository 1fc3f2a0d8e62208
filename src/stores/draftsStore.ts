import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LocalFile } from '../services/deviceFiles';

/** A picked file, copied with `DeviceFiles.saveFile` under `key`. */
export interface Attachment extends Omit<LocalFile, 'uri'> {
  key: string;
}

export interface Draft {
  body: string;
  attachment: Attachment | null;
}

interface DraftsState {
  /** By user id, then by chat id. */
  drafts: Record<string, Record<string, Draft | undefined> | undefined>;
}

export const EMPTY_DRAFT: Draft = { body: '', attachment: null };

export const useDraftsStore = create<DraftsState>()(
  persist((): DraftsState => ({ drafts: {} }), {
    name: 'foyer.drafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function selectDraft({ drafts }: DraftsState, userId: string, chatId: string): Draft {
  return drafts[userId]?.[chatId] ?? EMPTY_DRAFT;
}

export function updateDraft(userId: string, chatId: string, changes: Partial<Draft>): void {
  useDraftsStore.setState((state) => {
    const draft = { ...selectDraft(state, userId, chatId), ...changes };
    const isEmpty = draft.body === '' && draft.attachment === null;
    const userDrafts = { ...state.drafts[userId], [chatId]: isEmpty ? undefined : draft };
    return { drafts: { ...state.drafts, [userId]: userDrafts } };
  });
}

/** Removes the drafts of `userId` and returns them. */
export function removeDrafts(userId: string): Draft[] {
  const { drafts } = useDraftsStore.getState();
  useDraftsStore.setState({ drafts: { ...drafts, [userId]: undefined } });
  return Object.values(drafts[userId] ?? {}).filter((draft) => draft !== undefined);
}
