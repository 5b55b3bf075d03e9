import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context.js';
import type { Database } from '../database/connection.js';
import { users } from '../database/schema/accounts.js';
import { locationSettings } from '../database/schema/locations.js';
import { profiles } from '../database/schema/profiles.js';
import { favorites } from '../database/schema/relationships.js';
import { calculateAge } from '../utils/age.js';
import { memoizeByObject } from '../utils/memoize.js';
import { getInactiveMinutes } from './activity.js';
import { calculateDistanceKm, type Cell } from './distance.js';
import { isVisibleTo } from './visibility.js';

export const photoReferenceSchema = z
  .object({ id: z.uuid(), thumbhash: z.string() })
  .meta({ id: 'PhotoReference' });

/** All that a list reveals about another member. */
export const memberSummarySchema = z
  .object({
    id: z.uuid(),
    displayName: z.string(),
    age: z.int(),
    photo: z.union([photoReferenceSchema, z.null()]),
    isOnline: z.boolean(),
    inactiveMinutes: z
      .int()
      .describe('Rounded down to days, hours or quarter hours; 0 when online.'),
    distanceKm: z.int().nullable().describe('Set only in location mode `approximate`.'),
    cityName: z.string().nullable().describe('Set only in location mode `city`.'),
    isFavorite: z.boolean(),
  })
  .meta({ id: 'MemberSummary' });

export type MemberSummary = z.infer<typeof memberSummarySchema>;

export interface Requester {
  memberId: string;
  /** The position from which distances are measured. */
  origin: Cell | null;
}

export interface SummaryRow extends Cell {
  id: string;
  displayName: string;
  birthDate: string;
  photoId: string | null;
  thumbhash: string | null;
  lastActiveAt: Date;
  mode: typeof locationSettings.$inferSelect.mode;
  cityName: string | null;
  favoriteId: string | null;
}

/** Reduces what is stored about a member to what others may see. */
export function createMemberSummary(
  row: SummaryRow,
  origin: Cell | null,
  now: Date,
): MemberSummary {
  const inactiveMinutes = getInactiveMinutes(row.lastActiveAt, now);
  return {
    id: row.id,
    displayName: row.displayName,
    age: calculateAge(row.birthDate, now),
    photo: row.photoId && row.thumbhash ? { id: row.photoId, thumbhash: row.thumbhash } : null,
    isOnline: inactiveMinutes === 0,
    inactiveMinutes,
    distanceKm: row.mode === 'approximate' && origin ? calculateDistanceKm(origin, row) : null,
    cityName: row.mode === 'city' ? row.cityName : null,
    isFavorite: row.favoriteId !== null,
  };
}

const getSummaryQuery = memoizeByObject((database: Database) => {
  const requesterId = sql.placeholder('requesterId');
  return database
    .select({
      id: users.id,
      displayName: profiles.displayName,
      birthDate: profiles.birthDate,
      photoId: profiles.mainPhotoId,
      thumbhash: profiles.mainPhotoThumbhash,
      lastActiveAt: profiles.lastActiveAt,
      mode: locationSettings.mode,
      latitudeE2: locationSettings.latitudeE2,
      longitudeE2: locationSettings.longitudeE2,
      cityName: locationSettings.cityName,
      favoriteId: favorites.favoriteId,
    })
    .from(users)
    .innerJoin(profiles, eq(profiles.userId, users.id))
    .innerJoin(locationSettings, eq(locationSettings.userId, users.id))
    .leftJoin(favorites, and(eq(favorites.userId, requesterId), eq(favorites.favoriteId, users.id)))
    .where(and(sql`${users.id} in (${sql.placeholder('memberIds')})`, isVisibleTo(requesterId)))
    .prepare();
});

/** Loads summaries by id in one query. Members whom the requester may not see are absent. */
export async function getMemberSummaries(
  context: Context,
  requester: Requester,
  memberIds: string[],
): Promise<Map<string, MemberSummary>> {
  if (memberIds.length === 0) return new Map();
  const rows = await getSummaryQuery(context.database).execute({
    requesterId: requester.memberId,
    memberIds,
  });
  const now = context.clock.now();
  return new Map(rows.map((row) => [row.id, createMemberSummary(row, requester.origin, now)]));
}
