import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@app/generated/api';

import {
  type ApiError,
  createNetworkError,
  readApiError,
  SessionClosedError,
} from './errors';

/** Rejects with an `ApiError` unless the response status is 2xx. */
export type ApiClient = Client<paths>;

interface ApiClientOptions {
  apiUrl: string;
  fetch: typeof fetch;
  getToken: () => string | null;
  /** Called when the server refuses the current token. */
  onUnauthorized: (error: ApiError) => void;
}

const REQUEST_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const UPLOAD_PATHS = ['/photos', '/imports/preview'];

// React Native has neither `AbortSignal.timeout` nor `AbortSignal.any`.
async function fetchWithTimeout(
  fetch: ApiClientOptions['fetch'],
  request: Request,
): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const isUpload = UPLOAD_PATHS.some(path => request.url.endsWith(path));
  const timer = setTimeout(
    abortRequest,
    isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
  );
  request.signal?.addEventListener('abort', abortRequest);
  try {
    return await fetch(request, { signal: controller.signal });
  } catch (error) {
    throw createNetworkError(error);
  } finally {
    clearTimeout(timer);
  }
}

export function getAuthHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

export function createApiClient({
  apiUrl,
  fetch,
  getToken,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = getToken();
    if (token !== null) {
      request.headers.set('Authorization', getAuthHeaders(token).Authorization);
    }
    const response = await fetchWithTimeout(fetch, request);
    const error = response.ok ? null : await readApiError(response);
    // A late response must neither reach the next session's cache nor end that session.
    if (token !== null && token !== getToken()) {
      throw new SessionClosedError();
    }
    if (error === null) {
      return response;
    }
    if (error.status === 401 && token !== null) {
      onUnauthorized(error);
    }
    throw error;
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest });
}

/** openapi-fetch types `data` as optional, but it is present because `ApiClient` rejects on an error. */
export async function getResponseData<Data>(
  result: Promise<{ data?: Data }>,
): Promise<Data> {
  return (await result).data as Data;
}
