import { randomUUID } from 'node:crypto';

import { accessRoutes } from '@stillpond/contract/routes/access';
import { HOUR_MS } from '@stillpond/server/platform/clock';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { joinAsGuest } from '../rig/callers';
import { TestClient } from '../rig/client';
import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer({ TRUST_PROXY: 'true' });
const { code } = await server.factory.createCode();

function validateFrom(address: string, typedCode: string, installId: string = randomUUID()) {
  return server.stranger.send(accessRoutes.validateCode, {
    body: { code: typedCode, installId },
    headers: { 'x-forwarded-for': address },
  });
}

function guessFrom(address: string, guessCount: number, installId?: string) {
  return Promise.all(
    Array.from({ length: guessCount }, () => validateFrom(address, 'WRONG', installId)),
  );
}

test('thirty people behind one address all get in, after three typing mistakes each', async () => {
  const joinAfterMistakes = async () => {
    const installId = randomUUID();
    await guessFrom('203.0.113.1', 3, installId);
    return (await validateFrom('203.0.113.1', code, installId)).status;
  };

  const statuses = await Promise.all(Array.from({ length: 30 }, joinAfterMistakes));

  expect(statuses).toEqual(Array(30).fill(200));
});

test('one phone that keeps guessing does not lock out its network', async () => {
  const installId = randomUUID();
  await guessFrom('203.0.113.2', 200, installId);

  expect((await validateFrom('203.0.113.2', code, installId)).status).toBe(429);
  expect((await validateFrom('203.0.113.2', code)).status).toBe(200);
});

describe('an address that guesses with many install ids', () => {
  const address = '203.0.113.3';
  beforeAll(() => guessFrom(address, 200));

  test('is told when to try again', async () => {
    const { errorCode, headers } = await validateFrom(address, 'WRONG');

    expect(errorCode).toBe('rate_limited');
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('cannot tell a right guess from a wrong one', async () => {
    expect((await validateFrom(address, code)).errorCode).toBe('rate_limited');
  });

  test('cannot escape by adding an address of its own to X-Forwarded-For', async () => {
    expect((await validateFrom(`198.51.100.9, ${address}`, code)).errorCode).toBe('rate_limited');
  });

  test('is refused by every process', async () => {
    const sibling = await server.startSibling();
    onTestFinished(sibling.stop);
    const client = new TestClient(sibling.url, { 'x-forwarded-for': address });

    const response = await client.send(accessRoutes.validateCode, {
      body: { code, installId: 'a' },
    });

    expect(response.errorCode).toBe('rate_limited');
  });

  test('does not stop a known install there from renewing its token', async () => {
    const { installId } = await joinAsGuest(server, { code });

    expect((await validateFrom(address, code, installId)).status).toBe(200);
  });

  test('may join once the window has passed', async () => {
    server.clock.advance(HOUR_MS);

    expect((await validateFrom(address, code)).status).toBe(200);
  });
});
