import { z } from 'zod';
import { publicProfileSchema } from '../accounts';
import { createTextSchema, idSchema } from '../common';

/** Counts members and open invitations. */
export const MAX_CIRCLE_SIZE = 200;

export const circleSchema = z.object({
  /** Also the id of the circle's conversation. */
  id: idSchema,
  name: z.string(),
  ownerId: idSchema,
});
export type Circle = z.infer<typeof circleSchema>;

export const circleDetailSchema = circleSchema.extend({
  /** Longest-standing first. */
  members: z.array(publicProfileSchema),
  invitees: z.array(publicProfileSchema),
});
export type CircleDetail = z.infer<typeof circleDetailSchema>;

const circleInvitationSchema = z.object({
  circle: circleSchema,
  /** Null once the inviter's account is deleted. */
  inviter: publicProfileSchema.nullable(),
});
export type CircleInvitation = z.infer<typeof circleInvitationSchema>;

export const circleInvitationListSchema = z.object({
  invitations: z.array(circleInvitationSchema),
});
export type CircleInvitationList = z.infer<typeof circleInvitationListSchema>;

export const circleNameSchema = z.object({ name: createTextSchema(2, 40) });

export const circleInviteesSchema = z.object({
  inviteeIds: z.array(idSchema).max(MAX_CIRCLE_SIZE),
});

export const newCircleSchema = z.object({
  id: idSchema,
  ...circleNameSchema.shape,
  ...circleInviteesSchema.shape,
});
export type NewCircle = z.infer<typeof newCircleSchema>;

export const circleUserParamsSchema = z.object({ id: idSchema, userId: idSchema });
