import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { apiErrorSchema } from './api-error.js';
import type { Route } from './route.js';

const mediaTypeByEncoding = {
  json: 'application/json',
  form: 'application/x-www-form-urlencoded',
  multipart: 'multipart/form-data',
};

function describeRoute(route: Route): RouteConfig {
  const bodyType = mediaTypeByEncoding[route.bodyEncoding ?? 'json'];
  const responseType = route.responseType ?? 'application/json';
  const success: RouteConfig['responses'] = route.response
    ? { 200: { description: 'Success', content: { [responseType]: { schema: route.response } } } }
    : { 204: { description: 'Success' } };
  return {
    method: route.method,
    path: route.path,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ accessToken: [route.access] }],
    request: {
      params: route.params,
      query: route.query,
      body: route.body && { required: true, content: { [bodyType]: { schema: route.body } } },
    },
    responses: {
      ...success,
      default: {
        description: 'Error',
        content: { 'application/json': { schema: apiErrorSchema } },
      },
    },
  };
}

export function createOpenApiDocument(routes: Route[], componentSchemas: z.ZodType[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31([...registry.definitions, ...componentSchemas]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Lapel API', version: '1.0.0' },
  });
}
