import {FINISHED, taskRefusals, taskState, type TaskContent} from '@workplace/core/tasks';
import type {News} from './announce';
import type {TaskRow} from './tables';

/** One thing that a party may do. `apply` throws where the task's state does not allow it. */
export interface Step {
  by: 'assignerId' | 'assigneeId';
  apply(task: TaskRow, now: number): {set: Partial<TaskRow>; news?: News};
}

export const NO_EXTENSION = {newDue: null, extensionReason: null, extensionAskedAt: null};

function requireUnfinished({progress}: TaskRow): void {
  if (progress === FINISHED) {
    throw taskRefusals.taskDone();
  }
}

export function requireFuture(dueAt: number, now: number): void {
  if (dueAt <= now) {
    throw taskRefusals.dueInThePast();
  }
}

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
    requireUnfinished(task);
    return assigneeId === task.assigneeId
      ? {set: {assigneeId}}
      : {set: {assigneeId, ...NO_EXTENSION}, news: 'assigned'};
  },
});

export const edit = ({title, detail, dueAt: dueIso}: TaskContent): Step => ({
  by: 'assignerId',
  apply(task, now) {
    requireUnfinished(task);
    const words = {title, detail: detail ?? ''};
    const dueAt = Date.parse(dueIso);
    if (dueAt === task.dueAt) {
      const isSame = words.title === task.title && words.detail === task.detail;
      return {set: words, news: isSame ? undefined : 'edited'};
    }
    requireFuture(dueAt, now);
    // The new date answers any request for more time.
    return {set: {...words, dueAt, ...NO_EXTENSION}, news: 'edited'};
  },
});
