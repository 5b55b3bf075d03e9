import { randomInt, randomUUID } from 'node:crypto';
import { createStatusPost } from '../../src/modules/feed/posts.service.js';
import { getCyclicItem } from '../cyclic-item.js';
import { demoStatuses } from '../seed/feed.js';
import type { DevAction } from './action.js';
import { addMembersAround } from './members.js';

export const feedActions: DevAction[] = [
  {
    name: 'post-nearby',
    label: 'A man nearby posts a status',
    async run(context, session) {
      const text = getCyclicItem(demoStatuses, randomInt(demoStatuses.length));
      for (const author of await addMembersAround(context, session, 1)) {
        await createStatusPost(context, author.id, { id: randomUUID(), text });
      }
    },
  },
];
