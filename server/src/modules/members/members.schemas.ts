import { z } from 'zod';
import { memberSummarySchema, photoReferenceSchema } from '../../rules/member-summary.js';
import { profileFieldsSchema } from '../me/me.schemas.js';

/** All that the profile screen reveals about another member. */
export const memberProfileSchema = z
  .object({
    ...memberSummarySchema.shape,
    ...profileFieldsSchema.shape,
    photos: z.array(photoReferenceSchema).describe('The approved photos, in display order.'),
    cityName: z
      .string()
      .nullable()
      .describe('Set in location mode `city`, and in `approximate` beyond the default radius.'),
  })
  .meta({ id: 'MemberProfile' });

export type MemberProfile = z.infer<typeof memberProfileSchema>;
