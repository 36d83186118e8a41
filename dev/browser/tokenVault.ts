import type { TokenVault } from '@stillpond/app/types/device';

const TOKEN_KEY = 'sessionToken';

export const tokenVault: TokenVault = {
  readToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  writeToken(token) {
    localStorage.setItem(TOKEN_KEY, token);
    return Promise.resolve();
  },
  removeToken() {
    localStorage.removeItem(TOKEN_KEY);
    return Promise.resolve();
  },
};
