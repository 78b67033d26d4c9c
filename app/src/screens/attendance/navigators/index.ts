import type {AppArea} from 'layouts/area';
import {queuedPunch} from 'services/attendance/ledger';
import {CheckIn} from '../CheckIn';
import {DayDetail} from '../DayDetail';

declare module 'lib/navigation' {
  interface ScreenParams {
    CheckIn: undefined;
    Day: {date: string; userId?: string};
  }
}

export const attendance: AppArea = {
  stacks: [
    {
      root: 'CheckIn',
      label: 'punching.title',
      icon: 'map-marker-check-outline',
      group: 'time',
      audience: 'members',
      screens: {
        CheckIn: {component: CheckIn, path: 'check-in'},
        Day: {component: DayDetail, path: 'days/:date'},
      },
    },
  ],
  queued: [queuedPunch],
};
