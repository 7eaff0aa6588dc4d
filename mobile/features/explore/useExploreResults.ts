import type { ListedClub } from '@marram/core';
import { useSelector } from 'react-redux';
import { useGetClubPagesInfiniteQuery, useGetCoursePinsQuery } from './exploreApi';
import { selectSort } from './exploreSlice';
import { useExploreQuery } from './useExploreQuery';

/** A club whose rating or price changes between two page requests can be on both pages. */
function deduplicateClubs(clubs: ListedClub[]): ListedClub[] {
  return [...new Map(clubs.map((club) => [club.id, club])).values()];
}

/**
 * Each query keeps its previous `data` while the next area loads, so nothing flickers, and ignores
 * a late response to earlier parameters.
 */
export function useExploreResults() {
  const { parameters } = useExploreQuery();
  const chosenSort = useSelector(selectSort);
  const sort = chosenSort === 'distance' && !parameters.near ? 'name' : chosenSort;
  const pinsQuery = useGetCoursePinsQuery(parameters);
  const listParameters = { ...parameters, sort };
  const pagesQuery = useGetClubPagesInfiniteQuery(listParameters);

  const pins = pinsQuery.isError ? undefined : pinsQuery.data?.pins;
  const pages = (pagesQuery.isError ? pagesQuery.currentData : pagesQuery.data)?.pages;
  return {
    sort,
    /** Changes when the results are those of another area, filter or sort. */
    queryKey: JSON.stringify(listParameters),
    pinsQuery,
    pagesQuery,
    pins,
    clubs: pages && deduplicateClubs(pages.flatMap((page) => page.clubs)),
    total: pins?.reduce((sum, pin) => sum + pin.count, 0),
    isOutdated: Boolean(pinsQuery.data?.isOutdated ?? pages?.[0]?.isOutdated),
    isListTruncated: Boolean(pages?.[0]?.isOutdated && pages[0].next),
    refetch: () => Promise.all([pinsQuery.refetch(), pagesQuery.refetch()]),
  };
}

export type ExploreResults = ReturnType<typeof useExploreResults>;
