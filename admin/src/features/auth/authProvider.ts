import { sessionRoutes, type StaffIdentity } from '@stillpond/contract/routes/admin/session';
import type { AuthProvider } from 'react-admin';
import type { z } from 'zod';

import { hasErrorCode } from '../../api/ApiError';
import { sendRequest } from '../../api/sendRequest';
import { markSessionRenewed } from '../../api/sessionStore';

/**
 * Kept until sign-out. A session that expires meanwhile is renewed by `SessionExpiredDialog`,
 * because react-admin's redirect to the login page would discard unsaved forms.
 */
let identityRequest: Promise<StaffIdentity | null> | undefined;

/** Resolves to null when nobody is signed in. */
async function fetchIdentity(): Promise<StaffIdentity | null> {
  try {
    return await sendRequest(sessionRoutes.getIdentity, {}, { renewsSession: false });
  } catch {
    return null;
  }
}

async function requireIdentity(): Promise<StaffIdentity> {
  identityRequest ??= fetchIdentity();
  const identity = await identityRequest;
  // With `message: false`, react-admin opens the login page without an error toast.
  if (!identity) throw Object.assign(new Error(), { message: false });
  return identity;
}

export async function signIn(body: z.input<typeof sessionRoutes.login.body>): Promise<void> {
  const identity = await sendRequest(sessionRoutes.login, { body }, { renewsSession: false });
  identityRequest = Promise.resolve(identity);
  markSessionRenewed();
}

async function signOut(): Promise<void> {
  if (!(await identityRequest)) return;
  try {
    await sendRequest(sessionRoutes.logout, {}, { renewsSession: false });
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
  }
  identityRequest = Promise.resolve(null);
}

export const authProvider: AuthProvider = {
  login: signIn,
  logout: signOut,
  getIdentity: requireIdentity,
  checkAuth: async () => {
    await requireIdentity();
  },
  // `sendHttpRequest` handles 401 responses, so no error signs the person out.
  checkError: () => Promise.resolve(),
};
