import { defineRoute } from '../../http/route.js';
import { deviceSchema } from './devices.schemas.js';
import { registerDevice } from './devices.service.js';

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
