import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../services';

const TOKEN_KEY = 'mudroom.session-token';
// Background sync runs while the phone is locked, when the default accessibility would throw.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
