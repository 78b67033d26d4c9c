import type {InputOf, ReplyOf} from '@workplace/core';
import {tasksApi, type Task, type TaskRuling, type TaskState} from '@workplace/core/tasks';
import {MINUTE} from '@workplace/core/time';
import {useMe} from 'store';
import {orListed, type Shown} from './api/listed';
import {setReply, usePages, useReply, write, type Pages, type QueryOptions} from './api/queries';

type Body<Name extends 'create' | 'update' | 'requestExtension'> = InputOf<
  (typeof tasksApi)[Name]
>['body'];

/** A task goes overdue without any event. */
const WATCHED = {refetchInterval: MINUTE};
const KEPT = {...WATCHED, stored: true};

export const useTasks = (state: TaskState, options: QueryOptions = KEPT): Pages<Task> =>
  usePages('task', tasksApi.list, {query: {state}}, options);

/** Keeps every tab, and so each task that Home names, readable offline. */
export function TaskKeeper(): null {
  const options = {stored: true, enabled: useMe().company !== null};
  useTasks('open', options);
  useTasks('overdue', options);
  useTasks('extensionRequested', options);
  useTasks('done', options);
  return null;
}

export const useTask = (id: string): Shown<Task> =>
  orListed(
    'task',
    id,
    useReply('task', tasksApi.read, {params: {id}}, WATCHED),
    (row: Task) => row,
  );

const NONE_DELAYED = {overdue: 0, extensionRequested: 0, waiting: 0};

export const useTaskCounts = (): ReplyOf<typeof tasksApi.counts> =>
  useReply('task', tasksApi.counts, {}, KEPT).data ?? NONE_DELAYED;

function show(task: Task): Task {
  setReply('task', tasksApi.read, {params: {id: task.id}}, task);
  return task;
}

export const createTask = (body: Body<'create'>): Promise<Task> =>
  write('task', tasksApi.create, {body}).then(show);

export const updateTask = (id: string, body: Body<'update'>): Promise<Task> =>
  write('task', tasksApi.update, {params: {id}, body}).then(show);

export const deleteTask = (id: string): Promise<unknown> =>
  write('task', tasksApi.remove, {params: {id}});

export const setTaskProgress = (id: string, progress: number): Promise<Task> =>
  write('task', tasksApi.setProgress, {params: {id}, body: {progress}}).then(show);

export const requestExtension = (id: string, body: Body<'requestExtension'>): Promise<Task> =>
  write('task', tasksApi.requestExtension, {params: {id}, body}).then(show);

export const ruleOnTask = (id: string, ruling: TaskRuling): Promise<Task> =>
  write('task', tasksApi[ruling], {params: {id}}).then(show);

export const reassignTask = (id: string, assigneeId: string): Promise<Task> =>
  write('task', tasksApi.reassign, {params: {id}, body: {assigneeId}}).then(show);
