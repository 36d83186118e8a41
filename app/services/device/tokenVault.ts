import * as SecureStore from 'expo-secure-store';

import type { TokenVault } from '../../types/device';

const TOKEN_KEY = 'sessionToken';

/** Audio and sync run while the phone is locked, when the default keychain class is unreadable. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
