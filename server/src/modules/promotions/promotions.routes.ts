import { defineRoute } from '../../http/route.js';
import { promotionRequestSchema, promotionStatusSchema } from './promotions.schemas.js';
import { getPromotionStatus, startPromotion } from './promotions.service.js';

export const promotionsRoutes = [
  defineRoute({
    method: 'get',
    path: '/promotions',
    summary: "Get the member's active promotions",
    access: 'member',
    response: promotionStatusSchema,
    handle: ({ context, session }) => getPromotionStatus(context, session.memberId),
  }),
  defineRoute({
    method: 'post',
    path: '/promotions',
    summary: 'Spend points on a Boost or a Spotlight',
    access: 'member',
    body: promotionRequestSchema,
    handle: ({ context, session, body }) => startPromotion(context, session.memberId, body),
  }),
];
