import { z } from 'zod';
import { limits } from '../../limits.js';

export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());

const signInCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((code) => code.replaceAll(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${limits.signInCodeLength}}$`),
    `expected ${limits.signInCodeLength} digits`,
  );

export const credentialsSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const verifyRequestSchema = credentialsSchema.extend({
  birthDate: z.iso.date('expected an existing date as YYYY-MM-DD').optional(),
  termsAccepted: z.boolean().optional(),
});

export const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), memberId: z.uuid() })
  .meta({ id: 'Tokens' });

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export type Credentials = z.infer<typeof credentialsSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
