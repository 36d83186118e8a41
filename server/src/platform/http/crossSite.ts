import type { FastifyRequest } from 'fastify';

import { ApiError } from '../errors';

/** `none` is a navigation that the user started, such as a bookmark. */
const TRUSTED_FETCH_SITES = ['same-origin', 'none'];

/**
 * Refuses a request that a browser marks as coming from another origin. A request with neither
 * header comes from no browser, so its cookie cannot have been attached without consent.
 */
export function assertSameOrigin(request: FastifyRequest, publicUrl: string): void {
  const { origin, 'sec-fetch-site': fetchSite } = request.headers;
  const ownOrigins = [publicUrl, `${request.protocol}://${request.host}`];
  const isOwnOrigin = origin === undefined || ownOrigins.includes(origin);
  const isOwnSite = fetchSite === undefined || TRUSTED_FETCH_SITES.includes(fetchSite);
  if (!isOwnOrigin || !isOwnSite) {
    throw new ApiError('forbidden', `Please open the console at ${publicUrl}/admin.`);
  }
}
