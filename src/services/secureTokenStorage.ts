import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './tokenStorage';

export function createSecureTokenStorage(key: string): TokenStorage {
  return {
    readToken: () => SecureStore.getItemAsync(key),
    writeToken: (token) =>
      SecureStore.setItemAsync(key, token, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    deleteToken: () => SecureStore.deleteItemAsync(key),
  };
}
