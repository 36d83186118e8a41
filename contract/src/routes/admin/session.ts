import { z } from 'zod';

import { emailSchema, emptyResponseSchema, idSchema } from '../../fields';
import { LIMITS } from '../../limits';
import { defineRoute } from '../../route';
import { ADMIN_API_PATH } from './list';

const staffIdentitySchema = z.object({
  id: idSchema,
  email: z.string(),
  name: z.string(),
  role: z.enum(['owner', 'facilitator']),
});
export type StaffIdentity = z.infer<typeof staffIdentitySchema>;

export const sessionRoutes = {
  login: defineRoute({
    method: 'POST',
    path: `${ADMIN_API_PATH}/login`,
    summary: 'Sign in to the console, which sets the session cookie',
    access: 'open',
    body: z.object({
      email: emailSchema,
      password: z.string().min(1).max(LIMITS.passwordLength.max),
    }),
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
};
