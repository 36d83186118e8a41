import { z } from 'zod';

import { instantSchema, mediaKeySchema } from '../fields';
import { defineRoute } from '../route';

const mediaParamsSchema = z.object({ key: mediaKeySchema });

export const mediaRoutes = {
  getFile: defineRoute({
    method: 'GET',
    path: '/media/:key',
    summary: 'Read a file, with ranges. A signed link replaces the bearer token',
    access: 'participant',
    params: mediaParamsSchema,
  }),
  createLink: defineRoute({
    method: 'POST',
    path: '/media/:key/link',
    summary: 'Create a signed, expiring link for a client that cannot send headers',
    access: 'participant',
    params: mediaParamsSchema,
    response: z.object({
      /** Relative to the server's address. */
      path: z.string(),
      expiresAt: instantSchema,
    }),
  }),
};
