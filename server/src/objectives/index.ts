import {objectivesApi} from '@workplace/core/objectives';
import type {Area} from '../area';
import {paged} from '../db/paging';
import {createOnce} from '../db/records';
import {addKeyResult, announce, changeKeyResult, checkIn, claim} from './changes';
import {objectiveIn, objectivesIn, showObjective, showObjectives} from './queries';

export const objectives: Area = {
  routes(serve, {db}) {
    serve(objectivesApi.list, async ({actor, query: {period, cursor}}) => {
      const all = objectivesIn(db, actor.companyId);
      const page = await paged(period ? all.where('period', '=', period) : all, cursor, {
        by: ['createdAt', 'id'],
        type: 'number',
        direction: 'desc',
        keyOf: row => [row.createdAt, row.id],
      });
      return {...page, items: await showObjectives(db, page.items)};
    });

    serve(objectivesApi.create, ({actor: {userId: ownerId, companyId}, body}) =>
      db.write(async tx => {
        const objective = await createOnce(tx, {
          id: body.id,
          find: id =>
            tx.sql.selectFrom('objectives').selectAll().where('id', '=', id).executeTakeFirst(),
          isOwn: stored => stored.ownerId === ownerId && stored.companyId === companyId,
          async create(id) {
            const row = {...body, id, companyId, ownerId, createdAt: Date.now()};
            await tx.sql.insertInto('objectives').values(row).execute();
            await announce(tx, row);
            return row;
          },
        });
        return showObjective(tx, objective);
      }),
    );

    serve(objectivesApi.show, async ({actor, params}) =>
      showObjective(db, await objectiveIn(db, actor.companyId, params.id)),
    );

    serve(objectivesApi.update, ({actor, params: {id}, body}) =>
      db.write(async tx => {
        const row = {...(await claim(tx, actor, id)), ...body};
        const {title, period} = row;
        await tx.sql.updateTable('objectives').set({title, period}).where('id', '=', id).execute();
        return showObjective(tx, row);
      }),
    );

    serve(objectivesApi.remove, ({actor, params: {id}}) =>
      db.write(async tx => {
        await claim(tx, actor, id);
        await tx.sql.deleteFrom('objectives').where('id', '=', id).execute();
        return {};
      }),
    );

    serve(objectivesApi.addKeyResult, ({actor, params: {id}, body}) =>
      db.write(async tx => {
        const objective = await claim(tx, actor, id);
        await addKeyResult(tx, id, body);
        return showObjective(tx, objective);
      }),
    );

    serve(objectivesApi.renameKeyResult, ({actor, params: {id}, body}) =>
      db.write(tx =>
        changeKeyResult(tx, actor, id, () =>
          tx.sql.updateTable('keyResults').set(body).where('id', '=', id).execute(),
        ),
      ),
    );

    serve(objectivesApi.removeKeyResult, ({actor, params: {id}}) =>
      db.write(tx =>
        changeKeyResult(tx, actor, id, () =>
          tx.sql.deleteFrom('keyResults').where('id', '=', id).execute(),
        ),
      ),
    );

    serve(objectivesApi.checkIn, ({actor, params: {id}, body}) =>
      db.write(tx => changeKeyResult(tx, actor, id, () => checkIn(tx, actor.userId, id, body))),
    );
  },
};
