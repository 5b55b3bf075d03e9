import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from '../context.js';
import { ApiError } from './api-error.js';
import { createErrorHandler } from './error-handler.js';
import type { Route } from './route.js';
import { createRouter } from './router.js';

export function createApp(context: Context, routes: Route[]): Express {
  const app = express();
  app.set('trust proxy', context.settings.TRUST_PROXY);
  app.set('etag', false);
  app.use(helmet(), compression(), createRouter(context, routes));
  app.use(() => {
    throw new ApiError('not_found', 'no route matches the method and path');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
