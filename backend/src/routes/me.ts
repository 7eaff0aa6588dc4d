import { profileUpdateSchema, userSchema } from '@marram/core';
import { defineRoute } from '../middleware/route';
import { deleteAccount, getUser, updateProfile } from '../services/accounts/profile';

export const meRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    response: userSchema,
    handle: ({ userId }, { db }) => getUser(db, userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Change the profile, the home region or the notification settings',
    body: profileUpdateSchema,
    response: userSchema,
    handle: ({ userId, body }, context) => updateProfile(context, userId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and all of its personal data',
    handle: ({ userId }, context) => deleteAccount(context, userId),
  }),
];
