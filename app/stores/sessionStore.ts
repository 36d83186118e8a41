import { accessRoutes, type Me, type Member } from '@stillpond/contract/routes/access';
import type { MemberSession } from '@stillpond/contract/routes/accounts';
import { z } from 'zod';
import { create } from 'zustand';

import { reportError } from '../services/crashService';
import { openStoredValue } from '../services/storage/appStorage';
import { createId } from '../utils/ids';
import { createTaskQueue } from '../utils/taskQueue';
import { readToken, removeToken, saveToken } from './tokenStore';

const sessionSchema = z.object({
  access: z.enum(['none', 'granted', 'revoked']),
  installId: z.string(),
  code: z.string().nullable(),
  /** Outlasts an expired sign-in and a revoked code, so that the member's records stay in reach. */
  member: accessRoutes.getMe.response.shape.member,
  isSignInExpired: z.boolean(),
  unreadAnswerCount: z.int(),
});
type Session = z.infer<typeof sessionSchema>;

export interface SessionState extends Session {
  /** Increases when the code or the account changes, which makes responses in flight stale. */
  generation: number;
}

const storedSession = openStoredValue('session', sessionSchema);

/** Keeps token reads out of the interval in which the session and its token are replaced. */
const enqueueTask = createTaskQueue();

export const useSessionStore = create<SessionState>(() => ({
  access: 'none',
  installId: '',
  code: null,
  member: null,
  isSignInExpired: false,
  unreadAnswerCount: 0,
  generation: 0,
}));

export function selectIsSignedIn({ member, isSignInExpired }: SessionState): boolean {
  return member !== null && !isSignInExpired;
}

function writeSession(changes: Partial<Session> = {}): Promise<void> {
  const { generation, ...session } = useSessionStore.getState();
  return storedSession.write({ ...session, ...changes });
}

/** For facts that the server would repeat, so that a failed write needs no retry. */
export async function updateSession(changes: Partial<Session>): Promise<void> {
  useSessionStore.setState(changes);
  await enqueueTask(() => writeSession()).catch((error: unknown) =>
    reportError(error, 'updateSession'),
  );
}

/** Removes the old token first, so that an interruption never pairs it with another account. */
function replaceSession(changes: Partial<Session>, token: string | null): Promise<void> {
  return enqueueTask(async () => {
    await removeToken();
    await writeSession(changes);
    if (token !== null) {
      await saveToken(token);
    }
    useSessionStore.setState(({ generation }) => ({ ...changes, generation: generation + 1 }));
  });
}

export async function loadSession(): Promise<void> {
  const session = await storedSession.read();
  if (session) {
    useSessionStore.setState(session);
  } else {
    await updateSession({ installId: createId() });
  }
}

/** Rejects when the keychain cannot be read, which leaves the session as it is. */
export function getToken(): Promise<string | null> {
  // The iOS keychain outlives an uninstall, so a token without a session is someone else's.
  return enqueueTask(async () =>
    useSessionStore.getState().access === 'none' ? null : readToken(),
  );
}

/** A member stays a member. */
export function grantAccess(code: string, token: string): Promise<void> {
  return replaceSession({ access: 'granted', code }, token);
}

export function startMemberSession({
  token,
  member,
  codeUsed: code,
}: MemberSession): Promise<void> {
  return replaceSession({ access: 'granted', code, member, isSignInExpired: false }, token);
}

/** Leaves the phone a guest. The next request obtains a guest token. */
export function endMemberSession(): Promise<void> {
  return replaceSession({ member: null, isSignInExpired: false, unreadAnswerCount: 0 }, null);
}

export function updateMember(member: Member): Promise<void> {
  return updateSession({ member });
}

export function setUnreadAnswerCount(unreadAnswerCount: number): void {
  void updateSession({ unreadAnswerCount });
}

export function applyOnlineCheck({ member, codeUsed, unreadAnswerCount }: Me): Promise<void> {
  const storedMember = useSessionStore.getState().member;
  const isSameAccount = member?.id === storedMember?.id;
  return updateSession({
    access: 'granted',
    code: codeUsed,
    member: isSameAccount ? member : storedMember,
    isSignInExpired: storedMember !== null && !isSameAccount,
    unreadAnswerCount,
  });
}
