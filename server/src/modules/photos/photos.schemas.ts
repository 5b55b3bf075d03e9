import { z } from 'zod';
import { photoStates } from '../../database/schema/photos.js';
import { binarySchema, idSchema } from '../../http/common.schemas.js';
import { limits } from '../../limits.js';

export const photoSizes = ['tile', 'full'] as const;

export const photoParamsSchema = z.object({ photoId: idSchema });

export const photoQuerySchema = z.object({ size: z.enum(photoSizes).default('full') });

export const photoUploadSchema = z.object({
  file: binarySchema,
  purpose: z.enum(['profile', 'chat']).default('profile'),
  clientId: idSchema.optional().describe('A repeated upload returns the photo stored for this id.'),
});

export const uploadedPhotoSchema = z
  .object({
    id: z.uuid(),
    thumbhash: z.string(),
    state: z.enum(photoStates),
    width: z.int(),
    height: z.int(),
  })
  .meta({ id: 'UploadedPhoto' });

export const photoOrderSchema = z.object({
  photoIds: z
    .array(idSchema)
    .max(limits.photoMaxCount)
    .describe("Each of the member's profile photos once, the main photo first."),
});

export type PhotoSize = (typeof photoSizes)[number];
export type PhotoUpload = z.infer<typeof photoUploadSchema>;
