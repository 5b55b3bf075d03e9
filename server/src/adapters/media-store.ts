import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { OutageError } from './outage-error.js';

/** Stores files by key. The server generates every key; none comes from a request. */
export interface MediaStore {
  write(key: string, content: Buffer): Promise<void>;
  /** Null when the file is absent. */
  read(key: string): Promise<Buffer | null>;
  /** Succeeds when the file is already absent. */
  remove(key: string): Promise<void>;
}

function throwOutageError(cause: unknown): never {
  throw new OutageError('the media directory', cause);
}

async function writeDurably(path: string, content: Buffer): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content, { flush: true });
}

export function createFileMediaStore(mediaDirectory: string): MediaStore {
  // Two-character subdirectories keep each directory listing small.
  const getPath = (key: string) => join(mediaDirectory, key.slice(0, 2), key);
  return {
    write: (key, content) => writeDurably(getPath(key), content).catch(throwOutageError),
    read: (key) =>
      readFile(getPath(key)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? null : throwOutageError(error),
      ),
    remove: (key) => rm(getPath(key), { force: true }).catch(throwOutageError),
  };
}
