import type { DevAction } from './action.js';
import { billingActions } from './billing.js';
import { chatActions } from './chat.js';
import { feedActions } from './feed.js';
import { membersActions } from './members.js';
import { moderationActions } from './moderation.js';
import { photosActions } from './photos.js';
import { pointsActions } from './points.js';
import { viewersActions } from './viewers.js';

export const devActions: DevAction[] = [
  ...membersActions,
  ...photosActions,
  ...viewersActions,
  ...pointsActions,
  ...billingActions,
  ...chatActions,
  ...feedActions,
  ...moderationActions,
];
