import { eq } from 'drizzle-orm';
import type { Queryable } from '../database/connection.js';
import { profiles } from '../database/schema/profiles.js';
import { searchRows } from '../database/schema/search.js';
import { limits } from '../limits.js';
import { addDuration, MINUTE_MS } from '../utils/time.js';

const COARSE_UNITS_MINUTES = [24 * 60, 60, 15];

export async function recordActivity(
  database: Queryable,
  memberId: string,
  lastActiveAt: Date,
): Promise<void> {
  await database.update(profiles).set({ lastActiveAt }).where(eq(profiles.userId, memberId));
  await database.update(searchRows).set({ lastActiveAt }).where(eq(searchRows.userId, memberId));
}

/** A member is online when he was last active after this instant. */
export function getOnlineThreshold(now: Date): Date {
  return addDuration(now, -limits.onlineMinutes * MINUTE_MS);
}

/** 0 while online; otherwise rounded down to whole days, hours or quarter hours. */
export function getInactiveMinutes(lastActiveAt: Date, now: Date): number {
  const minutes = (now.getTime() - lastActiveAt.getTime()) / MINUTE_MS;
  if (minutes < limits.onlineMinutes) return 0;
  const unit = COARSE_UNITS_MINUTES.find((unitMinutes) => minutes >= unitMinutes);
  return unit ? Math.floor(minutes / unit) * unit : limits.onlineMinutes;
}
