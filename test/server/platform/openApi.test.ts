import { expect, test } from 'vitest';

import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer();
const { paths } = await (await server.stranger.fetch('/openapi.json')).json();

test('describes every route of the contract', () => {
  const summaries = server.routes.map(
    ({ method, path }) => paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary,
  );

  expect(summaries).toEqual(server.routes.map(({ summary }) => summary));
});

test("describes a route's body", () => {
  const { schema } = paths['/codes/validate'].post.requestBody.content['application/json'];

  expect(schema.required).toEqual(['code', 'installId']);
});

test("describes a route's credentials", () => {
  expect(paths['/me'].get.security).toEqual([{ bearerToken: [] }]);
});
