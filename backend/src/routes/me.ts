import { userSchema } from '@marram/core';
import { findUser } from '../db/users';
import { UnauthenticatedError } from '../errors';
import { defineRoute } from '../middleware/route';

export const meRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    response: userSchema,
    async handle({ userId }, { db }) {
      const user = await findUser(db, userId);
      if (!user) throw new UnauthenticatedError();
      return user;
    },
  }),
];
