import AsyncStorage from '@react-native-async-storage/async-storage';

import { usePreferencesStore } from './preferencesStore';

async function restorePreferences(version: number, state: object): Promise<void> {
  await AsyncStorage.setItem('foyer.preferences', JSON.stringify({ version, state }));
  await usePreferencesStore.persist.rehydrate();
}

it('resets the expanded statistics card that version 0 stored as its default', async () => {
  await restorePreferences(0, { isStatisticsExpanded: true });

  expect(usePreferencesStore.getState().isStatisticsExpanded).toBeNull();
});

it('keeps a collapsed statistics card from version 0', async () => {
  await restorePreferences(0, { isStatisticsExpanded: false });

  expect(usePreferencesStore.getState().isStatisticsExpanded).toBe(false);
});

it('keeps the other preferences from version 0', async () => {
  await restorePreferences(0, { appearance: 'dark', language: 'de', isStatisticsExpanded: true });

  expect(usePreferencesStore.getState()).toMatchObject({ appearance: 'dark', language: 'de' });
});

it('keeps an expanded statistics card from version 1', async () => {
  await restorePreferences(1, { isStatisticsExpanded: true });

  expect(usePreferencesStore.getState().isStatisticsExpanded).toBe(true);
});
