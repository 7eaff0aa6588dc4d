import type { NotificationList } from '@marram/core';
import { api, type Cached } from '../../lib/api';

export const {
  useGetNotificationsQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getNotifications: build.query<Cached<NotificationList>, void>({
      query: () => ({ url: '/notifications', offlineCacheKey: 'notifications' }),
      providesTags: ['Notifications'],
    }),
    markNotificationRead: build.mutation<void, string>({
      query: (id) => ({ url: `/notifications/${id}/read`, method: 'POST' }),
      invalidatesTags: ['Notifications'],
    }),
    markAllNotificationsRead: build.mutation<void, void>({
      query: () => ({ url: '/notifications/read', method: 'POST' }),
      invalidatesTags: ['Notifications'],
    }),
  }),
});

export function useUnreadNotificationCount(): number {
  return useGetNotificationsQuery().data?.unreadCount ?? 0;
}
