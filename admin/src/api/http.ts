import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';

import { ApiError, hasErrorCode } from './ApiError';
import { waitForSessionRenewal } from './sessionStore';

const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpOptions extends AxiosRequestConfig {
  /** Whether a 401 response waits for a new sign-in and then repeats the request. Default: true. */
  renewsSession?: boolean;
}

/** @throws ApiError if the server refuses the request or cannot be reached. */
export async function sendHttpRequest<Body>(options: HttpOptions): Promise<Body> {
  const { renewsSession = true, ...config } = options;
  try {
    const response = await axios.request<Body>({ timeout: REQUEST_TIMEOUT_MS, ...config });
    return response.data;
  } catch (cause) {
    if (isCancel(cause) || !isAxiosError(cause)) {
      throw cause;
    }
    const error = new ApiError(cause);
    if (!renewsSession || !hasErrorCode(error, 'unauthenticated')) {
      throw error;
    }
    await waitForSessionRenewal();
    return sendHttpRequest(options);
  }
}
