export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Adds an exact duration, unaffected by the host's time zone. A negative one subtracts. */
export function addDuration(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}
