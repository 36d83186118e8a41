import { createStore } from 'zustand';

import { getServices } from '../services/appServices';
import { reportError } from '../services/crashService';

/** `token` is undefined until the keychain has been read. */
const tokenStore = createStore<{ token?: string | null }>(() => ({}));

/** Rejects when the keychain cannot be read. The failure is not cached, so the next call retries. */
export async function readToken(): Promise<string | null> {
  if (tokenStore.getState().token === undefined) {
    const storedToken = await getServices().tokenVault.readToken();
    // A token that was saved during the read is the newer one.
    tokenStore.setState(({ token = storedToken }) => ({ token }));
  }
  return tokenStore.getState().token ?? null;
}

/** A token that the keychain refuses still works until the app is closed. */
export async function saveToken(token: string): Promise<void> {
  tokenStore.setState({ token });
  try {
    await getServices().tokenVault.writeToken(token);
  } catch (error) {
    reportError(error, 'saveToken');
  }
}

export async function removeToken(): Promise<void> {
  await getServices().tokenVault.removeToken();
  tokenStore.setState({ token: null });
}
