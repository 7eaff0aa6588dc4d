import { z } from 'zod';
import { notificationTypeSchema, publicProfileSchema } from '../accounts';
import { idSchema, timestampSchema } from '../common';

const notificationCauseSchema = z.enum([
  'message',
  'mention',
  'friend_requested',
  'friend_accepted',
  'circle_invited',
  'circle_joined',
  'circle_left',
  'circle_renamed',
  'circle_removed',
]);
export type NotificationCause = z.infer<typeof notificationCauseSchema>;

export const userNotificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: notificationTypeSchema,
  cause: notificationCauseSchema,
  /** The app path that the notification opens. */
  targetRef: z.string(),
  read: z.boolean(),
  /** How many events the notification combines. The fields below describe the latest. */
  eventCount: z.int(),
  /** Null once that account is deleted. */
  actor: publicProfileSchema.nullable(),
  circleName: z.string().nullable(),
  /** The start of the message's text, for the types "message" and "mention". */
  excerpt: z.string().nullable(),
  createdAt: timestampSchema,
});
export type UserNotification = z.infer<typeof userNotificationSchema>;

export const notificationListSchema = z.object({
  notifications: z.array(userNotificationSchema),
  unreadCount: z.int(),
});
export type NotificationList = z.infer<typeof notificationListSchema>;
