import {
  createReviewSchema,
  idParamsSchema,
  reviewContentSchema,
  reviewListQuerySchema,
  reviewPageSchema,
  reviewSchema,
} from '@marram/core';
import { defineRoute } from '../middleware/route';
import { createReview, editReview, getReviewPage, removeReview } from '../services/reviews';

export const reviewRoutes = [
  defineRoute({
    method: 'get',
    path: '/clubs/:id/reviews',
    summary: "List the reviews of a club and its courses, friends' first",
    params: idParamsSchema,
    query: reviewListQuerySchema,
    response: reviewPageSchema,
    handle: ({ userId, params, query }, context) =>
      getReviewPage(context, userId, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/reviews',
    summary: 'Review a club or a course',
    body: createReviewSchema,
    response: reviewSchema,
    status: 201,
    handle: ({ userId, body }, context) => createReview(context, userId, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/reviews/:id',
    summary: "Edit one of the caller's reviews",
    params: idParamsSchema,
    body: reviewContentSchema.partial(),
    response: reviewSchema,
    handle: ({ userId, params, body }, context) => editReview(context, userId, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/reviews/:id',
    summary: "Delete one of the caller's reviews",
    params: idParamsSchema,
    handle: ({ userId, params }, context) => removeReview(context, userId, params.id),
  }),
];
