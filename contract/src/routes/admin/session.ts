import { z } from 'zod';

import { createRequiredTextSchema, emailSchema, emptyResponseSchema, idSchema } from '../../fields';
import { LIMITS } from '../../limits';
import { defineRoute } from '../../route';
import { newPasswordSchema, passwordSchema } from '../accounts';
import { ADMIN_API_PATH } from './list';

export const staffRoleSchema = z.enum(['owner', 'facilitator']);
export type StaffRole = z.infer<typeof staffRoleSchema>;

const staffIdentitySchema = z.object({
  id: idSchema,
  email: z.string(),
  name: z.string(),
  role: staffRoleSchema,
});
export type StaffIdentity = z.infer<typeof staffIdentitySchema>;

/** The token travels in a body, because proxies log request paths. */
const passwordLinkSchema = z.object({ token: createRequiredTextSchema(LIMITS.labelLength) });

export const sessionRoutes = {
  login: defineRoute({
    method: 'POST',
    path: `${ADMIN_API_PATH}/login`,
    summary: 'Sign in to the console, which sets the session cookie',
    access: 'open',
    body: z.object({ email: emailSchema, password: passwordSchema }),
    response: staffIdentitySchema,
  }),
  logout: defineRoute({
    method: 'POST',
    path: `${ADMIN_API_PATH}/logout`,
    summary: 'End the console session',
    access: 'staff',
    response: emptyResponseSchema,
  }),
  getIdentity: defineRoute({
    method: 'GET',
    path: `${ADMIN_API_PATH}/me`,
    summary: 'Read the signed-in staff account',
    access: 'staff',
    response: staffIdentitySchema,
  }),
  requestPasswordLink: defineRoute({
    method: 'POST',
    path: `${ADMIN_API_PATH}/password/request`,
    summary: 'Mail a link for choosing a password. The response is the same for any address',
    access: 'open',
    body: z.object({ email: emailSchema }),
    response: emptyResponseSchema,
  }),
  checkPasswordLink: defineRoute({
    method: 'POST',
    path: `${ADMIN_API_PATH}/password/check`,
    summary: 'Read whose invitation or password reset a mailed link is, without using it',
    access: 'open',
    body: passwordLinkSchema,
    response: z.object({ email: z.string(), name: z.string(), isInvitation: z.boolean() }),
  }),
  setPassword: defineRoute({
    method: 'POST',
    path: `${ADMIN_API_PATH}/password`,
    summary: 'Set a password with a mailed link, end every other session and sign in',
    access: 'open',
    body: passwordLinkSchema.extend({ password: newPasswordSchema }),
    response: staffIdentitySchema,
  }),
};
