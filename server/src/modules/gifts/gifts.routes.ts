import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { messageSchema } from '../chat/chat.schemas.js';
import { giftOrderSchema, giftSchema } from './gifts.schemas.js';
import { listGifts, sendGift } from './gifts.service.js';

export const giftsRoutes = [
  defineRoute({
    method: 'get',
    path: '/gifts',
    summary: 'List the gift catalog, cheapest first',
    access: 'member',
    response: z.object({ items: z.array(giftSchema) }),
    handle: async ({ context }) => ({ items: await listGifts(context.database) }),
  }),
  defineRoute({
    method: 'post',
    path: '/gifts/sends',
    summary: 'Spend points on a gift and post it in the conversation; safe to repeat',
    access: 'member',
    rateLimit: { name: 'gifts', limit: 60, windowSeconds: 60 },
    body: giftOrderSchema,
    response: z.object({ message: messageSchema, balance: z.int() }),
    handle: ({ context, session, body }) => sendGift(context, session, body),
  }),
];
