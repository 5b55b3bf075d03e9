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
  /** Deletes every picked, compressed and kept file. */
  removeAll(): void;
}

/** The cache subdirectories of expo-image-picker and expo-image-manipulator, on both platforms. */
const LIBRARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];
const IMAGE_FILE_NAME = /\.(jpe?g|png|heic|heif|avif|webp|gif|tiff?|bmp)$/i;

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

  removeAll() {
    const libraryDirectories = LIBRARY_DIRECTORY_NAMES.map(
      (name) => new Directory(Paths.cache, name),
    );
    for (const directory of [...libraryDirectories, getKeptDirectory()]) {
      if (directory.exists) directory.delete();
    }
    // On iOS the picker can also write its copies to the cache's root.
    for (const entry of Paths.cache.list()) {
      if (IMAGE_FILE_NAME.test(entry.uri)) entry.delete();
    }
  },
};
