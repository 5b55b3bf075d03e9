import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Queryable, Transaction } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { suspensions } from '../../database/schema/moderation.js';
import { notificationSettings, privacySettings, profiles } from '../../database/schema/profiles.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError, createParameterError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { calculateAge } from '../../utils/age.js';
import type { Tokens, VerifyRequest } from './auth.schemas.js';
import { createSession } from './session.service.js';
import { checkSignInCode, hashEmail, consumeSignInCode } from './sign-in-code.service.js';

const MAX_PLAUSIBLE_AGE = 120;

export async function createAccount(
  context: Context,
  transaction: Transaction,
  { email, birthDate }: { email: string; birthDate: string },
): Promise<string> {
  const userId = randomUUID();
  const now = context.clock.now();
  await transaction.insert(users).values({
    id: userId,
    authSubject: email,
    emailHash: hashEmail(context, email),
    createdAt: now,
  });
  await transaction.insert(profiles).values({
    userId,
    birthDate,
    displayName: '',
    bio: '',
    tags: [],
    lookingFor: [],
    languages: [],
    lastActiveAt: now,
  });
  await transaction.insert(privacySettings).values({ userId });
  await transaction.insert(notificationSettings).values({ userId });
  return userId;
}

export async function findAccountId(
  database: Queryable,
  email: string,
): Promise<string | undefined> {
  const [user] = await database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.authSubject, email));
  return user?.id;
}

async function signUp(
  context: Context,
  { email, birthDate, termsAccepted }: VerifyRequest,
): Promise<Tokens> {
  if (!birthDate) throw new ApiError('birth_date_required', 'a new account requires birthDate');
  if (!termsAccepted) throw createParameterError('termsAccepted', 'must be true for a new account');

  const age = calculateAge(birthDate, context.clock.now());
  if (age < 0 || age > MAX_PLAUSIBLE_AGE) {
    throw createParameterError('birthDate', `must be within the last ${MAX_PLAUSIBLE_AGE} years`);
  }
  const emailHash = hashEmail(context, email);
  if (age < limits.minimumAge) {
    await consumeSignInCode(context.database, emailHash);
    throw new ApiError('underage', `age is below ${limits.minimumAge}`);
  }
  return runTransaction(context.database, async (transaction) => {
    await consumeSignInCode(transaction, emailHash);
    const memberId = await createAccount(context, transaction, { email, birthDate });
    return createSession(context, transaction, memberId);
  });
}

/** Checks the code before it looks for an account, so a wrong code reveals no membership. */
export async function signIn(context: Context, request: VerifyRequest): Promise<Tokens> {
  await checkSignInCode(context, request);

  const emailHash = hashEmail(context, request.email);
  const [suspension] = await context.database
    .select()
    .from(suspensions)
    .where(eq(suspensions.emailHash, emailHash));
  if (suspension) {
    // The code stays valid, so that he can delete his account with it.
    throw new ApiError('account_suspended', 'the account is suspended', {
      reason: suspension.reason,
    });
  }

  const memberId = await findAccountId(context.database, request.email);
  if (!memberId) return signUp(context, request);
  return runTransaction(context.database, async (transaction) => {
    await consumeSignInCode(transaction, emailHash);
    return createSession(context, transaction, memberId);
  });
}
