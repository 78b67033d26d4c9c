import type {AppArea} from 'layouts/area';
import {queuedPunch} from 'services/attendance/ledger';
import {CheckIn} from '../CheckIn';
import {DayDetail} from '../DayDetail';
import {FieldCheckIn} from '../FieldCheckIn';
import {Punched} from '../Punched';
import {ShiftReminders} from '../ShiftReminders';

declare module 'lib/navigation' {
  interface ScreenParams {
    CheckIn: undefined;
    FieldCheckIn: undefined;
    Punched: {id: string};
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
        FieldCheckIn: {component: FieldCheckIn, path: 'check-in/field'},
        Punched: {component: Punched, path: 'punches/:id'},
        Day: {component: DayDetail, path: 'days/:date'},
      },
    },
  ],
  queued: [queuedPunch],
  Background: ShiftReminders,
};
