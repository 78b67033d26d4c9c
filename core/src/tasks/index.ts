import {z} from 'zod';
import {byId, id, instant, nothing, pageOf, paging, requiredText, text} from '../api/fields';
import {refusals} from '../api/refusal';
import {routes} from '../api/route';
import {personSchema} from '../companies';

export const TASK_STATES = ['open', 'overdue', 'extensionRequested', 'done'] as const;
export type TaskState = (typeof TASK_STATES)[number];

export const FINISHED = 100;

export interface TaskFacts {
  dueAt: number;
  progress: number;
  /** The date asked for, while a request for an extension waits. */
  newDue: number | null;
}

/** A state is never stored, so a task is overdue the moment that it is read after its due date. */
export function taskState({dueAt, progress, newDue}: TaskFacts, now: number): TaskState {
  if (progress === FINISHED) {
    return 'done';
  }
  if (newDue !== null) {
    return 'extensionRequested';
  }
  return now > dueAt ? 'overdue' : 'open';
}

export const taskSchema = z.object({
  id,
  companyId: id,
  assignerId: id,
  assigneeId: id,
  assigner: personSchema,
  assignee: personSchema,
  title: z.string(),
  detail: z.string(),
  dueAt: z.string(),
  /** From its creation to its first due date. Restart grants this again. */
  durationMs: z.int(),
  progress: z.int(),
  state: z.enum(TASK_STATES),
  extension: z.object({newDue: z.string(), reason: z.string()}).nullable(),
  createdAt: z.string(),
});
export type Task = z.infer<typeof taskSchema>;

/** What the assigner can do about a delayed task, in one tap each. */
export const TASK_RULINGS = ['approveExtension', 'rejectExtension', 'restart'] as const;
export type TaskRuling = (typeof TASK_RULINGS)[number];

const content = z.object({title: requiredText(200), detail: text(5000).nullish(), dueAt: instant});
export type TaskContent = z.infer<typeof content>;

const onTask = {method: 'POST', access: 'member', params: byId, reply: taskSchema} as const;

export const tasksApi = routes({
  create: {
    method: 'POST',
    path: '/tasks',
    access: 'member',
    summary: 'Assign a task to a member',
    body: content.extend({id: id.optional(), assigneeId: id}),
    reply: taskSchema,
  },
  list: {
    method: 'GET',
    path: '/tasks',
    access: 'member',
    summary: 'Tasks assigned to or by the caller, soonest due first; done ones, latest first',
    query: z.object({state: z.enum(TASK_STATES).optional(), ...paging}),
    reply: pageOf(taskSchema),
  },
  counts: {
    method: 'GET',
    path: '/tasks/counts',
    access: 'member',
    summary: 'How many of those tasks are delayed, and how many of these wait for the caller',
    reply: z.object({overdue: z.int(), extensionRequested: z.int(), waiting: z.int()}),
  },
  read: {...onTask, method: 'GET', path: '/tasks/:id', summary: 'One task'},
  update: {
    ...onTask,
    method: 'PUT',
    path: '/tasks/:id',
    summary: 'Replace the title, details and due date of an unfinished task (assigner)',
    body: content,
  },
  remove: {
    ...onTask,
    method: 'DELETE',
    path: '/tasks/:id',
    summary: 'Delete a task (assigner)',
    reply: nothing,
  },
  setProgress: {
    ...onTask,
    method: 'PATCH',
    path: '/tasks/:id',
    summary: 'Report progress; 100 finishes the task',
    body: z.object({progress: z.int().min(0).max(FINISHED)}),
  },
  requestExtension: {
    ...onTask,
    path: '/tasks/:id/extension',
    summary: 'Ask for a new due date on an overdue task',
    body: z.object({newDue: instant, reason: requiredText(1000)}),
  },
  approveExtension: {
    ...onTask,
    path: '/tasks/:id/extension/approve',
    summary: 'Move the due date to the one asked for',
  },
  rejectExtension: {
    ...onTask,
    path: '/tasks/:id/extension/reject',
    summary: 'Keep the due date; the task is overdue again',
  },
  restart: {
    ...onTask,
    path: '/tasks/:id/restart',
    summary: 'Give an overdue task its first duration again, from now',
  },
  reassign: {
    ...onTask,
    path: '/tasks/:id/assign',
    summary: 'Give an unfinished task to another member',
    body: z.object({assigneeId: id}),
  },
});

const IN_THE_PAST = {
  status: 400,
  en: 'Choose a time in the future.',
  zh: '请选择将来的时间。',
} as const;

export const taskRefusals = refusals({
  dueInThePast: {...IN_THE_PAST, field: 'dueAt'},
  newDueInThePast: {...IN_THE_PAST, field: 'newDue'},
  assigneeOnly: {
    status: 403,
    en: 'Only the person who has the task can do that.',
    zh: '只有任务负责人可以执行此操作。',
  },
  assignerOnly: {
    status: 403,
    en: 'Only the person who assigned the task can do that.',
    zh: '只有任务指派人可以执行此操作。',
  },
  notOverdue: {status: 409, en: 'This task is not overdue.', zh: '该任务未逾期。'},
  extensionWaiting: {
    status: 409,
    en: 'A request for an extension is waiting for an answer.',
    zh: '该任务有延期申请尚待处理。',
  },
  noExtension: {
    status: 409,
    en: 'No request for an extension is waiting.',
    zh: '没有待处理的延期申请。',
  },
  taskDone: {status: 409, en: 'This task is already done.', zh: '该任务已完成。'},
});
