import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import type {
  Method,
  PathFor,
  PathParams,
  QueryParams,
  RequestBody,
  ResponseBody,
} from './api-types';
import type { ApiError, ErrorCode, Tokens } from './generated/api';
import { hasErrorCode, RequestError } from './request-error';
import type { TokenStore } from './token-store';

const REQUEST_TIMEOUT_MS = 15_000;

const codeByStatus: Record<number, ErrorCode> = {
  401: 'unauthorized',
  404: 'not_found',
  413: 'body_too_large',
};

interface RequestOptions<M extends Method, Path extends PathFor<M>> extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress' | 'responseType'
> {
  params?: PathParams<M, Path>;
  query?: QueryParams<M, Path>;
  body?: RequestBody<M, Path>;
}

export interface ApiClient {
  /** Rejects with a `RequestError`. An expired access token is refreshed and the call repeated. */
  request<M extends Method, Path extends PathFor<M>>(
    method: M,
    path: Path,
    options?: RequestOptions<M, Path>,
  ): Promise<ResponseBody<M, Path>>;
  /** Replaces a rejected access token. Concurrent callers share one refresh request. */
  refreshAccessToken(rejectedToken: string | undefined): Promise<void>;
}

function convertToRequestError(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError<Partial<ApiError> | undefined>(error)) return error;
  if (!error.response) {
    return new RequestError(
      error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error',
      error.message,
    );
  }
  // A proxy's error page, or the answer to a binary request, has no parsed code.
  const defaultCode = codeByStatus[error.response.status] ?? 'service_unavailable';
  const { code = defaultCode, message = error.message, details } = error.response.data ?? {};
  return new RequestError(code, message, details);
}

function fillPath(path: string, params: object = {}): string {
  return Object.entries(params).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(String(value))),
    path,
  );
}

export function createApiClient(
  apiUrl: string,
  tokenStore: TokenStore,
  onSessionExpired: () => void,
): ApiClient {
  const http = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  let pendingRefresh: Promise<void> | null = null;

  async function sendRequest<Data>(
    config: AxiosRequestConfig,
    accessToken?: string,
  ): Promise<Data> {
    const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    try {
      return (await http.request<Data>({ ...config, headers })).data;
    } catch (error) {
      throw convertToRequestError(error);
    }
  }

  async function rotateTokens(tokens: Tokens): Promise<void> {
    // A sign-out during the request makes its result obsolete.
    const isCurrent = () => tokenStore.get() === tokens;
    try {
      const data = { refreshToken: tokens.refreshToken };
      const newTokens = await sendRequest<Tokens>({ method: 'post', url: '/auth/refresh', data });
      if (isCurrent()) await tokenStore.save(newTokens);
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized') && isCurrent()) onSessionExpired();
      throw error;
    }
  }

  async function refreshAccessToken(rejectedToken: string | undefined): Promise<void> {
    const tokens = tokenStore.get();
    if (!tokens) throw new RequestError('unauthorized', 'no session is stored');
    if (tokens.accessToken !== rejectedToken) return;
    pendingRefresh ??= rotateTokens(tokens).finally(() => (pendingRefresh = null));
    await pendingRefresh;
  }

  return {
    refreshAccessToken,
    async request(method, path, { params, query, body, ...options } = {}) {
      const config = {
        ...options,
        method,
        url: fillPath(path, params as object),
        params: query,
        data: body,
      };
      const tokens = tokenStore.get();
      try {
        return await sendRequest(config, tokens?.accessToken);
      } catch (error) {
        if (!hasErrorCode(error, 'unauthorized')) throw error;
        await refreshAccessToken(tokens?.accessToken);
        const newTokens = tokenStore.get();
        // A request made for one account is never repeated for another.
        if (newTokens?.memberId !== tokens?.memberId) throw error;
        return sendRequest(config, newTokens?.accessToken);
      }
    },
  };
}
