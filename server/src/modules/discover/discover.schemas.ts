import { z } from 'zod';
import { catalog } from '../../catalog.js';
import { promotionKinds } from '../../database/schema/points.js';
import { createSetSchema } from '../../http/common.schemas.js';
import { cursorSchema } from '../../http/cursor.js';
import { limits } from '../../limits.js';
import { memberSummarySchema } from '../../rules/member-summary.js';

const ageSchema = z.int().min(limits.minimumAge).max(limits.maximumAge);
const heightSchema = z.int().min(limits.heightMinCm).max(limits.heightMaxCm);

function createChoicesSchema<const Values extends readonly string[]>(values: Values) {
  return createSetSchema(z.enum(values), values.length);
}

function isOrdered(minimum = -Infinity, maximum = Infinity): boolean {
  return minimum <= maximum;
}

const filtersSchema = z
  .strictObject({
    minAge: ageSchema,
    maxAge: ageSchema,
    lookingFor: createChoicesSchema(catalog.lookingFor),
    isOnline: z.boolean(),
    hasPhoto: z.boolean(),
    tags: createChoicesSchema(catalog.tags),
    tagMatch: z.enum(['any', 'all']).describe('`any` by default.'),
    minHeightCm: heightSchema,
    maxHeightCm: heightSchema,
    bodyTypes: createChoicesSchema(catalog.bodyTypes),
    positions: createChoicesSchema(catalog.positions),
    relationships: createChoicesSchema(catalog.relationships),
    languages: createChoicesSchema(catalog.languages),
    includeUnspecified: z
      .boolean()
      .describe('Also match an empty height, body type, position, relationship or language list.'),
    isNew: z.boolean(),
  })
  .partial()
  .refine((filters) => isOrdered(filters.minAge, filters.maxAge), {
    path: ['minAge'],
    error: 'must not exceed maxAge',
  })
  .refine((filters) => isOrdered(filters.minHeightCm, filters.maxHeightCm), {
    path: ['minHeightCm'],
    error: 'must not exceed maxHeightCm',
  })
  .meta({
    id: 'DiscoverFilters',
    description:
      '`false` and an empty list filter nothing. The fields from `tags` on need premium.',
  });

export const searchRequestSchema = z
  .object({
    mode: z.enum(['nearby', 'explore']),
    cityId: z.int().optional().describe('Required in mode `explore`.'),
    radiusKm: z
      .int()
      .refine(
        (radiusKm) => limits.radiusStepsKm.some((stepKm) => stepKm === radiusKm),
        `must be one of ${limits.radiusStepsKm.join(', ')}`,
      ),
    filters: filtersSchema,
    cursor: cursorSchema.optional(),
  })
  .meta({ id: 'DiscoverRequest' });

const tileSchema = z
  .object({ ...memberSummarySchema.shape, promotion: z.enum(promotionKinds).nullable() })
  .meta({ id: 'Tile' });

export const matchCountSchema = z
  .object({
    count: z.int(),
    isCapped: z.boolean().describe('More members match than `count`.'),
  })
  .meta({ id: 'MatchCount' });

export const searchPageSchema = z
  .object({
    members: z.array(tileSchema),
    nextCursor: z.string().nullable(),
    widerSearch: z
      .object({ radiusKm: z.int(), ...matchCountSchema.shape })
      .nullable()
      .describe(
        'On the last page: the smallest step that adds a match, and all matches within it.',
      ),
  })
  .meta({ id: 'DiscoverPage' });

export type Filters = z.infer<typeof filtersSchema>;
export type SearchRequest = z.infer<typeof searchRequestSchema>;
export type MatchCount = z.infer<typeof matchCountSchema>;
export type SearchPage = z.infer<typeof searchPageSchema>;
