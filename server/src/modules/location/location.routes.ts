import { defineRoute } from '../../http/route.js';
import { meSchema } from '../me/me.schemas.js';
import { getMe } from '../me/me.service.js';
import { locationUpdateSchema, positionSchema } from './location.schemas.js';
import { updateLocation, updatePosition } from './location.service.js';

export const locationRoutes = [
  defineRoute({
    method: 'put',
    path: '/me/location',
    summary: 'Choose the location mode, and the position or the city',
    access: 'account',
    body: locationUpdateSchema,
    response: meSchema,
    async handle({ context, session, body }) {
      await updateLocation(context, session.memberId, body);
      return getMe(context, session.memberId);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/me/position',
    summary: 'Report the current position; ignored unless the mode is `approximate`',
    access: 'account',
    body: positionSchema,
    response: meSchema,
    async handle({ context, session, body }) {
      await updatePosition(context, session.memberId, body);
      return getMe(context, session.memberId);
    },
  }),
];
