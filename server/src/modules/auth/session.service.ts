import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { and, eq, gt, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Queryable } from '../../database/connection.js';
import { sessions, users } from '../../database/schema/accounts.js';
import { ApiError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { signAccessToken } from '../../rules/sessions.js';
import { addDuration, DAY_MS } from '../../utils/time.js';
import type { Tokens } from './auth.schemas.js';

function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('hex');
}

function generateRefreshToken(now: Date) {
  const refreshToken = randomBytes(32).toString('base64url');
  const columns = {
    refreshTokenHash: hashRefreshToken(refreshToken),
    expiresAt: addDuration(now, limits.sessionIdleDays * DAY_MS),
  };
  return { refreshToken, columns };
}

function matchesRefreshToken(refreshToken: string): SQL | undefined {
  const tokenHash = hashRefreshToken(refreshToken);
  return or(
    eq(sessions.refreshTokenHash, tokenHash),
    eq(sessions.previousRefreshTokenHash, tokenHash),
  );
}

export async function createSession(
  context: Context,
  database: Queryable,
  memberId: string,
): Promise<Tokens> {
  const sessionId = randomUUID();
  const { refreshToken, columns } = generateRefreshToken(context.clock.now());
  await database.insert(sessions).values({ id: sessionId, userId: memberId, ...columns });
  return { accessToken: await signAccessToken(context, sessionId), refreshToken, memberId };
}

/**
 * The presented token stays valid until its successor is used, so a client whose response was lost
 * can repeat the call.
 */
export async function refreshSession(context: Context, presentedToken: string): Promise<Tokens> {
  const now = context.clock.now();
  const [session] = await context.database
    .select({ id: sessions.id, memberId: sessions.userId })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        matchesRefreshToken(presentedToken),
        gt(sessions.expiresAt, now),
        eq(users.status, 'active'),
      ),
    );
  if (!session) throw new ApiError('unauthorized', 'refreshToken is invalid or expired');

  const { refreshToken, columns } = generateRefreshToken(now);
  await context.database
    .update(sessions)
    .set({ ...columns, previousRefreshTokenHash: hashRefreshToken(presentedToken) })
    .where(eq(sessions.id, session.id));
  const accessToken = await signAccessToken(context, session.id);
  return { accessToken, refreshToken, memberId: session.memberId };
}

export async function endSession(context: Context, refreshToken: string): Promise<void> {
  const [session] = await context.database
    .select()
    .from(sessions)
    .where(matchesRefreshToken(refreshToken));
  if (!session) return;
  await context.database.delete(sessions).where(eq(sessions.id, session.id));
  context.eventBus.publish({ type: 'disconnect', memberId: session.userId, sessionId: session.id });
}
