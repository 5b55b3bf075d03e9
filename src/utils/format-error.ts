import type { TFunction } from 'i18next';
import { RequestError } from '@/services/request-error';
import { formatDuration } from './format-time';

export function formatRefusal(
  t: TFunction,
  { code, details }: Pick<RequestError, 'code' | 'details'>,
): string {
  return t(`errors.${code}`, {
    limit: details.limit ?? 0,
    attemptsLeft: details.attemptsLeft ?? 0,
    retryAfter: formatDuration(t, details.retryAfterSeconds ?? 0),
  });
}

/** A member's words for any thrown value. The technical `message` is never shown. */
export function formatError(t: TFunction, error: unknown): string {
  return error instanceof RequestError ? formatRefusal(t, error) : t('errors.internal_error');
}
