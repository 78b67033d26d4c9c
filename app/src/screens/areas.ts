import type {AppArea} from 'layouts/area';
import {account} from './account/navigators';
import {announcements} from './announcements/navigators';
import {approvals} from './approvals/navigators';
import {attendance} from './attendance/navigators';
import {customers} from './customers/navigators';
import {home} from './home/navigators';
import {learning} from './learning/navigators';
import {members} from './members/navigators';
import {notes} from './notes/navigators';
import {objectives} from './objectives/navigators';
import {reports} from './reports/navigators';
import {rules} from './rules/navigators';
import {sample} from './sample/navigators';
import {settings} from './settings/navigators';
import {statistics} from './statistics/navigators';
import {talk} from './talk/navigators';
import {tasks} from './tasks/navigators';

/** Within each group of the drawer, entries keep this order. */
export const areas: readonly AppArea[] = [
  home,
  attendance,
  statistics,
  rules,
  approvals,
  customers,
  tasks,
  reports,
  announcements,
  objectives,
  talk,
  notes,
  learning,
  members,
  account,
  settings,
  sample,
];
