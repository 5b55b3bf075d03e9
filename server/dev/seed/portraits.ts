import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import sharp from 'sharp';
import type { Context } from '../../src/context.js';
import {
  processPhoto,
  storePhoto,
  type Photo,
  type ProcessedPhoto,
} from '../../src/modules/photos/photo-storage.js';
import { drawPortrait, type Appearance, type PortraitVariant } from './portrait-drawing.js';
import { createVariants, getPortraitSet } from './portrait-pool.js';
import { createRandom } from './random.js';

const PORTRAIT_WIDTH = 720;
const CACHE_DIRECTORY = join(tmpdir(), 'lapel-portraits');

/** Draws a portrait and processes it as an upload. The result is cached on disk between runs. */
export async function getProcessedPortrait(
  appearance: Appearance,
  variant: PortraitVariant,
): Promise<ProcessedPhoto> {
  const drawing = drawPortrait(appearance, variant, PORTRAIT_WIDTH);
  const cachePath = join(CACHE_DIRECTORY, createHash('sha256').update(drawing).digest('hex'));
  if (existsSync(cachePath)) return deserialize(await readFile(cachePath)) as ProcessedPhoto;

  const processed = await processPhoto(await sharp(drawing).jpeg({ quality: 95 }).toBuffer());
  // The rename is atomic, so a concurrent run never reads a partial file.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, serialize(processed));
  await rename(temporaryPath, cachePath);
  return processed;
}

export async function storePortraits(
  context: Context,
  userId: string,
  { appearance, variants }: { appearance: Appearance; variants: PortraitVariant[] },
  state: Photo['state'] = 'approved',
): Promise<Photo[]> {
  const storedPhotos: Photo[] = [];
  for (const variant of variants) {
    const processed = await getProcessedPortrait(appearance, variant);
    storedPhotos.push(await storePhoto(context, { userId, purpose: 'profile', state, processed }));
  }
  return storedPhotos;
}

/** Appends `count` profile photos of one illustrated man, and posts none of them to the feed. */
export function addPortraits(
  context: Context,
  memberId: string,
  count: number,
  state: Photo['state'] = 'approved',
): Promise<Photo[]> {
  const random = createRandom(memberId);
  const skinTone = random.helpers.arrayElement(['pale', 'light', 'tan', 'brown', 'dark'] as const);
  const index = random.number.int(3);
  const { appearance } = getPortraitSet(skinTone, index);
  const variants = createVariants(`${skinTone}-${index}`, count);
  return storePortraits(context, memberId, { appearance, variants }, state);
}
