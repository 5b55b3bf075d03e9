import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../database/connection.js';
import { users } from '../database/schema/accounts.js';
import { blocks } from '../database/schema/relationships.js';
import { ApiError } from '../http/api-error.js';

/** SQL condition: neither member has blocked the other. */
export function isUnblocked(requesterId: string, memberId: SQLWrapper): SQL {
  return sql`(not exists (select 1 from ${blocks} where ${blocks.blockerId} = ${requesterId} and ${blocks.blockedId} = ${memberId})
    and not exists (select 1 from ${blocks} where ${blocks.blockedId} = ${requesterId} and ${blocks.blockerId} = ${memberId}))`;
}

/** SQL condition on `users`: the requester may see this member. Every list and count applies it. */
export function isVisibleTo(requesterId: string): SQL {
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
