export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Adds an exact duration, unaffected by the host's time zone. A negative one subtracts. */
export function addDuration(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

/** Rounded up, so that a retry after this many seconds is never early. */
export function getSecondsUntil(instant: Date, now: Date): number {
  return Math.ceil((instant.getTime() - now.getTime()) / 1000);
}
