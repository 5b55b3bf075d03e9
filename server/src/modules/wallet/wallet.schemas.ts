import { z } from 'zod';
import { pointReasons } from '../../database/schema/points.js';

const bonusStatusSchema = z.object({
  isDailyBonusClaimed: z.boolean(),
  isProfileBonusClaimed: z.boolean(),
  profileProgress: z.object({ hasPhoto: z.boolean(), hasBio: z.boolean(), tagCount: z.int() }),
});

export const walletSchema = z
  .object({
    balance: z.int().describe('Negative only after a refund.'),
    ...bonusStatusSchema.shape,
  })
  .meta({ id: 'Wallet' });

const awardSchema = z
  .object({ reason: z.enum(['daily', 'profileComplete']), points: z.int() })
  .meta({ id: 'BonusAward' });

export const bonusClaimSchema = z.object({ awards: z.array(awardSchema) });

const pointEntrySchema = z
  .object({
    id: z.string().describe("Unique within the member's history."),
    delta: z.int(),
    reason: z.enum(pointReasons),
    createdAt: z.date(),
    giftName: z.string().nullable(),
    recipientName: z.string().nullable().describe('Null when the recipient is unavailable.'),
  })
  .meta({ id: 'PointEntry' });

export const pointHistorySchema = z
  .object({ entries: z.array(pointEntrySchema), nextCursor: z.string().nullable() })
  .meta({ id: 'PointHistoryPage' });

export type BonusStatus = z.input<typeof bonusStatusSchema>;
export type BonusAward = z.input<typeof awardSchema>;
export type Wallet = z.input<typeof walletSchema>;
export type PointHistoryPage = z.input<typeof pointHistorySchema>;
