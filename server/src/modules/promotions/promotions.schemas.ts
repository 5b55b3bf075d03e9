import { z } from 'zod';
import { promotionKinds } from '../../database/schema/points.js';
import { idSchema } from '../../http/common.schemas.js';

const activePromotionSchema = z
  .object({
    kind: z.enum(promotionKinds),
    startsAt: z.date(),
    endsAt: z.date(),
    viewerCount: z.int().describe('Distinct viewers since `startsAt`.'),
  })
  .meta({ id: 'ActivePromotion' });

export const promotionStatusSchema = z
  .object({ active: z.array(activePromotionSchema), serverTime: z.date() })
  .meta({ id: 'PromotionStatus' });

export const promotionRequestSchema = z.object({
  kind: z.enum(promotionKinds),
  idempotencyKey: idSchema,
});

export type PromotionStatus = z.input<typeof promotionStatusSchema>;
export type PromotionRequest = z.output<typeof promotionRequestSchema>;
export type PromotionKind = PromotionRequest['kind'];
