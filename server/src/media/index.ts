import {randomUUID} from 'node:crypto';
import {fileTypeFromBuffer} from 'file-type';
import {refuse} from '@workplace/core';
import {MAX_MEGAPIXELS, mediaApi, mediaRefusals} from '@workplace/core/media';
import {DAY} from '@workplace/core/time';
import type {Actor} from '../accounts/actor';
import type {Area, Context} from '../area';
import {spend, type Allowance} from '../db/allowance';
import type {Reader} from '../db/database';
import {found} from '../db/records';
import {deleteDiscarded} from './discard';
import {mediaUrlOf} from './hold';
import {pixelsOf} from './pixels';
import type {MediaRow} from './tables';

/** By the extension that a file's own bytes suggest. Recorders wrap sound in video containers. */
const SERVED_AS: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  m4a: 'audio/mp4',
  mp4: 'audio/mp4',
  aac: 'audio/aac',
  mp3: 'audio/mpeg',
  wav: 'audio/wav',
  webm: 'audio/webm',
  ogg: 'audio/ogg',
  opus: 'audio/ogg',
};

const UNHELD_LIFE_MS = 7 * DAY;
const KILOBYTES_PER_USER: Allowance = {limit: 1024 * 1024, perMs: DAY};

const findMedia = ({sql}: Reader, id: string): Promise<MediaRow | undefined> =>
  sql.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst();

async function maySee(context: Context, actor: Actor, media: MediaRow): Promise<boolean> {
  const {holderKind, holderId, ownerId, discardAt} = media;
  if (!holderKind || !holderId) {
    return ownerId === actor.userId && Number(discardAt) > Date.now();
  }
  const guard = context.areas.map(area => area.mediaGuards?.[holderKind]).find(Boolean);
  return guard ? guard(context, actor, holderId) : false;
}

async function acceptedType(bytes: Buffer): Promise<string> {
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const mimeType = type && SERVED_AS[type.ext];
  const pixels = mimeType?.startsWith('image/') ? pixelsOf(bytes, mimeType) : undefined;
  if (!mimeType || pixels === 0) {
    throw mediaRefusals.unsupportedMedia();
  }
  if (pixels && pixels > MAX_MEGAPIXELS * 1e6) {
    throw mediaRefusals.tooManyPixels();
  }
  return mimeType;
}

/** Stores a file that no record holds yet, and returns its URL. Repeating an id stores it once. */
export async function storeMedia(
  {db, files}: Context,
  ownerId: string,
  bytes: Buffer,
  id: string = randomUUID(),
): Promise<string> {
  const mimeType = await acceptedType(bytes);
  const held = await db.write(async tx => {
    await tx.lock(id);
    const stored = await findMedia(tx, id);
    if (
      stored &&
      (stored.ownerId !== ownerId || stored.bytes !== bytes.length || stored.mimeType !== mimeType)
    ) {
      throw refuse.idTaken();
    }
    if (stored?.holderId) {
      return true;
    }
    await spend(tx, `uploads:${ownerId}`, KILOBYTES_PER_USER, Math.ceil(bytes.length / 1024));
    const discardAt = Date.now() + UNHELD_LIFE_MS;
    await tx.sql
      .insertInto('media')
      .values({id, ownerId, mimeType, bytes: bytes.length, discardAt})
      .onConflict(clash => clash.column('id').doUpdateSet({discardAt}))
      .execute();
    return false;
  });
  // The row comes first, so that a crash leaves no file that the clean-up does not know of.
  if (!held) {
    await files.put(id, bytes);
  }
  return mediaUrlOf(id);
}

export const media: Area = {
  routes(serve, context) {
    serve(mediaApi.upload, async ({actor, query, file}) => ({
      url: await storeMedia(context, actor.userId, file.bytes, query.id),
    }));

    serve(mediaApi.download, async ({actor, params, reply}) => {
      const row = found(await findMedia(context.db, params.id));
      if (!(await maySee(context, actor, row))) {
        throw refuse.notFound();
      }
      // A stream, so that many slow readers do not each hold a whole file in memory.
      const stream = found(await context.files.open(row.id));
      const headers = {'content-disposition': 'attachment', 'content-length': row.bytes};
      return reply.type(row.mimeType).headers(headers).send(stream);
    });
  },

  cleanUp: deleteDiscarded,
};
