import { idParamsSchema, notificationListSchema } from '@marram/core';
import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../db/notifications';
import { NotFoundError } from '../errors';
import { defineRoute } from '../middleware/route';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    summary: 'List notifications, the unread ones first',
    response: notificationListSchema,
    async handle({ userId }, { db }) {
      const notifications = await listNotifications(db, userId);
      return { notifications, unreadCount: notifications.filter(({ read }) => !read).length };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark every notification as read',
    handle: ({ userId }, { db }) => markAllNotificationsRead(db, userId),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/:id/read',
    summary: 'Mark a notification as read',
    params: idParamsSchema,
    async handle({ userId, params }, { db }) {
      const isFound = await markNotificationRead(db, params.id, userId);
      if (!isFound) throw new NotFoundError('That notification no longer exists.');
    },
  }),
];
