import { buildUser } from '@test/factories/records';
import {
  createFakeApi,
  FAKE_API_URL,
  FakeApiError,
  respondWithError,
} from '@test/fakeApi';

import { createApiClient } from './client';
import { getErrorMessage, SessionClosedError } from './errors';

function setUpClient(overrides = {}) {
  const fakeApi = createFakeApi();
  const getToken = jest.fn(() => 'token');
  const onUnauthorized = jest.fn();
  const client = createApiClient({
    apiUrl: FAKE_API_URL,
    fetch: fakeApi.fetch,
    getToken,
    onUnauthorized,
    ...overrides,
  });
  return { client, fakeApi, getToken, onUnauthorized };
}

function fetchUntilAborted(_request: Request, { signal }: RequestInit) {
  return new Promise((_resolve, reject) =>
    signal?.addEventListener('abort', reject),
  );
}

afterEach(() => jest.useRealTimers());

it('sends the token as a bearer token', async () => {
  const { client, fakeApi } = setUpClient();
  fakeApi.on('delete', '/auth/session', () => {});

  await client.DELETE('/auth/session');

  const [request] = fakeApi.getRequests('delete', '/auth/session');
  expect(request?.headers.get('Authorization')).toBe('Bearer token');
});

it('rejects with the code and status of an error response', async () => {
  const { client, fakeApi } = setUpClient();
  fakeApi.on('get', '/account', respondWithError(429, 'rate_limited'));

  await expect(client.GET('/account')).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
  });
});

it('reports when a rate limit ends', async () => {
  const { client, fakeApi } = setUpClient();
  const { response } = new FakeApiError(429, 'rate_limited');
  response.headers.set('Retry-After', '1490');
  fakeApi.on('get', '/account', () => response);

  const message = await client.GET('/account').catch(getErrorMessage);

  expect(message).toMatch(/Try again in 25 minutes/);
});

it('reports the HTML error page of a proxy as a server error', async () => {
  const { client, fakeApi } = setUpClient();
  fakeApi.on('get', '/account', () => new Response('<html>', { status: 502 }));

  await expect(client.GET('/account')).rejects.toMatchObject({
    code: 'server_error',
  });
});

it('reports a network error after 30 seconds without a response', async () => {
  jest.useFakeTimers();
  const { client } = setUpClient({ fetch: fetchUntilAborted });

  const message = client.GET('/account').catch(getErrorMessage);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await message).toMatch(/can’t reach Fixfolio/);
});

it('calls onUnauthorized when the server refuses the token', async () => {
  const { client, fakeApi, onUnauthorized } = setUpClient();
  fakeApi.on('get', '/account', respondWithError(401, 'unauthorized'));

  await expect(client.GET('/account')).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('rejects a response that arrives after the token was replaced', async () => {
  const { client, fakeApi, getToken } = setUpClient();
  getToken.mockReturnValueOnce('earlier-token');
  fakeApi.on('get', '/account', () => buildUser());

  await expect(client.GET('/account')).rejects.toThrow(SessionClosedError);
});

it('ignores the refusal of a token that has since been replaced', async () => {
  const { client, fakeApi, getToken, onUnauthorized } = setUpClient();
  getToken.mockReturnValueOnce('earlier-token');
  fakeApi.on('get', '/account', respondWithError(401, 'account_deleted'));

  await expect(client.GET('/account')).rejects.toThrow();

  expect(onUnauthorized).not.toHaveBeenCalled();
});
