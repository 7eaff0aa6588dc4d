import {
  idParamsSchema,
  passkeyAssertionSchema,
  passkeyListSchema,
  passkeyOptionsSchema,
  passkeyRegistrationSchema,
  passkeySchema,
  signInResponseSchema,
} from '@marram/core';
import { z } from 'zod';
import { deletePasskey, listPasskeys } from '../db/passkeys';
import { NotFoundError } from '../errors';
import { defineRoute } from '../middleware/route';
import {
  addPasskey,
  createRegistrationOptions,
  createSignInOptions,
  signInWithPasskey,
} from '../services/accounts/passkeys';
import { createAndroidAssetLinks, createAppleAssociation } from '../services/accounts/relyingParty';

export const passkeyRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/passkey/challenge',
    summary: 'Get the WebAuthn options for signing in',
    access: 'public',
    response: passkeyOptionsSchema,
    handle: (_request, context) => createSignInOptions(context),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/passkey/verify',
    summary: 'Sign in with a signed challenge',
    access: 'public',
    body: passkeyAssertionSchema,
    response: signInResponseSchema,
    handle: ({ body }, context) => signInWithPasskey(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/passkey/register/challenge',
    summary: 'Get the WebAuthn options for adding a passkey',
    response: passkeyOptionsSchema,
    handle: ({ userId }, context) => createRegistrationOptions(context, userId),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/passkey/register/verify',
    summary: 'Add a passkey',
    body: passkeyRegistrationSchema,
    response: passkeySchema,
    status: 201,
    handle: ({ userId, body }, context) => addPasskey(context, userId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/auth/passkey/credentials',
    summary: "List the signed-in user's passkeys",
    response: passkeyListSchema,
    handle: async ({ userId }, { db }) => ({ passkeys: await listPasskeys(db, userId) }),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/passkey/credentials/:id',
    summary: 'Remove a passkey',
    params: idParamsSchema,
    async handle({ userId, params }, { db }) {
      const wasDeleted = await deletePasskey(db, userId, params.id);
      if (!wasDeleted) throw new NotFoundError('That passkey has already been removed.');
    },
  }),
  defineRoute({
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: "Name the iOS app that can use this domain's passkeys",
    access: 'public',
    response: z.object({ webcredentials: z.object({ apps: z.array(z.string()) }) }),
    handle: (_request, { settings }) => createAppleAssociation(settings),
  }),
  defineRoute({
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: "Name the Android app that can use this domain's passkeys",
    access: 'public',
    response: z.array(z.object({ relation: z.array(z.string()), target: z.looseObject({}) })),
    handle: (_request, { settings }) => createAndroidAssetLinks(settings),
  }),
];
