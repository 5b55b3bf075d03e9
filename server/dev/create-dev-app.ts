import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/http/app.js';
import type { Route } from '../src/http/route.js';
import { routes } from '../src/routes.js';
import type { DevContext } from './dev-context.js';
import { createDevRoutes } from './routes.js';

interface DevAppOptions {
  /** A web export of the app to serve. */
  webDirectory?: string;
  extraRoutes?: Route[];
}

/** The production app plus the dev routes and CORS. */
export function createDevApp(
  context: DevContext,
  { webDirectory, extraRoutes = [] }: DevAppOptions = {},
): Express {
  const app = express().use(cors());
  if (webDirectory) app.use(express.static(webDirectory));
  return app.use(createApp(context, [...routes, ...createDevRoutes(context), ...extraRoutes]));
}
