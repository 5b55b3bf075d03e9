import type { Context } from '../../src/context.js';
import { runTransaction } from '../../src/database/transaction.js';
import { insertView } from '../../src/modules/viewers/record-view.service.js';
import { updateListState } from '../../src/modules/viewers/viewer-list-state.js';
import { addDuration, HOUR_MS } from '../../src/utils/time.js';
import type { SeededMembers, SeededMember } from './seeded-members.js';

/** One list per viewer: how many hours ago he visited, oldest visit first. */
const VISIT_HOURS_AGO = [
  [0.07],
  [50, 1.2],
  [19],
  [300, 140, 75, 22],
  [25],
  [27],
  [31],
  [99, 45],
  [52],
  [69],
  [73],
  [78],
  [118],
  [260, 122],
  [141],
  [190],
  [215],
  [280],
  [330],
  [410],
  [470],
  [560],
  [640],
];
const SEEN_HOURS_AGO = 3;

async function seedViewList(context: Context, member: SeededMember, viewers: SeededMember[]) {
  const getInstant = (hoursAgo: number) => addDuration(context.clock.now(), -hoursAgo * HOUR_MS);
  await runTransaction(context.database, async (transaction) => {
    for (const [index, viewer] of viewers.entries()) {
      for (const hoursAgo of VISIT_HOURS_AGO[index] ?? []) {
        const view = { viewerId: viewer.id, viewedId: member.id, viewedAt: getInstant(hoursAgo) };
        await insertView(transaction, view);
      }
    }
    await updateListState(transaction, member.id, { seenAt: getInstant(SEEN_HOURS_AGO) });
  });
}

/** Call it before any block is seeded: a blocked member cannot record a view. */
export async function seedViewers(context: Context, members: SeededMembers): Promise<void> {
  await seedViewList(context, members.free, members.nearbyMembers);
  await seedViewList(context, members.premium, members.nearbyMembers.slice(2));
}
