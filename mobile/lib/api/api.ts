import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { selectUserId } from '../session/sessionSlice';
import type { AppDispatch, AppThunk } from '../store/types';
import { isTransientError, type RequestError } from './errors';
import { type ApiRequest, type ApiResult, sendRequest } from './request';
import { readCachedResponse, removeCachedResponse, writeCachedResponse } from './responseCache';
import { CACHE_TAGS } from './tags';

export interface EndpointRequest extends ApiRequest {
  /** Stores each response on the device under this key, to serve when the server is unreachable. */
  offlineCacheKey?: string;
  /** For a key that several requests share: whether the stored response answers this one. */
  isCachedResponseUsable?: (response: object) => boolean;
}

/** The result of an endpoint with an offlineCacheKey. `isOutdated` marks the stored copy. */
export type Cached<Response> = Response & { isOutdated?: true };

// Requests that share a key can finish out of order. The one that started last is stored.
const storedSequenceByKey = new Map<string, number>();
let requestCount = 0;

function sendCachedRequest(request: EndpointRequest, key: string, signal: AbortSignal) {
  const thunk: AppThunk<Promise<ApiResult>> = async (dispatch, getState, { crashReporter }) => {
    const userId = selectUserId(getState());
    const sequence = ++requestCount;
    const result = await dispatch(sendRequest(request, signal));
    if (userId === null || userId !== selectUserId(getState()) || signal.aborted) return result;

    const reportError = (error: unknown) => crashReporter.recordError(error);
    if (!result.error) {
      if (sequence < (storedSequenceByKey.get(key) ?? 0)) return result;
      storedSequenceByKey.set(key, sequence);
      writeCachedResponse(userId, key, result.data).catch(reportError);
    } else if (isTransientError(result.error)) {
      const response = await readCachedResponse(userId, key).catch(reportError);
      const isUsable = response && (request.isCachedResponseUsable?.(response) ?? true);
      if (isUsable) return { data: { ...response, isOutdated: true } };
    } else {
      removeCachedResponse(userId, key).catch(reportError);
    }
    return result;
  };
  return thunk;
}

const baseQuery: BaseQueryFn<EndpointRequest, unknown, RequestError> = (request, queryApi) => {
  const dispatch = queryApi.dispatch as AppDispatch;
  return request.offlineCacheKey === undefined
    ? dispatch(sendRequest(request, queryApi.signal))
    : dispatch(sendCachedRequest(request, request.offlineCacheKey, queryApi.signal));
};

/** Each feature adds its endpoints with api.injectEndpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: CACHE_TAGS,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  refetchOnMountOrArgChange: 30,
  keepUnusedDataFor: 300,
  endpoints: () => ({}),
});
