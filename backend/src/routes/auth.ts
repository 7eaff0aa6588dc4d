import {
  emailSignInSchema,
  googleSignInSchema,
  signInCodeRequestSchema,
  signInResponseSchema,
} from '@marram/core';
import { defineRoute } from '../middleware/route';
import { signInWithCode, signInWithPassword } from '../services/accounts/emailSignIn';
import { signInWithGoogle } from '../services/accounts/googleSignIn';
import { sendSignInCode } from '../services/accounts/signInCodes';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/email/code',
    summary: 'Mail a six-digit sign-in code to any address',
    access: 'public',
    body: signInCodeRequestSchema,
    status: 202,
    handle: ({ body, ip }, context) => sendSignInCode(context, body.email, ip),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/email',
    summary: 'Sign up or in with a mailed code, or sign in with a password',
    access: 'public',
    body: emailSignInSchema,
    response: signInResponseSchema,
    handle: ({ body: { email, code, password }, ip }, context) =>
      code === undefined
        ? signInWithPassword(context, { email, password: password ?? '', ip })
        : signInWithCode(context, { email, code, newPassword: password }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/google',
    summary: 'Sign up or in with a Google ID token',
    access: 'public',
    body: googleSignInSchema,
    response: signInResponseSchema,
    handle: ({ body }, context) => signInWithGoogle(context, body.idToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/signout',
    summary: 'End this session and close its sockets',
    handle: ({ sessionId }, { sessions }) => sessions.endSession(sessionId),
  }),
];
