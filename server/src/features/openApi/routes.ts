import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { errorResponseSchema } from '@stillpond/contract/errors';
import type { Access } from '@stillpond/contract/route';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import packageJson from '../../../package.json' with { type: 'json' };
import { STAFF_COOKIE_NAME } from '../../platform/auth/staffSessions';
import type { Server } from '../../platform/server';

const BEARER_SECURITY = [{ bearerToken: [] }];
const COOKIE_SECURITY = [{ staffCookie: [] }];

const SECURITY_BY_ACCESS: Record<Access, Record<string, string[]>[]> = {
  open: [],
  participant: BEARER_SECURITY,
  member: BEARER_SECURITY,
  account: BEARER_SECURITY,
  staff: COOKIE_SECURITY,
  owner: COOKIE_SECURITY,
};

/** Describes every contract route that is registered after this call. */
export async function registerOpenApiRoutes({ http, config }: Server): Promise<void> {
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Stillpond', version: packageJson.version },
      servers: [{ url: config.publicUrl }],
      components: {
        securitySchemes: {
          bearerToken: { type: 'http', scheme: 'bearer' },
          staffCookie: { type: 'apiKey', in: 'cookie', name: STAFF_COOKIE_NAME },
        },
      },
    },
    transform: describeRoute,
  });
  http.get('/openapi.json', { config: { access: 'open' } }, () => http.swagger());
}

const describeRoute: SwaggerTransform = (document) => {
  const { schema, config } = document.route;
  const access = config?.access;
  if (!access || !schema?.summary) {
    return { schema: { hide: true }, url: document.url };
  }
  const response = Object.assign({ default: errorResponseSchema }, schema.response);
  return jsonSchemaTransform({
    ...document,
    schema: { ...schema, response, tags: [access], security: SECURITY_BY_ACCESS[access] },
  });
};
