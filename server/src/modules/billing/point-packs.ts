import type { PointPackId } from '../../database/schema/billing.js';

export const pointPacks: Record<PointPackId, { points: number; bonus: number }> = {
  points500: { points: 500, bonus: 50 },
  points1000: { points: 1000, bonus: 150 },
  points2500: { points: 2500, bonus: 500 },
};
