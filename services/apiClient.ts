import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '~/types/api.gen';
import type { Network, PlatformAdapters } from '~/types/platform';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];
export type ApiErrorCode =
  ApiSchemas['ErrorCode'] | 'network_unreachable' | 'timeout' | 'token_unreadable';

export interface ApiResult<Data> {
  data?: Data;
  error?: ApiSchemas['Error'];
  response: Response;
}

/** An expected failure of a request. It is shown to the user and is not a crash. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, retryAfterSeconds?: number) {
    super(`API request failed with code ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function reportUnexpectedError(
  { crashReporter }: Pick<PlatformAdapters, 'crashReporter'>,
  error: unknown
): void {
  if (!(error instanceof ApiError)) crashReporter.reportError(error);
}

/** Buffers the body, so that the timeout also covers a response that stalls after its headers. */
async function fetchBuffered(network: Network, request: Request): Promise<Response> {
  try {
    const response = await network.fetch(request);
    const body = await response.text();
    return new Response(body || null, { status: response.status, headers: response.headers });
  } catch {
    throw new ApiError('network_unreachable');
  }
}

function fetchWithTimeout(network: Network, request: Request): Promise<Response> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ApiError('timeout'));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
    fetchBuffered(network, new Request(request, { signal: controller.signal }))
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Its calls reject with an `ApiError` when no response arrives. */
export function createApiClient(
  { network }: Pick<PlatformAdapters, 'network'>,
  sessionToken?: string
): ApiClient {
  return createClient<paths>({
    baseUrl: network.apiUrl,
    headers: sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {},
    fetch: (request) => fetchWithTimeout(network, request),
  });
}

/** Resolves to the body of a successful response. Rejects with an `ApiError` otherwise. */
export async function unwrapResponse<Data>(pendingResult: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await pendingResult.catch((cause: unknown) => {
    // A captive portal answers 200 with HTML, which fails to parse.
    throw cause instanceof SyntaxError ? new ApiError('network_unreachable') : cause;
  });
  if (response.ok) return data as Data;
  // A proxy's error page has no `code`.
  throw new ApiError(error?.code ?? 'service_unavailable', error?.retryAfterSeconds);
}
