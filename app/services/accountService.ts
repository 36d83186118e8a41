import type { RouteInput } from '@stillpond/contract/route';
import type { Member } from '@stillpond/contract/routes/access';
import { accountRoutes, type MemberSession } from '@stillpond/contract/routes/accounts';
import { syncRoutes } from '@stillpond/contract/routes/sync';

import { getServices } from './appServices';

export type AccountRequest<Name extends Exclude<keyof typeof accountRoutes, 'logout'>> = RouteInput<
  (typeof accountRoutes)[Name]
>['body'];

/** Signing in must work whatever has become of the phone's own token. */
const WITHOUT_TOKEN = { token: null };

export async function startRegistration(body: AccountRequest<'register'>): Promise<string> {
  const { challengeId } = await getServices().api.request(accountRoutes.register, { body });
  return challengeId;
}

export async function requestMailedCode(body: AccountRequest<'requestCode'>): Promise<string> {
  const { api } = getServices();
  const { challengeId } = await api.request(accountRoutes.requestCode, { body }, WITHOUT_TOKEN);
  return challengeId;
}

export function verifyMailedCode(body: AccountRequest<'verify'>): Promise<MemberSession> {
  return getServices().api.request(accountRoutes.verify, { body }, WITHOUT_TOKEN);
}

export function verifyPassword(body: AccountRequest<'login'>): Promise<MemberSession> {
  return getServices().api.request(accountRoutes.login, { body }, WITHOUT_TOKEN);
}

export function resetPassword(body: AccountRequest<'resetPassword'>): Promise<MemberSession> {
  return getServices().api.request(accountRoutes.resetPassword, { body }, WITHOUT_TOKEN);
}

export async function revokeToken(token: string): Promise<void> {
  await getServices().api.request(accountRoutes.logout, {}, { token });
}

export function changeDisplayName(body: AccountRequest<'changeDisplayName'>): Promise<Member> {
  return getServices().api.request(accountRoutes.changeDisplayName, { body });
}

export async function changePassword(body: AccountRequest<'changePassword'>): Promise<void> {
  await getServices().api.request(accountRoutes.changePassword, { body });
}

export async function deleteServerAccount(body: AccountRequest<'deleteAccount'>): Promise<void> {
  await getServices().api.request(accountRoutes.deleteAccount, { body });
}

export async function deleteServerNotes(cursor: string): Promise<void> {
  const input = { params: { collection: 'notes' }, body: { cursor } } as const;
  await getServices().api.request(syncRoutes.clearCollection, input);
}
