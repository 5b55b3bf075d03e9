import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../database/schema/accounts.js';
import { moderationActions, reports } from '../../database/schema/moderation.js';
import { profiles } from '../../database/schema/profiles.js';
import { calculateAge } from '../../utils/age.js';
import type { ModeratedMember } from './moderation.schemas.js';

async function listModeratedMembers(
  { database, clock }: Context,
  memberIds: string[],
): Promise<ModeratedMember[]> {
  const countActions = (kind: typeof moderationActions.$inferSelect.kind) =>
    database.$count(
      moderationActions,
      and(eq(moderationActions.memberId, users.id), eq(moderationActions.kind, kind)),
    );
  const rows = await database
    .select({
      id: users.id,
      status: users.status,
      joinedAt: users.createdAt,
      displayName: profiles.displayName,
      birthDate: profiles.birthDate,
      photoId: profiles.mainPhotoId,
      thumbhash: profiles.mainPhotoThumbhash,
      warningCount: countActions('warn'),
      hiddenPhotoCount: countActions('hidePhoto'),
      suspensionCount: countActions('suspend'),
      reportCount: database.$count(reports, eq(reports.targetId, users.id)),
    })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(inArray(users.id, memberIds));
  return rows.map(({ birthDate, photoId, thumbhash, ...member }) => ({
    ...member,
    age: birthDate ? calculateAge(birthDate, clock.now()) : null,
    photo: photoId && thumbhash ? { id: photoId, thumbhash } : null,
  }));
}

/** Adds each row's member, with the counts of his history, in one query. */
export async function attachMembers<Row extends { memberId: string }>(
  context: Context,
  rows: Row[],
): Promise<(Row & { member: ModeratedMember })[]> {
  const members = await listModeratedMembers(
    context,
    rows.map((row) => row.memberId),
  );
  return rows.flatMap((row) => {
    const member = members.find(({ id }) => id === row.memberId);
    return member ? [{ ...row, member }] : [];
  });
}
