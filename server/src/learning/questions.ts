import type {SelectQueryBuilder} from 'kysely';
import {learningApi, learningRefusals, type CoachQuestion} from '@workplace/core/learning';
import {DAY, toIso, toIsoOrNull} from '@workplace/core/time';
import type {Context} from '../area';
import {spend, type Allowance} from '../db/allowance';
import {countOf} from '../db/counting';
import type {Reader, Transaction} from '../db/database';
import {mapPage, paged} from '../db/paging';
import {createOnce, found} from '../db/records';
import type {Tables} from '../db/schema';
import {publish} from '../events/publish';
import type {Serve} from '../http/serve';
import {editorIds, isEditor, requireEditor} from './editors';
import {findItem} from './items';
import type {CoachQuestionRow} from './tables';

type Joined = CoachQuestionRow & {itemTitle: string; name: string; avatarUrl: string | null};

/** Anyone can sign up, and a few editors read everything. */
const QUESTIONS_PER_USER: Allowance = {limit: 50, perMs: DAY};

const questions = ({
  sql,
}: Reader): SelectQueryBuilder<Tables, 'coachQuestions' | 'learningItems' | 'users', Joined> =>
  sql
    .selectFrom('coachQuestions')
    .innerJoin('learningItems', 'learningItems.id', 'coachQuestions.itemId')
    .innerJoin('users', 'users.id', 'coachQuestions.userId')
    .selectAll('coachQuestions')
    .select(['learningItems.title as itemTitle', 'users.name', 'users.avatarUrl']);

const findQuestion = (reader: Reader, id: string): Promise<Joined | undefined> =>
  questions(reader).where('coachQuestions.id', '=', id).executeTakeFirst();

const show = (row: Joined): CoachQuestion => ({
  ...row,
  asker: {id: row.userId, name: row.name, avatarUrl: row.avatarUrl},
  askedAt: toIso(row.askedAt),
  answeredAt: toIsoOrNull(row.answeredAt),
});

export function serveQuestions(serve: Serve, {db, settings}: Context): void {
  /** Tells everyone who may see a question that it changed, and returns it. */
  async function announce(tx: Transaction, id: string): Promise<Joined> {
    const question = found(await findQuestion(tx, id));
    const audience = [question.userId, ...(await editorIds(tx, settings))];
    await publish(tx, audience, {type: 'learning.changed', id});
    return question;
  }

  serve(learningApi.desk, async ({actor}) => {
    if (!isEditor(settings, actor)) {
      return {isEditor: false, unansweredCount: 0};
    }
    const unanswered = db.sql.selectFrom('coachQuestions').where('answeredAt', 'is', null);
    return {isEditor: true, unansweredCount: await countOf(unanswered)};
  });

  serve(learningApi.questions, async ({actor, query: {itemId, only, cursor}}) => {
    const visible = questions(db)
      .$if(!isEditor(settings, actor), all => all.where('userId', '=', actor.userId))
      .$if(itemId !== undefined, all => all.where('itemId', '=', itemId ?? null))
      .$if(only === 'unanswered', all => all.where('answeredAt', 'is', null));
    const page = await paged(visible, cursor, {
      by: ['coachQuestions.askedAt', 'coachQuestions.id'],
      type: 'number',
      direction: 'desc',
      keyOf: row => [row.askedAt, row.id],
    });
    return mapPage(page, show);
  });

  serve(learningApi.ask, async ({actor: {userId}, body: {id: clientId, itemId, text}}) => {
    const question = await db.write(tx =>
      createOnce(tx, {
        id: clientId,
        find: id => findQuestion(tx, id),
        isOwn: row => row.userId === userId,
        async create(id) {
          await tx.lock(itemId, 'shared');
          if (found(await findItem(tx, itemId)).track !== 'coaching') {
            throw learningRefusals.notCoaching();
          }
          await spend(tx, `questions:${userId}`, QUESTIONS_PER_USER);
          await tx.sql
            .insertInto('coachQuestions')
            .values({id, itemId, userId, text, askedAt: Date.now()})
            .execute();
          return announce(tx, id);
        },
      }),
    );
    return show(question);
  });

  serve(learningApi.answer, async ({actor, params: {id}, body: {answer}}) => {
    requireEditor(settings, actor);
    return db.write(async tx => {
      await tx.sql
        .updateTable('coachQuestions')
        .set({answer, answeredAt: Date.now()})
        .where('id', '=', id)
        .execute();
      return show(await announce(tx, id));
    });
  });
}
