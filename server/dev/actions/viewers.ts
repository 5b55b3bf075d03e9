import type { DevAction } from './action.js';

export const viewersActions: DevAction[] = [];
