import {
  friendRequestSchema,
  friendshipListSchema,
  friendshipSchema,
  friendshipUpdateSchema,
  golferListSchema,
  golferQuerySchema,
  idParamsSchema,
} from '@marram/core';
import { listFriendships } from '../db/friendships';
import { deleteBlock, listBlockedGolfers, searchGolfers } from '../db/golfers';
import { defineRoute } from '../middleware/route';
import {
  blockGolfer,
  endFriendship,
  requestFriendship,
  setFriendshipStatus,
} from '../services/friendships';

export const friendshipRoutes = [
  defineRoute({
    method: 'get',
    path: '/golfers',
    summary: 'Search for golfers by display name or handle',
    query: golferQuerySchema,
    response: golferListSchema,
    handle: async ({ userId, query }, { db }) => ({
      golfers: await searchGolfers(db, userId, query.q),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/friendships',
    summary: 'List accepted friendships and pending requests',
    response: friendshipListSchema,
    handle: async ({ userId }, { db }) => ({ friendships: await listFriendships(db, userId) }),
  }),
  defineRoute({
    method: 'post',
    path: '/friendships',
    summary: 'Send a friend request',
    body: friendRequestSchema,
    response: friendshipSchema,
    handle: ({ userId, body }, context) => requestFriendship(context, userId, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/friendships/:id',
    summary: 'Accept, decline or cancel a friend request',
    params: idParamsSchema,
    body: friendshipUpdateSchema,
    response: friendshipSchema,
    handle: ({ userId, params, body }, context) =>
      setFriendshipStatus(context, userId, params.id, body.status),
  }),
  defineRoute({
    method: 'delete',
    path: '/friendships/:id',
    summary: 'End an accepted friendship',
    params: idParamsSchema,
    handle: ({ userId, params }, { db }) => endFriendship(db, userId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/blocks',
    summary: 'List blocked golfers',
    response: golferListSchema,
    handle: async ({ userId }, { db }) => ({ golfers: await listBlockedGolfers(db, userId) }),
  }),
  defineRoute({
    method: 'put',
    path: '/blocks/:id',
    summary: 'Block a golfer',
    params: idParamsSchema,
    handle: ({ userId, params }, context) => blockGolfer(context, userId, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/blocks/:id',
    summary: 'Unblock a golfer',
    params: idParamsSchema,
    handle: ({ userId, params }, { db }) => deleteBlock(db, userId, params.id),
  }),
];
