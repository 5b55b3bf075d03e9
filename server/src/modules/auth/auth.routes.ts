import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import {
  emailSchema,
  refreshRequestSchema,
  tokensSchema,
  verifyRequestSchema,
} from './auth.schemas.js';
import { signIn } from './auth.service.js';
import { endSession, refreshSession } from './session.service.js';
import {
  codesPerIpLimit,
  sendSignInCode,
  verificationsPerIpLimit,
} from './sign-in-code.service.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/code',
    summary: 'Email a one-time code; the answer is the same for every address',
    access: 'public',
    rateLimit: codesPerIpLimit,
    body: z.object({ email: emailSchema }),
    handle: ({ context, body }) => sendSignInCode(context, body.email),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a code for tokens; with a birth date, create the account',
    access: 'public',
    rateLimit: verificationsPerIpLimit,
    body: verifyRequestSchema,
    response: tokensSchema,
    handle: ({ context, body }) => signIn(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Rotate the refresh token and get a new access token',
    access: 'public',
    body: refreshRequestSchema,
    response: tokensSchema,
    handle: ({ context, body }) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End the session and delete its push token',
    access: 'public',
    body: refreshRequestSchema,
    handle: ({ context, body }) => endSession(context, body.refreshToken),
  }),
];
