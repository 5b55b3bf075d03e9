import { MINUTE_MS, SECOND_MS } from '@/constants/durations';
import type { Me } from '@/services/generated/api';
import { limits } from '@/services/generated/constants';
import type { PromotionKind } from '@/services/promotions.service';

export const promotionTerms = {
  boost: {
    cost: limits.boostCost,
    durationMs: limits.boostMinutes * MINUTE_MS,
    illustration: 'lightning',
  },
  spotlight: {
    cost: limits.spotlightCost,
    durationMs: limits.spotlightMinutes * MINUTE_MS,
    illustration: 'glowingStar',
  },
} as const;

/** The setting that keeps a promotion from being seen. The server refuses it for the same reasons. */
export function findHidingSetting(
  me: Me,
  kind: PromotionKind,
): 'locationOff' | 'exploreOff' | null {
  if (me.location?.mode === 'off') return 'locationOff';
  return kind === 'spotlight' && !me.privacy.showInExplore ? 'exploreOff' : null;
}

/** "21:36" or "23:59:07". */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / SECOND_MS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
