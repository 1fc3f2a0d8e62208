import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '../../src/services/tokenStorage';
import { TOKEN_STORAGE_KEY } from '../storageKeys';

/** Stores the token unencrypted, because a browser has no keychain. */
export function createFakeTokenStorage(): TokenStorage {
  return {
    readToken: () => AsyncStorage.getItem(TOKEN_STORAGE_KEY),
    writeToken: (token) => AsyncStorage.setItem(TOKEN_STORAGE_KEY, token),
    deleteToken: () => AsyncStorage.removeItem(TOKEN_STORAGE_KEY),
  };
}
