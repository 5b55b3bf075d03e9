import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { z } from 'zod';
import type { Keys } from '../keys.js';
import { createParameterError } from './api-error.js';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export const cursorSchema = z.string().min(1).max(1000);

/** Encrypts a paging position, so that a client can neither read nor forge it. */
export function encodeCursor(keys: Keys, position: object): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, keys.cursor, iv);
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(position)), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64url');
}

export function decodeCursor<Position>(
  keys: Keys,
  schema: z.ZodType<Position>,
  cursor: string,
): Position {
  const bytes = Buffer.from(cursor, 'base64url');
  try {
    const iv = bytes.subarray(0, IV_BYTES);
    const decipher = createDecipheriv(ALGORITHM, keys.cursor, iv, { authTagLength: TAG_BYTES });
    decipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
    const ciphertext = bytes.subarray(IV_BYTES + TAG_BYTES);
    const plaintext = Buffer.concat([decipher.update(ciphertext), decipher.final()]);
    return schema.parse(JSON.parse(plaintext.toString()));
  } catch {
    throw createParameterError('cursor', 'not a cursor that this list issued');
  }
}
