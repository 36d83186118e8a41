import { createHmac, timingSafeEqual } from 'node:crypto';

import { buildPath } from '@stillpond/contract/route';
import { mediaRoutes } from '@stillpond/contract/routes/media';
import { z } from 'zod';

import { addMilliseconds, HOUR_MS } from '../../platform/clock';
import type { Server } from '../../platform/server';

/** Long enough to finish the longest practice after a pause. */
const LINK_LIFETIME_MS = 4 * HOUR_MS;

const signedQuerySchema = z.object({
  expires: z.coerce.number(),
  signature: z.hash('sha256'),
});

export function createSignedLink(
  { config, clock }: Pick<Server, 'config' | 'clock'>,
  key: string,
): { path: string; expiresAt: string } {
  const expiresAt = addMilliseconds(clock.now(), LINK_LIFETIME_MS);
  const expires = expiresAt.getTime();
  const signature = signLink(config.secretKey, key, expires).toString('hex');
  return {
    path: `${buildPath(mediaRoutes.getFile, { key })}?expires=${expires}&signature=${signature}`,
    expiresAt: expiresAt.toISOString(),
  };
}

export function hasValidSignature(
  { config, clock }: Pick<Server, 'config' | 'clock'>,
  key: string,
  query: unknown,
): boolean {
  const link = signedQuerySchema.safeParse(query).data;
  if (!link || link.expires <= clock.now().getTime()) {
    return false;
  }
  const expectedSignature = signLink(config.secretKey, key, link.expires);
  return timingSafeEqual(Buffer.from(link.signature, 'hex'), expectedSignature);
}

function signLink(secretKey: string, key: string, expires: number): Buffer {
  return createHmac('sha256', secretKey).update(`media-link:${key}:${expires}`).digest();
}
