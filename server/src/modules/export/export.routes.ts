import { defineRoute } from '../../http/route.js';
import { dataExportSchema } from './export.schemas.js';
import { exportMemberData } from './export.service.js';

export const exportRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/export',
    summary: 'Get everything that is stored about the member',
    access: 'account',
    rateLimit: { name: 'data exports', limit: 10, windowSeconds: 3600 },
    response: dataExportSchema,
    handle: ({ context, session }) => exportMemberData(context, session.memberId),
  }),
];
