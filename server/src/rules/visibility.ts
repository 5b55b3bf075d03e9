import { and, eq, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../database/connection.js';
import { users } from '../database/schema/accounts.js';
import { ApiError } from '../http/api-error.js';

/** SQL condition: neither member has blocked the other. */
export function isUnblocked(requesterId: string | Placeholder, memberId: SQLWrapper): SQL {
  return sql`(not exists (select 1 from blocks b where b.blocker_id = ${requesterId} and b.blocked_id = ${memberId})
    and not exists (select 1 from blocks b where b.blocked_id = ${requesterId} and b.blocker_id = ${memberId}))`;
}

/** SQL condition on `users`: the requester may see this member. Every list and count applies it. */
export function isVisibleTo(requesterId: string | Placeholder): SQL {
  return sql`(${users.status} = 'active' and ${users.setupCompletedAt} is not null and ${isUnblocked(requesterId, users.id)})`;
}

/** The one answer for a blocked, blocking, suspended, deleted or unknown member. */
export function createUnavailableError(): ApiError {
  return new ApiError('member_unavailable', 'the member or resource is unavailable');
}

export async function requireVisibleMember(
  database: Queryable,
  requesterId: string,
  memberId: string,
): Promise<void> {
  const [member] = await database
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, memberId), isVisibleTo(requesterId)));
  if (!member) throw createUnavailableError();
}
