import { and, desc, eq, lte, or } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Database } from '../../database/connection.js';
import { messages } from '../../database/schema/chat.js';
import { feedPosts } from '../../database/schema/feed.js';
import { giftSends } from '../../database/schema/gifts.js';
import type { Evidence, EvidenceMessage } from '../../database/schema/moderation.js';
import { photos } from '../../database/schema/photos.js';
import { profiles } from '../../database/schema/profiles.js';
import { findMessageSequence } from '../../rules/message-sequence.js';
import { createUnavailableError } from '../../rules/visibility.js';
import { calculateAge } from '../../utils/age.js';
import { listProfilePhotos } from '../photos/photo-storage.js';
import type { ReportSubject } from './reports.schemas.js';

const EVIDENCE_MESSAGE_COUNT = 20;

export interface ReportScope {
  reporterId: string;
  targetId: string;
  subject: ReportSubject;
}

async function getProfile(context: Context, targetId: string): Promise<Evidence['profile']> {
  const [profile] = await context.database
    .select()
    .from(profiles)
    .where(eq(profiles.userId, targetId));
  if (!profile) return null;
  const age = calculateAge(profile.birthDate, context.clock.now());
  return { displayName: profile.displayName, age, bio: profile.bio };
}

async function findPost(database: Database, { targetId, subject }: ReportScope) {
  if (subject.kind !== 'post') return undefined;
  const [post] = await database
    .select({ id: feedPosts.id, text: feedPosts.text, photoId: feedPosts.photoId })
    .from(feedPosts)
    .where(
      and(
        eq(feedPosts.id, subject.postId),
        eq(feedPosts.userId, targetId),
        eq(feedPosts.isDeleted, false),
      ),
    );
  return post;
}

async function getSequence(database: Database, conversationId: string, messageId: string) {
  const sequence = await findMessageSequence(database, conversationId, messageId);
  if (sequence === undefined) throw createUnavailableError();
  return sequence;
}

/** The messages up to the reported one, or the latest of a reported conversation; oldest first. */
async function listMessages(
  database: Database,
  { targetId, subject }: ReportScope,
): Promise<EvidenceMessage[]> {
  if (!('conversationId' in subject)) return [];
  const reportedSequence =
    subject.kind === 'message'
      ? await getSequence(database, subject.conversationId, subject.messageId)
      : undefined;
  const rows = await database
    .select({ message: messages, giftNote: giftSends.note })
    .from(messages)
    .leftJoin(giftSends, eq(giftSends.id, messages.giftSendId))
    .where(
      and(
        eq(messages.conversationId, subject.conversationId),
        reportedSequence === undefined ? undefined : lte(messages.sequence, reportedSequence),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(EVIDENCE_MESSAGE_COUNT);
  return rows.reverse().map(({ message, giftNote }) => ({
    kind: message.kind,
    text: message.body ?? giftNote,
    // The reporter's own photos stay private.
    sourcePhotoId: message.senderId === targetId ? message.photoId : null,
    isFromTarget: message.senderId === targetId,
    isReported: message.sequence === reportedSequence,
  }));
}

async function listApprovedPhotoIds(database: Database, targetId: string): Promise<string[]> {
  const profilePhotos = await listProfilePhotos(database, targetId);
  return profilePhotos.filter(({ state }) => state === 'approved').map(({ id }) => id);
}

/** The named photo's id, if it is the target's and was on his profile or sent to the reporter. */
async function findNamedPhotoId(
  database: Database,
  { reporterId, targetId, subject }: ReportScope,
): Promise<string | undefined> {
  if (subject.kind !== 'photo') return undefined;
  const [photo] = await database
    .select({ id: photos.id })
    .from(photos)
    .where(
      and(
        eq(photos.id, subject.photoId),
        eq(photos.userId, targetId),
        eq(photos.state, 'approved'),
        or(eq(photos.purpose, 'profile'), eq(photos.recipientId, reporterId)),
      ),
    );
  return photo?.id;
}

/**
 * Reads the target's profile and the reported content, and lists the photos to copy. A photo or
 * post that was removed while the report waited in the outbox is left out, and the report stands.
 */
export async function collectEvidence(
  context: Context,
  scope: ReportScope,
): Promise<{ evidence: Evidence; sourcePhotoIds: string[] }> {
  const { database } = context;
  const [profile, post, evidenceMessages, namedPhotoId, profilePhotoIds] = await Promise.all([
    getProfile(context, scope.targetId),
    findPost(database, scope),
    listMessages(database, scope),
    findNamedPhotoId(database, scope),
    listApprovedPhotoIds(database, scope.targetId),
  ]);
  const reportedMessage = evidenceMessages.find((message) => message.isReported);
  const reportedPhotoId = namedPhotoId ?? post?.photoId ?? reportedMessage?.sourcePhotoId ?? null;
  const messagePhotoIds = evidenceMessages.map((message) => message.sourcePhotoId);
  const photoIds = new Set([reportedPhotoId, ...messagePhotoIds, ...profilePhotoIds]);
  return {
    evidence: {
      profile,
      post: post ? { id: post.id, text: post.text } : null,
      messages: evidenceMessages,
      reportedPhotoId,
    },
    sourcePhotoIds: [...photoIds].filter((photoId) => photoId !== null),
  };
}
