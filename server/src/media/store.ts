import {randomUUID} from 'node:crypto';
import {mkdir, open, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {Readable} from 'node:stream';
import type {ReadableStream} from 'node:stream/web';
import {MINUTE} from '@workplace/core/time';
import {SetupError, type Bucket, type Settings} from '../settings';

/** Where the bytes of media live. */
export interface FileStore {
  /** Resolves once the bytes would survive a power cut. */
  put(id: string, bytes: Buffer): Promise<void>;
  /** Nothing if there is no such file. A store that cannot answer throws. */
  open(id: string): Promise<Readable | undefined>;
  remove(id: string): Promise<void>;
}

export async function readWhole(files: FileStore, id: string): Promise<Buffer | undefined> {
  const stream = await files.open(id);
  return stream && Buffer.concat(await stream.toArray());
}

/** Writes a file that is either whole or absent. */
export async function writeDurably(file: string, bytes: Buffer | Readable): Promise<void> {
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
    open: id =>
      open(path.join(folder, id)).then(
        file => file.createReadStream(),
        (error: NodeJS.ErrnoException) =>
          error.code === 'ENOENT' ? undefined : Promise.reject(error),
      ),
    remove: id => rm(path.join(folder, id), {force: true}),
  };
}

async function bucketStore({url, ...keys}: Bucket): Promise<FileStore> {
  const {AwsClient} = await import('aws4fetch');
  const client = new AwsClient({...keys, service: 's3', retries: 2});

  async function ask(method: string, id: string, bytes?: Buffer): Promise<Response | undefined> {
    const body = bytes && new Uint8Array(bytes);
    // It covers the body too, which a phone on a weak signal may take 90 seconds to read.
    const signal = AbortSignal.timeout(2 * MINUTE);
    const reply = await client.fetch(`${url}/${id}`, {method, body, signal});
    if (reply.ok) {
      return reply;
    }
    // A missing bucket is a 404 too, and must not pass for a missing file.
    const code = /<Code>(\w+)</.exec(await reply.text())?.[1];
    if (code === 'NoSuchKey') {
      return undefined;
    }
    throw new Error(`The media store answered ${reply.status} ${code ?? reply.statusText}`);
  }

  try {
    await ask('GET', randomUUID());
  } catch (error) {
    throw new SetupError(
      `Cannot use the media store at ${url}: ${(error as Error).cause ?? error}`,
    );
  }
  return {
    put: async (id, bytes) => {
      await (await ask('PUT', id, bytes))?.arrayBuffer();
    },
    open: async id => {
      const reply = await ask('GET', id);
      return reply && Readable.fromWeb(reply.body as ReadableStream);
    },
    remove: async id => {
      await (await ask('DELETE', id))?.arrayBuffer();
    },
  };
}

export const openStore = ({bucket, dataDir}: Settings): Promise<FileStore> =>
  bucket ? bucketStore(bucket) : folderStore(dataDir);
