import type {RulePreset} from '@workplace/core/attendance';
import type {AppArea} from 'layouts/area';
import {CalendarImport} from '../CalendarImport';
import {RuleCalendar} from '../RuleCalendar';
import {ChangeRule, NewRule} from '../RuleEditor';
import {RuleList} from '../RuleList';
import {RuleOverview} from '../RuleOverview';

declare module 'lib/navigation' {
  interface ScreenParams {
    Rules: undefined;
    NewRule: {preset: RulePreset} | undefined;
    Rule: {ruleId: string};
    /** With `versionId`, that scheduled version is replaced. */
    ChangeRule: {ruleId: string; versionId?: string};
    RuleCalendar: {ruleId: string};
    /** `file` is a kept file's name. */
    CalendarImport: {ruleId: string; file?: string};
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
        NewRule: {component: NewRule, path: 'rules/new'},
        Rule: {component: RuleOverview, path: 'rules/:ruleId'},
        ChangeRule: {component: ChangeRule, path: 'rules/:ruleId/change'},
        RuleCalendar: {component: RuleCalendar, path: 'rules/:ruleId/calendar'},
        CalendarImport: {component: CalendarImport, path: 'rules/:ruleId/import'},
      },
    },
  ],
};
