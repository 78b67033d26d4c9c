import {randomUUID} from 'node:crypto';
import {open, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {MultipartFile} from '@fastify/multipart';
import type {FastifyRequest} from 'fastify';
import type {Refusal, Route} from '@workplace/core';
import {mediaApi, mediaRefusals} from '@workplace/core/media';
import {budgetOf} from '../budget';

export interface Upload {
  name: string;
  bytes: Buffer;
}

/** Gives `work` the request's file, which is in memory only for as long as `work` runs. */
export type WithUpload = <Result>(
  request: FastifyRequest,
  route: Route,
  work: (file: Upload) => Promise<Result>,
) => Promise<Result>;

const MB = 1024 * 1024;
/** For all uploads together: one customer import, and beside it at least the largest photo. */
const MEMORY_BYTES = 32 * MB;
/** Room for a form's boundaries and headers. */
const FORM_BYTES = 64 * 1024;

const tooLarge = (limit: number): Refusal => mediaRefusals.fileTooLarge({megabytes: limit / MB});

async function filePartOf(request: FastifyRequest, limit: number): Promise<MultipartFile> {
  if (Number(request.headers['content-length']) > limit + FORM_BYTES) {
    throw tooLarge(limit);
  }
  // The library's own error for a file that it cut short does not always fire, so it is not used.
  const options = {
    limits: {fileSize: limit, files: 1, fields: 8, fieldSize: 1024},
    throwFileSizeLimit: false,
  };
  const part = await request.file(options).catch(() => undefined);
  if (!part) {
    throw mediaRefusals.noFile();
  }
  return part;
}

/** A file waits on disk while it arrives and until memory is free, so a slow sender holds up nobody. */
export function makeWithUpload(folder: string): WithUpload {
  const withMemory = budgetOf(MEMORY_BYTES);
  return async (request, route, work) => {
    const limit = route.uploadBytes ?? 0;
    // First, since for a sender who has already gone this never returns.
    const part = await filePartOf(request, limit);
    const file = path.join(folder, `${randomUUID()}.upload`);
    const spool = await open(file, 'wx+', 0o600);
    try {
      // The handle still works, and a crash leaves nothing behind.
      await rm(file);
      await writeFile(spool, part.file).catch((error: NodeJS.ErrnoException) => {
        // A full disk is our fault, and the app must try again; a broken form is the sender's.
        throw error.syscall === 'write' ? error : mediaRefusals.noFile();
      });
      if (part.file.truncated) {
        throw tooLarge(limit);
      }
      const {size} = await spool.stat();
      // Media is stored as it is. Other files are parsed, and a small one may unpack to a large one.
      return await withMemory(route === mediaApi.upload ? size : limit, async () => {
        const {buffer: bytes} = await spool.read(Buffer.alloc(size), 0, size, 0);
        return work({name: part.filename, bytes});
      });
    } finally {
      await spool.close();
    }
  };
}
