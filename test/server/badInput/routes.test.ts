import { errorResponseSchema } from '@stillpond/contract/errors';
import { buildPath, type Route } from '@stillpond/contract/route';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

import type { TestClient } from '../rig/client';
import { setUpServer } from '../rig/setUpServer';
import { malformedJsonArbitrary, oddValueArbitrary } from './oddValues';
import { prepareScenario } from './scenario';
import { corruptSometimes, createPlausibleArbitrary, type KnownValues } from './schemaValues';

// For a deeper search: FUZZ_SEED=2 FUZZ_RUNS=1000 npx vitest run test/server/badInput
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 40);

/** Node.js itself refuses a request line of over 16 KB. */
const MAX_URL_VALUE_LENGTH = 1_000;

const server = await setUpServer();
const routesWithInput = server.routes.filter((route) => route.params ?? route.query ?? route.body);

function createRequestArbitrary(route: Route, knownValues: KnownValues) {
  const createPart = (schema: z.ZodType = z.object({})) =>
    corruptSometimes(createPlausibleArbitrary(schema, knownValues));
  const body = fc.oneof(
    { weight: 10, arbitrary: createPart(route.body).map((value) => JSON.stringify(value)) },
    oddValueArbitrary.map((value) => JSON.stringify(value)),
    malformedJsonArbitrary,
  );
  return fc.record({
    params: route.params ? createPart(route.params) : fc.constant({}),
    query: route.query ? createPart(route.query) : fc.constant({}),
    body: route.body ? body : fc.constant(undefined),
  });
}

function toUrlValues(values: object) {
  const entries = Object.entries(values).map(([name, value]) => {
    const text = typeof value === 'string' ? value : String(JSON.stringify(value));
    return [name, text.slice(0, MAX_URL_VALUE_LENGTH).toWellFormed()];
  });
  return Object.fromEntries(entries);
}

function sendRequest(client: TestClient, route: Route, { params, query, body }) {
  const path = `${buildPath(route, toUrlValues(params))}?${new URLSearchParams(toUrlValues(query))}`;
  return client.fetch(path, {
    method: route.method,
    headers: { 'content-type': 'application/json' },
    body,
  });
}

test.each(routesWithInput)('$method $path serves or clearly refuses any input', async (route) => {
  const { client, knownValues } = await prepareScenario(server, route);
  const numRuns = (route.body ?? route.query) ? RUN_COUNT : RUN_COUNT / 5;

  const property = fc.asyncProperty(createRequestArbitrary(route, knownValues), async (request) => {
    const response = await sendRequest(client, route, request);
    const text = await response.text();

    expect(response.status, server.logLines.at(-1)).toBeLessThan(500);
    if (!response.ok) {
      errorResponseSchema.parse(JSON.parse(text));
    }
  });

  await fc.assert(property, { seed: SEED, numRuns, endOnFailure: true });
});
