import type { Route } from '../../http/route.js';

export const viewersRoutes: Route[] = [];
