import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { credentialsSchema } from '../auth/auth.schemas.js';
import { codesPerIpLimit, verificationsPerIpLimit } from '../auth/sign-in-code.service.js';
import {
  renderEmailStep,
  renderErrorPage,
  submitCodeStep,
  submitEmailStep,
} from './deletion-page.js';
import { deleteAccount, deleteAccountByCode } from './deletion.service.js';

// The page validates its fields itself, to answer with the form and not with JSON.
const formFieldSchema = z.string().default('');

export const deletionRoutes = [
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: "Delete the member's account",
    access: 'account',
    handle: ({ context, session }) => deleteAccount(context, session.memberId),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/delete-account',
    summary: 'Delete an account, a suspended one included, with a code from POST /auth/code',
    access: 'public',
    rateLimit: verificationsPerIpLimit,
    body: credentialsSchema,
    handle: ({ context, body }) => deleteAccountByCode(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/legal/delete-account',
    summary: 'Get the web page for account deletion',
    access: 'public',
    response: z.string(),
    responseType: 'text/html',
    handle: ({ context }) => renderEmailStep(context),
  }),
  defineRoute({
    method: 'post',
    path: '/legal/delete-account/code',
    summary: "Submit the deletion page's email address",
    access: 'public',
    rateLimit: codesPerIpLimit,
    body: z.object({ email: formFieldSchema }),
    bodyEncoding: 'form',
    response: z.string(),
    responseType: 'text/html',
    renderErrorPage,
    handle: ({ context, body }) => submitEmailStep(context, body.email),
  }),
  defineRoute({
    method: 'post',
    path: '/legal/delete-account',
    summary: "Submit the deletion page's code",
    access: 'public',
    rateLimit: verificationsPerIpLimit,
    body: z.object({ email: formFieldSchema, code: formFieldSchema }),
    bodyEncoding: 'form',
    response: z.string(),
    responseType: 'text/html',
    renderErrorPage,
    handle: ({ context, body }) => submitCodeStep(context, body),
  }),
];
