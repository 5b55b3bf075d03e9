import { and, asc, eq, inArray, ne, sql } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import type { Database } from '../../database/connection.js';
import { devices, sessions, users } from '../../database/schema/accounts.js';
import { purchases, subscriptions } from '../../database/schema/billing.js';
import { messages, participants } from '../../database/schema/chat.js';
import { feedPosts } from '../../database/schema/feed.js';
import { gifts, giftSends } from '../../database/schema/gifts.js';
import { acceptedInvites, inviteCodes } from '../../database/schema/invites.js';
import { locationSettings } from '../../database/schema/locations.js';
import { moderationActions, reports } from '../../database/schema/moderation.js';
import { photos } from '../../database/schema/photos.js';
import { pointEntries, promotions } from '../../database/schema/points.js';
import { notificationSettings, privacySettings, profiles } from '../../database/schema/profiles.js';
import { blocks, favorites } from '../../database/schema/relationships.js';
import { profileViews, viewerListStates } from '../../database/schema/views.js';

export function createPhotosQuery(database: Database, memberId: string) {
  const { id, purpose, createdAt } = photos;
  // A chat photo has one recipient, so showing that it was hidden would identify the reporter.
  const state = sql<string>`if(${purpose} = 'chat', 'approved', ${photos.state})`;
  return database
    .select({ id, purpose, state, createdAt })
    .from(photos)
    .where(and(eq(photos.userId, memberId), ne(photos.purpose, 'evidence')))
    .orderBy(asc(photos.createdAt));
}

/**
 * One unexecuted query per section of the export. They leave out credentials and whatever reveals
 * another member: his messages, and who viewed, saved, blocked or reported this one.
 */
export function createSectionQueries(database: Database, memberId: string) {
  const selectOwnRows = (ownerColumn: MySqlColumn) =>
    database.select().from(ownerColumn.table).where(eq(ownerColumn, memberId));
  const selectOwnFields = (ownerColumn: MySqlColumn, fields: Record<string, MySqlColumn>) =>
    database.select(fields).from(ownerColumn.table).where(eq(ownerColumn, memberId));
  const selectGifts = (ownerColumn: MySqlColumn, fields: Record<string, MySqlColumn>) =>
    database
      .select({ name: gifts.name, sentAt: giftSends.createdAt, ...fields })
      .from(giftSends)
      .innerJoin(gifts, eq(gifts.id, giftSends.giftId))
      .where(eq(ownerColumn, memberId));

  return {
    account: selectOwnFields(users.id, {
      id: users.id,
      email: users.authSubject,
      role: users.role,
      termsAcceptedAt: users.createdAt,
      setupCompletedAt: users.setupCompletedAt,
    }),
    profile: selectOwnRows(profiles.userId),
    location: selectOwnRows(locationSettings.userId),
    privacySettings: selectOwnRows(privacySettings.userId),
    notificationSettings: selectOwnRows(notificationSettings.userId),
    devices: database
      .select({ sessionExpiresAt: sessions.expiresAt, pushPlatform: devices.platform })
      .from(sessions)
      .leftJoin(devices, eq(devices.sessionId, sessions.id))
      .where(eq(sessions.userId, memberId)),
    posts: selectOwnRows(feedPosts.userId),
    favorites: selectOwnRows(favorites.userId),
    blocks: selectOwnRows(blocks.blockerId),
    profilesViewed: selectOwnFields(profileViews.viewerId, {
      memberId: profileViews.viewedId,
      viewedAt: profileViews.viewedAt,
    }),
    viewerList: selectOwnFields(viewerListStates.userId, {
      seenAt: viewerListStates.seenAt,
      unlockedUntil: viewerListStates.unlockedUntil,
    }),
    conversations: selectOwnFields(participants.userId, {
      id: participants.conversationId,
      lastMessageAt: participants.lastMessageAt,
    }),
    messagesSent: selectOwnFields(messages.senderId, {
      conversationId: messages.conversationId,
      kind: messages.kind,
      body: messages.body,
      photoId: messages.photoId,
      sentAt: messages.sentAt,
    }).orderBy(asc(messages.conversationId), asc(messages.sequence)),
    giftsSent: selectGifts(giftSends.fromId, { note: giftSends.note }),
    giftsReceived: selectGifts(giftSends.toId, {}),
    // `refId` is left out: an invite's entry derives it from the invitee.
    pointEntries: selectOwnFields(pointEntries.userId, {
      delta: pointEntries.delta,
      balanceAfter: pointEntries.balanceAfter,
      reason: pointEntries.reason,
      createdAt: pointEntries.createdAt,
    }).orderBy(asc(pointEntries.id)),
    purchases: selectOwnRows(purchases.userId),
    subscription: selectOwnRows(subscriptions.userId),
    promotions: selectOwnRows(promotions.userId),
    inviteCode: selectOwnRows(inviteCodes.userId),
    acceptedInvites: selectOwnFields(acceptedInvites.inviterId, {
      acceptedAt: acceptedInvites.acceptedAt,
    }),
    reportsMade: selectOwnFields(reports.reporterId, {
      subjectKind: reports.subjectKind,
      reason: reports.reason,
      text: reports.text,
      createdAt: reports.createdAt,
    }),
    moderatorDecisions: database
      .select({ kind: moderationActions.kind, reason: moderationActions.reason })
      .from(moderationActions)
      .where(
        and(
          eq(moderationActions.memberId, memberId),
          inArray(moderationActions.kind, ['warn', 'hidePhoto', 'suspend', 'liftSuspension']),
        ),
      ),
  };
}
