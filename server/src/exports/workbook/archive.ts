import {once} from 'node:events';
import {finished} from 'node:stream/promises';
import {crc32, createDeflateRaw} from 'node:zlib';
import type {ZipInputFile} from 'fflate';

const DEFLATED = 8;
/** How far the writing of text may run ahead of its compression. */
const AHEAD_BYTES = 4 * 1024 * 1024;

/** A file of a zip archive. Node's own threads compress it as it is written, so its text is not kept. */
export class Entry {
  private readonly deflate = createDeflateRaw({level: 5, chunkSize: 128 * 1024});
  private readonly done = finished(this.deflate);
  private readonly chunks: Buffer<ArrayBuffer>[] = [];
  private crc = 0;
  private size = 0;
  packedSize = 0;

  constructor(readonly filename: string) {
    this.deflate.on('data', (chunk: Buffer<ArrayBuffer>) => {
      this.chunks.push(chunk);
      this.packedSize += chunk.length;
    });
    // A failure is thrown by `close`, unless the export has been given up by then.
    this.done.catch(() => {});
  }

  async write(text: string): Promise<void> {
    const bytes = Buffer.from(text);
    this.crc = crc32(bytes, this.crc);
    this.size += bytes.length;
    this.deflate.write(bytes);
    if (this.deflate.writableLength > AHEAD_BYTES) {
      await once(this.deflate, 'drain');
    }
  }

  async close(): Promise<{file: ZipInputFile; chunks: Buffer<ArrayBuffer>[]}> {
    this.deflate.end();
    await this.done;
    const {filename, crc, size, chunks} = this;
    return {file: {filename, crc, size, compression: DEFLATED}, chunks};
  }
}

export async function zipOf(entries: Entry[]): Promise<Buffer> {
  const {Zip} = await import('fflate');
  const output: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    output.push(chunk);
  });
  for (const {file, chunks} of await Promise.all(entries.map(entry => entry.close()))) {
    zip.add(file);
    chunks.forEach((chunk, index) => file.ondata?.(null, chunk, index === chunks.length - 1));
  }
  zip.end();
  return Buffer.concat(output);
}
