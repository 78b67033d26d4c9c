// Attachments wait in the media store. Megabytes in a row would hold up every other write.
import {randomUUID} from 'node:crypto';
import {Readable} from 'node:stream';
import {setImmediate as letOthersRun} from 'node:timers/promises';
import {DAY} from '@workplace/core/time';
import type {Context} from '../area';
import {queueMail, type Attachment, type Mail} from './queue';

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

/** Encoding a whole file at once would hold up other requests. */
async function* paced(chunks: Buffer[]): AsyncGenerator<Buffer> {
  for (const chunk of chunks) {
    await letOthersRun();
    yield chunk;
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
  const stream = await files.open(attachment.mediaId);
  if (!stream) {
    throw new Error(`The media store has no file ${attachment.mediaId}`);
  }
  // Read to its end now, so that a mail server that fails leaves no file open.
  return {filename: attachment.filename, content: Readable.from(paced(await stream.toArray()))};
}
