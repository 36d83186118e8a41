import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import staticFiles from '@fastify/static';
import { LIMITS } from '@stillpond/contract/limits';
import { fastify, LogController, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import type { Config } from '../config';
import { createLoggerOptions, type LogStream } from '../logging';
import { createNotFoundError, handleClientError, handleError } from './errorHandler';
import { acceptJsonBodies } from './jsonBody';
import { assertAccessDeclared } from './registerRoute';
import { buildSecurityHeaders } from './securityHeaders';

const PREFLIGHT_MAX_AGE_SEC = 3600;

/** A Fastify instance with everything that all routes share, and no routes. */
export async function createHttpServer(
  config: Config,
  logStream?: LogStream,
): Promise<FastifyInstance> {
  const http = fastify({
    logger: createLoggerOptions(config.logLevel, logStream),
    // Only refusals and failures are logged: an access log would record when people write.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies,
    bodyLimit: LIMITS.requestBodyBytes,
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
    return503OnClosing: false,
  });
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(handleError);
  http.setNotFoundHandler((request, reply) => handleError(createNotFoundError(), request, reply));
  http.addHook('onRoute', assertAccessDeclared);
  addSecurityHeaders(http, config);
  acceptJsonBodies(http);

  await http.register(cookie);
  await http.register(staticFiles, { serve: false, cacheControl: false });
  if (config.corsOrigins.length > 0) {
    await allowOrigins(http, config.corsOrigins);
  }
  return http;
}

function addSecurityHeaders(http: FastifyInstance, config: Config): void {
  const headers = buildSecurityHeaders(config);
  http.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}

async function allowOrigins(http: FastifyInstance, origins: string[]): Promise<void> {
  await http.register(cors, {
    origin: origins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after', 'content-range'],
    maxAge: PREFLIGHT_MAX_AGE_SEC,
  });
}
