import type { DevAction } from './action.js';

export const moderationActions: DevAction[] = [];
