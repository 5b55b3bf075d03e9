import { readdir } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import type { Context } from '../../src/context.js';
import { photos } from '../../src/database/schema/photos.js';
import { processPhoto, storePhoto, type Photo } from '../../src/modules/photos/photo-storage.js';
import type { TestMember } from './test-server.js';

export function createImage(width = 80, height = 100) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Stores a photo without a request: an approved profile photo by default. */
export async function createPhoto(
  context: Context,
  userId: string,
  { purpose = 'profile', state = 'approved' }: Partial<Pick<Photo, 'purpose' | 'state'>> = {},
) {
  const processed = await processPhoto(await createImage().jpeg().toBuffer());
  return storePhoto(context, { userId, purpose, state, processed });
}

/** Changes the `photos` row alone. */
export async function updatePhoto(context: Context, photoId: string, changes: Partial<Photo>) {
  await context.database.update(photos).set(changes).where(eq(photos.id, photoId));
}

export async function uploadPhoto(
  member: TestMember,
  { file, purpose }: { file?: Buffer; purpose?: string } = {},
) {
  const content = file ?? (await createImage().jpeg().toBuffer());
  return member.api
    .post('/photos')
    .field(purpose ? { purpose } : {})
    .attach('file', content, 'photo.jpg');
}

export async function listMediaFiles(context: Context) {
  const paths = await readdir(context.settings.MEDIA_DIRECTORY, { recursive: true });
  return paths.filter((path) => path.endsWith('.webp'));
}
