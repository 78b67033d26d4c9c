import type {SelectQueryBuilder} from 'kysely';
import {fill, refuse, type Page} from '@workplace/core';
import {CLIP_LIFE_DAYS, talkApi, talkRefusals, type Clip} from '@workplace/core/talk';
import {DAY, toIso, toIsoOrNull} from '@workplace/core/time';
import type {Actor} from '../accounts/actor';
import {peopleNamed} from '../accounts/users';
import type {Area} from '../area';
import {membersAmong, requireMembers} from '../companies/queries';
import type {Reader} from '../db/database';
import {mapPage, paged} from '../db/paging';
import {createOnce, found} from '../db/records';
import type {Tables} from '../db/schema';
import {publish} from '../events/publish';
import {holdMedia} from '../media/hold';
import type {ClipRow} from './tables';

type Clips = SelectQueryBuilder<Tables, 'clips', ClipRow>;

const ARRIVAL = {en: 'Voice clip from {name}', zh: '{name} 发来一条语音'};
/** Other writes wait while a batch is deleted. */
const EXPIRED_PER_WRITE = 200;

const expiry = (): number => Date.now() - CLIP_LIFE_DAYS * DAY;

/** The unexpired clips that the actor sent or received in their present company. */
const clipsOf = ({sql}: Reader, {userId, companyId}: Actor): Clips =>
  sql
    .selectFrom('clips')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('sentAt', '>', expiry())
    .where(clip => clip.or([clip('fromId', '=', userId), clip('toId', '=', userId)]));

const findClip = (reader: Reader, actor: Actor, id: string): Promise<ClipRow | undefined> =>
  clipsOf(reader, actor).where('id', '=', id).executeTakeFirst();

async function showing(reader: Reader, rows: ClipRow[]): Promise<(row: ClipRow) => Clip> {
  const person = await peopleNamed(
    reader,
    rows.flatMap(row => [row.fromId, row.toId]),
  );
  return row => ({
    ...row,
    from: person(row.fromId),
    to: person(row.toId),
    sentAt: toIso(row.sentAt),
    heardAt: toIsoOrNull(row.heardAt),
  });
}

async function pageOfClips(reader: Reader, clips: Clips, cursor?: string): Promise<Page<Clip>> {
  const page = await paged(clips, cursor, {
    by: ['sentAt', 'id'],
    type: 'number',
    direction: 'desc',
    keyOf: row => [row.sentAt, row.id],
  });
  return mapPage(page, await showing(reader, page.items));
}

export const talk: Area = {
  routes(serve, {db}) {
    serve(talkApi.send, async ({actor, body: {id: clientId, toId, audioUrl, durationSec}}) => {
      const {userId: fromId, companyId} = actor;
      if (toId === fromId) {
        throw talkRefusals.clipToSelf();
      }
      const clip = await db.write(tx =>
        createOnce<ClipRow>(tx, {
          id: clientId,
          find: id =>
            tx.sql.selectFrom('clips').selectAll().where('id', '=', id).executeTakeFirst(),
          isOwn: row =>
            row.fromId === fromId && row.companyId === companyId && row.sentAt > expiry(),
          async create(id) {
            await requireMembers(tx, companyId, [toId]);
            await holdMedia(tx, fromId, {kind: 'clip', id}, {audio: [audioUrl]});
            const sound = {id, fromId, audioUrl, durationSec};
            const row = {...sound, companyId, toId, sentAt: Date.now(), heardAt: null};
            await tx.sql.insertInto('clips').values(row).execute();
            await publish(tx, [toId], {
              type: 'talk.clip',
              ...sound,
              notice: {kind: 'talk', text: fill(ARRIVAL, {name: actor.name}), link: 'talk'},
            });
            await publish(tx, [fromId], {type: 'talk.changed', id});
            return row;
          },
        }),
      );
      return (await showing(db, [clip]))(clip);
    });

    serve(talkApi.inbox, ({actor, query}) => {
      const received = clipsOf(db, actor).where('toId', '=', actor.userId);
      return pageOfClips(
        db,
        query.only ? received.where('heardAt', 'is', null) : received,
        query.cursor,
      );
    });

    serve(talkApi.sent, ({actor, query}) =>
      pageOfClips(db, clipsOf(db, actor).where('fromId', '=', actor.userId), query.cursor),
    );

    serve(talkApi.markHeard, async ({actor, params: {id}}) => {
      const clip = await db.write(async tx => {
        await tx.lock(id);
        const row = found(await findClip(tx, actor, id));
        if (row.toId !== actor.userId) {
          throw refuse.forbidden();
        }
        const heardAt = row.heardAt ?? Date.now();
        await tx.sql.updateTable('clips').set({heardAt}).where('id', '=', id).execute();
        const parties = await membersAmong(tx, row.companyId, [row.fromId, row.toId]);
        await publish(tx, parties, {type: 'talk.changed', id});
        return {...row, heardAt};
      });
      return (await showing(db, [clip]))(clip);
    });
  },

  mediaGuards: {clip: async ({db}, actor, id) => Boolean(await findClip(db, actor, id))},

  async cleanUp({db}) {
    let count: number;
    do {
      count = await db.write(async tx => {
        const batch = tx.sql
          .selectFrom('clips')
          .select('id')
          .where('sentAt', '<=', expiry())
          .limit(EXPIRED_PER_WRITE);
        const expired = await tx.sql
          .deleteFrom('clips')
          .where('id', 'in', batch)
          .returning(['id', 'fromId'])
          .execute();
        for (const {id, fromId} of expired) {
          await holdMedia(tx, fromId, {kind: 'clip', id}, {});
        }
        return expired.length;
      });
    } while (count === EXPIRED_PER_WRITE);
  },
};
