import type {AppArea} from 'layouts/area';
import {useTaskCounts} from 'services/tasks';
import {NewTask} from '../NewTask';
import {TaskDetail} from '../TaskDetail';
import {TaskList} from '../TaskList';

declare module 'lib/navigation' {
  interface ScreenParams {
    Tasks: undefined;
    Task: {id: string};
    NewTask: undefined;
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
      },
    },
  ],
};
