import { z } from 'zod';

import { i18n } from '@app/i18n';

/** An error whose `code` has a message in the `errors` namespace. */
export class AppError extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

/** Rejects an operation whose session ended before it completed. */
export class SessionClosedError extends AppError {
  constructor() {
    super('unauthorized', 'The session ended during the operation');
  }
}

/** The path to an invalid value, such as `['body', 'items', 3, 'name']`. */
type ErrorLocation = (string | number)[];

interface ApiErrorOptions {
  code: string;
  message: string;
  status?: number;
  locations?: ErrorLocation[];
  retryAfterSeconds?: number;
}

export class ApiError extends AppError {
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly locations: ErrorLocation[];
  /** 0 when the response has no Retry-After header. */
  readonly retryAfterSeconds: number;

  constructor(options: ApiErrorOptions) {
    super(options.code, options.message);
    this.status = options.status ?? null;
    this.locations = options.locations ?? [];
    this.retryAfterSeconds = options.retryAfterSeconds ?? 0;
  }
}

const errorBodySchema = z.object({ code: z.string(), detail: z.string() });

const validationBodySchema = z.object({
  detail: z.array(z.object({ loc: z.array(z.string().or(z.number())) })),
});

export function createNetworkError(cause: unknown): ApiError {
  return new ApiError({ code: 'network', message: String(cause) });
}

export async function readApiError(response: Response): Promise<ApiError> {
  const { status } = response;
  // The error page of a proxy is not JSON.
  const body: unknown = await response.json().catch(() => null);

  const { data: error } = errorBodySchema.safeParse(body);
  if (error) {
    return new ApiError({
      code: error.code,
      message: error.detail,
      status,
      retryAfterSeconds: Number(response.headers.get('Retry-After')),
    });
  }
  const { data: validation } = validationBodySchema.safeParse(body);
  return new ApiError({
    code: validation ? 'validation_failed' : 'server_error',
    message: `Request failed with status ${status}`,
    status,
    locations: validation?.detail.map(({ loc }) => loc),
  });
}

/** Whether repeating the same request later can succeed. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === null || error.status === 429 || error.status >= 500)
  );
}

export function getErrorCode(error: unknown): string {
  return error instanceof AppError ? error.code : 'unknown';
}

export function translateErrorCode(code: string): string {
  return i18n.t(`errors:${code}`, { defaultValue: i18n.t('errors:unknown') });
}

/** The text for the user. It states the wait of a rate limit that ends within an hour. */
export function getErrorMessage(error: unknown): string {
  const minuteCount =
    error instanceof ApiError ? Math.ceil(error.retryAfterSeconds / 60) : 0;
  return minuteCount > 0 && minuteCount <= 60
    ? i18n.t('errors:retry_after', { count: minuteCount })
    : translateErrorCode(getErrorCode(error));
}
