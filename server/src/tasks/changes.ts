import type {ParsedOf} from '@workplace/core';
import {companyRefusals} from '@workplace/core/companies';
import {FINISHED, taskRefusals, taskState, type tasksApi} from '@workplace/core/tasks';
import type {MemberActor} from '../accounts/actor';
import {holdMembers} from '../companies/membership';
import {membershipsIn, requireMembers} from '../companies/queries';
import {countOf} from '../db/counting';
import type {Transaction} from '../db/database';
import {createOnce, found} from '../db/records';
import {announce, type News} from './announce';
import {tasksOf} from './queries';
import type {TaskRow} from './tables';

/** One thing that a party may do. `apply` throws where the task's state does not allow it. */
export interface Step {
  by: 'assignerId' | 'assigneeId';
  apply(task: TaskRow, now: number): {set: Partial<TaskRow>; news?: News};
}

export const NO_EXTENSION = {newDue: null, extensionReason: null, extensionAskedAt: null};

function requireOverdue(task: TaskRow, now: number): void {
  const state = taskState(task, now);
  if (state !== 'overdue') {
    throw state === 'extensionRequested'
      ? taskRefusals.extensionWaiting()
      : taskRefusals.notOverdue();
  }
}

/** Returns the date asked for. */
function requireExtension({newDue}: TaskRow): number {
  if (newDue === null) {
    throw taskRefusals.noExtension();
  }
  return newDue;
}

export const setProgress = (progress: number): Step => ({
  by: 'assigneeId',
  apply(task) {
    const wasDone = task.progress === FINISHED;
    return progress === FINISHED
      ? {set: {progress, ...NO_EXTENSION}, news: wasDone ? undefined : 'done'}
      : {set: {progress}, news: wasDone ? 'reopened' : undefined};
  },
});

export const requestExtension = (newDue: number, extensionReason: string): Step => ({
  by: 'assigneeId',
  apply(task, now) {
    requireOverdue(task, now);
    if (newDue <= now) {
      throw taskRefusals.newDueInThePast();
    }
    return {set: {newDue, extensionReason, extensionAskedAt: now}, news: 'extensionAsked'};
  },
});

export const approveExtension: Step = {
  by: 'assignerId',
  apply: task => ({
    set: {...NO_EXTENSION, dueAt: requireExtension(task)},
    news: 'extensionApproved',
  }),
};

export const rejectExtension: Step = {
  by: 'assignerId',
  apply(task) {
    requireExtension(task);
    return {set: NO_EXTENSION, news: 'extensionRejected'};
  },
};

export const restart: Step = {
  by: 'assignerId',
  apply(task, now) {
    requireOverdue(task, now);
    return {set: {dueAt: now + task.durationMs}, news: 'restarted'};
  },
};

export const reassign = (assigneeId: string): Step => ({
  by: 'assignerId',
  apply(task) {
    if (task.progress === FINISHED) {
      throw taskRefusals.taskDone();
    }
    return assigneeId === task.assigneeId
      ? {set: {assigneeId}}
      : {set: {assigneeId, ...NO_EXTENSION}, news: 'assigned'};
  },
});

async function areMembers(tx: Transaction, task: TaskRow): Promise<boolean> {
  const parties = [...new Set([task.assignerId, task.assigneeId])];
  const members = membershipsIn(tx, task.companyId).where('userId', 'in', parties);
  return (await countOf(members)) === parties.length;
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

export async function takeStep(
  tx: Transaction,
  actor: MemberActor,
  id: string,
  {by, apply}: Step,
): Promise<TaskRow> {
  await holdMembers(tx, actor.companyId);
  await tx.lock(id);
  const task = found(await tasksOf(tx, actor).selectAll().where('id', '=', id).executeTakeFirst());
  if (task[by] !== actor.userId) {
    throw by === 'assignerId' ? taskRefusals.assignerOnly() : taskRefusals.assigneeOnly();
  }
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
      if (dueAt <= createdAt) {
        throw taskRefusals.dueInThePast();
      }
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
