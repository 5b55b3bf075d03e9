import type { Route } from './http/route.js';
import { authRoutes } from './modules/auth/auth.routes.js';
import { billingRoutes } from './modules/billing/billing.routes.js';
import { blocksRoutes } from './modules/blocks/blocks.routes.js';
import { chatRoutes } from './modules/chat/chat.routes.js';
import { citiesRoutes } from './modules/cities/cities.routes.js';
import { deletionRoutes } from './modules/deletion/deletion.routes.js';
import { devicesRoutes } from './modules/devices/devices.routes.js';
import { discoverRoutes } from './modules/discover/discover.routes.js';
import { exportRoutes } from './modules/export/export.routes.js';
import { favoritesRoutes } from './modules/favorites/favorites.routes.js';
import { feedRoutes } from './modules/feed/feed.routes.js';
import { giftsRoutes } from './modules/gifts/gifts.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { invitesRoutes } from './modules/invites/invites.routes.js';
import { legalRoutes } from './modules/legal/legal.routes.js';
import { locationRoutes } from './modules/location/location.routes.js';
import { meRoutes } from './modules/me/me.routes.js';
import { membersRoutes } from './modules/members/members.routes.js';
import { moderationRoutes } from './modules/moderation/moderation.routes.js';
import { photosRoutes } from './modules/photos/photos.routes.js';
import { promotionsRoutes } from './modules/promotions/promotions.routes.js';
import { reportsRoutes } from './modules/reports/reports.routes.js';
import { setupRoutes } from './modules/setup/setup.routes.js';
import { viewersRoutes } from './modules/viewers/viewers.routes.js';
import { walletRoutes } from './modules/wallet/wallet.routes.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...meRoutes,
  ...citiesRoutes,
  ...locationRoutes,
  ...setupRoutes,
  ...photosRoutes,
  ...discoverRoutes,
  ...membersRoutes,
  ...favoritesRoutes,
  ...blocksRoutes,
  ...viewersRoutes,
  ...walletRoutes,
  ...invitesRoutes,
  ...promotionsRoutes,
  ...billingRoutes,
  ...giftsRoutes,
  ...chatRoutes,
  ...devicesRoutes,
  ...feedRoutes,
  ...reportsRoutes,
  ...moderationRoutes,
  ...deletionRoutes,
  ...exportRoutes,
  ...legalRoutes,
];
