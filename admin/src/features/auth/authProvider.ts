import { sessionRoutes } from '@stillpond/contract/routes/admin/session';
import type { AuthProvider } from 'react-admin';
import type { z } from 'zod';

import { hasErrorCode } from '../../api/ApiError';
import { queryClient } from '../../api/queryClient';
import { sendRequest } from '../../api/sendRequest';
import { markSessionRenewed } from '../../api/sessionStore';

/**
 * Stays true until sign-out. A session that expires meanwhile is renewed by `SessionExpiredDialog`,
 * because react-admin's redirect to the login page would discard unsaved forms.
 */
let isSignedIn: Promise<boolean> | undefined;

async function checkSession(): Promise<boolean> {
  try {
    await sendRequest(sessionRoutes.getIdentity, {}, { renewsSession: false });
    return true;
  } catch {
    return false;
  }
}

async function assertSignedIn(): Promise<void> {
  isSignedIn ??= checkSession();
  // With `message: false`, react-admin opens the login page without an error toast.
  if (!(await isSignedIn)) {
    throw Object.assign(new Error(), { message: false });
  }
}

export async function signIn(body: z.input<typeof sessionRoutes.login.body>): Promise<void> {
  await sendRequest(sessionRoutes.login, { body }, { renewsSession: false });
  isSignedIn = Promise.resolve(true);
  markSessionRenewed();
  void queryClient.invalidateQueries({ queryKey: [sessionRoutes.getIdentity.path] });
}

async function signOut(): Promise<void> {
  if (!(await isSignedIn)) {
    return;
  }
  try {
    await sendRequest(sessionRoutes.logout, {}, { renewsSession: false });
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) {
      throw error;
    }
  }
  isSignedIn = Promise.resolve(false);
}

export const authProvider: AuthProvider = {
  login: signIn,
  logout: signOut,
  checkAuth: assertSignedIn,
  // `sendHttpRequest` handles 401 responses, so no error signs the person out.
  checkError: () => Promise.resolve(),
};
