import type {AppArea} from 'layouts/area';
import {useDueCount} from 'services/home';
import {ReportNotices} from '../components/ReportNotices';
import {Home} from '../Home';
import {Todo} from '../Todo';

declare module 'lib/navigation' {
  interface ScreenParams {
    Home: undefined;
    Todo: undefined;
  }
}

export const home: AppArea = {
  stacks: [
    {
      root: 'Home',
      label: 'home.title',
      icon: 'home-outline',
      group: 'top',
      audience: 'everyone',
      screens: {Home: {component: Home, path: ''}},
    },
    {
      root: 'Todo',
      label: 'home.todo.title',
      icon: 'format-list-checks',
      group: 'top',
      audience: 'everyone',
      useCount: useDueCount,
      screens: {Todo: {component: Todo, path: 'todo'}},
    },
  ],
  Background: ReportNotices,
};
