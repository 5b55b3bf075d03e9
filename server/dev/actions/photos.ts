import type { DevAction } from './action.js';

export const photosActions: DevAction[] = [];
