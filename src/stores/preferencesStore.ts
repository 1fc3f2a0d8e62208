import AsyncStorage from '@react-native-async-storage/async-storage';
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
      // Startup awaits rehydrate(), so that the first frame has the stored theme and language.
      skipHydration: true,
    },
  ),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
