import {
  noteRefusals,
  notesApi,
  sameBlocks,
  valuesOf,
  type Block,
  type Note,
  type NoteSummary,
} from '@workplace/core/notes';
import {toIso} from '@workplace/core/time';
import type {Actor} from '../accounts/actor';
import type {Area} from '../area';
import type {Reader, Transaction} from '../db/database';
import {mapPage, paged} from '../db/paging';
import {createOnce, found} from '../db/records';
import {publish} from '../events/publish';
import {holdMedia} from '../media/hold';
import type {NoteRow} from './tables';

const EXCERPT_CHARS = 200;

const findNote = ({sql}: Reader, id: string): Promise<NoteRow | undefined> =>
  sql.selectFrom('notes').selectAll().where('id', '=', id).executeTakeFirst();

async function ownNote(reader: Reader, actor: Actor, id: string): Promise<NoteRow | undefined> {
  const row = await findNote(reader, id);
  return row?.ownerId === actor.userId ? row : undefined;
}

const showNote = (row: NoteRow): Note => ({
  ...row,
  blocks: JSON.parse(row.blocks) as Block[],
  updatedAt: toIso(row.updatedAt),
});

function summarise(row: NoteRow): NoteSummary {
  const {id, blocks, updatedAt} = showNote(row);
  // Cut by code point, so that no emoji is halved.
  const start = [
    ...valuesOf(blocks, 'text')
      .join('\n')
      .slice(0, 2 * EXCERPT_CHARS),
  ];
  return {
    id,
    excerpt: start.slice(0, EXCERPT_CHARS).join(''),
    photoCount: valuesOf(blocks, 'image').length,
    recordingCount: valuesOf(blocks, 'audio').length,
    updatedAt,
  };
}

/** What follows any change: the note holds exactly these blocks' files, and other devices hear of it. */
async function settle(
  tx: Transaction,
  {userId}: Actor,
  id: string,
  blocks: Block[],
): Promise<void> {
  const files = {image: valuesOf(blocks, 'image'), audio: valuesOf(blocks, 'audio')};
  await holdMedia(tx, userId, {kind: 'note', id}, files);
  await publish(tx, [userId], {type: 'note.changed', id});
}

export const notes: Area = {
  routes(serve, {db}) {
    serve(notesApi.list, async ({actor, query}) => {
      const own = db.sql.selectFrom('notes').selectAll().where('ownerId', '=', actor.userId);
      const page = await paged(own, query.cursor, {
        by: ['updatedAt', 'id'],
        type: 'number',
        direction: 'desc',
        keyOf: row => [row.updatedAt, row.id],
      });
      return mapPage(page, summarise);
    });

    serve(notesApi.create, ({actor, body}) =>
      db
        .write(tx =>
          createOnce<NoteRow>(tx, {
            id: body.id,
            find: id => findNote(tx, id),
            isOwn: row => row.ownerId === actor.userId,
            async create(id) {
              const blocks = JSON.stringify(body.blocks);
              const row = {id, ownerId: actor.userId, blocks, version: 1, updatedAt: Date.now()};
              await tx.sql.insertInto('notes').values(row).execute();
              await settle(tx, actor, id, body.blocks);
              return row;
            },
          }),
        )
        .then(showNote),
    );

    serve(notesApi.read, async ({actor, params}) =>
      showNote(found(await ownNote(db, actor, params.id))),
    );

    serve(notesApi.update, ({actor, params: {id}, body: {blocks, version}}) =>
      db.write(async tx => {
        await tx.lock(id);
        const stored = showNote(found(await ownNote(tx, actor, id)));
        // So that repeating an edit whose reply was lost is no conflict.
        if (sameBlocks(stored.blocks, blocks)) {
          return stored;
        }
        if (stored.version !== version) {
          throw noteRefusals.noteChanged();
        }
        const change = {
          blocks: JSON.stringify(blocks),
          version: version + 1,
          updatedAt: Date.now(),
        };
        await tx.sql.updateTable('notes').set(change).where('id', '=', id).execute();
        await settle(tx, actor, id, blocks);
        return showNote({...stored, ...change});
      }),
    );

    serve(notesApi.remove, ({actor, params: {id}}) =>
      db.write(async tx => {
        await tx.lock(id);
        found(await ownNote(tx, actor, id));
        await tx.sql.deleteFrom('notes').where('id', '=', id).execute();
        await settle(tx, actor, id, []);
        return {};
      }),
    );
  },

  mediaGuards: {note: async ({db}, actor, id) => Boolean(await ownNote(db, actor, id))},
};
