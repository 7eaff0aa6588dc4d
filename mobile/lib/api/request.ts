import axios from 'axios';
import { selectToken, sessionEnded } from '../session/sessionSlice';
import type { AppThunk } from '../store/types';
import { type RequestError, toRequestError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Undefined values are omitted. */
  params?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  /** For uploads, which can outlast the default on a slow connection. */
  timeoutMs?: number;
}

export type ApiResult = { data: unknown; error?: undefined } | { error: RequestError };

/** Sends a request with the session's token, and ends the session if the server rejects the token. */
export function sendRequest(
  { url, method, params, body, timeoutMs = REQUEST_TIMEOUT_MS }: ApiRequest,
  signal?: AbortSignal,
): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState, { apiUrl }) => {
    const token = selectToken(getState());
    try {
      const response = await axios.request<unknown>({
        baseURL: apiUrl,
        url,
        method,
        params,
        data: body,
        signal,
        timeout: timeoutMs,
        headers: {
          ...(token !== null && { Authorization: `Bearer ${token}` }),
          ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
        },
        // A captive portal's HTML page must fail the request, not pass as its data.
        responseType: 'json',
        transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
      });
      return { data: response.data || null };
    } catch (rejection) {
      const error = toRequestError(rejection);
      const isCurrentToken = token !== null && token === selectToken(getState());
      if (error.kind === 'unauthenticated' && isCurrentToken) dispatch(sessionEnded('expired'));
      return { error };
    }
  };
}
