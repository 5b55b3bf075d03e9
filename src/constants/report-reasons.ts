import type { ReportReason } from '@/services/generated/api';

/** In display order. */
export const reportReasons: ReportReason[] = ['abuse', 'spam', 'nudity', 'underage', 'other'];
