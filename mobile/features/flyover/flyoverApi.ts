import type { CourseGeometry } from '@marram/core';
import { api } from '../../lib/api';

export const { useCourseShapesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    courseShapes: build.query<CourseGeometry, string>({
      // Not stored offline: at about 100 kB a course, shapes would evict the cached scorecards.
      query: (courseId) => ({ url: `/courses/${courseId}/shapes` }),
    }),
  }),
});
