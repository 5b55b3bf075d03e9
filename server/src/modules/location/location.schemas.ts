import { z } from 'zod';
import { locationModes } from '../../database/schema/locations.js';
import { cityIdSchema } from '../cities/cities.schemas.js';

export const positionSchema = z
  .object({ latitude: z.number().min(-90).max(90), longitude: z.number().min(-180).max(180) })
  .describe('The app rounds both to 2 decimals, and the server rounds them again.')
  .meta({ id: 'Position' });

export const locationUpdateSchema = z
  .object({
    mode: z.enum(locationModes),
    position: positionSchema.optional(),
    cityId: cityIdSchema.optional(),
    acknowledgedCountryCode: z
      .string()
      .regex(/^[A-Z]{2}$/)
      .optional()
      .describe('The `protectedCountryCode` that he was warned of before he chose this mode.'),
  })
  .describe(
    'Mode `approximate` reads only `position`, and needs it unless it is the current mode. ' +
      'The other modes read only `cityId`, and keep the current city without it.',
  )
  .meta({ id: 'LocationUpdate' });

export type Position = z.infer<typeof positionSchema>;
export type LocationUpdate = z.infer<typeof locationUpdateSchema>;
