import {mediaRefusals, type MediaKind} from '@workplace/core/media';
import type {Transaction} from '../db/database';
import type {HolderKind} from './tables';

const PREFIX = '/media/';

export const mediaUrlOf = (id: string): string => PREFIX + id;

export interface Holder {
  kind: HolderKind;
  id: string;
}

type UrlsByKind = Partial<Record<MediaKind, readonly (string | null | undefined)[]>>;

/**
 * Makes these the files of a record, which then decides who may see them. A file must be the
 * user's own upload or already the record's. Files that the record no longer names are discarded,
 * so call it with `{}` when deleting the record.
 */
export async function holdMedia(
  {sql}: Transaction,
  userId: string,
  holder: Holder,
  urls: UrlsByKind,
): Promise<void> {
  const dropped = await sql
    .updateTable('media')
    .set({holderKind: null, holderId: null, discardAt: Date.now()})
    .where('holderKind', '=', holder.kind)
    .where('holderId', '=', holder.id)
    .returning('id')
    .execute();
  for (const [kind, list] of Object.entries(urls)) {
    for (const url of new Set(list.filter(value => typeof value === 'string'))) {
      const id = url.startsWith(PREFIX) ? url.slice(PREFIX.length) : '';
      const held = await sql
        .updateTable('media')
        .set({holderKind: holder.kind, holderId: holder.id, discardAt: null})
        .where('id', '=', id)
        .where('holderId', 'is', null)
        .where('mimeType', 'like', `${kind}/%`)
        .$if(!dropped.some(row => row.id === id), query => query.where('ownerId', '=', userId))
        .executeTakeFirst();
      if (!held.numUpdatedRows) {
        throw mediaRefusals.unknownMedia();
      }
    }
  }
}
