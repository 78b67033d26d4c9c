import {randomUUID} from 'node:crypto';
import {mkdir, open, readFile, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

/** Where the bytes of media live. */
export interface FileStore {
  /** Resolves once the bytes would survive a power cut. */
  put(id: string, bytes: Buffer): Promise<void>;
  get(id: string): Promise<Buffer>;
  remove(id: string): Promise<void>;
}

/** Writes a file that is either whole or absent. */
export async function writeDurably(file: string, bytes: Buffer): Promise<void> {
  const partial = `${file}.${randomUUID()}.partial`;
  try {
    await writeFile(partial, bytes, {flush: true});
    await rename(partial, file);
  } finally {
    await rm(partial, {force: true});
  }
  // Windows cannot sync a folder, and does not need to.
  if (process.platform !== 'win32') {
    const folder = await open(path.dirname(file));
    await folder.sync().finally(() => folder.close());
  }
}

export async function folderStore(dataDir: string): Promise<FileStore> {
  const folder = path.join(dataDir, 'media');
  await mkdir(folder, {recursive: true});
  return {
    put: (id, bytes) => writeDurably(path.join(folder, id), bytes),
    get: id => readFile(path.join(folder, id)),
    remove: id => rm(path.join(folder, id), {force: true}),
  };
}
