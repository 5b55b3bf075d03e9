import type { ReportRequest } from '@/services/generated/api';
import { createReport } from '@/services/safety.service';
import type { OutboxHandler } from './outbox-handler';

const report: OutboxHandler<Omit<ReportRequest, 'id'>> = {
  isRetriedAfterLimit: true,
  send: ({ apiClient }, payload, clientId) => createReport(apiClient, { ...payload, id: clientId }),
};

export const reportHandlers = { report };
