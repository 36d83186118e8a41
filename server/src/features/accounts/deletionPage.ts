import formBody from '@fastify/formbody';
import { ERROR_STATUS } from '@stillpond/contract/errors';
import { accountRoutes } from '@stillpond/contract/routes/accounts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ApiError } from '../../platform/errors';
import { getClientAddress } from '../../platform/http/clientAddress';
import { sendPage } from '../../platform/http/page';
import type { Server } from '../../platform/server';
import { redeemChallenge, requestCode } from './challenges';
import type { AccountContext } from './context';
import {
  CONFIRMATION_PATH,
  DELETION_PATH,
  renderCodeForm,
  renderEmailForm,
  renderFarewell,
} from './deletionForms';
import { deleteMember } from './members';

const TITLE = 'Delete your account';
const OPEN_ROUTE = { config: { access: 'open' } } as const;

const formSchema = z.record(z.string(), z.string()).catch({});

/** Rethrows any error that the visitor cannot put right. */
function describeRefusal(error: unknown): { status: number; message: string } {
  if (error instanceof ApiError) {
    return { status: ERROR_STATUS[error.code], message: error.message };
  }
  if (!(error instanceof z.ZodError) || !error.issues[0]) {
    throw error;
  }
  return { status: ERROR_STATUS.invalid_request, message: error.issues[0].message };
}

async function submitEmail(
  context: AccountContext,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const form = formSchema.parse(request.body);
  try {
    const { email } = accountRoutes.requestCode.body.parse(form);
    const clientAddress = getClientAddress(request);
    const id = await requestCode(context, { purpose: 'deleteAccount', email }, clientAddress);
    return await sendPage(reply, TITLE, renderCodeForm(id));
  } catch (error) {
    const { status, message } = describeRefusal(error);
    return sendPage(reply.status(status), TITLE, renderEmailForm(form.email, message));
  }
}

async function submitCode(
  context: AccountContext,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const form = formSchema.parse(request.body);
  try {
    const answer = accountRoutes.verify.body.parse(form);
    await redeemChallenge(context, answer, ['deleteAccount'], (db, { email }) =>
      deleteMember(db, email),
    );
    return await sendPage(reply, 'Your account is deleted', renderFarewell());
  } catch (error) {
    const { status, message } = describeRefusal(error);
    return sendPage(reply.status(status), TITLE, renderCodeForm(form.challengeId ?? '', message));
  }
}

/** The app stores require a way to delete an account without the app. */
export async function registerDeletionPage(server: Server): Promise<void> {
  // A plugin of its own, so that no other route accepts the forms that other sites can post.
  await server.http.register(async (http) => {
    await http.register(formBody);
    http.get(DELETION_PATH, OPEN_ROUTE, (_request, reply) =>
      sendPage(reply, TITLE, renderEmailForm()),
    );
    http.post(DELETION_PATH, OPEN_ROUTE, (request, reply) => submitEmail(server, request, reply));
    http.post(CONFIRMATION_PATH, OPEN_ROUTE, (request, reply) =>
      submitCode(server, request, reply),
    );
  });
}
