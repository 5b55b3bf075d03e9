import { and, asc, eq, inArray, isNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { moderationActions } from '../../database/schema/moderation.js';
import { photos } from '../../database/schema/photos.js';
import { noticeSchema, type Notice } from './moderation.schemas.js';

function isOpenNoticeFor(memberId: string) {
  return and(
    eq(moderationActions.memberId, memberId),
    inArray(moderationActions.kind, noticeSchema.shape.kind.options),
    isNull(moderationActions.acknowledgedAt),
  );
}

/** The notices that the member has not acknowledged, oldest first. */
export async function listNotices({ database }: Context, memberId: string): Promise<Notice[]> {
  const rows = await database
    .select({
      id: moderationActions.id,
      kind: moderationActions.kind,
      reason: moderationActions.reason,
      photo: { id: photos.id, thumbhash: photos.thumbhash },
    })
    .from(moderationActions)
    // A chat photo has one recipient, so showing it would identify the reporter.
    .leftJoin(photos, and(eq(photos.id, moderationActions.photoId), eq(photos.purpose, 'profile')))
    .where(isOpenNoticeFor(memberId))
    .orderBy(asc(moderationActions.id));
  return rows.map((row) => noticeSchema.parse(row));
}

export async function acknowledgeNotice(
  { database, clock }: Context,
  memberId: string,
  noticeId: number,
): Promise<void> {
  await database
    .update(moderationActions)
    .set({ acknowledgedAt: clock.now() })
    .where(and(eq(moderationActions.id, noticeId), isOpenNoticeFor(memberId)));
}
