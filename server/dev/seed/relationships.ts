import type { Context } from '../../src/context.js';
import { addFavorite } from '../../src/modules/favorites/favorites.service.js';
import { blockMember } from '../../src/modules/blocks/blocks.service.js';
import type { SeededMembers } from './seeded-members.js';

const FAVORITE_INDEXES = [1, 4, 9, 14, 22, 31, 40];
const BLOCKED_COUNT = 2;

/** Gives both member logins some favorites and some blocked members. */
export async function seedRelationships(context: Context, members: SeededMembers): Promise<void> {
  const favorites = members.nearbyMembers.filter((_member, index) =>
    FAVORITE_INDEXES.includes(index),
  );
  for (const member of [members.free, members.premium]) {
    for (const { id } of favorites) await addFavorite(context, member.id, id);
    for (const { id } of members.nearbyMembers.slice(-BLOCKED_COUNT))
      await blockMember(context, member.id, id);
  }
}
