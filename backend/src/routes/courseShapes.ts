import { courseGeometrySchema, idParamsSchema } from '@marram/core';
import { findCourseGeometryJson } from '../db/courseShapes';
import { NotFoundError } from '../errors';
import { createJsonTextResponse, defineRoute } from '../middleware/route';

export const courseShapeRoutes = [
  defineRoute({
    method: 'get',
    path: '/courses/:id/shapes',
    summary: 'Get a course’s outline, fairways, greens, hazards and hole lines',
    params: idParamsSchema,
    response: courseGeometrySchema,
    async handle({ params }, { db }) {
      const json = await findCourseGeometryJson(db, params.id);
      if (json === null) throw new NotFoundError('That course is no longer listed.');
      return createJsonTextResponse(json);
    },
  }),
];
