import { z } from 'zod';
import { createTextSchema, idSchema } from '../common';

export const MAX_REPORT_DETAILS_LENGTH = 500;
export const CORRECTION_LENGTH = { min: 5, max: 2000 };

export const reportReasonSchema = z.enum(['spam', 'offensive', 'misleading', 'other']);

export const reportInputSchema = z.object({
  reason: reportReasonSchema,
  details: createTextSchema(0, MAX_REPORT_DETAILS_LENGTH).optional(),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export const correctionTopicSchema = z.enum([
  'details',
  'location',
  'scorecard',
  'closed',
  'other',
]);

export const correctionInputSchema = z.object({
  clubId: idSchema,
  courseId: idSchema.optional(),
  topic: correctionTopicSchema,
  text: createTextSchema(CORRECTION_LENGTH.min, CORRECTION_LENGTH.max),
});
export type CorrectionInput = z.infer<typeof correctionInputSchema>;
