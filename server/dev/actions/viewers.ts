import { and, desc, eq, isNull, like, ne } from 'drizzle-orm';
import { users } from '../../src/database/schema/accounts.js';
import { privacySettings, profiles } from '../../src/database/schema/profiles.js';
import { profileViews } from '../../src/database/schema/views.js';
import { recordView } from '../../src/modules/viewers/record-view.service.js';
import { updateListState } from '../../src/modules/viewers/viewer-list-state.js';
import { publishAccountChange } from '../../src/rules/account-events.js';
import { isVisibleTo } from '../../src/rules/visibility.js';
import { createMember } from '../create-member.js';
import type { DevContext } from '../dev-context.js';
import type { DevAction } from './action.js';

const ADDED_VIEW_COUNT = 5;

/** Demo members who have not viewed `memberId` yet, most recently active first. */
function findNewViewers({ database }: DevContext, memberId: string) {
  return database
    .select({ id: users.id })
    .from(users)
    .innerJoin(profiles, eq(profiles.userId, users.id))
    .innerJoin(privacySettings, eq(privacySettings.userId, users.id))
    .leftJoin(
      profileViews,
      and(eq(profileViews.viewerId, users.id), eq(profileViews.viewedId, memberId)),
    )
    .where(
      and(
        ne(users.id, memberId),
        like(users.authSubject, '%@lapel.example'),
        isVisibleTo(memberId),
        eq(privacySettings.showInViewers, true),
        isNull(profileViews.viewerId),
      ),
    )
    .orderBy(desc(profiles.lastActiveAt))
    .limit(ADDED_VIEW_COUNT);
}

export const viewersActions: DevAction[] = [
  {
    name: 'add-views',
    label: 'Get five views',
    async run(context, { memberId }) {
      const viewers = await findNewViewers(context, memberId);
      while (viewers.length < ADDED_VIEW_COUNT) viewers.push(await createMember(context));
      for (const viewer of viewers) await recordView(context, viewer.id, memberId);
    },
  },
  {
    name: 'end-viewer-unlock',
    label: 'End my viewers unlock',
    async run(context, { memberId }) {
      await updateListState(context.database, memberId, { unlockedUntil: null });
      publishAccountChange(context, memberId);
    },
  },
];
