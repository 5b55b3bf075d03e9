import { pageQuerySchema } from '../../http/paging.js';
import { defineRoute } from '../../http/route.js';
import { timeZoneInputSchema } from '../../utils/time-zone.js';
import { claimBonuses } from './bonuses.service.js';
import { bonusClaimSchema, pointHistorySchema, walletSchema } from './wallet.schemas.js';
import { getPointHistory, getWallet } from './wallet.service.js';

export const walletRoutes = [
  defineRoute({
    method: 'get',
    path: '/wallet',
    summary: 'Get the balance and the progress toward each bonus',
    access: 'member',
    query: timeZoneInputSchema,
    response: walletSchema,
    handle: ({ context, session, query }) => getWallet(context, session.memberId, query.timeZone),
  }),
  defineRoute({
    method: 'get',
    path: '/wallet/history',
    summary: 'List the point entries, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: pointHistorySchema,
    handle: ({ context, session, query }) =>
      getPointHistory(context, session.memberId, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/wallet/bonuses',
    summary: 'Credit the daily and complete-profile bonuses that are due',
    access: 'member',
    body: timeZoneInputSchema,
    response: bonusClaimSchema,
    async handle({ context, session, body }) {
      return { awards: await claimBonuses(context, session.memberId, body.timeZone) };
    },
  }),
];
