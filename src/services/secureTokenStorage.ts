import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './tokenStorage';

const TOKEN_KEY = 'foyer.sessionToken';

export function createSecureTokenStorage(): TokenStorage {
  return {
    readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
    writeToken: (token) =>
      SecureStore.setItemAsync(TOKEN_KEY, token, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  };
}
