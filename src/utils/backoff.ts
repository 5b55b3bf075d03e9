const MIN_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles from 1 s to 30 s with the number of earlier failures. */
export function getBackoffMs(failureCount: number): number {
  return Math.min(MAX_DELAY_MS, MIN_DELAY_MS * 2 ** failureCount);
}
