import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

interface SharedFile {
  name: string;
  mimeType: string;
  content: Uint8Array<ArrayBuffer>;
}

export interface FileSharer {
  /** Opens the system's share sheet, from which the file can be saved. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the app's copies. On Android the receiving app may read one after `shareFile` ends. */
  removeSharedFiles(): void;
}

const getShareDirectory = () => new Directory(Paths.cache, 'shared');

export const deviceFileSharer: FileSharer = {
  async shareFile({ name, mimeType, content }) {
    const file = new File(getShareDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  removeSharedFiles() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },
};
