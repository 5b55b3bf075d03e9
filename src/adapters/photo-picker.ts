import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { limits } from '@/services/generated/constants';
import { RequestError } from '@/services/request-error';

const JPEG_QUALITY = 0.85;

export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

/** The system picker needs no permission and hands over only the chosen photos. */
export async function pickPhotos(maxCount: number): Promise<LocalPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return (assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }));
}

async function encodeJpeg(uri: string): Promise<LocalPhoto> {
  // The decoded image has its upright dimensions, which the picker does not always report.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const longSide = Math.min(limits.photoLongSidePixels, Math.max(original.width, original.height));
  const resized = await ImageManipulator.manipulate(original)
    .resize(original.width > original.height ? { width: longSide } : { height: longSide })
    .renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  original.release();
  resized.release();
  return { uri: saved.uri, width: saved.width, height: saved.height };
}

/** Re-encodes any format, HEIC included, as a JPEG without metadata. */
export async function compressPhoto({ uri, width, height }: LocalPhoto): Promise<LocalPhoto> {
  if (width * height > limits.photoMaxPixels) {
    throw new RequestError('photo_too_many_pixels', `the photo has ${width * height} pixels`);
  }
  try {
    return await encodeJpeg(uri);
  } catch (error) {
    throw new RequestError('photo_invalid', `the photo cannot be decoded: ${String(error)}`);
  }
}
