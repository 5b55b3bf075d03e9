import { memberParamsSchema } from '../../http/common.schemas.js';
import { pageQuerySchema } from '../../http/paging.js';
import { defineRoute } from '../../http/route.js';
import { favoritesPageSchema } from './favorites.schemas.js';
import { addFavorite, listFavorites, removeFavorite } from './favorites.service.js';

export const favoritesRoutes = [
  defineRoute({
    method: 'get',
    path: '/favorites',
    summary: 'List favorites, the most recently saved first',
    access: 'member',
    query: pageQuerySchema,
    response: favoritesPageSchema,
    handle: ({ context, session, query }) => listFavorites(context, session, query.cursor),
  }),
  defineRoute({
    method: 'put',
    path: '/favorites/{memberId}',
    summary: 'Save a member as a favorite',
    access: 'member',
    params: memberParamsSchema,
    handle: ({ context, session, params }) =>
      addFavorite(context, session.memberId, params.memberId),
  }),
  defineRoute({
    method: 'delete',
    path: '/favorites/{memberId}',
    summary: 'Remove a favorite',
    access: 'member',
    params: memberParamsSchema,
    handle: ({ context, session, params }) =>
      removeFavorite(context, session.memberId, params.memberId),
  }),
];
