import {
  learningApi,
  learningRefusals,
  readingMinutes,
  type LearningCard,
  type LearningContent,
  type Track,
} from '@workplace/core/learning';
import {dateAt, toIso, weekRange} from '@workplace/core/time';
import type {Context} from '../area';
import type {Reader, Transaction} from '../db/database';
import {mapPage, paged} from '../db/paging';
import {createOnce, found} from '../db/records';
import type {Serve} from '../http/serve';
import {holdMedia} from '../media/hold';
import {isEditor, requireEditor} from './editors';
import type {LearningItemRow} from './tables';

type ContentColumns = Pick<LearningItemRow, keyof LearningContent | 'minutes'>;
type Origin = Omit<LearningItemRow, keyof ContentColumns>;

export const findItem = ({sql}: Reader, id: string): Promise<LearningItemRow | undefined> =>
  sql.selectFrom('learningItems').selectAll().where('id', '=', id).executeTakeFirst();

const show = <Row extends Omit<LearningItemRow, 'body' | 'authorId'>>(
  row: Row,
): Omit<Row, 'publishedAt'> & LearningCard => ({
  ...row,
  isSample: row.sampleLanguage !== null,
  publishedAt: toIso(row.publishedAt),
});

function columnsOf(track: Track, content: LearningContent): ContentColumns {
  const {title, summary, body, audioUrl = null} = content;
  const category = track === 'academy' ? content.category : null;
  if (track === 'academy' && !category) {
    throw learningRefusals.noCategory();
  }
  return {
    title,
    summary,
    body,
    audioUrl,
    category: category ?? null,
    minutes: readingMinutes(body),
  };
}

const holdAudio = (
  tx: Transaction,
  userId: string,
  id: string,
  url: string | null,
): Promise<void> => holdMedia(tx, userId, {kind: 'learningItem', id}, {audio: [url]});

export async function insertItem(
  tx: Transaction,
  origin: Origin,
  content: LearningContent,
): Promise<LearningItemRow> {
  const row = {...origin, ...columnsOf(origin.track, content)};
  const {numInsertedOrUpdatedRows} = await tx.sql
    .insertInto('learningItems')
    .values(row)
    .onConflict(clash => clash.column('weekOf').doNothing())
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) {
    throw learningRefusals.weekTaken();
  }
  await holdAudio(tx, row.authorId, row.id, row.audioUrl);
  return row;
}

export function serveItems(serve: Serve, {db, settings}: Context): void {
  serve(learningApi.list, async ({actor, query}) => {
    const cards = db.sql
      .selectFrom('learningItems')
      .select(['id', 'track', 'category', 'weekOf', 'sampleLanguage'])
      .select(['title', 'summary', 'audioUrl', 'minutes', 'publishedAt'])
      .where('track', '=', query.track)
      // Editors see the samples of every language, so that they can delete them all.
      .$if(!isEditor(settings, actor), all =>
        all.where(item =>
          item.or([
            item('sampleLanguage', 'is', null),
            item('sampleLanguage', '=', actor.language),
          ]),
        ),
      );
    const page = await paged(cards, query.cursor, {
      by: ['publishedAt', 'id'],
      type: 'number',
      direction: 'desc',
      keyOf: row => [row.publishedAt, row.id],
    });
    return mapPage(page, show);
  });

  serve(learningApi.read, async ({params}) => show(found(await findItem(db, params.id))));

  serve(learningApi.publish, async ({actor, body}) => {
    requireEditor(settings, actor);
    const origin = {
      authorId: actor.userId,
      track: body.track,
      weekOf: body.track === 'digest' ? weekRange(dateAt(Date.now(), actor.timeZone)).from : null,
      sampleLanguage: null,
      publishedAt: Date.now(),
    };
    const item = await db.write(tx =>
      createOnce(tx, {
        id: body.id,
        find: id => findItem(tx, id),
        isOwn: row => row.authorId === actor.userId,
        create: id => insertItem(tx, {id, ...origin}, body),
      }),
    );
    return show(item);
  });

  serve(learningApi.update, async ({actor, params: {id}, body}) => {
    requireEditor(settings, actor);
    return db.write(async tx => {
      await tx.lock(id);
      const stored = found(await findItem(tx, id));
      const change = columnsOf(stored.track, body);
      await tx.sql.updateTable('learningItems').set(change).where('id', '=', id).execute();
      await holdAudio(tx, actor.userId, id, change.audioUrl);
      return show({...stored, ...change});
    });
  });

  serve(learningApi.remove, async ({actor, params: {id}}) => {
    requireEditor(settings, actor);
    return db.write(async tx => {
      await tx.lock(id);
      found(await findItem(tx, id));
      await tx.sql.deleteFrom('learningItems').where('id', '=', id).execute();
      await holdAudio(tx, actor.userId, id, null);
      return {};
    });
  });
}
