import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage, TokenStorage } from '../storage';

const TOKEN_KEY = 'mealjot.token';
const INSTALL_MARKER_KEY = 'mealjot.installMarker';

// The default accessibility fails while the phone is locked, which background work meets.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS keychain survives an uninstall and `storage` does not, so a token without the
 * marker in `storage` belongs to an earlier installation and is discarded.
 */
export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  const removeToken = () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);

  return {
    async getToken() {
      if ((await storage.getItem(INSTALL_MARKER_KEY)) === null) {
        await removeToken();
        return null;
      }
      return SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
    },
    async setToken(token) {
      await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
      await storage.setItem(INSTALL_MARKER_KEY, 'true');
    },
    removeToken,
  };
}
