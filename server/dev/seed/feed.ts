import { randomUUID } from 'node:crypto';
import { inArray } from 'drizzle-orm';
import type { Context } from '../../src/context.js';
import { feedPosts } from '../../src/database/schema/feed.js';
import { runTransaction } from '../../src/database/transaction.js';
import { listProfilePhotos } from '../../src/modules/photos/photo-storage.js';
import { insertPosts } from '../../src/rules/feed-rows.js';
import { addDuration, MINUTE_MS } from '../../src/utils/time.js';
import { getCyclicItem } from '../cyclic-item.js';

export const demoStatuses = [
  'Spare ticket for the late show at the old cinema. Anyone?',
  'Made far too much lasagna. This is not a drill 🍝',
  'Easy 8 km along the water tomorrow at seven. Talking pace, coffee after.',
  'Just moved in and I own one chair. Where do people buy furniture here?',
  'Board games at mine on Thursday, two seats left. Beginners very welcome 🎲',
  'That sunset. That’s it, that’s the post.',
  'Looking for a tennis partner who is also not very good.',
  'Finished a 900-page novel and have nobody to be upset with about the ending.',
  'Our choir needs baritones. No audition, lots of cake.',
  'Working from the café by the park all afternoon. Come and distract me.',
  'Adopted a dog today. He has already eaten one shoe and I would die for him 🐕',
  'Who knows a barber who understands “just a little off the top”?',
  'Beach on Saturday, three seats in the car. You bring the playlist.',
  'Passed my driving test on the fourth try. Stay indoors, everyone.',
  'Quiz team seeks one man who knows anything about sport.',
  'Told my grandmother today. She asked if he eats fish. I’m single, but I’ll take it ❤️',
  'Free monstera cuttings to a good home 🌿',
  'First pottery class done. It was meant to be a mug.',
  'Visiting for a week. What’s the one thing I have to eat?',
  'Rain all weekend, so: soup, blanket, three films. Taking suggestions.',
];

const kinds = ['status', 'photo', 'joined', 'status', 'status', 'photo', 'status'] as const;

/** Replaces the authors' posts with one each, the first 12 minutes old and the rest ever older. */
export async function seedPosts(context: Context, authorIds: string[]): Promise<void> {
  const unusedStatuses = [...demoStatuses];
  const posts: (typeof feedPosts.$inferInsert)[] = [];
  for (const [index, userId] of authorIds.entries()) {
    const kind = getCyclicItem(kinds, index);
    const photos = kind === 'photo' ? await listProfilePhotos(context.database, userId) : [];
    const ageMinutes = 12 + 55 * index + 2 * index ** 2;
    posts.push({
      id: randomUUID(),
      userId,
      kind,
      text: kind === 'status' ? unusedStatuses.shift() : null,
      photoId: photos.findLast(({ state }) => state === 'approved')?.id,
      createdAt: addDuration(context.clock.now(), -ageMinutes * MINUTE_MS),
    });
  }
  await context.database.delete(feedPosts).where(inArray(feedPosts.userId, authorIds));
  const filledPosts = posts.filter(
    ({ kind, text, photoId }) => kind === 'joined' || text || photoId,
  );
  await runTransaction(context.database, (transaction) => insertPosts(transaction, filledPosts));
}
