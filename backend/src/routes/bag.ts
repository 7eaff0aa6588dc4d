import {
  bagClubUpdateSchema,
  bagOrderSchema,
  bagSchema,
  idParamsSchema,
  newBagClubSchema,
} from '@marram/core';
import { listBagClubs } from '../db/bag';
import { defineRoute } from '../middleware/route';
import { addBagClub, editBagClub, removeBagClub, reorderBag } from '../services/accounts/bag';

export const bagRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/bag',
    summary: "List the clubs in the signed-in user's bag, in order",
    response: bagSchema,
    handle: async ({ userId }, { db }) => ({ clubs: await listBagClubs(db, userId) }),
  }),
  defineRoute({
    method: 'post',
    path: '/me/bag',
    summary: 'Add a club to the bag. The same id again changes nothing',
    body: newBagClubSchema,
    response: bagSchema,
    handle: ({ userId, body }, { db }) => addBagClub(db, userId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/bag/order',
    summary: 'Reorder the bag. Clubs that are not listed follow the listed ones',
    body: bagOrderSchema,
    response: bagSchema,
    handle: ({ userId, body }, { db }) => reorderBag(db, userId, body.ids),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/bag/:id',
    summary: 'Edit a club in the bag',
    params: idParamsSchema,
    body: bagClubUpdateSchema,
    response: bagSchema,
    handle: ({ userId, params, body }, { db }) => editBagClub(db, userId, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/bag/:id',
    summary: 'Remove a club from the bag',
    params: idParamsSchema,
    response: bagSchema,
    handle: ({ userId, params }, { db }) => removeBagClub(db, userId, params.id),
  }),
];
