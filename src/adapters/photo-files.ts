import { Directory, File, Paths } from 'expo-file-system';
import { compressPhoto, pickPhotos, type LocalPhoto } from './photo-picker';

export type { LocalPhoto };

export interface PhotoFiles {
  /** Opens the photo library. Resolves to an empty list when it is canceled. */
  pick(maxCount: number): Promise<LocalPhoto[]>;
  /** Makes the temporary file to upload. Rejects with `photo_invalid` or `photo_too_many_pixels`. */
  compress(photo: LocalPhoto): Promise<LocalPhoto>;
  /** Moves a compressed photo to storage that survives a restart, and returns its key. */
  keep(uri: string): Promise<string>;
  /** Store the key and not this URI, which changes when iOS updates the app. */
  getKeptUri(key: string): string;
  /** Appends the photo as the multipart field `file`. */
  appendToForm(form: FormData, uri: string): Promise<void>;
  /** Deletes a picked, compressed or kept file. Succeeds when it is absent. */
  remove(uri: string): void;
}

const getKeptDirectory = () => new Directory(Paths.document, 'unsent-photos');

export const devicePhotoFiles: PhotoFiles = {
  pick: pickPhotos,
  compress: compressPhoto,

  async keep(uri) {
    const directory = getKeptDirectory();
    directory.create({ idempotent: true });
    const file = new File(uri);
    await file.move(directory);
    return file.name;
  },

  getKeptUri: (key) => new File(getKeptDirectory(), key).uri,

  async appendToForm(form, uri) {
    // React Native reports an unreadable part as a network error, which would be retried forever.
    if (!new File(uri).exists) throw new Error('the photo file no longer exists');
    // React Native's FormData takes a file descriptor where the DOM's type has a Blob.
    form.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  },

  remove(uri) {
    // Only the app's own copies are deleted, never an original in the photo library.
    const isOwnCopy = [Paths.cache, getKeptDirectory()].some((parent) =>
      uri.startsWith(parent.uri),
    );
    if (!isOwnCopy) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
