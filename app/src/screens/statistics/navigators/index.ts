import type {Figure} from '@workplace/core/attendance';
import type {DateRange} from '@workplace/core/time';
import type {AppArea} from 'layouts/area';
import {FigureDays} from '../FigureDays';
import {MemberTotals} from '../MemberTotals';
import {MemberAttendance, MyAttendance} from '../MonthOfPerson';
import {Team} from '../Team';

declare module 'lib/navigation' {
  interface ScreenParams {
    MyAttendance: {month?: string} | undefined;
    FigureDays: DateRange & {userId: string; figure: Figure};
    /** `month` is the one being closed. */
    Team: (Partial<DateRange> & {tab?: string; month?: string}) | undefined;
    MemberAttendance: {userId: string; month?: string};
    MemberTotals: DateRange & {userId: string};
  }
}

export const statistics: AppArea = {
  stacks: [
    {
      root: 'MyAttendance',
      label: 'statistics.mine',
      icon: 'calendar-check-outline',
      group: 'time',
      audience: 'members',
      screens: {
        MyAttendance: {component: MyAttendance, path: 'attendance'},
        FigureDays: {component: FigureDays, path: 'attendance/:userId/:figure'},
      },
    },
    {
      root: 'Team',
      label: 'statistics.team',
      icon: 'chart-box-outline',
      group: 'time',
      audience: 'leads',
      screens: {
        Team: {component: Team, path: 'team'},
        MemberAttendance: {component: MemberAttendance, path: 'team/:userId'},
        MemberTotals: {component: MemberTotals, path: 'team/:userId/totals'},
      },
    },
  ],
};
