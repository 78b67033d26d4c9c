import type {SelectQueryBuilder} from 'kysely';
import {FINISHED, taskState, type Task, type TaskState} from '@workplace/core/tasks';
import {toIso} from '@workplace/core/time';
import type {MemberActor} from '../accounts/actor';
import {peopleNamed} from '../accounts/users';
import type {Reader} from '../db/database';
import type {Tables} from '../db/schema';
import type {TaskRow} from './tables';

export type Tasks = SelectQueryBuilder<Tables, 'tasks', object>;
type Viewer = Pick<MemberActor, 'companyId' | 'userId'>;

/** A task is seen by its assigner and its assignee, and nobody else. */
export const tasksOf = ({sql}: Reader, {companyId, userId}: Viewer): Tasks =>
  sql
    .selectFrom('tasks')
    .where('companyId', '=', companyId)
    .where(row => row.or([row('assigneeId', '=', userId), row('assignerId', '=', userId)]));

export const unfinished = (tasks: Tasks): Tasks => tasks.where('progress', '<', FINISHED);

/** The tasks for which `taskState` gives this state. */
export function inState(tasks: Tasks, state: TaskState, now: number): Tasks {
  switch (state) {
    case 'done':
      return tasks.where('progress', '=', FINISHED);
    case 'extensionRequested':
      return unfinished(tasks).where('newDue', 'is not', null);
    default:
      return unfinished(tasks)
        .where('newDue', 'is', null)
        .where('dueAt', state === 'open' ? '>=' : '<', now);
  }
}

/** The actor's own tasks that are due before `until`, unless they have asked for more time. */
export const toWorkOn = (reader: Reader, actor: Viewer, until: number): Tasks =>
  inState(tasksOf(reader, actor), 'overdue', until).where('assigneeId', '=', actor.userId);

export const toAnswer = (reader: Reader, actor: Viewer): Tasks =>
  inState(tasksOf(reader, actor), 'extensionRequested', 0).where('assignerId', '=', actor.userId);

/** Looks up the people of these tasks once, and returns the function that shows each. */
export async function presenterFor(
  reader: Reader,
  rows: readonly TaskRow[],
  now: number = Date.now(),
): Promise<(row: TaskRow) => Task> {
  const personOf = await peopleNamed(
    reader,
    rows.flatMap(row => [row.assignerId, row.assigneeId]),
  );
  return row => ({
    ...row,
    assigner: personOf(row.assignerId),
    assignee: personOf(row.assigneeId),
    dueAt: toIso(row.dueAt),
    state: taskState(row, now),
    extension:
      row.newDue === null ? null : {newDue: toIso(row.newDue), reason: row.extensionReason ?? ''},
    createdAt: toIso(row.createdAt),
  });
}
