import type { CourseGeometry } from '@marram/core';
import { api } from '../../lib/api';

export const { useCourseShapesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    courseShapes: build.query<CourseGeometry, string>({
      query: (courseId) => ({
        url: `/courses/${courseId}/shapes`,
        offlineCacheKey: `shapes/${courseId}`,
      }),
    }),
  }),
});
