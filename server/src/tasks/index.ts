import {TASK_RULINGS, tasksApi, type Task} from '@workplace/core/tasks';
import {isMember, type MemberActor} from '../accounts/actor';
import type {Area} from '../area';
import {countOf} from '../db/counting';
import {mapPage, paged} from '../db/paging';
import {found} from '../db/records';
import {createTask, deleteTask, takeStep} from './changes';
import {handOver} from './departure';
import {inState, presenterFor, tasksOf, toAnswer, toWorkOn} from './queries';
import {taskReminders} from './reminders';
import * as steps from './steps';
import type {TaskRow} from './tables';

export const tasks: Area = {
  routes(serve, {db}) {
    const show = async (row: TaskRow): Promise<Task> => (await presenterFor(db, [row]))(row);
    const take = (actor: MemberActor, id: string, step: steps.Step): Promise<Task> =>
      db.write(tx => takeStep(tx, actor, id, step)).then(show);

    serve(tasksApi.create, ({actor, body}) =>
      db.write(tx => createTask(tx, actor, body)).then(show),
    );

    serve(tasksApi.list, async ({actor, query: {state, cursor}}) => {
      const now = Date.now();
      const own = tasksOf(db, actor);
      const page = await paged((state ? inState(own, state, now) : own).selectAll(), cursor, {
        by: ['tasks.dueAt', 'tasks.id'],
        type: 'number',
        direction: state === 'done' ? 'desc' : 'asc',
        keyOf: row => [row.dueAt, row.id],
      });
      return mapPage(page, await presenterFor(db, page.items, now));
    });

    serve(tasksApi.counts, async ({actor}) => {
      const now = Date.now();
      const own = tasksOf(db, actor);
      return {
        overdue: await countOf(inState(own, 'overdue', now)),
        extensionRequested: await countOf(inState(own, 'extensionRequested', now)),
        waiting: (await countOf(toWorkOn(db, actor, now))) + (await countOf(toAnswer(db, actor))),
      };
    });

    serve(tasksApi.read, ({actor, params: {id}}) =>
      tasksOf(db, actor).selectAll().where('id', '=', id).executeTakeFirst().then(found).then(show),
    );

    serve(tasksApi.update, ({actor, params, body}) => take(actor, params.id, steps.edit(body)));

    serve(tasksApi.remove, async ({actor, params}) => {
      await db.write(tx => deleteTask(tx, actor, params.id));
      return {};
    });

    serve(tasksApi.setProgress, ({actor, params, body}) =>
      take(actor, params.id, steps.setProgress(body.progress)),
    );

    serve(tasksApi.requestExtension, ({actor, params, body}) =>
      take(actor, params.id, steps.requestExtension(Date.parse(body.newDue), body.reason)),
    );

    for (const ruling of TASK_RULINGS) {
      serve(tasksApi[ruling], ({actor, params}) => take(actor, params.id, steps[ruling]));
    }

    serve(tasksApi.reassign, ({actor, params, body}) =>
      take(actor, params.id, steps.reassign(body.assigneeId)),
    );
  },

  onDeparture: handOver,

  reminders: async ({db}, actor, until) => (isMember(actor) ? taskReminders(db, actor, until) : []),
};
