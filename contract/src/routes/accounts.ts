import { z } from 'zod';

import { createRequiredTextSchema, emailSchema, emptyResponseSchema, idSchema } from '../fields';
import { LIMITS } from '../limits';
import { defineRoute } from '../route';
import { accessRoutes } from './access';

export const MAILED_CODE_LENGTH = 6;
export const MAILED_CODE_MINUTES = 15;

const { displayNameLength, passwordLength } = LIMITS;

const EMAIL_ADDRESS = /\S@\S+\.\S/;
/** Control characters, and the marks that reverse the direction of the text after them. */
const CONTROL_CHARACTER = /[\p{Cc}\u202A-\u202E\u2066-\u2069]/u;

export const displayNameSchema = z
  .string('Please fill this in.')
  .overwrite((name) => name.normalize('NFC').replace(/\s+/g, ' '))
  .pipe(createRequiredTextSchema(displayNameLength.max, displayNameLength.min))
  .refine((name) => !CONTROL_CHARACTER.test(name), 'This holds a character we cannot show.')
  .refine((name) => !EMAIL_ADDRESS.test(name), 'Others see this name, so leave your address out.');

export const passwordSchema = z
  .string('Please enter your password.')
  .min(1, 'Please enter your password.')
  .max(passwordLength.max, `Please use ${passwordLength.max} characters or fewer.`);

/** The server also refuses a password that is easy to guess, with `weak_password`. */
export const newPasswordSchema = z
  .string('Please choose a password.')
  .min(passwordLength.min, `Please use at least ${passwordLength.min} characters.`)
  .max(passwordLength.max, `Please use ${passwordLength.max} characters or fewer.`);

export const mailedCodeSchema = z
  .string('Please enter the six digits from the e-mail.')
  .overwrite((code) => code.normalize('NFKC').replace(/[^\p{L}\p{N}]/gu, ''))
  .regex(/^\d{6}$/, 'Please enter the six digits from the e-mail.');

const memberSchema = accessRoutes.getMe.response.shape.member.unwrap();

/** Admits the install to the member's access code, so that it can be a guest after signing out. */
const installIdSchema = accessRoutes.validateCode.body.shape.installId.nullish();

const challengeSchema = z.object({ challengeId: idSchema });
const challengeAnswerSchema = challengeSchema.extend({
  code: mailedCodeSchema,
  installId: installIdSchema,
});

const memberSessionSchema = z.object({
  token: z.string(),
  member: memberSchema,
  /** Null when the member's access code has been deleted. */
  codeUsed: z.string().nullable(),
});
export type MemberSession = z.infer<typeof memberSessionSchema>;

/** No response reveals whether an e-mail address has an account. */
export const accountRoutes = {
  register: defineRoute({
    method: 'POST',
    path: '/auth/register',
    summary: 'Start a registration, and mail a code that completes it',
    access: 'participant',
    body: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      displayName: displayNameSchema,
    }),
    response: challengeSchema,
  }),
  requestCode: defineRoute({
    method: 'POST',
    path: '/auth/code',
    summary: 'Mail a code for signing in or for resetting the password',
    access: 'open',
    body: z.object({
      email: emailSchema,
      purpose: z.enum(['signIn', 'resetPassword']).default('signIn'),
    }),
    response: challengeSchema,
  }),
  verify: defineRoute({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Complete a registration or a sign-in with the mailed code',
    access: 'open',
    body: challengeAnswerSchema,
    response: memberSessionSchema,
  }),
  login: defineRoute({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'open',
    body: z.object({ email: emailSchema, password: passwordSchema, installId: installIdSchema }),
    response: memberSessionSchema,
  }),
  resetPassword: defineRoute({
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a new password with the mailed code, and end every other sign-in',
    access: 'open',
    body: challengeAnswerSchema.extend({ password: newPasswordSchema }),
    response: memberSessionSchema,
  }),
  logout: defineRoute({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this sign-in',
    access: 'account',
    response: emptyResponseSchema,
  }),
  changeDisplayName: defineRoute({
    method: 'PATCH',
    path: '/account',
    summary: 'Change the display name',
    access: 'account',
    body: z.object({ displayName: displayNameSchema }),
    response: memberSchema,
  }),
  changePassword: defineRoute({
    method: 'PUT',
    path: '/account/password',
    summary: 'Change the password, and end every other sign-in',
    access: 'account',
    body: z.object({ currentPassword: passwordSchema, password: newPasswordSchema }),
    response: emptyResponseSchema,
  }),
  deleteAccount: defineRoute({
    method: 'DELETE',
    path: '/account',
    summary: 'Delete the account with everything personal, and anonymise its posts',
    access: 'account',
    body: z.object({ password: passwordSchema }),
    response: emptyResponseSchema,
  }),
};
