import type { DevAction } from './action.js';

export const feedActions: DevAction[] = [];
