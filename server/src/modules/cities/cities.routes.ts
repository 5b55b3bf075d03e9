import { defineRoute } from '../../http/route.js';
import {
  cityListSchema,
  cityParamsSchema,
  cityQuerySchema,
  citySchema,
  serializeCity,
} from './cities.schemas.js';
import { requireCity, searchCities } from './cities.service.js';

export const citiesRoutes = [
  defineRoute({
    method: 'get',
    path: '/cities',
    summary: 'Search cities by name, or list popular ones for an empty query',
    access: 'account',
    query: cityQuerySchema,
    response: cityListSchema,
    handle: ({ query }) => ({ cities: searchCities(query.q).map(serializeCity) }),
  }),
  defineRoute({
    method: 'get',
    path: '/cities/{cityId}',
    summary: 'Get a city',
    access: 'account',
    params: cityParamsSchema,
    response: citySchema,
    handle: ({ params }) => serializeCity(requireCity(params.cityId)),
  }),
];
