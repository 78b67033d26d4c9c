import {randomUUID} from 'node:crypto';
import {DAY} from '@workplace/core/time';
import type {Transaction} from '../db/database';

/** A file in the media store. Release 0.1.0 queued the content itself. */
export type Attachment = {filename: string} & (
  {mediaId: string} | {content: string; encoding: 'base64'}
);

export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: Attachment[];
}

/** Stores a mail with the rest of the transaction. It is tried until sent or until `giveUpAt`. Returns its id. */
export async function queueMail(
  tx: Transaction,
  mail: Mail,
  giveUpAt: number = Date.now() + 30 * DAY,
): Promise<string> {
  const id = randomUUID();
  await tx.sql
    .insertInto('mails')
    .values({id, message: JSON.stringify(mail), attempts: 0, nextTryAt: 0, giveUpAt})
    .execute();
  await tx.signal('mail', '');
  return id;
}
