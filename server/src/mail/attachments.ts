// Attachments wait in the media store. Megabytes in a row would hold up every other write.
import {randomUUID} from 'node:crypto';
import {Readable} from 'node:stream';
import {setImmediate as letOthersRun} from 'node:timers/promises';
import {DAY} from '@workplace/core/time';
import type {Context} from '../area';
import {readWhole} from '../media/store';
import {queueMail, type Attachment, type Mail} from './queue';

/** Encoding this much takes about a millisecond. */
const SLICE_BYTES = 128 * 1024;

export async function mailFiles(
  {db, files}: Context,
  ownerId: string,
  mail: Mail,
  attached: readonly {filename: string; bytes: Buffer}[],
): Promise<void> {
  const stored = attached.map(file => ({...file, id: randomUUID()}));
  const ids = stored.map(file => file.id);
  // The rows come first, so that a crash leaves no file that the clean-up does not know of.
  const unheld = {ownerId, mimeType: 'application/octet-stream', discardAt: Date.now() + DAY};
  const rows = stored.map(({id, bytes}) => ({...unheld, id, bytes: bytes.length}));
  await db.write(({sql}) => sql.insertInto('media').values(rows).execute());
  await Promise.all(stored.map(({id, bytes}) => files.put(id, bytes)));
  await db.write(async tx => {
    const attachments = stored.map(({filename, id}) => ({filename, mediaId: id}));
    const holderId = await queueMail(tx, {...mail, attachments});
    await tx.sql
      .updateTable('media')
      .set({holderKind: 'mail', holderId, discardAt: null})
      .where('id', 'in', ids)
      .execute();
  });
}

async function* slicesOf(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    await letOthersRun();
    yield bytes.subarray(start, start + SLICE_BYTES);
  }
}

/** An attachment as nodemailer takes it. */
export async function opened(
  {files}: Context,
  attachment: Attachment,
): Promise<{filename: string; content: string | Readable}> {
  if ('content' in attachment) {
    return attachment;
  }
  const bytes = await readWhole(files, attachment.mediaId);
  if (!bytes) {
    throw new Error(`The media store has no file ${attachment.mediaId}`);
  }
  return {filename: attachment.filename, content: Readable.from(slicesOf(bytes))};
}
