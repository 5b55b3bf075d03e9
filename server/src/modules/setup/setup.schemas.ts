import { z } from 'zod';
import { createTextSchema } from '../../http/common.schemas.js';
import { locationUpdateSchema } from '../location/location.schemas.js';

const MAX_TYPED_INVITE_CODE_LENGTH = 100;

/** No visibility choice has a default: he is listed only as he has chosen. */
export const setupCompletionSchema = z
  .object({
    location: locationUpdateSchema,
    showInExplore: z.boolean(),
    showInViewers: z.boolean(),
    announceJoin: z.boolean().describe('Post "joined nearby" to the feed. Ignored in mode `off`.'),
    inviteCode: createTextSchema(0, MAX_TYPED_INVITE_CODE_LENGTH).optional(),
  })
  .meta({ id: 'SetupCompletion' });

export type SetupCompletion = z.infer<typeof setupCompletionSchema>;
