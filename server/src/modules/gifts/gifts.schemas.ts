import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/common.schemas.js';
import { limits } from '../../limits.js';

export const giftSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    icon: z.string().describe('The name of an illustration that the app bundles.'),
    pointCost: z.int(),
  })
  .meta({ id: 'Gift' });

export const giftOrderSchema = z
  .object({
    idempotencyKey: idSchema.describe("Also the `clientId` of the gift's message."),
    giftId: idSchema,
    recipientId: idSchema,
    note: createTextSchema(0, limits.giftNoteMaxLength).optional(),
  })
  .meta({ id: 'GiftOrder' });

export type Gift = z.infer<typeof giftSchema>;
export type GiftOrder = z.infer<typeof giftOrderSchema>;
