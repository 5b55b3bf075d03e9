import type { DevAction } from './action.js';

export const pointsActions: DevAction[] = [];
