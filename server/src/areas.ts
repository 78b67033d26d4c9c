import type {Area} from './area';
import {accounts} from './accounts';
import {announcements} from './announcements';
import {approvals} from './approvals';
import {attendance} from './attendance';
import {rules} from './attendance/rules';
import {statistics} from './attendance/statistics';
import {companies} from './companies';
import {customers} from './customers';
import {customerTools} from './customers/tools';
import {exportsArea} from './exports';
import {home} from './home';
import {learning} from './learning';
import {media} from './media';
import {notes} from './notes';
import {objectives} from './objectives';
import {reports} from './reports';
import {sample} from './sample';
import {talk} from './talk';
import {tasks} from './tasks';

export const areas: readonly Area[] = [
  accounts,
  companies,
  media,
  home,
  attendance,
  rules,
  statistics,
  approvals,
  customers,
  customerTools,
  tasks,
  reports,
  announcements,
  objectives,
  talk,
  notes,
  learning,
  exportsArea,
  sample,
];
