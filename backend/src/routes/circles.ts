import {
  circleDetailSchema,
  circleInvitationListSchema,
  circleInviteesSchema,
  circleNameSchema,
  circleUserParamsSchema,
  idParamsSchema,
  newCircleSchema,
} from '@marram/core';
import { listCircleInvitations } from '../db/circles';
import { defineRoute } from '../middleware/route';
import {
  createCircle,
  getCircle,
  inviteToCircle,
  joinCircle,
  removeCircleMember,
  removeInvitation,
  renameCircle,
} from '../services/circles';

export const circleRoutes = [
  defineRoute({
    method: 'post',
    path: '/circles',
    summary: 'Create a circle and invite friends to it',
    body: newCircleSchema,
    response: circleDetailSchema,
    handle: ({ userId, body }, context) => createCircle(context, userId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/circles/:id',
    summary: 'Get a circle with its members and invitees',
    params: idParamsSchema,
    response: circleDetailSchema,
    handle: ({ userId, params }, { db }) => getCircle(db, userId, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/circles/:id',
    summary: 'Rename a circle',
    params: idParamsSchema,
    body: circleNameSchema,
    handle: ({ userId, params, body }, context) =>
      renameCircle(context, userId, { ...params, ...body }),
  }),
  defineRoute({
    method: 'get',
    path: '/circle-invitations',
    summary: 'List the invitations that await an answer',
    response: circleInvitationListSchema,
    handle: async ({ userId }, { db }) => ({
      invitations: await listCircleInvitations(db, userId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/circles/:id/invitations',
    summary: 'Invite friends to a circle',
    params: idParamsSchema,
    body: circleInviteesSchema,
    handle: ({ userId, params, body }, context) =>
      inviteToCircle(context, userId, params.id, body.inviteeIds),
  }),
  defineRoute({
    method: 'delete',
    path: '/circles/:id/invitations/:userId',
    summary: 'Decline or withdraw an invitation',
    params: circleUserParamsSchema,
    handle: ({ userId, params }, context) =>
      removeInvitation(context, userId, params.id, params.userId),
  }),
  defineRoute({
    method: 'post',
    path: '/circles/:id/members',
    summary: 'Accept an invitation and join the circle',
    params: idParamsSchema,
    handle: ({ userId, params }, context) => joinCircle(context, userId, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/circles/:id/members/:userId',
    summary: 'Leave a circle, or remove a member from it',
    params: circleUserParamsSchema,
    handle: ({ userId, params }, context) =>
      removeCircleMember(context, userId, params.id, params.userId),
  }),
];
