import { decideReport } from '../../src/modules/moderation/decisions.service.js';
import type { ReportDecision } from '../../src/modules/moderation/moderation.schemas.js';
import { createMember } from '../create-member.js';
import type { DevContext } from '../dev-context.js';
import { submitReport } from '../seed/moderation.js';
import type { DevAction } from './action.js';

/** Has an unlisted moderator report the member and decide the report. */
async function moderateMember(context: DevContext, memberId: string, decision: ReportDecision) {
  const moderator = await createMember(context, { role: 'moderator', mode: 'off' });
  const subject = { kind: 'member', memberId } as const;
  const reportId = await submitReport(context, moderator.id, { subject, reason: 'spam' });
  await decideReport(context, moderator.id, reportId, decision);
}

export const moderationActions: DevAction[] = [
  {
    name: 'warn-me',
    label: 'Warn me',
    run: (context, { memberId }) =>
      moderateMember(context, memberId, { kind: 'warn', reason: 'spam' }),
  },
  {
    name: 'suspend-me',
    label: 'Suspend me (the moderator can lift it)',
    run: (context, { memberId }) =>
      moderateMember(context, memberId, { kind: 'suspend', reason: 'spam' }),
  },
];
