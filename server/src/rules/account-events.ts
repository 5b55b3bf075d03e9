import type { Context } from '../context.js';

/** Tells the member's devices to refetch his account and points. Call it after commit. */
export function publishAccountChange(context: Context, memberId: string): void {
  context.eventBus.publish({
    type: 'deliver',
    memberIds: [memberId],
    event: { type: 'account.changed' },
  });
}
