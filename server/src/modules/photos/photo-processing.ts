import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { ApiError } from '../../http/api-error.js';
import { limits } from '../../limits.js';

export const TILE_MAX_BYTES = 30_000;
const TILE_ASPECT_RATIO = 4 / 5;
/** The default `effort` of 4 takes 2.5 times as long for about the same size. */
const FULL_ENCODING = { quality: 80, effort: 2 };
const THUMBHASH_INPUT_PIXELS = 64;

/** Tried in order until the tile is under `TILE_MAX_BYTES`. */
const TILE_ENCODINGS = [
  { width: 400, quality: 75 },
  { width: 400, quality: 55 },
  { width: 360, quality: 40 },
  { width: 300, quality: 30 },
];
/** Under `TILE_MAX_BYTES` for any content, random noise included. */
const SMALLEST_TILE_ENCODING = { width: 200, quality: 20 };

/** The first 12 bytes of a JPEG, PNG or WebP file, in hexadecimal. */
const ALLOWED_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

export interface ProcessedPhoto {
  /** WebP, cropped to 4:5 around the center. */
  tile: Buffer;
  /** WebP, uncropped, with the dimensions `width` and `height`. */
  full: Buffer;
  /** Base64. */
  thumbhash: string;
  width: number;
  height: number;
}

function throwInvalidPhotoError(): never {
  throw new ApiError('photo_invalid', 'file is not a complete JPEG, PNG or WebP image');
}

/** Reads only the header. The signature is checked first, since sharp also parses SVG and TIFF. */
async function validateHeader(file: Buffer): Promise<void> {
  if (!ALLOWED_SIGNATURE.test(file.toString('hex', 0, 12))) throwInvalidPhotoError();
  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidPhotoError);
  const limit = limits.photoMaxPixels;
  if (width * height > limit) {
    const message = `file has ${width * height} pixels; the limit is ${limit}`;
    throw new ApiError('photo_too_many_pixels', message, { limit });
  }
}

/** Decodes to upright, opaque sRGB pixels, which carry none of the file's metadata. */
function decodePixels(file: Buffer) {
  const longSide = limits.photoLongSidePixels;
  return sharp(file, { autoOrient: true, failOn: 'error' })
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidPhotoError);
}

function encodeTile(image: Sharp, { width, quality }: typeof SMALLEST_TILE_ENCODING) {
  return image
    .clone()
    .resize(width, width / TILE_ASPECT_RATIO)
    .webp({ quality })
    .toBuffer();
}

async function createTile(image: Sharp): Promise<Buffer> {
  for (const encoding of TILE_ENCODINGS) {
    const tile = await encodeTile(image, encoding);
    if (tile.length < TILE_MAX_BYTES) return tile;
  }
  return encodeTile(image, SMALLEST_TILE_ENCODING);
}

async function createThumbhash(image: Sharp): Promise<string> {
  const { data, info } = await image
    .clone()
    .resize(THUMBHASH_INPUT_PIXELS, THUMBHASH_INPUT_PIXELS, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Re-encodes an upload. Throws `photo_invalid` or `photo_too_many_pixels`. */
export async function processPhoto(file: Buffer): Promise<ProcessedPhoto> {
  await validateHeader(file);
  const { data, info } = await decodePixels(file);
  const { width, height, channels } = info;
  const image = sharp(data, { raw: { width, height, channels } });
  const [tile, full, thumbhash] = await Promise.all([
    createTile(image),
    image.clone().webp(FULL_ENCODING).toBuffer(),
    createThumbhash(image),
  ]);
  return { tile, full, thumbhash, width, height };
}
