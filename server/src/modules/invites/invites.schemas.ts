import { z } from 'zod';

export const inviteStatusSchema = z
  .object({
    code: z.string(),
    acceptedCount: z.int(),
    rewardsResumeAt: z
      .date()
      .nullable()
      .describe('Set while the limit on rewarded invites in 30 days is reached.'),
  })
  .meta({ id: 'InviteStatus' });

export type InviteStatus = z.input<typeof inviteStatusSchema>;
