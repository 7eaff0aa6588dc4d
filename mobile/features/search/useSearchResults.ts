import { formatNearParameter, type SearchQuery, type SearchResponse } from '@marram/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useDebounce } from 'use-debounce';
import { api } from '../../lib/api';
import { useOrigin } from '../../lib/location';

const DEBOUNCE_MS = 100;
const MAX_WAIT_MS = 300;

const { useSearchQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    search: build.query<SearchResponse, Omit<SearchQuery, 'near'> & { near?: string }>({
      query: (params) => ({ url: '/search', params }),
    }),
  }),
});

/** The previous results stay in `results` while the next ones load. */
export function useSearchResults(text: string, only?: SearchQuery['only']) {
  const origin = useOrigin();
  const [q] = useDebounce(text.trim(), DEBOUNCE_MS, { leading: true, maxWait: MAX_WAIT_MS });
  const near = origin ? formatNearParameter(origin) : undefined;
  const query = useSearchQuery(q === '' ? skipToken : { q, near, only });
  return { query, searchedText: q, results: query.isError || q === '' ? undefined : query.data };
}
