import type { Context } from '../../src/context.js';
import { ApiError } from '../../src/http/api-error.js';
import type { Session } from '../../src/rules/sessions.js';
import type { SeededMember } from '../seed/seeded-members.js';
import { addDemoMembers } from '../seed/demo-members.js';
import { seedPosts } from '../seed/feed.js';
import { lisbonPopulation } from '../seed/populations.js';
import type { DevAction } from './action.js';

export function addMembersAround(
  context: Context,
  { origin }: Session,
  memberCount: number,
): Promise<SeededMember[]> {
  if (!origin) throw new ApiError('position_required', 'the member has no location');
  const { identities } = lisbonPopulation;
  return addDemoMembers(context, { center: origin, meanDistanceKm: 3, memberCount, identities });
}

export const membersActions: DevAction[] = [
  {
    name: 'add-demo-members',
    label: 'Add demo members around me',
    async run(context, session) {
      const members = await addMembersAround(context, session, 30);
      const authorIds = members.slice(0, 12).map(({ id }) => id);
      await seedPosts(context, authorIds);
    },
  },
];
