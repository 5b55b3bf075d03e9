import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/connection.js';
import { feedPosts } from '../../database/schema/feed.js';
import { reportPhotos, reports } from '../../database/schema/moderation.js';
import { photos } from '../../database/schema/photos.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import { ApiError, createParameterError } from '../../http/api-error.js';
import { publishAccountChange } from '../../rules/account-events.js';
import { publishAccountClosure } from '../../rules/account-status.js';
import { syncMainPhoto } from '../../rules/main-photo.js';
import { erasePost } from '../feed/posts.service.js';
import { applyPhotoApproval, publishPhotoApproval } from '../photos/photo-review.js';
import { logAction } from './action-log.service.js';
import type { PhotoDecision, ReportDecision } from './moderation.schemas.js';
import { suspendMember } from './suspensions.service.js';

/** Hides a photo that is still in `expectedState`, and returns its owner's id. */
async function hidePhoto(
  transaction: Transaction,
  photoId: string,
  expectedState: 'pending' | 'approved',
): Promise<string> {
  const [photo] = await transaction.select().from(photos).where(eq(photos.id, photoId));
  if (!photo) throw new ApiError('not_found', `photo ${photoId} does not exist`);

  await lockMembers(transaction, photo.userId);
  const [result] = await transaction
    .update(photos)
    .set({ state: 'hidden' })
    .where(and(eq(photos.id, photoId), eq(photos.state, expectedState)));
  if (result.affectedRows === 0) {
    throw new ApiError('already_resolved', `photo ${photoId} is not ${expectedState}`);
  }
  await transaction.delete(feedPosts).where(eq(feedPosts.photoId, photoId));
  await syncMainPhoto(transaction, photo.userId);
  return photo.userId;
}

async function requireEvidencePhoto(transaction: Transaction, reportId: string, photoId: string) {
  const linkCount = await transaction.$count(
    reportPhotos,
    and(eq(reportPhotos.reportId, reportId), eq(reportPhotos.sourcePhotoId, photoId)),
  );
  if (linkCount === 0) throw createParameterError('sourcePhotoId', 'is not in this report');
}

/** The row lock makes a second moderator wait, and then find the report closed. */
async function lockOpenReport(transaction: Transaction, moderatorId: string, reportId: string) {
  const [report] = await transaction
    .select()
    .from(reports)
    .where(and(eq(reports.id, reportId), ne(reports.targetId, moderatorId)))
    .for('update');
  if (!report) throw new ApiError('not_found', `report ${reportId} does not exist`);
  if (report.state !== 'open') {
    throw new ApiError('already_resolved', `report ${reportId} is ${report.state}`);
  }
  return report;
}

/** Closes the report with one action. Any action but a dismissal also removes a reported post. */
export async function decideReport(
  context: Context,
  moderatorId: string,
  reportId: string,
  decision: ReportDecision,
): Promise<void> {
  const outcome = await runTransaction(context.database, async (transaction) => {
    const { targetId, evidence } = await lockOpenReport(transaction, moderatorId, reportId);
    const isDismissed = decision.kind === 'dismiss';
    await lockMembers(transaction, targetId);
    await transaction
      .update(reports)
      .set({ state: isDismissed ? 'dismissed' : 'actioned', closedAt: context.clock.now() })
      .where(eq(reports.id, reportId));
    await logAction(context, transaction, {
      kind: decision.kind,
      moderatorId,
      memberId: targetId,
      reportId,
      reason: isDismissed ? null : decision.reason,
      photoId: decision.kind === 'hidePhoto' ? decision.sourcePhotoId : null,
    });

    if (evidence.post && !isDismissed) await erasePost(transaction, targetId, evidence.post.id);
    if (decision.kind === 'hidePhoto') {
      await requireEvidencePhoto(transaction, reportId, decision.sourcePhotoId);
      await hidePhoto(transaction, decision.sourcePhotoId, 'approved');
    }
    const closedAccountId =
      decision.kind === 'suspend'
        ? await suspendMember(context, transaction, targetId, decision.reason)
        : undefined;
    return { targetId, closedAccountId };
  });

  if (outcome.closedAccountId) await publishAccountClosure(context, outcome.closedAccountId);
  else if (decision.kind !== 'dismiss') publishAccountChange(context, outcome.targetId);
}

export async function decidePhoto(
  context: Context,
  moderatorId: string,
  photoId: string,
  decision: PhotoDecision,
): Promise<void> {
  const action = { ...decision, moderatorId, photoId };
  if (decision.kind === 'approvePhoto') {
    const approval = await runTransaction(context.database, async (transaction) => {
      const result = await applyPhotoApproval(transaction, photoId, context.clock.now());
      await logAction(context, transaction, { ...action, memberId: result.ownerId });
      return result;
    });
    publishPhotoApproval(context, approval);
    return;
  }
  const ownerId = await runTransaction(context.database, async (transaction) => {
    const memberId = await hidePhoto(transaction, photoId, 'pending');
    await logAction(context, transaction, { ...action, memberId });
    return memberId;
  });
  publishAccountChange(context, ownerId);
}
