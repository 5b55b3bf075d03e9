import { z } from 'zod';

export const deviceSchema = z
  .object({
    pushToken: z.string().regex(/^[!-~]{1,512}$/, 'must be 1 to 512 visible ASCII characters'),
    platform: z.enum(['ios', 'android']),
  })
  .meta({ id: 'Device' });
