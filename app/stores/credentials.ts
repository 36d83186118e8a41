import { createStore } from 'zustand';

import { type AccessGrant, validateCode } from '../services/accessService';
import type { ApiCredentials } from '../types/api';
import { hasErrorCode } from '../utils/apiError';
import { getToken, updateSession, useSessionStore } from './sessionStore';
import { saveToken } from './tokenStore';

/** Requests that are rejected together share one renewal. */
const renewalStore = createStore<{ pendingRenewal: Promise<void> | null }>(() => ({
  pendingRenewal: null,
}));

/** Resolves to null for a revoked code, the only kind that is refused to a known install. */
async function revalidateCode(code: string, installId: string): Promise<AccessGrant | null> {
  try {
    return await validateCode({ code, installId });
  } catch (error) {
    if (hasErrorCode(error, 'code_not_recognised', 'code_revoked')) {
      return null;
    }
    throw error;
  }
}

/** A member keeps their records and carries on with a guest token until they sign in again. */
async function obtainGuestToken(): Promise<void> {
  const { access, code, installId, member, generation } = useSessionStore.getState();
  if (member) {
    await updateSession({ isSignInExpired: true });
  }
  if (access !== 'granted') {
    return;
  }

  const grant = code === null ? null : await revalidateCode(code, installId);
  if (useSessionStore.getState().generation === generation) {
    await (grant ? saveToken(grant.token) : updateSession({ access: 'revoked' }));
  }
}

async function renewToken(rejectedToken: string | null): Promise<string | null> {
  if (rejectedToken === (await getToken())) {
    const pendingRenewal =
      renewalStore.getState().pendingRenewal ??
      obtainGuestToken().finally(() => renewalStore.setState({ pendingRenewal: null }));
    renewalStore.setState({ pendingRenewal });
    await pendingRenewal;
  }
  return getToken();
}

export const sessionCredentials: ApiCredentials = {
  getToken: async () => (await getToken()) ?? renewToken(null),
  renewToken,
  async reportRevocation(rejectedToken) {
    if (rejectedToken === (await getToken())) {
      await updateSession({ access: 'revoked' });
    }
  },
};
