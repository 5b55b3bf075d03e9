import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/http/app.js';
import { routes } from '../src/routes.js';
import type { DevContext } from './dev-context.js';
import { createDevRoutes } from './routes.js';

/** The production app plus the dev routes and CORS. It also serves a web export, when given one. */
export function createDevApp(context: DevContext, webDirectory?: string): Express {
  const app = express().use(cors());
  if (webDirectory) app.use(express.static(webDirectory));
  return app.use(createApp(context, [...routes, ...createDevRoutes(context)]));
}
