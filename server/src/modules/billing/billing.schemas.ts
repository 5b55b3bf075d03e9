import { z } from 'zod';
import { pointPackIds, subscriptionTerms } from '../../database/schema/billing.js';

export const pointPackSchema = z
  .object({ id: z.enum(pointPackIds).meta({ id: 'PointPackId' }), points: z.int(), bonus: z.int() })
  .meta({ id: 'PointPack' });

export const subscriptionSchema = z
  .object({
    term: z.enum(subscriptionTerms).meta({ id: 'SubscriptionTerm' }),
    state: z
      .enum(['active', 'expiring', 'expired'])
      .describe('`expiring`: canceled, and paid for until `currentPeriodEnd`.'),
    currentPeriodEnd: z.date(),
  })
  .meta({ id: 'Subscription' });

export const purchaseResultSchema = z
  .object({
    status: z.enum(['granted', 'alreadyGranted', 'refunded']),
    creditedPoints: z.int().describe('Points plus bonus; 0 for a subscription or after a refund.'),
  })
  .meta({ id: 'PurchaseResult' });

export type Subscription = z.infer<typeof subscriptionSchema>;
export type PurchaseResult = z.infer<typeof purchaseResultSchema>;
