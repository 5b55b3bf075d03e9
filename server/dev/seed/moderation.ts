import { randomUUID } from 'node:crypto';
import type { Context } from '../../src/context.js';
import { decideReport } from '../../src/modules/moderation/decisions.service.js';
import type { ReportRequest } from '../../src/modules/reports/reports.schemas.js';
import { createReport } from '../../src/modules/reports/reports.service.js';
import { sendDemoText } from '../chat-messages.js';
import type { SeededMembers } from './seeded-members.js';

export async function submitReport(
  context: Context,
  reporterId: string,
  report: Omit<ReportRequest, 'id'>,
): Promise<string> {
  const id = randomUUID();
  await createReport(context, reporterId, { id, ...report });
  return id;
}

/** Sends `body` from the target to the reporter, and returns the message as a report's subject. */
async function sendReportedMessage(
  context: Context,
  { targetId, reporterId, body }: Record<'targetId' | 'reporterId' | 'body', string>,
): Promise<ReportRequest['subject']> {
  const message = await sendDemoText(context, targetId, reporterId, body);
  return { kind: 'message', conversationId: message.conversationId, messageId: message.id };
}

/** Three open reports, one of them about a member with an earlier warning. */
export async function seedModeration(context: Context, members: SeededMembers): Promise<void> {
  const [reporter, spamTarget, abuseTarget, otherTarget] = members.nearbyMembers.slice(-4);
  if (!reporter || !spamTarget || !abuseTarget || !otherTarget) {
    throw new Error(
      `members.nearbyMembers has ${members.nearbyMembers.length} members; expected at least 4`,
    );
  }
  const reporterId = reporter.id;
  const earlierReportId = await submitReport(context, reporterId, {
    subject: { kind: 'member', memberId: spamTarget.id },
    reason: 'spam',
  });
  await decideReport(context, members.moderator.id, earlierReportId, {
    kind: 'warn',
    reason: 'spam',
  });

  await submitReport(context, reporterId, {
    subject: await sendReportedMessage(context, {
      targetId: spamTarget.id,
      reporterId,
      body: 'Double your savings in a week, ask me how',
    }),
    reason: 'spam',
    text: 'Keeps sending the same offer.',
  });
  await submitReport(context, reporterId, {
    subject: await sendReportedMessage(context, {
      targetId: abuseTarget.id,
      reporterId,
      body: 'Answer me or I’ll tell everyone at your office',
    }),
    reason: 'abuse',
  });
  await submitReport(context, reporterId, {
    subject: { kind: 'member', memberId: otherTarget.id },
    reason: 'other',
    text: 'These are my friend’s photos.',
  });
}
