import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { InterfaceLanguage } from '../i18n/languages';

interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | InterfaceLanguage;
  /** Selects the first screen without a session: Sign in when true, Sign up when false. */
  hasSignedInBefore: boolean;
  hasRequestedPushPermission: boolean;
  /** Null until the user opens or closes the statistics card. */
  isStatisticsExpanded: boolean | null;
}

const version0Schema = z.looseObject({ isStatisticsExpanded: z.boolean().nullish() });

/** Version 0 stored `isStatisticsExpanded: true` as the default, so only `false` is a choice. */
function migrateFromVersion0(storedState: unknown): object {
  const { isStatisticsExpanded, ...preferences } = version0Schema.parse(storedState);
  return { ...preferences, isStatisticsExpanded: isStatisticsExpanded === false ? false : null };
}

/** Settings of this phone. They outlive a session. */
export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      appearance: 'system',
      language: 'system',
      hasSignedInBefore: false,
      hasRequestedPushPermission: false,
      isStatisticsExpanded: null,
    }),
    {
      name: 'foyer.preferences',
      storage: createJSONStorage(() => AsyncStorage),
      version: 1,
      migrate: migrateFromVersion0,
      // Startup awaits rehydrate(), so that the first frame has the stored theme and language.
      skipHydration: true,
    },
  ),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
