import type { ReportSubject } from '@/services/generated/api';

/** With `memberId`, the report screen also offers to block him. */
export type ReportParams = {
  memberId?: string;
  conversationId?: string;
  photoId?: string;
  messageId?: string;
  postId?: string;
};

/** The most specific subject that the parameters name. */
export function getReportSubject(params: ReportParams): ReportSubject {
  const { memberId, conversationId, photoId, messageId, postId } = params;
  if (conversationId && messageId) return { kind: 'message', conversationId, messageId };
  if (memberId && postId) return { kind: 'post', memberId, postId };
  if (memberId && photoId) return { kind: 'photo', memberId, photoId };
  if (conversationId) return { kind: 'conversation', conversationId };
  if (memberId) return { kind: 'member', memberId };
  throw new Error('a report requires memberId or conversationId');
}
