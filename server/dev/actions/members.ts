import type { DevAction } from './action.js';

export const membersActions: DevAction[] = [];
