import type { PhotoFiles } from '@/adapters/photo-files';
import { compressPhoto, pickPhotos } from '@/adapters/photo-picker';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** A browser has no file system, so a kept photo's key is its data URL. */
export const browserPhotoFiles: PhotoFiles = {
  pick: pickPhotos,
  compress: compressPhoto,
  async keep(uri) {
    const blob = await readBlob(uri);
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result));
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(blob);
    });
  },
  getKeptUri: (key) => key,
  appendToForm: async (form, uri) => form.append('file', await readBlob(uri), 'photo.jpg'),
  // The browser frees object URLs when the page closes.
  remove: () => undefined,
  removeAll: () => undefined,
};
