import type { Access } from '@stillpond/contract/route';
import type { FastifyRequest } from 'fastify';

import { ApiError } from '../errors';
import type { Server } from '../server';
import type {
  AccountCaller,
  CallerByAccess,
  MemberCaller,
  ParticipantCaller,
  StaffCaller,
  TokenCaller,
} from './callers';
import { findStaffCaller } from './staffSessions';
import { findTokenCaller } from './tokens';

type Context = Pick<Server, 'db' | 'clock'>;

const AUTHENTICATORS: {
  [Level in Access]: (context: Context, request: FastifyRequest) => Promise<CallerByAccess[Level]>;
} = {
  open: () => Promise.resolve(null),
  participant: async (context, request) => requireParticipant(await findBearer(context, request)),
  member: async (context, request) => requireMember(await findBearer(context, request)),
  account: async (context, request) => requireAccount(await findBearer(context, request)),
  staff: async (context, request) => requireStaff(await findStaffCaller(context, request)),
  owner: async (context, request) => requireOwner(await findStaffCaller(context, request)),
};

/** @throws ApiError if the request's credentials do not reach the `access` level. */
export function authenticateRequest<Level extends Access>(
  context: Context,
  request: FastifyRequest,
  access: Level,
): Promise<CallerByAccess[Level]> {
  return AUTHENTICATORS[access](context, request);
}

export function getBearerToken(request: FastifyRequest): string | null {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? null;
}

export function requireMember(caller: TokenCaller | null): MemberCaller {
  const participant = requireParticipant(caller);
  const { member } = requireAccount(caller);
  if (member.suspended) {
    const message = 'A facilitator has paused your access to the community.';
    throw new ApiError('suspended', `${message} You can reach them through Contact.`);
  }
  return { ...participant, member };
}

function findBearer(context: Context, request: FastifyRequest): Promise<TokenCaller | null> {
  return findTokenCaller(context, getBearerToken(request));
}

function requireParticipant(caller: TokenCaller | null): ParticipantCaller {
  if (!caller) {
    throw new ApiError('unauthenticated', 'Please enter your access code or sign in.');
  }
  if (!caller.code) {
    throw new ApiError('code_revoked', 'This access code has ended. Please enter a new one.');
  }
  return { ...caller, code: caller.code };
}

function requireAccount(caller: TokenCaller | null): AccountCaller {
  if (!caller) {
    throw new ApiError('unauthenticated', 'Please sign in.');
  }
  if (!caller.member) {
    throw new ApiError('membership_required', 'Please register or sign in to do this.');
  }
  return { ...caller, member: caller.member };
}

function requireStaff(staff: StaffCaller | null): StaffCaller {
  if (!staff) {
    throw new ApiError('unauthenticated', 'Please sign in to the console.');
  }
  return staff;
}

function requireOwner(caller: StaffCaller | null): StaffCaller {
  const staff = requireStaff(caller);
  if (staff.role !== 'owner') {
    throw new ApiError('forbidden', 'Only an owner can do this.');
  }
  return staff;
}
