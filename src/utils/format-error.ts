import type { TFunction } from 'i18next';
import { SECOND_MS } from '@/constants/durations';
import { RequestError } from '@/services/request-error';
import type { Refusal } from '@/store/outbox/outbox.slice';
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

/** For a refusal that stays on screen: its waiting time counts down to `retryAtMs`. */
export function formatKeptRefusal(t: TFunction, refusal: Refusal, now: number): string {
  const { code, details, retryAtMs } = refusal;
  if (!retryAtMs) return formatRefusal(t, refusal);
  if (retryAtMs <= now) return t('common.limitEnded');
  const retryAfterSeconds = Math.min(
    details.retryAfterSeconds ?? Infinity,
    (retryAtMs - now) / SECOND_MS,
  );
  return formatRefusal(t, { code, details: { ...details, retryAfterSeconds } });
}
