import type { CircleDetail, CircleInvitationList, NewCircle } from '@marram/core';
import { api, type Cached } from '../../../lib/api';

interface CircleUser {
  circleId: string;
  userId: string;
}

export const {
  useGetCircleQuery,
  useGetCircleInvitationsQuery,
  useCreateCircleMutation,
  useRenameCircleMutation,
  useInviteToCircleMutation,
  useRemoveInvitationMutation,
  useJoinCircleMutation,
  useRemoveCircleMemberMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getCircle: build.query<Cached<CircleDetail>, string>({
      query: (id) => ({
        url: `/circles/${encodeURIComponent(id)}`,
        offlineCacheKey: `circles/${id}`,
      }),
      providesTags: ['Circles'],
    }),
    getCircleInvitations: build.query<Cached<CircleInvitationList>, void>({
      query: () => ({ url: '/circle-invitations', offlineCacheKey: 'circle-invitations' }),
      providesTags: ['Circles'],
    }),
    createCircle: build.mutation<CircleDetail, NewCircle>({
      query: (body) => ({ url: '/circles', method: 'POST', body }),
      invalidatesTags: ['Circles'],
    }),
    renameCircle: build.mutation<void, Pick<NewCircle, 'id' | 'name'>>({
      query: ({ id, ...body }) => ({ url: `/circles/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Circles'],
    }),
    inviteToCircle: build.mutation<void, Pick<NewCircle, 'id' | 'inviteeIds'>>({
      query: ({ id, ...body }) => ({ url: `/circles/${id}/invitations`, method: 'POST', body }),
      invalidatesTags: ['Circles'],
    }),
    removeInvitation: build.mutation<void, CircleUser>({
      query: ({ circleId, userId }) => ({
        url: `/circles/${circleId}/invitations/${userId}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['Circles', 'Notifications'],
    }),
    joinCircle: build.mutation<void, string>({
      query: (id) => ({ url: `/circles/${id}/members`, method: 'POST' }),
      invalidatesTags: ['Circles', 'Messages', 'Notifications'],
    }),
    removeCircleMember: build.mutation<void, CircleUser>({
      query: ({ circleId, userId }) => ({
        url: `/circles/${circleId}/members/${userId}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['Circles', 'Notifications'],
    }),
  }),
});
