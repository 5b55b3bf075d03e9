import { z } from 'zod';
import type { City } from './city-table.js';

const MAX_QUERY_LENGTH = 200;

export const cityIdSchema = z.int().positive();

export const cityParamsSchema = z.object({ cityId: z.coerce.number().int().positive() });

export const cityQuerySchema = z.object({
  q: z
    .string()
    .max(MAX_QUERY_LENGTH)
    .default('')
    .describe('A name or its start, optionally followed by a region and a country.'),
});

export const citySchema = z
  .object({
    id: z.int(),
    name: z.string(),
    region: z.string().nullable().describe('Null when it is unknown or only repeats the name.'),
    country: z.string(),
    countryCode: z.string(),
    timeZone: z.string().describe('An IANA time zone name.'),
    center: z.object({ latitude: z.number(), longitude: z.number() }),
    isCriminalizing: z
      .boolean()
      .describe('Sex between men is criminalized or persecuted there. False does not mean safe.'),
  })
  .meta({ id: 'City' });

export const cityListSchema = z.object({ cities: z.array(citySchema) }).meta({ id: 'CityList' });

export function serializeCity({ center, ...city }: City): z.infer<typeof citySchema> {
  return {
    ...city,
    center: { latitude: center.latitudeE2 / 100, longitude: center.longitudeE2 / 100 },
  };
}
