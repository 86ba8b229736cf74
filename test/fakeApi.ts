import type { paths } from '@app/generated/api';

export const FAKE_API_URL = 'https://api.fixfolio.test';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type RequestBody<Operation> = Operation extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : FormData;

type ResponseBody<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : void;

export interface FakeRequest<Body = unknown> {
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Headers;
  body: Body;
}

/** Returns the JSON body, or a Response for any other content or status. */
type Handler<Body, Result> = (
  request: FakeRequest<Body>,
) => Result | Response | Promise<Result | Response>;

export interface FakeApi {
  fetch: typeof fetch;
  /** Sets the handler of a route, replacing the earlier one. */
  on<Path extends keyof paths, Verb extends Method>(
    method: Verb,
    path: Path,
    handler: NoInfer<
      Handler<RequestBody<paths[Path][Verb]>, ResponseBody<paths[Path][Verb]>>
    >,
  ): void;
  hasHandler(method: Method, path: keyof paths): boolean;
  getRequests<Path extends keyof paths, Verb extends Method>(
    method: Verb,
    path: Path,
  ): FakeRequest<RequestBody<paths[Path][Verb]>>[];
}

/** A handler throws this for an error response; another error drops the connection. */
export class FakeApiError extends Error {
  readonly response: Response;

  constructor(status: number, code: string) {
    super(code);
    this.response = Response.json({ code, detail: code }, { status });
  }
}

function matchRoute(route: string, requestLine: string) {
  const pattern = route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  return new RegExp(`^${pattern}$`).exec(requestLine);
}

function readBody(request: Request): Promise<unknown> | undefined {
  const contentType = request.headers.get('Content-Type');
  if (contentType === null) {
    return undefined;
  }
  return contentType === 'application/json'
    ? request.json()
    : request.formData();
}

function toResponse(result: unknown): Response {
  if (result instanceof Response) {
    return result;
  }
  return result === undefined
    ? new Response(null, { status: 204 })
    : Response.json(result);
}

/** A route without a handler answers 404. */
export function createFakeApi(): FakeApi {
  const handlers = new Map<string, Handler<never, unknown>>();
  const requestLog: { route: string; request: FakeRequest<never> }[] = [];

  async function handleRequest(httpRequest: Request): Promise<unknown> {
    const url = new URL(httpRequest.url);
    const requestLine = `${httpRequest.method.toLowerCase()} ${url.pathname}`;
    const route = [requestLine, ...handlers.keys()].find(
      candidate =>
        handlers.has(candidate) && matchRoute(candidate, requestLine),
    );
    if (route === undefined) {
      throw new FakeApiError(404, 'not_found');
    }
    const request = {
      params: { ...matchRoute(route, requestLine)?.groups },
      query: Object.fromEntries(url.searchParams),
      headers: httpRequest.headers,
      body: (await readBody(httpRequest)) as never,
    };
    requestLog.push({ route, request });
    return handlers.get(route)?.(request);
  }

  return {
    async fetch(input, init) {
      try {
        return toResponse(await handleRequest(new Request(input, init)));
      } catch (error) {
        if (error instanceof FakeApiError) {
          return error.response.clone();
        }
        throw error;
      }
    },
    on(method, path, handler) {
      handlers.set(`${method} ${path}`, handler);
    },
    hasHandler: (method, path) => handlers.has(`${method} ${path}`),
    getRequests: (method, path) =>
      requestLog
        .filter(({ route }) => route === `${method} ${path}`)
        .map(({ request }) => request),
  };
}

/** A handler that always answers with an error. */
export function respondWithError(status: number, code: string): () => Response {
  return () => new FakeApiError(status, code).response;
}
