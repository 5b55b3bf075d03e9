import type { DevAction } from './action.js';

export const billingActions: DevAction[] = [];
