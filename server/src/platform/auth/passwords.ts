import { hash, verify } from '@node-rs/argon2';
import type { ZxcvbnFactory } from '@zxcvbn-ts/core';

import { ApiError } from '../errors';

/** zxcvbn's score for a password that takes over a million guesses. */
const MIN_SCORE = 2;
const MAX_SCORED_LENGTH = 64;
const PRODUCT_WORDS = ['stillpond', 'mindfulness', 'mindful', 'meditation'];

const WEAKNESS_BY_WARNING: Record<string, string> = {
  straightRow: 'A row of keys is easy to guess.',
  keyPattern: 'A pattern of keys is easy to guess.',
  simpleRepeat: 'Repeated characters are easy to guess.',
  extendedRepeat: 'A repeated pattern is easy to guess.',
  sequences: 'A sequence of letters or digits is easy to guess.',
  dates: 'A date is easy to guess.',
  wordByItself: 'A single word is easy to guess.',
  userInputs: 'Your name, your address and words about this app are easy to guess.',
};

let strengthChecker: Promise<ZxcvbnFactory> | undefined;

/** Keyboards differ in how they encode accented and full-width characters. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Takes as long without a `passwordHash`, so that timing does not reveal who has an account. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) {
    return verify(passwordHash, normalizePassword(password));
  }
  await hashPassword(password);
  return false;
}

/** The dictionaries take tens of megabytes, so a process loads them only when it needs them. */
async function loadStrengthChecker(): Promise<ZxcvbnFactory> {
  const { ZxcvbnFactory } = await import('@zxcvbn-ts/core');
  const common = await import('@zxcvbn-ts/language-common');
  const english = await import('@zxcvbn-ts/language-en');
  return new ZxcvbnFactory({
    dictionary: { ...common.dictionary, words: english.dictionary['commonWords-en'] },
    graphs: common.adjacencyGraphs,
    maxLength: MAX_SCORED_LENGTH,
  });
}

/**
 * @param personalTexts The person's address and name, which make weak passwords.
 * @throws ApiError `weak_password`, with the reason under the field `password`.
 */
export async function assertStrongPassword(
  password: string,
  personalTexts: string[],
): Promise<void> {
  strengthChecker ??= loadStrengthChecker();
  const personalWords = personalTexts.flatMap((text) => [text, ...text.split(/[\s@]+/)]);
  const { score, feedback } = (await strengthChecker).check(normalizePassword(password), [
    ...PRODUCT_WORDS,
    ...personalWords,
  ]);
  if (score >= MIN_SCORE) {
    return;
  }

  const weakness = WEAKNESS_BY_WARNING[feedback.warning ?? ''] ?? 'That password is too common.';
  const message = `${weakness} A few unrelated words work well.`;
  throw new ApiError('weak_password', message, { fields: { password: message } });
}
