import { hash, randomBytes } from 'node:crypto';

const SECRET_BYTES = 32;

export function createSecret(): string {
  return randomBytes(SECRET_BYTES).toString('base64url');
}

/** The stored form of a random secret. It is too fast for anything guessable, like a password. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
