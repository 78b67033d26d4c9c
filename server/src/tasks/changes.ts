import type {ParsedOf} from '@workplace/core';
import {companyRefusals} from '@workplace/core/companies';
import {FINISHED, taskRefusals, type tasksApi} from '@workplace/core/tasks';
import type {MemberActor} from '../accounts/actor';
import {holdMembers} from '../companies/membership';
import {membersAmong, requireMembers} from '../companies/queries';
import type {Transaction} from '../db/database';
import {createOnce, found} from '../db/records';
import {announce, type News} from './announce';
import {tasksOf} from './queries';
import {NO_EXTENSION, requireFuture, type Step} from './steps';
import type {TaskRow} from './tables';

async function areMembers(tx: Transaction, task: TaskRow): Promise<boolean> {
  const parties = [...new Set([task.assignerId, task.assigneeId])];
  return (await membersAmong(tx, task.companyId, parties)).length === parties.length;
}

export async function saveTask(tx: Transaction, row: TaskRow): Promise<TaskRow> {
  await tx.sql.updateTable('tasks').set(row).where('id', '=', row.id).execute();
  return row;
}

/** Nobody is shown a banner for what they did themselves. */
const tell = (
  tx: Transaction,
  actor: MemberActor,
  row: TaskRow,
  toId: string,
  news?: News,
): Promise<void> =>
  announce(tx, row, news && toId !== actor.userId ? {toId, news, name: actor.name} : undefined);

/** A task in which the actor has this part. Nobody else changes it before `tx` ends. */
async function claim(
  tx: Transaction,
  actor: MemberActor,
  id: string,
  by: Step['by'],
): Promise<TaskRow> {
  await holdMembers(tx, actor.companyId);
  await tx.lock(id);
  const task = found(await tasksOf(tx, actor).selectAll().where('id', '=', id).executeTakeFirst());
  if (task[by] !== actor.userId) {
    throw by === 'assignerId' ? taskRefusals.assignerOnly() : taskRefusals.assigneeOnly();
  }
  return task;
}

export async function deleteTask(tx: Transaction, actor: MemberActor, id: string): Promise<void> {
  const task = await claim(tx, actor, id, 'assignerId');
  await tx.sql.deleteFrom('tasks').where('id', '=', id).execute();
  await tell(tx, actor, task, task.assigneeId, task.progress < FINISHED ? 'deleted' : undefined);
}

export async function takeStep(
  tx: Transaction,
  actor: MemberActor,
  id: string,
  {by, apply}: Step,
): Promise<TaskRow> {
  const task = await claim(tx, actor, id, by);
  const {set, news} = apply(task, Date.now());
  const row = {...task, ...set};
  // Nobody would answer for a task that was reopened after its assigner had left.
  if (row.progress < FINISHED && !(await areMembers(tx, row))) {
    throw task.progress === FINISHED ? taskRefusals.taskDone() : companyRefusals.notAMember();
  }
  await saveTask(tx, row);
  await tell(tx, actor, row, by === 'assignerId' ? row.assigneeId : row.assignerId, news);
  if (row.assigneeId !== task.assigneeId) {
    await tell(tx, actor, row, task.assigneeId, 'takenAway');
  }
  return row;
}

export async function createTask(
  tx: Transaction,
  actor: MemberActor,
  input: ParsedOf<typeof tasksApi.create>['body'],
): Promise<TaskRow> {
  const {companyId, userId: assignerId} = actor;
  await holdMembers(tx, companyId);
  return createOnce(tx, {
    id: input.id,
    find: id => tx.sql.selectFrom('tasks').selectAll().where('id', '=', id).executeTakeFirst(),
    isOwn: row => row.assignerId === assignerId && row.companyId === companyId,
    async create(id) {
      const createdAt = Date.now();
      const dueAt = Date.parse(input.dueAt);
      requireFuture(dueAt, createdAt);
      await requireMembers(tx, companyId, [assignerId, input.assigneeId]);
      const row: TaskRow = {
        ...input,
        ...NO_EXTENSION,
        id,
        companyId,
        assignerId,
        detail: input.detail ?? '',
        dueAt,
        durationMs: dueAt - createdAt,
        progress: 0,
        createdAt,
      };
      await tx.sql.insertInto('tasks').values(row).execute();
      await tell(tx, actor, row, row.assigneeId, 'assigned');
      return row;
    },
  });
}
