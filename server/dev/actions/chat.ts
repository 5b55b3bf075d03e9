import type { DevAction } from './action.js';

export const chatActions: DevAction[] = [];
