import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import type { RateLimit } from '../adapters/rate-limiter.js';
import type { Context } from '../context.js';
import { authenticateToken, requireFinishedSetup, type Session } from '../rules/sessions.js';
import { ApiError, parseInput } from './api-error.js';
import { readBody } from './body.js';
import { createErrorHandler } from './error-handler.js';
import type { Route } from './route.js';

// Scrolling the grid loads 60 tile images a page, and each image is one request.
const DEFAULT_RATE_LIMIT: RateLimit = { name: 'requests', limit: 3000, windowSeconds: 60 };

async function authorizeRequest(
  context: Context,
  route: Route,
  request: Request,
): Promise<Session | null> {
  if (route.access === 'public') return null;
  const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const session = await authenticateToken(context, accessToken);
  if (route.access === 'moderator' && session.role !== 'moderator') {
    throw new ApiError('forbidden', 'the route requires the moderator role');
  }
  if (route.access !== 'account') requireFinishedSetup(session);
  return session;
}

async function handleRequest(context: Context, route: Route, request: Request, response: Response) {
  const session = await authorizeRequest(context, route, request);
  const rateLimitKey = session?.memberId ?? request.ip ?? 'unknown';
  await context.rateLimiter.consume(route.rateLimit ?? DEFAULT_RATE_LIMIT, rateLimitKey);

  const result = await route.handle({
    context,
    session,
    params: route.params ? parseInput(route.params, request.params) : {},
    query: route.query ? parseInput(route.query, request.query) : {},
    body: route.body && parseInput(route.body, await readBody(route, request, response)),
  });

  response.set('Cache-Control', 'no-store');
  if (!route.response) response.status(204).end();
  else if (route.responseType) response.type(route.responseType).send(result);
  else response.json(route.response.parse(result));
}

function compileResponseSchema(route: Route): Route {
  return { ...route, response: route.response && z.compile(route.response) };
}

export function createRouter(context: Context, routes: Route[]): Router {
  const router = Router();
  for (const route of routes.map(compileResponseSchema)) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, (request, response) => {
      const startTime = performance.now();
      // The path template is logged in place of the URL, which holds ids and search text.
      response.on('finish', () => {
        const durationMs = Math.round(performance.now() - startTime);
        const { method, path } = route;
        context.logger.info({ method, path, status: response.statusCode, durationMs }, 'request');
      });
      return handleRequest(context, route, request, response);
    });
    const { renderErrorPage } = route;
    if (renderErrorPage) {
      const renderPage = (error: ApiError) => renderErrorPage(context, error);
      router.use(expressPath, createErrorHandler(context.logger, renderPage));
    }
  }
  return router;
}
