import type {AppArea} from 'layouts/area';
import {RuleList} from '../RuleList';

declare module 'lib/navigation' {
  interface ScreenParams {
    Rules: undefined;
  }
}

export const rules: AppArea = {
  stacks: [
    {
      root: 'Rules',
      label: 'rules.title',
      icon: 'calendar-clock',
      group: 'time',
      audience: 'admins',
      screens: {
        Rules: {component: RuleList, path: 'rules'},
      },
    },
  ],
};
