import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '../../src/services/tokenStorage';

/** Stores the token unencrypted, because a browser has no keychain. */
export function createFakeTokenStorage(key: string): TokenStorage {
  return {
    readToken: () => AsyncStorage.getItem(key),
    writeToken: (token) => AsyncStorage.setItem(key, token),
    deleteToken: () => AsyncStorage.removeItem(key),
  };
}
