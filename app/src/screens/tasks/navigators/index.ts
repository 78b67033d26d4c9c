import type {AppArea} from 'layouts/area';
import {TaskKeeper, useTaskCounts} from 'services/tasks';
import {EditTask} from '../EditTask';
import {NewTask} from '../NewTask';
import {TaskDetail} from '../TaskDetail';
import {TaskList} from '../TaskList';

declare module 'lib/navigation' {
  interface ScreenParams {
    Tasks: undefined;
    Task: {id: string};
    NewTask: undefined;
    EditTask: {id: string};
  }
}

const useCount = (): number => useTaskCounts().waiting;

export const tasks: AppArea = {
  stacks: [
    {
      root: 'Tasks',
      label: 'tasks.title',
      icon: 'clipboard-check-outline',
      group: 'work',
      audience: 'members',
      useCount,
      screens: {
        Tasks: {component: TaskList, path: 'tasks'},
        NewTask: {component: NewTask, path: 'tasks/new'},
        Task: {component: TaskDetail, path: 'tasks/:id'},
        EditTask: {component: EditTask, path: 'tasks/:id/edit'},
      },
    },
  ],
  Background: TaskKeeper,
};
