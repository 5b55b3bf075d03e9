import { z } from 'zod';
import { pointPackIds } from '../../database/schema/billing.js';
import { defineRoute } from '../../http/route.js';
import { pointPackSchema, purchaseResultSchema, subscriptionSchema } from './billing.schemas.js';
import { pointPacks } from './point-packs.js';
import { verifyReceipt } from './purchase.service.js';
import { getSubscription } from './subscription.service.js';

export const billingRoutes = [
  defineRoute({
    method: 'get',
    path: '/billing/packs',
    summary: 'List the point packs; their prices come from the store',
    access: 'member',
    response: z.object({ packs: z.array(pointPackSchema) }),
    handle: () => ({ packs: pointPackIds.map((id) => ({ id, ...pointPacks[id] })) }),
  }),
  defineRoute({
    method: 'get',
    path: '/billing/subscription',
    summary: "Get the member's subscription, if he has ever had one",
    access: 'member',
    response: z.object({ subscription: z.union([subscriptionSchema, z.null()]) }),
    handle: async ({ context, session }) => ({
      subscription: await getSubscription(context, session.memberId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/billing/verify',
    summary:
      'Confirm a receipt with the store, then credit points or start Premium; safe to repeat',
    access: 'member',
    rateLimit: { name: 'receipt verifications', limit: 120, windowSeconds: 3600 },
    body: z.object({ receipt: z.string().min(1) }),
    response: purchaseResultSchema,
    handle: ({ context, session, body }) => verifyReceipt(context, session.memberId, body.receipt),
  }),
];
