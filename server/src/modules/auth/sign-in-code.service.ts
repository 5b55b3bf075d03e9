import { randomInt } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Mail } from '../../adapters/mailer.js';
import type { RateLimit } from '../../adapters/rate-limiter.js';
import type { Context } from '../../context.js';
import type { Queryable } from '../../database/connection.js';
import { signInCodes } from '../../database/schema/accounts.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/api-error.js';
import { computeKeyedHash } from '../../keys.js';
import { limits } from '../../limits.js';
import { addDuration, MINUTE_MS } from '../../utils/time.js';
import type { Credentials } from './auth.schemas.js';

export const codesPerIpLimit: RateLimit = {
  name: 'sign-in codes per IP address',
  limit: limits.signInCodesPerIpPerHour,
  windowSeconds: 3600,
};

export const verificationsPerIpLimit: RateLimit = {
  name: 'code verifications per IP address',
  limit: limits.signInCodesPerIpPerHour * limits.signInCodeAttempts,
  windowSeconds: 3600,
};

const codesPerAddressLimit: RateLimit = {
  name: 'sign-in codes per email address',
  limit: limits.signInCodesPerAddressPerHour,
  windowSeconds: 3600,
};

export function hashEmail(context: Context, email: string): string {
  return computeKeyedHash(context.keys.email, email);
}

function hashCode(context: Context, { email, code }: Credentials): string {
  return computeKeyedHash(context.keys.signInCode, `${email}:${code}`);
}

function generateCode(): string {
  return String(randomInt(10 ** limits.signInCodeLength)).padStart(limits.signInCodeLength, '0');
}

function createCodeMail({ email, code }: Credentials): Mail {
  return {
    to: email,
    subject: 'Your sign-in code',
    text: `Your code is ${code}.\n\nIt works for ${limits.signInCodeMinutes} minutes. If you did not ask for it, you can ignore this email.`,
  };
}

/**
 * A request whose mail fails does not count toward the address's limit. It therefore stores no
 * code either: each stored code allows `signInCodeAttempts` more guesses.
 */
export async function sendSignInCode(context: Context, email: string): Promise<void> {
  const emailHash = hashEmail(context, email);
  const credentials = { email, code: generateCode() };
  await context.rateLimiter.consume(codesPerAddressLimit, emailHash);
  try {
    await context.mailer.send(createCodeMail(credentials));
  } catch (error) {
    await context.rateLimiter.refund(codesPerAddressLimit, emailHash);
    throw error;
  }

  const row = {
    emailHash,
    codeHash: hashCode(context, credentials),
    failedAttemptCount: 0,
    expiresAt: addDuration(context.clock.now(), limits.signInCodeMinutes * MINUTE_MS),
  };
  await context.database.insert(signInCodes).values(row).onDuplicateKeyUpdate({ set: row });
}

/** Throws unless the code is correct, and counts the failure. A correct code stays valid. */
export async function checkSignInCode(context: Context, credentials: Credentials): Promise<void> {
  const isThisAddress = eq(signInCodes.emailHash, hashEmail(context, credentials.email));
  // The refusal is returned, not thrown, so that the failed attempt is committed.
  const refusal = await runTransaction(context.database, async (transaction) => {
    const [row] = await transaction.select().from(signInCodes).where(isThisAddress).for('update');
    if (!row || row.expiresAt <= context.clock.now()) return createExpiredCodeError();
    if (row.failedAttemptCount >= limits.signInCodeAttempts) {
      return new ApiError(
        'code_attempts_exhausted',
        `code failed ${limits.signInCodeAttempts} times`,
      );
    }
    if (row.codeHash === hashCode(context, credentials)) return null;

    const failedAttemptCount = row.failedAttemptCount + 1;
    await transaction.update(signInCodes).set({ failedAttemptCount }).where(isThisAddress);
    const attemptsLeft = limits.signInCodeAttempts - failedAttemptCount;
    return new ApiError('code_incorrect', 'code does not match', { attemptsLeft });
  });
  if (refusal) throw refusal;
}

/** Invalidates a checked code. Of concurrent callers, only one succeeds. */
export async function consumeSignInCode(database: Queryable, emailHash: string): Promise<void> {
  const [result] = await database.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
  if (result.affectedRows === 0) throw createExpiredCodeError();
}

function createExpiredCodeError(): ApiError {
  return new ApiError('code_expired', 'no valid code exists for this email address');
}
