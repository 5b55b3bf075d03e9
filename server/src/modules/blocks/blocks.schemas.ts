import { z } from 'zod';
import { createPageSchema } from '../../http/paging.js';

const blockedMemberSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string().nullable().describe('Null when unblocking would not show him.'),
    blockedAt: z.date(),
  })
  .meta({ id: 'BlockedMember' });

export const blockedMembersPageSchema = createPageSchema(blockedMemberSchema).meta({
  id: 'BlockedMembersPage',
});
