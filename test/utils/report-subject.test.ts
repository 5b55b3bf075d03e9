import { getReportSubject } from '@/utils/report-subject';

test.each([
  [{ memberId: 'a' }, 'member'],
  [{ memberId: 'a', photoId: 'b' }, 'photo'],
  [{ memberId: 'a', postId: 'b', photoId: 'c' }, 'post'],
  [{ memberId: 'a', conversationId: 'b' }, 'conversation'],
  [{ memberId: 'a', conversationId: 'b', messageId: 'c' }, 'message'],
])('the parameters %o report a %s', (params, kind) => {
  expect(getReportSubject(params).kind).toBe(kind);
});
