import { errorResponseSchema } from '@stillpond/contract/errors';
import { buildPath, type Route, type RouteResponse } from '@stillpond/contract/route';
import axios, { type AxiosAdapter, AxiosError, isAxiosError, isCancel } from 'axios';

import type { ApiClient, ApiCredentials, RequestArguments, RequestOptions } from '../types/api';
import { ApiError, hasErrorCode } from '../utils/apiError';
import { openSocket } from './apiSocket';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  baseUrl: string;
  adapter?: AxiosAdapter;
}

interface RequestInput {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function convertToApiError(error: unknown): ApiError {
  if (isCancel(error)) {
    return new ApiError('cancelled');
  }
  if (!isAxiosError(error) || !error.response) {
    const isTimeout = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'timeout' : 'network_error');
  }
  const { status } = error.response;
  const body = errorResponseSchema.safeParse(error.response.data).data;
  // An error in any other shape comes from a proxy or a Wi-Fi login page, not from our server.
  return new ApiError(body?.error.code ?? 'network_error', { ...body?.error, status });
}

export function createApiClient({ baseUrl, adapter }: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    adapter,
  });
  const resolveUrl = (path: string): string => http.getUri({ url: path });
  let credentials: ApiCredentials | undefined;

  async function sendRequest(
    route: Route,
    { params, query, body }: RequestInput,
    { token = null, signal }: RequestOptions,
  ): Promise<unknown> {
    const response = await http
      .request<unknown>({
        method: route.method,
        url: buildPath(route, params),
        params: query,
        data: body,
        headers: {
          Authorization: token && `Bearer ${token}`,
          // Without a body, axios would declare a form, which the server refuses.
          'Content-Type': body !== undefined && 'application/json',
        },
        signal,
      })
      .catch(async (error: unknown) => {
        const apiError = convertToApiError(error);
        if (token !== null && hasErrorCode(apiError, 'code_revoked')) {
          await credentials?.reportRevocation(token);
        }
        throw apiError;
      });

    const result = route.response?.safeParse(response.data);
    if (result?.success === false) {
      throw new ApiError('invalid_response', { status: response.status });
    }
    return result?.data;
  }

  async function sendAuthenticatedRequest(
    route: Route,
    input: RequestInput,
    options: RequestOptions,
  ): Promise<unknown> {
    const hasOwnToken = options.token !== undefined;
    const token = (hasOwnToken ? options.token : await credentials?.getToken()) ?? null;
    try {
      return await sendRequest(route, input, { ...options, token });
    } catch (error) {
      if (token === null || !hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
      const renewedToken = await credentials?.renewToken(token);
      const acceptsGuests = route.access === 'open' || route.access === 'participant';
      if (!renewedToken || hasOwnToken || !acceptsGuests) {
        throw error;
      }
      return sendRequest(route, input, { ...options, token: renewedToken });
    }
  }

  return {
    request: <R extends Route>(route: R, ...[input = {}, options = {}]: RequestArguments<R>) =>
      sendAuthenticatedRequest(route, input as RequestInput, options) as Promise<RouteResponse<R>>,
    resolveUrl,
    openSocket: (path, listeners) => openSocket(resolveUrl(path).replace(/^http/, 'ws'), listeners),
    setCredentials(sessionCredentials) {
      credentials = sessionCredentials;
    },
  };
}
