import { z } from 'zod';
import { courseShapeSchema } from '../catalogue';
import { positionSchema } from '../geo';

/** Both arrays are empty for a course that is not mapped. */
export const courseGeometrySchema = z.object({
  shapes: z.array(courseShapeSchema),
  holeLines: z.array(z.array(positionSchema)),
});
export type CourseGeometry = z.infer<typeof courseGeometrySchema>;
