import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { OutageError } from './outage-error.js';

/** Stores files by key. The server generates every key; none comes from a request. */
export interface MediaStore {
  write(key: string, content: Buffer): Promise<void>;
  read(key: string): Promise<Buffer>;
  /** Succeeds when the file is already absent. */
  remove(key: string): Promise<void>;
}

export function createFileMediaStore(mediaDirectory: string): MediaStore {
  // Two-character subdirectories keep each directory listing small.
  const getPath = (key: string) => join(mediaDirectory, key.slice(0, 2), key);
  return {
    async write(key, content) {
      try {
        await mkdir(dirname(getPath(key)), { recursive: true });
        await writeFile(getPath(key), content, { flush: true });
      } catch (error) {
        throw new OutageError('the media directory', error);
      }
    },
    read: (key) => readFile(getPath(key)),
    remove: (key) => rm(getPath(key), { force: true }),
  };
}
