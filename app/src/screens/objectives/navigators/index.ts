import type {AppArea} from 'layouts/area';
import {ObjectiveDetail} from '../ObjectiveDetail';
import {ObjectiveList} from '../ObjectiveList';

declare module 'lib/navigation' {
  interface ScreenParams {
    Objectives: undefined;
    Objective: {id: string};
  }
}

export const objectives: AppArea = {
  stacks: [
    {
      root: 'Objectives',
      label: 'objectives.title',
      icon: 'bullseye-arrow',
      group: 'work',
      audience: 'members',
      screens: {
        Objectives: {component: ObjectiveList, path: 'objectives'},
        Objective: {component: ObjectiveDetail, path: 'objectives/:id'},
      },
    },
  ],
};
