import { and, eq } from 'drizzle-orm';
import type { RateLimit } from '../../adapters/rate-limiter.js';
import type { Context } from '../../context.js';
import type { Database } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { participants } from '../../database/schema/chat.js';
import { reportPhotos, reports } from '../../database/schema/moderation.js';
import { getDatabaseErrorCode, runTransaction } from '../../database/transaction.js';
import { createParameterError } from '../../http/api-error.js';
import { createUnavailableError } from '../../rules/visibility.js';
import { copyPhotoAsEvidence } from '../photos/photo-storage.js';
import { collectEvidence } from './evidence.js';
import type { ReportRequest, ReportSubject } from './reports.schemas.js';

const URGENT_PRIORITY = 0;
const NORMAL_PRIORITY = 1;

const reportsLimit: RateLimit = { name: 'reports', limit: 30, windowSeconds: 3600 };

/** Ignores blocks, suspension and deletion: none of them may stop a report or show through one. */
async function getTargetId(
  database: Database,
  reporterId: string,
  subject: ReportSubject,
): Promise<string> {
  const [target] =
    'memberId' in subject
      ? await database.select({ id: users.id }).from(users).where(eq(users.id, subject.memberId))
      : await database
          .select({ id: participants.otherMemberId })
          .from(participants)
          .where(
            and(
              eq(participants.conversationId, subject.conversationId),
              eq(participants.userId, reporterId),
            ),
          );
  if (!target) throw createUnavailableError();
  if (target.id === reporterId) throw createParameterError('subject', 'names the reporter');
  return target.id;
}

async function copyPhotos(context: Context, reportId: string, sourcePhotoIds: string[]) {
  const links: (typeof reportPhotos.$inferInsert)[] = [];
  for (const sourcePhotoId of sourcePhotoIds) {
    const photoId = await copyPhotoAsEvidence(context, sourcePhotoId);
    if (photoId) links.push({ reportId, sortOrder: links.length, photoId, sourcePhotoId });
  }
  return links;
}

/** Copies that a failure leaves without a report are removed by `purgeEvidenceJob`. */
export async function createReport(
  context: Context,
  reporterId: string,
  { id, subject, reason, text }: ReportRequest,
): Promise<void> {
  const { database } = context;
  if ((await database.$count(reports, eq(reports.id, id))) > 0) return;
  await context.rateLimiter.consume(reportsLimit, reporterId);

  const targetId = await getTargetId(database, reporterId, subject);
  const scope = { reporterId, targetId, subject };
  const { evidence, sourcePhotoIds } = await collectEvidence(context, scope);
  const photoLinks = await copyPhotos(context, id, sourcePhotoIds);
  try {
    await runTransaction(database, async (transaction) => {
      await transaction.insert(reports).values({
        id,
        reporterId,
        targetId,
        subjectKind: subject.kind,
        reason,
        text: text || null,
        evidence,
        priority: reason === 'underage' ? URGENT_PRIORITY : NORMAL_PRIORITY,
        createdAt: context.clock.now(),
      });
      if (photoLinks.length > 0) await transaction.insert(reportPhotos).values(photoLinks);
    });
  } catch (error) {
    // A concurrent request with the same id has stored the report.
    if (getDatabaseErrorCode(error) !== 'ER_DUP_ENTRY') throw error;
  }
}
