import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { latitudeSchema, longitudeSchema } from '../geo';

export const notificationTypeSchema = z.enum([
  'message',
  'mention',
  'friend_request',
  'circle_activity',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

/** The fields of a user that other users can see. */
export const publicProfileSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  handle: z.string(),
  photoUrl: z.string().nullable(),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export const userSchema = publicProfileSchema.extend({
  email: z.string().nullable(),
  authSubject: z.string().nullable(),
  homeName: z.string().nullable(),
  homeLat: latitudeSchema.nullable(),
  homeLng: longitudeSchema.nullable(),
  mutedNotificationTypes: z.array(notificationTypeSchema),
  passportShareToken: z.string().nullable(),
  handicapIndex: z.number().nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const signInResponseSchema = z.object({ token: z.string(), user: userSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;
