import { z } from 'zod';

/** Ids are stored and compared in lowercase. */
export const idSchema = z.uuid().toLowerCase();

export const memberParamsSchema = z.object({ memberId: idSchema });

export const binarySchema = z
  .custom<Buffer>((value) => Buffer.isBuffer(value), 'expected a file')
  .meta({ type: 'string', format: 'binary' });

const INVISIBLE_TEXT = /^[\s\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]*$/u;

function normalizeText(text: string): string {
  return INVISIBLE_TEXT.test(text) ? '' : text.replaceAll(/\r\n?/g, '\n').trim().normalize('NFC');
}

/** Text that a member types: trimmed, with its length counted in code points. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => text.isWellFormed(), 'contains an unpaired surrogate')
    .refine((text) => {
      const length = Array.from(text).length;
      return length >= minLength && length <= maxLength;
    }, `length must be ${minLength} to ${maxLength} code points`)
    .meta({ minLength, maxLength });
}

/** A list of distinct values; repeats are dropped. */
export function createSetSchema<Item extends z.ZodType>(itemSchema: Item, maxCount: number) {
  return z
    .array(itemSchema)
    .overwrite((items) => [...new Set(items)])
    .max(maxCount);
}
