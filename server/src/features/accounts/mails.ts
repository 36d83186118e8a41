import { MAILED_CODE_MINUTES } from '@stillpond/contract/routes/accounts';

import type { Mail } from '../../platform/mail/mailer';
import type { Challenge } from './challenges';

const ACTION_BY_PURPOSE: Record<Challenge['purpose'], string> = {
  register: 'finish creating your account',
  signIn: 'sign in',
  resetPassword: 'choose a new password',
  deleteAccount: 'delete your account',
};

const NOT_YOU = 'If this was not you, you can ignore this message. Nothing has changed.';

function createMail(to: string, subject: string, paragraphs: string[]): Mail {
  return { to, subject, text: paragraphs.join('\n\n') };
}

export function createCodeMail({ email, purpose }: Challenge, code: string): Mail {
  return createMail(email, 'Your Stillpond code', [
    `Your code is ${code}`,
    `Enter it to ${ACTION_BY_PURPOSE[purpose]}. It works once, for ${MAILED_CODE_MINUTES} minutes. Please keep it to yourself.`,
    NOT_YOU,
  ]);
}

export function createAlreadyRegisteredMail(email: string): Mail {
  return createMail(email, 'You already have a Stillpond account', [
    'We were asked to create an account for this address, but it has one already.',
    'Please choose "Sign in" in the app. If you have forgotten your password, you can choose a new one there.',
    NOT_YOU,
  ]);
}

export function createPasswordChangedMail(email: string): Mail {
  return createMail(email, 'Your Stillpond password was changed', [
    'Your password has been changed. Any other phones will ask you to sign in again.',
    'If this was not you, please choose "Sign in" in the app, then "Forgotten your password?".',
  ]);
}
