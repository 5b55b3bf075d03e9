import { subtle, type KeyObject } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../context.js';
import type { Database } from '../database/connection.js';
import { sessions, users } from '../database/schema/accounts.js';
import { locationSettings } from '../database/schema/locations.js';
import { subscriptions } from '../database/schema/billing.js';
import { profiles } from '../database/schema/profiles.js';
import { ApiError } from '../http/api-error.js';
import { limits } from '../limits.js';
import { memoizeByObject } from '../utils/memoize.js';
import { addDuration, MINUTE_MS } from '../utils/time.js';
import { recordActivity } from './activity.js';
import { isPremiumAt } from './entitlement.js';
import type { Requester } from './member-summary.js';

export interface Session extends Requester {
  sessionId: string;
  role: typeof users.$inferSelect.role;
  isSetupComplete: boolean;
  isPremium: boolean;
}

interface AccessTokenClaims {
  sessionId: string;
  expiresAt: Date;
}

// Given a KeyObject, jose would import it again for every token.
const getVerificationKey = memoizeByObject((key: KeyObject) =>
  subtle.importKey('raw', key.export(), { name: 'HMAC', hash: 'SHA-256' }, false, ['verify']),
);

export function signAccessToken(context: Context, sessionId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setExpirationTime(addDuration(context.clock.now(), limits.accessTokenMinutes * MINUTE_MS))
    .sign(context.keys.accessToken);
}

export async function verifyAccessToken(
  context: Context,
  accessToken: string,
): Promise<AccessTokenClaims> {
  try {
    const { payload } = await jwtVerify<{ sub: string; exp: number }>(
      accessToken,
      await getVerificationKey(context.keys.accessToken),
      {
        algorithms: ['HS256'],
        currentDate: context.clock.now(),
      },
    );
    return { sessionId: payload.sub, expiresAt: new Date(payload.exp * 1000) };
  } catch {
    throw new ApiError('unauthorized', 'the access token is missing, invalid or expired');
  }
}

const getSessionQuery = memoizeByObject((database: Database) =>
  database
    .select({
      memberId: users.id,
      role: users.role,
      setupCompletedAt: users.setupCompletedAt,
      lastActiveAt: profiles.lastActiveAt,
      currentPeriodEnd: subscriptions.currentPeriodEnd,
      origin: {
        latitudeE2: locationSettings.latitudeE2,
        longitudeE2: locationSettings.longitudeE2,
      },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(profiles, eq(profiles.userId, users.id))
    .leftJoin(locationSettings, eq(locationSettings.userId, users.id))
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), eq(users.status, 'active')))
    .prepare(),
);

/**
 * Reads the session row on every request and frame, so that sign-out, suspension and deletion act
 * at once. Also records the member's activity, at most once a minute.
 */
export async function loadSession(context: Context, sessionId: string): Promise<Session> {
  const [row] = await getSessionQuery(context.database).execute({ sessionId });
  if (!row) throw new ApiError('unauthorized', 'the session has ended');

  const now = context.clock.now();
  if (addDuration(row.lastActiveAt, MINUTE_MS) <= now) {
    await recordActivity(context.database, row.memberId, now);
  }
  return {
    sessionId,
    memberId: row.memberId,
    role: row.role,
    origin: row.origin,
    isSetupComplete: row.setupCompletedAt !== null,
    isPremium: isPremiumAt(row.currentPeriodEnd, now),
  };
}

export async function authenticateToken(context: Context, accessToken: string): Promise<Session> {
  const { sessionId } = await verifyAccessToken(context, accessToken);
  return loadSession(context, sessionId);
}

export function requireFinishedSetup(session: Session): void {
  if (!session.isSetupComplete) throw new ApiError('setup_required', 'profile setup is unfinished');
}
