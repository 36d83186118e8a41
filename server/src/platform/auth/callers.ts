import type { Member } from '@stillpond/contract/routes/access';

/** An access code that has not been revoked. */
export interface ActiveCode {
  id: string;
  code: string;
  courseIds: string[];
  groupId: string | null;
}

/** The holder of a valid bearer token. */
export interface TokenCaller {
  tokenId: string;
  /** The `installs` row, not the secret. Null if a member signed in without naming an install. */
  installId: string | null;
  /** Null for a guest. */
  member: Member | null;
  /** Null once the code is revoked or deleted. */
  code: ActiveCode | null;
  /** Changes with every write to content, so caches are checked without a second query. */
  contentVersion: string;
}

export type ParticipantCaller = TokenCaller & { code: ActiveCode };
export type AccountCaller = TokenCaller & { member: Member };
export type MemberCaller = ParticipantCaller & AccountCaller;

export interface StaffCaller {
  id: string;
  email: string;
  name: string;
  role: 'owner' | 'facilitator';
}

/** What a handler knows about its caller at each of the contract's access levels. */
export interface CallerByAccess {
  open: null;
  participant: ParticipantCaller;
  member: MemberCaller;
  account: AccountCaller;
  staff: StaffCaller;
  owner: StaffCaller;
}
