import { accessRoutes } from '@stillpond/contract/routes/access';
import { type AxiosAdapter, AxiosError } from 'axios';

import { createApiClient } from './apiClient';

function requestMe(adapter: AxiosAdapter) {
  return createApiClient({ baseUrl: 'https://stillpond.test', adapter }).request(
    accessRoutes.getMe,
  );
}

test('allows a request 15 seconds', async () => {
  const adapter = jest.fn().mockRejectedValue(new AxiosError('timeout', AxiosError.ETIMEDOUT));

  await expect(requestMe(adapter)).rejects.toMatchObject({ code: 'timeout' });

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
});

test('rejects a successful response that does not match the contract', async () => {
  const adapter = jest.fn().mockResolvedValue({ status: 200, data: '<h1>Wi-Fi login</h1>' });

  await expect(requestMe(adapter)).rejects.toMatchObject({ code: 'invalid_response' });
});

test("does not take a proxy's 403 for a revocation", async () => {
  const response = { status: 403, data: '<h1>Blocked</h1>' };
  const adapter = jest.fn().mockRejectedValue(Object.assign(new AxiosError(), { response }));

  await expect(requestMe(adapter)).rejects.toMatchObject({ code: 'network_error' });
});

test('resolves a path under an address that ends in a slash', () => {
  const api = createApiClient({ baseUrl: 'https://example.org/stillpond/' });

  expect(api.resolveUrl('/media/a.m4a?signature=x')).toBe(
    'https://example.org/stillpond/media/a.m4a?signature=x',
  );
});
