import type { CourseCounts } from '@marram/core';
import { useSelector } from 'react-redux';
import { useAppDispatch } from '../../../lib/store';
import { useGetCourseCountsQuery } from '../exploreApi';
import { filtersChanged, selectFilters } from '../exploreSlice';
import type { ExploreParameters } from './filterParameters';
import type { FilterValues } from './filterValues';

export interface FilterSectionProps {
  /** Undefined until loaded, and when the server cannot be reached. */
  counts: CourseCounts | undefined;
  /** True in a chip's own sheet, which lacks the switches of the full one. */
  isStandalone?: boolean;
}

export function useFilters() {
  const dispatch = useAppDispatch();
  const filters = useSelector(selectFilters);
  return { filters, changeFilters: (changes: FilterValues) => dispatch(filtersChanged(changes)) };
}

/** Keeps the previous counts while new ones load, but never after a failure. */
export function useCourseCounts(parameters: ExploreParameters) {
  const { data, isError } = useGetCourseCountsQuery(parameters);
  return { counts: isError ? undefined : data, isError };
}
