import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { registerDevice } from './devices.service.js';

const deviceSchema = z
  .object({
    pushToken: z.string().regex(/^[!-~]{1,512}$/, 'must be 1 to 512 visible ASCII characters'),
    platform: z.enum(['ios', 'android']),
  })
  .meta({ id: 'Device' });

export const devicesRoutes = [
  defineRoute({
    method: 'post',
    path: '/devices',
    summary: "Store the session's push token; it is deleted with the session",
    access: 'account',
    body: deviceSchema,
    handle: ({ context, session, body }) =>
      registerDevice(context, { ...body, sessionId: session.sessionId }),
  }),
];
