import { errorResponseSchema } from '@stillpond/contract/errors';
import { LIMITS } from '@stillpond/contract/limits';
import { accessRoutes } from '@stillpond/contract/routes/access';
import { healthRoutes } from '@stillpond/contract/routes/health';
import { providerRoutes } from '@stillpond/contract/routes/provider';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { setUpServer } from '../rig/setUpServer';

const APP_ORIGIN = 'http://localhost:8081';

const server = await setUpServer({ CORS_ORIGINS: APP_ORIGIN });
const { db, stranger } = server;

function postText(body: string, contentType = 'application/json') {
  const headers = { 'content-type': contentType };
  return stranger.fetch('/codes/validate', { method: 'POST', headers, body });
}

test('/health answers when the database does', async () => {
  expect(await stranger.call(healthRoutes.getHealth)).toEqual({ status: 'ok' });
});

describe('errors', () => {
  test.each([
    ['an unknown path', () => stranger.fetch('/nothing'), 'not_found'],
    ['an unknown console route', () => stranger.fetch('/admin/api/nothing'), 'not_found'],
    ['a malformed path', () => stranger.fetch('/media/%E0%A4%A'), 'invalid_request'],
    ['malformed JSON', () => postText('{"code":'), 'invalid_request'],
    ['a huge list', () => postText(`[${'0,'.repeat(200_000)}0]`), 'payload_too_large'],
    ['a huge address', () => stranger.fetch(`/me?${'x'.repeat(17_000)}`), 'payload_too_large'],
    ['an empty body', () => postText(''), 'invalid_request'],
    ['a body that is not JSON', () => postText('code', 'text/plain'), 'unsupported_media'],
    [
      'an oversized body',
      () => postText(' '.repeat(LIMITS.requestBodyBytes + 1)),
      'payload_too_large',
    ],
  ])('%s gets the one error shape', async (_description, sendRequest, expectedCode) => {
    const response = await sendRequest();

    expect(errorResponseSchema.parse(await response.json()).error.code).toBe(expectedCode);
  });

  test('an invalid field is named', async () => {
    const { body } = await stranger.send(accessRoutes.validateCode, { body: { code: 'K7M4' } });

    expect(body.error.fields).toEqual({ installId: 'Please fill this in.' });
  });
});

describe('the log', () => {
  test("names a database failure's constraint and route, but not the row that it quotes", async () => {
    const { code } = await server.factory.createCode({ code: 'ROWMARKER' });
    await sql`alter table access_codes add constraint never_used check (uses = 0)`.execute(db);
    onTestFinished(() =>
      db.schema.alterTable('accessCodes').dropConstraint('never_used').execute(),
    );

    await stranger.send(accessRoutes.validateCode, { body: { code, installId: 'a' } });

    expect(JSON.parse(server.logLines.at(-1)!)).toMatchObject({
      req: { url: '/codes/validate' },
      err: { constraint: 'never_used' },
    });
    expect(server.logLines.join()).not.toContain('ROWMARKER');
  });

  test('holds no path, query or body of a refused request', async () => {
    await stranger.fetch('/media/REQUESTMARKER?signature=REQUESTMARKER');
    await stranger.fetch('/REQUESTMARKER');
    await postText('REQUESTMARKER');

    expect(server.logLines.join()).toContain('/media/:key');
    expect(server.logLines.join()).not.toContain('REQUESTMARKER');
  });
});

describe('headers', () => {
  test.each(['/health', '/privacy', '/nothing'])(
    '%s forbids framing and sniffing',
    async (path) => {
      const { headers } = await stranger.fetch(path);

      expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
      expect(headers.get('x-content-type-options')).toBe('nosniff');
    },
  );

  test.each([
    [APP_ORIGIN, APP_ORIGIN],
    ['http://other.example', null],
  ])('a preflight from %s is granted to %s', async (origin, expectedOrigin) => {
    const headers = { origin, 'access-control-request-method': 'PUT' };

    const response = await stranger.fetch('/me', { method: 'OPTIONS', headers });

    expect(response.headers.get('access-control-allow-origin')).toBe(expectedOrigin);
  });
});

describe('the provider', () => {
  test('has guidelines and a privacy notice before an owner writes any', async () => {
    const provider = await stranger.call(providerRoutes.getProvider);

    expect(provider.guidelinesMarkdown).toContain('report any post');
    expect(provider.privacyMarkdown).toContain('delete your account');
  });

  test("has a public privacy page that shows its text's markup as text", async () => {
    const settings = {
      name: '<i>Lakeside</i>',
      privacyMarkdown: '**Yours**\n\n<script>1</script>',
    };
    await db
      .updateTable('providerSettings')
      .set({ settings: JSON.stringify(settings) })
      .execute();

    const page = await (await stranger.fetch('/privacy')).text();

    expect(page).toContain('<strong>Yours</strong>');
    expect(page).toContain('&lt;script&gt;');
    expect(page).toContain('&lt;i&gt;Lakeside');
  });
});
